import type { AccountContext, BackgroundService } from '../accountContext';

export interface LockService extends BackgroundService {
  /** Removes what sign-out must not leave on the phone. */
  clear(): Promise<void>;
}

export function createLockService(context: AccountContext): LockService {
  return { async start() {}, async stop() {}, async clear() {} };
}
