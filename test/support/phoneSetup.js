require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// expo-router's testing library replaces Reanimated with this mock, which lacks much of its API.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The test renderer has no layout, and FlashList renders no rows into a zero-sized viewport.
// Its own jestSetup file does the same but replaces FlashList with an export that 2.0 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

// Screen tests would wait 500 ms before each save. Button's test and the browser tests keep the delay.
jest.mock('../../src/components/controls/useTapDelay', () => ({ useTapDelay: () => false }));

// The library's own cleanup first yields to the event loop, where a pending animation or timer
// would update the mounted app outside `act`. This hook is registered first, and unmounts at once.
afterEach(() => require('@testing-library/react-native').cleanupAsync());

require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
require('./failOnConsoleProblems');
