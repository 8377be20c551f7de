import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as Sqlite from 'expo-sqlite';
import * as SystemUi from 'expo-system-ui';
import { getReactNativePersistence } from 'firebase/auth';
import { Appearance, AppState, Platform as NativePlatform, Share } from 'react-native';

import { createAppStateStore } from './appState';
import { systemClock } from './clock';
import { createCrypto } from './crypto';
import { createDatePicker } from './datePicker';
import type { FirebaseClients } from './firebase';
import { createHaptics } from './haptics';
import { createNetworkStore } from './network';
import type { Platform } from './platform';
import { createSecureStore } from './secureStore';
import { createSqlite } from './sqlite';
import { createSystemActions } from './systemActions';
import { createSystemUi } from './systemUi';

export const AUTH_PERSISTENCE = getReactNativePersistence(AsyncStorage);

/** The only module that imports the device libraries; each adapter receives its library here. */
export function createNativePlatform(firebase: FirebaseClients): Platform {
  return {
    appState: createAppStateStore(AppState),
    clock: systemClock,
    crypto: createCrypto(Crypto),
    datePicker: createDatePicker(DateTimePicker, NativePlatform.OS),
    firebase,
    haptics: createHaptics(Haptics),
    keyValueStore: AsyncStorage,
    network: createNetworkStore(NetInfo),
    secureStore: createSecureStore(SecureStore),
    sqlite: createSqlite(Sqlite),
    systemActions: createSystemActions(Linking, Share),
    systemUi: createSystemUi(SystemUi, Appearance),
    logError: (error: unknown) => console.error(error),
  } as unknown as Platform;
}
