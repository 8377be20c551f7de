import type { AccountContext, BackgroundService } from '../accountContext';

export interface AlarmService extends BackgroundService {
  /** Removes what sign-out must not leave on the phone. */
  clear(): Promise<void>;
}

export function createAlarmService(context: AccountContext): AlarmService {
  return { async start() {}, async stop() {}, async clear() {} };
}
