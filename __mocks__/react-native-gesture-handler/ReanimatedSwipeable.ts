// Loads the source, as Metro does. Jest resolves the CommonJS build, in which the worklets plugin
// does not recognize the gesture callbacks.
module.exports = jest.requireActual(
  'react-native-gesture-handler/src/components/ReanimatedSwipeable',
);
