import type { AppStateStore } from './appState';
import type { Bluetooth } from './bluetooth/bluetooth';
import type { Clock } from './clock';
import type { Crypto } from './crypto';
import type { DatePicker } from './datePicker';
import type { Files } from './files';
import type { FirebaseClients } from './firebase';
import type { FitnessAuthorization } from './fitnessAuthorization';
import type { Haptics } from './haptics';
import type { HealthStore } from './health/healthStore';
import type { KeyValueStore } from './keyValueStore';
import type { NetworkStore } from './network';
import type { Notifications } from './notifications';
import type { Printer } from './printer';
import type { ScreenCapture } from './screenCapture';
import type { Sqlite } from './sqlite';
import type { SystemActions } from './systemActions';
import type { SystemUi } from './systemUi';
import type { WakeLock } from './wakeLock';

/** Every device capability that the app uses. The entry point creates the adapters. */
export interface Platform {
  appState: AppStateStore;
  bluetooth: Bluetooth;
  clock: Clock;
  crypto: Crypto;
  datePicker: DatePicker;
  files: Files;
  firebase: FirebaseClients;
  fitnessAuthorization: FitnessAuthorization;
  haptics: Haptics;
  healthStore: HealthStore;
  keyValueStore: KeyValueStore;
  network: NetworkStore;
  notifications: Notifications;
  printer: Printer;
  screenCapture: ScreenCapture;
  secureStore: KeyValueStore;
  sqlite: Sqlite;
  systemActions: SystemActions;
  systemUi: SystemUi;
  wakeLock: WakeLock;
  /** Records the technical cause of a failure that the user sees in plain words. */
  logError(error: unknown): void;
}
