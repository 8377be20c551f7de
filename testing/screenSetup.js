/* global jest */

// The Jest setup that each library with native code documents.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
require('react-native-reanimated').setUpTests();

// The first render of a test file loads React Native's lazy modules.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
