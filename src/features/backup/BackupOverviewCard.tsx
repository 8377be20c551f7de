import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import type { BackupCounts } from '@/domain/sync/backupStatus';
import { usePlatform } from '@/hooks/usePlatform';

import { describePendingWork } from './backupDescriptions';
import { useBackup } from './useBackup';

export function BackupOverviewCard({ counts }: { counts: BackupCounts }): ReactElement {
  const { isOnline } = useStore(usePlatform().network);
  const { icon, color, title, message, needsRetry, retry } = useBackup(counts);
  const pendingWork = describePendingWork(counts);
  return (
    <Card isLeading aria-live="polite">
      <EmptyState illustration={icon} color={color} title={title} message={message}>
        {pendingWork !== null && <Notice icon="time-outline" color="info" title={pendingWork} />}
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
