import { useStore } from 'zustand';

import { type BackupCounts, getBackupStatus } from '@/domain/sync/backupStatus';
import { type Action, useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';

import { type BackupDescription, describeBackup } from './backupDescriptions';

/** Describes `counts` under the current connection, and gives the action that retries. */
export function useBackup(counts: BackupCounts): BackupDescription & { retry: Action<[]> } {
  const { network } = usePlatform();
  const { sync } = useServices();
  const { isOnline } = useStore(network);
  const hasLastPassFailed = useStore(sync, (state) => state.hasLastPassFailed);
  const retry = useAction(sync.retry, 'Couldn’t start the backup. Try again.');
  return {
    ...describeBackup(getBackupStatus(counts, { isOnline, hasLastPassFailed }), counts),
    retry,
  };
}
