import { act, cleanup, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { collection, connectFirestoreEmulator, getFirestore, onSnapshot } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { AppRegistry, NativeModules, PermissionsAndroid } from 'react-native';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@dev/emulators';
import {
  closePhones,
  createSignedInPhone,
  startPhoneServices,
  TEST_PASSWORD,
} from '@testing/signedInPhone';
import { addMember } from '@testing/testContext';

// The preset's native modules return nothing. These libraries need working stand-ins.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => jest.fn() }) },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  setNotificationChannelAsync: async (_id, channel) => channel,
  setNotificationHandler() {},
  getAllScheduledNotificationsAsync: async () => [],
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('expo-sqlite', () => jest.requireActual('./support/fakeExpoSqlite'));

/** Includes transforming the whole app, which index.ts imports during the test. */
const TEST_TIMEOUT_MS = 240_000;

const { simulator } = NativeModules.BlePlx;
let stopWatching;
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

/** Runs index.ts, and redirects its Firebase clients to the emulators before their first request. */
function loadRootComponent() {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'emulator';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = EMULATOR_PROJECT_ID;
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'emulator';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const authUrl = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
  connectAuthEmulator(getAuth(), authUrl, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(), LOOPBACK_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(getFunctions(), LOOPBACK_HOST, EMULATOR_PORTS.functions);
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  return getComponent();
}

/** Android grants a permission only after the app has requested it. */
function grantRequestedPermissions() {
  const grantedPermissions = [];
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (permissions) => grantedPermissions.push(...permissions));
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (permission) => grantedPermissions.includes(permission));
}

/** Returns a list that receives each reading of `member` that reaches the server. */
function watchUploadedReadings({ account, firebase }, member) {
  const uploadedReadings = [];
  const path = `accounts/${account.id}/members/${member.id}/readings`;
  stopWatching = onSnapshot(collection(firebase.firestore, path), (snapshot) =>
    uploadedReadings.push(...snapshot.docChanges().map(({ doc }) => doc.data())),
  );
  return uploadedReadings;
}

// The server and real timers update the app at any moment, which act() cannot wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  simulator.switchOffScale();
  stopWatching?.();
  await closePhones();
  await Promise.all(getApps().map(deleteApp));
});

it(
  'signs in, pairs the scale, and saves and uploads a weigh-in',
  async () => {
    const otherPhone = await createSignedInPhone();
    const member = await addMember(otherPhone);
    const { sync } = await startPhoneServices(otherPhone);
    await sync.synchronize();
    const uploadedReadings = watchUploadedReadings(otherPhone, member);
    grantRequestedPermissions();
    const Root = loadRootComponent();
    render(<Root />);

    await userEvent.paste(await screen.findByLabelText('E-mail'), otherPhone.account.email);
    await userEvent.paste(screen.getByLabelText('Password'), TEST_PASSWORD);
    await pressButton('Sign in');

    await pressButton('Pair your scale');
    simulator.wakeScale();
    await pressButton('Pair Etekcity Smart Fitness Scale');
    await screen.findByText('Connected');

    await act(async () => simulator.sendFrame({ weightKg: 72.1, stable: false }));
    await act(async () => simulator.sendFrame({ weightKg: 72.53, impedanceOhm: 531 }));
    expect(await screen.findByRole('button', { name: 'Not Sam?' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(uploadedReadings).toMatchObject([{ weightKg: 72.53, impedanceOhm: 531 }]),
    );
  },
  TEST_TIMEOUT_MS,
);
