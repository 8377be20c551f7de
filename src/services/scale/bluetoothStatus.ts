import type { Bluetooth, Cancel } from '@/platform/bluetooth/bluetooth';

import type { ScanStatus } from './scanner';

export type BluetoothStatus =
  ScanStatus | 'unsupported' | 'permissionNeeded' | 'poweredOff' | 'connected';

/** Runs an operation whenever Bluetooth is ready, and otherwise reports why it is not. */
export function runWhileReady(
  bluetooth: Bluetooth,
  startOperation: () => Cancel,
  onStatus: (status: BluetoothStatus) => void,
): Cancel {
  let cancelOperation: Cancel | undefined;
  const stopWatching = bluetooth.watchState((state) => {
    if (state === 'ready') {
      cancelOperation ??= startOperation();
      return;
    }
    cancelOperation?.();
    cancelOperation = undefined;
    onStatus(state === 'unknown' ? 'off' : state);
  });
  return () => {
    stopWatching();
    cancelOperation?.();
  };
}
