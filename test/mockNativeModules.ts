// Replaces the libraries' native layers. The app's own modules are never mocked.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that fit its measured size, and Jest performs no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 4000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
  };
});

// react-native-modal uses InteractionManager, whose getter in React Native logs a deprecation.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', {
  value: { createInteractionHandle: () => 1, clearInteractionHandle: () => {} },
});
