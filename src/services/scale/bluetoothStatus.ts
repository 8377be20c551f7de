import type { BluetoothStatus } from '@/domain/scale/connectionEvent';
import type { Bluetooth, Cancel } from '@/platform/bluetooth/bluetooth';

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
