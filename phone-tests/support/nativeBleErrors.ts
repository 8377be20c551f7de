/**
 * The errors of react-native-ble-plx's native module. Their sources are ErrorConverter.java and
 * BleErrorToJsObjectConverter.java on Android, and MultiplatformBleAdapter's BleError.swift on iOS.
 */
import { Platform } from 'react-native';

export interface NativeErrorCodes {
  errorCode: number;
  attErrorCode?: number;
  androidErrorCode?: number;
  iosErrorCode?: number;
}

const isAndroid = Platform.OS === 'android';

/** Android identifies a device by its address, and iOS by a UUID of its own. */
export const NATIVE_DEVICE_ID = isAndroid
  ? 'D0:4D:00:3C:05:51'
  : '6F9619FF-8B86-D011-B42D-00C04FC964FF';

export const NATIVE_ERRORS = {
  cancelled: { errorCode: 2 },
  connectionTimeout: { errorCode: isAndroid ? 2 : 3 },
  connectionRefused: isAndroid
    ? { errorCode: 201, androidErrorCode: 133 }
    : { errorCode: 200, iosErrorCode: 10 },
  disconnected: isAndroid
    ? { errorCode: 201, attErrorCode: 19 }
    : { errorCode: 201, iosErrorCode: 7 },
  notConnected: { errorCode: 205 },
  discoveryFailed: { errorCode: 300 },
  serviceNotFound: { errorCode: 302 },
  notificationSetupFailed: { errorCode: 403 },
  characteristicNotFound: { errorCode: 404 },
  scanStartFailed: { errorCode: 600 },
  locationDisabled: { errorCode: 601 },
} satisfies Record<string, NativeErrorCodes>;

/** Both systems send an error as JSON text, in an event or as the message of a rejection. */
export function serializeError(codes: NativeErrorCodes): string {
  return JSON.stringify({
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    reason: null,
    deviceID: NATIVE_DEVICE_ID,
    serviceUUID: null,
    characteristicUUID: null,
    descriptorUUID: null,
    internalMessage: null,
    ...codes,
  });
}

export function createRejection(codes: NativeErrorCodes): Error {
  return new Error(serializeError(codes));
}
