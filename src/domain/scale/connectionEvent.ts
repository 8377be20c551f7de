import type { EtekcityDevice } from './advertisement';

export type BluetoothStatus =
  | 'unsupported'
  | 'permissionNeeded'
  | 'poweredOff'
  | 'locationOff'
  | 'off'
  | 'scanning'
  | 'connected';

/** It has no message, because the library's messages contain the device's address. */
export interface BluetoothError {
  operation: 'scan' | 'connect' | 'discover' | 'subscribe';
  /** The library's and the system's codes by field name, such as `androidErrorCode`. */
  codes: Record<string, number>;
}

/** What Scale check and the connection report know of a connection. No event holds a measurement. */
export type ConnectionEvent =
  | { type: 'status'; status: BluetoothStatus }
  | { type: 'advertisement'; device: EtekcityDevice }
  /** A direct attempt starts without an advertisement. */
  | { type: 'attempt'; isDirect: boolean }
  | { type: 'error'; error: BluetoothError }
  | { type: 'attemptsExhausted' }
  | { type: 'disconnection' }
  | { type: 'notification'; byteCount: number }
  | { type: 'frame'; stable: boolean; hasImpedance: boolean };
