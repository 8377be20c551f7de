import type { IconName } from '@/components/ui/Icon';
import type { BackupCounts, BackupStatus } from '@/domain/sync/backupStatus';
import { formatCount } from '@/domain/units/quantity';
import type { ColorToken } from '@/theme/theme';

export interface BackupDescription {
  icon: IconName;
  color: ColorToken;
  title: string;
  message: string;
  /** The one line on the Account tab, where it differs from `title`. */
  summary?: string;
  /** Whether the status stays until the user retries. */
  needsRetry?: boolean;
}

const RESTORING: BackupDescription = {
  icon: 'cloud-download-outline',
  color: 'info',
  title: 'Still restoring',
  message: 'Some of your readings haven’t reached this phone yet. You can weigh in meanwhile.',
};

const UPDATING_SUMMARIES: BackupDescription = {
  icon: 'cloud-upload-outline',
  color: 'accent',
  title: 'Updating what friends see',
  message: 'Until this is done, your friends may see an earlier reading.',
};

const ACCOUNT_DELETED: BackupDescription = {
  icon: 'alert-circle-outline',
  color: 'danger',
  title: 'This account was deleted',
  message: 'Its backup is gone. Your readings are only on this phone; export them in Settings.',
};

/** Returns the most important work that sync still has to do, or null if there is none. */
export function describePendingWork(counts: BackupCounts): string | null {
  if (counts.pendingCount > 0) return `${formatCount(counts.pendingCount, 'change')} pending`;
  if (counts.isRestorePending) return 'Restore not finished';
  return counts.staleSummaryCount > 0 ? 'Update for friends pending' : null;
}

export function describeBackup(status: BackupStatus, counts: BackupCounts): BackupDescription {
  if (counts.isAccountDeleted) return ACCOUNT_DELETED;
  const pendingText = describePendingWork(counts) ?? 'Nothing pending';
  switch (status) {
    case 'backedUp':
      return {
        icon: 'cloud-done-outline',
        color: 'success',
        title: 'Everything is backed up',
        message: 'Sign in on any phone and your whole household comes with you.',
      };
    case 'pending':
      if (counts.isRestorePending) return RESTORING;
      if (counts.pendingCount === 0) return UPDATING_SUMMARIES;
      return {
        icon: 'cloud-upload-outline',
        color: 'accent',
        title: 'Backing up',
        summary: pendingText,
        message: 'Your changes are saved on this phone and on their way to your account.',
      };
    case 'unconfirmed':
      return {
        icon: 'help-circle-outline',
        color: 'warning',
        title: `${formatCount(counts.unconfirmedCount, 'reading')} to confirm`,
        message: 'Say on Measurement who weighed in. Everything else is backed up.',
      };
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        color: 'foregroundTertiary',
        title: 'You’re offline',
        summary: `Offline · ${pendingText}`,
        message:
          'Weigh in as usual. Changes are saved on this phone and back up when you reconnect.',
      };
    case 'unreachable':
      return {
        icon: 'cloud-offline-outline',
        color: 'warning',
        title: 'Can’t reach your backup',
        summary: `Can’t connect · ${pendingText}`,
        message: 'Changes are saved on this phone, and Barefoot keeps trying.',
      };
    case 'failed':
      return {
        icon: 'alert-circle-outline',
        color: 'danger',
        title: `${formatCount(counts.failedCount, 'change')} not backed up`,
        message: 'Everything is still on this phone. If Retry doesn’t help, update Barefoot.',
        needsRetry: true,
      };
    case 'unreadable':
      return {
        icon: 'cloud-download-outline',
        color: 'warning',
        title: `${formatCount(counts.unreadableCount, 'item')} not restored`,
        message: 'Everything is still in your backup. Update Barefoot, then retry.',
        needsRetry: true,
      };
  }
}
