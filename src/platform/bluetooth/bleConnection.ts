import { toByteArray } from 'base64-js';
import pTimeout from 'p-timeout';
import type { BleManager, Subscription } from 'react-native-ble-plx';

import type { Cancel, Characteristic, ConnectionListener } from './bluetooth';

const STEP_TIMEOUT_MS = 5000;
/** Android's default MTU carries 20 bytes, two fewer than a frame. iOS ignores the request. */
const REQUESTED_MTU = 185;

export function connectToDevice(
  manager: BleManager,
  deviceId: string,
  { serviceUuid, characteristicUuid }: Characteristic,
  listener: ConnectionListener,
): Cancel {
  const subscriptions: Subscription[] = [];
  let isOpen = true;

  function closeConnection(): void {
    if (!isOpen) return;
    isOpen = false;
    subscriptions.forEach((subscription) => subscription.remove());
    // This rejects when the link is already down, which is the intended state.
    void Promise.allSettled([manager.cancelDeviceConnection(deviceId)]);
  }

  function handleDisconnect(): void {
    if (!isOpen) return;
    closeConnection();
    listener.onDisconnect();
  }

  async function openConnection(): Promise<void> {
    await manager.connectToDevice(deviceId, {
      timeout: STEP_TIMEOUT_MS,
      requestMTU: REQUESTED_MTU,
    });
    if (!isOpen) {
      // On Android, a cancellation can overtake the connection request inside the library.
      await manager.cancelDeviceConnection(deviceId);
      return;
    }
    subscriptions.push(manager.onDeviceDisconnected(deviceId, handleDisconnect));
    await pTimeout(
      manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
      STEP_TIMEOUT_MS,
    );
    if (!isOpen) return;
    subscriptions.push(
      manager.monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        characteristicUuid,
        (error, characteristic) => {
          if (error) handleDisconnect();
          else if (isOpen && characteristic?.value)
            listener.onNotification(toByteArray(characteristic.value));
        },
      ),
    );
    listener.onConnect();
  }

  openConnection().catch(handleDisconnect);
  return closeConnection;
}
