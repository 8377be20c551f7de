import type { UseQueryResult } from '@tanstack/react-query';

import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import { accountSync, memberSync, unreadableDocuments } from '@/db/schema/sync';
import { getBackupCounts } from '@/db/sync/queueQueries';
import type { BackupCounts } from '@/domain/sync/backupStatus';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useBackupCounts(): UseQueryResult<BackupCounts> {
  return useDatabaseQuery(
    ['backupCounts'],
    [accountSync, members, memberSync, readings, unreadableDocuments],
    getBackupCounts,
  );
}
