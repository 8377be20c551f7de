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
  onFailure(reason: 'locationOff' | 'other'): void;
}

export interface ConnectionListener {
  onConnect(): void;
  onNotification(bytes: Uint8Array): void;
  /** Called once, when the attempt fails or the connection ends. */
  onDisconnect(): void;
}

/** Ends an operation. Its listener is not called afterwards. */
export type Cancel = () => void;

/** Listeners are called asynchronously. There is no write operation: the scale needs none. */
export interface Bluetooth {
  /** Shows the system prompt, if it is still unanswered. `watchState` reports the result. */
  requestPermission(): Promise<void>;
  /** Reports the current state, then each change. Watch again to recheck the permission. */
  watchState(onState: (state: BluetoothState) => void): Cancel;
  scan(listener: ScanListener): Cancel;
  /** Connects and subscribes to the notifications of `characteristic`. */
  connect(deviceId: string, characteristic: Characteristic, listener: ConnectionListener): Cancel;
}
