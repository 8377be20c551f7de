import type { BluetoothError } from '@/domain/scale/connectionEvent';

export type BluetoothState =
  'unknown' | 'unsupported' | 'permissionNeeded' | 'poweredOff' | 'ready';

export interface Advertisement {
  /** The MAC address on Android; on iOS, a UUID that differs from phone to phone. */
  deviceId: string;
  name: string | null;
  manufacturerData: Uint8Array;
  rssi: number;
}

export interface Characteristic {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended. `locationOff` occurs only on Android 11 and older. */
  onFailure(reason: 'locationOff' | 'other', error: BluetoothError): void;
}

export interface ConnectionListener {
  /** The subscription works. Called once, before the first notification. */
  onConnect(): void;
  onNotification(bytes: Uint8Array): void;
  /** Called once, when the attempt fails or the link ends. `error` is null for a lost link. */
  onDisconnect(error: BluetoothError | null): void;
}

/** Ends an operation. Its listener is not called afterwards. */
export type Cancel = () => void;

/** Listeners are called asynchronously. There is no write operation: the scale needs none. */
export interface Bluetooth {
  /** The operating system and its version, for the connection report. */
  readonly systemVersion: string;
  /** Whether the system refuses a sixth scan start within 30 s, as Android does. */
  readonly limitsScanStarts: boolean;
  /** Shows the system prompt, if it is still unanswered. `watchState` reports the result. */
  requestPermission(): Promise<void>;
  /** Reports the current state, then each change. Watch again to recheck the permission. */
  watchState(onState: (state: BluetoothState) => void): Cancel;
  scan(listener: ScanListener): Cancel;
  /** Connects and subscribes to the notifications of `characteristic`. */
  connect(deviceId: string, characteristic: Characteristic, listener: ConnectionListener): Cancel;
}
