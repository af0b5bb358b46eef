/* global jest */
require('react-native-gesture-handler/jestSetup');

// React Navigation's stack reads the deprecated InteractionManager, which warns in each test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  // The library's mock lacks this hook.
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// React Native's mock of a native view lacks this DOM method. 0 keeps fields in mounting order.
require('@react-native/jest-preset/jest/MockNativeMethods').default.compareDocumentPosition = () =>
  0;

// The measurement half of FlashList's jestSetup.js. Its other half names an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 50 }),
  };
});
