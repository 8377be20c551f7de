import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatPendingCount } from '@/components/backup/backupDescriptions';
import { useBackup } from '@/components/backup/useBackup';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import type { BackupCounts } from '@/domain/sync/backupStatus';
import { useServices } from '@/hooks/useServices';

export function BackupOverviewCard({ counts }: { counts: BackupCounts }): ReactElement {
  const { isOnline } = useStore(useServices().network);
  const { icon, color, title, message, needsRetry, retry } = useBackup(counts);
  return (
    <Card isLeading aria-live="polite">
      <EmptyState illustration={icon} color={color} title={title} message={message}>
        {counts.pendingCount > 0 && (
          <Notice
            icon="time-outline"
            color="info"
            title={formatPendingCount(counts.pendingCount)}
          />
        )}
        <Button
          label={needsRetry ? 'Retry' : 'Sync now'}
          icon="refresh"
          variant={needsRetry ? 'filled' : 'tinted'}
          disabled={!isOnline}
          isBusy={retry.isPending}
          onPress={retry.run}
        />
      </EmptyState>
    </Card>
  );
}
