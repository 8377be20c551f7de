import type { BackupCounts } from './backupCounts';

export type { BackupCounts };

export interface SyncConnection {
  isOnline: boolean;
  hasLastPassFailed: boolean;
}

export type BackupStatus =
  'failed' | 'unreadable' | 'offline' | 'unreachable' | 'pending' | 'unconfirmed' | 'backedUp';

/** Returns the one status to show: first what needs the user, then what resolves itself. */
export function getBackupStatus(counts: BackupCounts, connection: SyncConnection): BackupStatus {
  if (counts.failedCount > 0) return 'failed';
  if (counts.unreadableCount > 0) return 'unreadable';
  if (!connection.isOnline) return 'offline';
  if (connection.hasLastPassFailed) return 'unreachable';
  if (counts.pendingCount > 0) return 'pending';
  return counts.unconfirmedCount > 0 ? 'unconfirmed' : 'backedUp';
}
