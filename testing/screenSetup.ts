import Ionicons from '@expo/vector-icons/Ionicons';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

// The Jest setup that each library with native code documents.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
setUpTests();

Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
notifyManager.setNotifyFunction((notify) => act(notify));
// The first render of a test file loads React Native's lazy modules.
configure({ asyncUtilTimeout: 20_000 });

// React reports an update outside `act()` through `console.error`.
const consoleErrorSpy = jest.spyOn(console, 'error');
afterEach(() => {
  const messages = consoleErrorSpy.mock.calls.map((call) => format(...call));
  consoleErrorSpy.mockClear();
  expect(messages).toEqual([]);
});

// An icon that loads its font itself sets state outside `act()`.
beforeAll(() => Ionicons.loadFont());
