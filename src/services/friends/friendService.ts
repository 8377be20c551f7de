import type { AccountContext, BackgroundService } from '../accountContext';

export interface FriendService extends BackgroundService {
  /** Removes what sign-out must not leave on the phone. */
  clear(): Promise<void>;
}

export function createFriendService(context: AccountContext): FriendService {
  return { async start() {}, async stop() {}, async clear() {} };
}
