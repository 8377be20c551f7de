/** What differs between this phone and the server, by reason. */
export interface BackupCounts {
  /** Members and readings that wait for upload. */
  pendingCount: number;
  /** Refused by the server. */
  failedCount: number;
  /** On the server, but in a form that this release cannot read. */
  unreadableCount: number;
  /** Not uploaded until "Is this {name}?" is answered. */
  unconfirmedCount: number;
  /** Shared members whose summary may still show friends an earlier state. */
  staleSummaryCount: number;
  /** Whether the server may hold members or readings that this phone has never downloaded. */
  isRestorePending: boolean;
  /** Whether the account no longer exists, which makes this phone's copy the only one. */
  isAccountDeleted: boolean;
}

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
  if (counts.pendingCount > 0 || counts.staleSummaryCount > 0 || counts.isRestorePending) {
    return 'pending';
  }
  return counts.unconfirmedCount > 0 ? 'unconfirmed' : 'backedUp';
}
