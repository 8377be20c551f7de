import type { BleError } from 'react-native-ble-plx';

import type { BluetoothError } from '@/domain/scale/connectionEvent';

const CODE_NAMES = ['errorCode', 'attErrorCode', 'androidErrorCode', 'iosErrorCode'] as const;

/** Keeps only the numeric codes of `error`. The app's own discovery timeout has none. */
export function toBluetoothError(
  operation: BluetoothError['operation'],
  error: Partial<BleError>,
): BluetoothError {
  const codes: BluetoothError['codes'] = {};
  for (const name of CODE_NAMES) {
    const code = error[name];
    if (typeof code === 'number') codes[name] = code;
  }
  return { operation, codes };
}
