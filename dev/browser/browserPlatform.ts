import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Crypto from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';

import { createCrypto } from '@/platform/crypto';
import { logError } from '@/platform/errorLog';
import type { Platform } from '@/platform/platform';

import { connectToEmulators } from '../emulators';
import { AdjustableClock } from '../fakes/AdjustableClock';
import { createStandIns, type StandIns } from '../standIns';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserSqlite } from './browserSqlite';
import { simulateConnectivity } from './connectivity';

export type BrowserPlatform = Platform & StandIns & { clock: AdjustableClock };

export function createBrowserPlatform(): BrowserPlatform {
  const clock = new AdjustableClock();
  const standIns = createStandIns({ clock, storage: AsyncStorage });
  const firebase = connectToEmulators({ persistence: browserLocalPersistence });
  simulateConnectivity(standIns.network);

  return {
    ...standIns,
    clock,
    crypto: createCrypto(Crypto),
    datePicker: { presentation: 'inline', Picker: BrowserDatePicker },
    firebase,
    keyValueStore: AsyncStorage,
    secureStore: AsyncStorage,
    sqlite: createBrowserSqlite(),
    logError,
  };
}
