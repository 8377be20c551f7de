import type { Clock } from '@/platform/clock';
import type { KeyValueStore } from '@/platform/keyValueStore';

export interface StandInOptions {
  clock: Clock;
  /** Holds what the operating system would keep across restarts of the app. */
  storage: KeyValueStore;
}
