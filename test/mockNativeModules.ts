// Replaces the libraries' native layers. The app's own modules are never mocked.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that fit its height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('./listLayout').createListLayoutMock(4000),
);

// react-native-modal uses InteractionManager, whose getter in React Native logs a deprecation.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', {
  value: { createInteractionHandle: () => 1, clearInteractionHandle: () => {} },
});
