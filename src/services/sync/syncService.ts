import type { AccountContext, BackgroundService } from '../accountContext';

export interface SyncService extends BackgroundService {}

export function createSyncService(context: AccountContext): SyncService {
  return { async start() {}, async stop() {} };
}
