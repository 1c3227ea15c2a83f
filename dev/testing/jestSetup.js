require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

// The FlashList setup replaces the list with an export that its version 2 lacks.
jest.dontMock('@shopify/flash-list');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Component tests dispatch events without hit testing, so they have no use for mount delays.
jest.mock('hooks/useHasElapsed', () => ({ useHasElapsed: () => true }));
