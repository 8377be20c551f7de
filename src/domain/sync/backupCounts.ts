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
  pendingSummaryCount: number;
  /** Whether the server may hold members or readings that this phone has never downloaded. */
  isRestorePending: boolean;
  /** Whether the account no longer exists, which makes this phone's copy the only one. */
  isAccountDeleted: boolean;
}
