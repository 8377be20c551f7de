import { toByteArray } from 'base64-js';
import pTimeout from 'p-timeout';
import type { BleError, BleManager, Subscription } from 'react-native-ble-plx';

import type { BluetoothError } from '@/domain/scale/connectionEvent';

import { toBluetoothError } from './bleError';
import type { Cancel, Characteristic, ConnectionListener } from './bluetooth';

const STEP_TIMEOUT_MS = 5000;
/**
 * The library reports only the failure of a subscription. It counts as working at its first
 * notification, or after this long without an error.
 */
const SUBSCRIPTION_CONFIRMATION_DELAY_MS = 1000;
/** Android's default MTU carries 20 bytes, two fewer than a frame. iOS ignores the request. */
const REQUESTED_MTU = 185;
/** `OperationCancelled` and `DeviceDisconnected`, with which a subscription reports a lost link. */
const LINK_LOSS_ERROR_CODES = [2, 201];

export function connectToDevice(
  manager: BleManager,
  deviceId: string,
  { serviceUuid, characteristicUuid }: Characteristic,
  listener: ConnectionListener,
): Cancel {
  const subscriptions: Subscription[] = [];
  let operation: BluetoothError['operation'] = 'connect';
  let confirmationTimer: ReturnType<typeof setTimeout> | undefined;
  let isConfirmed = false;
  let isOpen = true;

  function closeConnection(): void {
    if (!isOpen) return;
    isOpen = false;
    clearTimeout(confirmationTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    // This rejects when the link is already down, which is the intended state.
    void Promise.allSettled([manager.cancelDeviceConnection(deviceId)]);
  }

  function handleDisconnect(error: BleError | null): void {
    if (!isOpen) return;
    closeConnection();
    listener.onDisconnect(error && toBluetoothError(operation, error));
  }

  function confirmSubscription(): void {
    if (isConfirmed) return;
    isConfirmed = true;
    listener.onConnect();
  }

  function subscribeToNotifications(): Subscription {
    operation = 'subscribe';
    confirmationTimer = setTimeout(confirmSubscription, SUBSCRIPTION_CONFIRMATION_DELAY_MS);
    return manager.monitorCharacteristicForDevice(
      deviceId,
      serviceUuid,
      characteristicUuid,
      (error, characteristic) => {
        if (error) {
          handleDisconnect(LINK_LOSS_ERROR_CODES.includes(error.errorCode) ? null : error);
        } else if (isOpen && characteristic?.value) {
          confirmSubscription();
          listener.onNotification(toByteArray(characteristic.value));
        }
      },
    );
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
    subscriptions.push(manager.onDeviceDisconnected(deviceId, () => handleDisconnect(null)));
    operation = 'discover';
    await pTimeout(
      manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
      STEP_TIMEOUT_MS,
    );
    if (isOpen) subscriptions.push(subscribeToNotifications());
  }

  openConnection().catch(handleDisconnect);
  return closeConnection;
}
