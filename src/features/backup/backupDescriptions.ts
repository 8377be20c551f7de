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

export function formatPendingCount(pendingCount: number): string {
  return pendingCount === 0 ? 'Nothing pending' : `${formatCount(pendingCount, 'change')} pending`;
}

export function describeBackup(status: BackupStatus, counts: BackupCounts): BackupDescription {
  const pendingText = formatPendingCount(counts.pendingCount);
  switch (status) {
    case 'backedUp':
      return {
        icon: 'cloud-done-outline',
        color: 'success',
        title: 'Everything is backed up',
        message: 'Sign in on any phone and your whole household comes with you.',
      };
    case 'pending':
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
