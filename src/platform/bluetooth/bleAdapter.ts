import { toByteArray } from 'base64-js';
import type { Platform as NativePlatform } from 'react-native';
import type * as BlePlx from 'react-native-ble-plx';

import { connectToDevice } from './bleConnection';
import { toBluetoothError } from './bleError';
import type { Advertisement, Bluetooth, BluetoothState, ScanListener } from './bluetooth';
import type { BluetoothPermission } from './bluetoothPermission';

const WEAKEST_RSSI = -127;

const STATES: Record<`${BlePlx.State}`, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'permissionNeeded',
  PoweredOff: 'poweredOff',
  PoweredOn: 'ready',
};

export function createBleAdapter(
  library: typeof BlePlx,
  permission: BluetoothPermission,
  { OS, Version }: Pick<typeof NativePlatform, 'OS' | 'Version'>,
): Bluetooth {
  let manager: BlePlx.BleManager | undefined;
  // Creating the manager shows the iOS permission prompt, which belongs to pairing, not to launch.
  const getManager = (): BlePlx.BleManager => (manager ??= new library.BleManager());
  let scanListener: ScanListener | null = null;

  function stopScan(): void {
    if (scanListener) void getManager().stopDeviceScan();
    scanListener = null;
  }

  function failScan(listener: ScanListener, error: BlePlx.BleError): void {
    if (scanListener !== listener) return;
    stopScan();
    listener.onFailure(
      error.errorCode === library.BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'other',
      toBluetoothError('scan', error),
    );
  }

  return {
    systemVersion: OS === 'android' ? `Android API ${Version}` : `iOS ${Version}`,
    limitsScanStarts: OS === 'android',
    requestPermission: () => permission.request(),

    watchState(onState) {
      let isWatching = true;
      const permissionCheck = permission.isGranted();
      const subscription = getManager().onStateChange(async (state) => {
        const isGranted = await permissionCheck;
        if (isWatching) onState(isGranted ? STATES[state] : 'permissionNeeded');
      }, true);
      return () => {
        isWatching = false;
        subscription.remove();
      };
    },

    scan(listener) {
      // The library has one scan at a time, and a second start would leak the first listener.
      stopScan();
      scanListener = listener;
      // The scale advertises no service UUID, so the scan cannot filter by service.
      getManager()
        .startDeviceScan(
          null,
          { scanMode: library.ScanMode.LowLatency, allowDuplicates: true },
          (error, device) => {
            if (error) failScan(listener, error);
            else if (device) listener.onAdvertisement(toAdvertisement(device));
          },
        )
        .catch((error: BlePlx.BleError) => failScan(listener, error));
      return () => {
        if (scanListener === listener) stopScan();
      };
    },

    connect: (deviceId, characteristic, listener) =>
      connectToDevice(getManager(), deviceId, characteristic, listener),
  };
}

function toAdvertisement(device: BlePlx.Device): Advertisement {
  return {
    deviceId: device.id,
    name: device.localName ?? device.name,
    manufacturerData: toByteArray(device.manufacturerData ?? ''),
    rssi: device.rssi ?? WEAKEST_RSSI,
  };
}
