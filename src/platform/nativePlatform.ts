import * as HealthKit from '@kingstinct/react-native-healthkit';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import * as AuthSession from 'expo-auth-session';
import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as Print from 'expo-print';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as Sqlite from 'expo-sqlite';
import * as SystemUi from 'expo-system-ui';
import * as WebBrowser from 'expo-web-browser';
import { getReactNativePersistence } from 'firebase/auth';
import {
  Appearance,
  AppState,
  PermissionsAndroid,
  Platform as NativePlatform,
  Share,
} from 'react-native';
import * as BlePlx from 'react-native-ble-plx';
import * as HealthConnect from 'react-native-health-connect';

import { createAppStateStore } from './appState';
import { createBleAdapter } from './bluetooth/bleAdapter';
import {
  createAndroidBluetoothPermission,
  IOS_BLUETOOTH_PERMISSION,
} from './bluetooth/bluetoothPermission';
import { systemClock } from './clock';
import { createCrypto } from './crypto';
import { createAndroidDatePicker, createIosDatePicker } from './datePicker';
import { logError } from './errorLog';
import { createFiles } from './files';
import type { FirebaseClients } from './firebase';
import { createFitnessAuthorization } from './fitnessAuthorization';
import { createHaptics } from './haptics';
import { createAppleHealth } from './health/appleHealth';
import { createHealthConnect } from './health/healthConnect';
import { createNetworkStore } from './network';
import { createNotifications } from './notifications';
import type { Platform } from './platform';
import { createPrinter } from './printer';
import { createScreenCapture } from './screenCapture';
import { createSecureStore } from './secureStore';
import { createSqlite } from './sqlite';
import { createSystemActions, type SystemActions } from './systemActions';
import { createSystemUi } from './systemUi';
import { createWakeLock } from './wakeLock';

export const AUTH_PERSISTENCE = getReactNativePersistence(AsyncStorage);

/** The only module that imports the device libraries; each adapter receives its library here. */
export function createNativePlatform(firebase: FirebaseClients): Platform {
  const systemActions = createSystemActions(Linking, Share);

  return {
    ...(NativePlatform.OS === 'android'
      ? createAndroidAdapters(NativePlatform.Version, systemActions)
      : createIosAdapters(systemActions)),
    appState: createAppStateStore(AppState),
    clock: systemClock,
    crypto: createCrypto(Crypto),
    files: createFiles(DocumentPicker, FileSystem, Sharing, NativePlatform.OS),
    firebase,
    fitnessAuthorization: createFitnessAuthorization(AuthSession, WebBrowser),
    haptics: createHaptics(Haptics),
    keyValueStore: AsyncStorage,
    network: createNetworkStore(NetInfo),
    notifications: createNotifications(Notifications, Linking, NativePlatform),
    printer: createPrinter(Print, FileSystem, Sharing),
    screenCapture: createScreenCapture(ScreenCapture, NativePlatform.OS),
    secureStore: createSecureStore(SecureStore),
    sqlite: createSqlite(Sqlite),
    systemActions,
    systemUi: createSystemUi(SystemUi, Appearance),
    wakeLock: createWakeLock(KeepAwake),
    logError,
  };
}

type SystemSpecificAdapters = Pick<Platform, 'bluetooth' | 'datePicker' | 'healthStore'>;

function createAndroidAdapters(
  apiLevel: number,
  systemActions: SystemActions,
): SystemSpecificAdapters {
  return {
    bluetooth: createBleAdapter(
      BlePlx,
      createAndroidBluetoothPermission(PermissionsAndroid, apiLevel),
      NativePlatform,
    ),
    datePicker: createAndroidDatePicker(DateTimePickerAndroid),
    healthStore: createHealthConnect(
      HealthConnect,
      systemActions,
      Constants.expoConfig?.android?.package ?? '',
    ),
  };
}

function createIosAdapters(systemActions: SystemActions): SystemSpecificAdapters {
  return {
    bluetooth: createBleAdapter(BlePlx, IOS_BLUETOOTH_PERMISSION, NativePlatform),
    datePicker: createIosDatePicker(DateTimePicker),
    healthStore: createAppleHealth(
      HealthKit,
      systemActions,
      Constants.expoConfig?.ios?.bundleIdentifier ?? '',
    ),
  };
}
