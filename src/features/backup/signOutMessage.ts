import type { BackupCounts } from '@/domain/sync/backupStatus';
import { formatCount } from '@/domain/units/quantity';

/** Says what a sign-out does with the readings. `counts` is undefined if they cannot be read. */
export function describeSignOut(counts: BackupCounts | undefined): string {
  if (!counts || counts.isAccountDeleted)
    return 'Anything that isn’t backed up stays on this phone.';
  const changeCount = counts.pendingCount + counts.failedCount + counts.unconfirmedCount;
  if (changeCount > 0) {
    const verb = changeCount === 1 ? 'isn’t' : 'aren’t';
    return `${formatCount(changeCount, 'change')} ${verb} backed up yet, so your readings stay on this phone. Sign in here again to finish the backup.`;
  }
  if (counts.staleSummaryCount > 0) {
    const reason = counts.isRestorePending
      ? 'The restore isn’t finished'
      : 'What your friends see may not be up to date yet';
    return `${reason}, so your readings stay on this phone. Sign in here again to finish.`;
  }
  if (counts.isRestorePending) {
    return 'The restore isn’t finished. Your readings are safe in your backup, and it starts again when you sign in.';
  }
  return 'Everything is backed up. Your readings leave this phone and come back when you sign in.';
}
