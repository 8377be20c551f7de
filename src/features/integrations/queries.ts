import { countUnexportedReadings, isNotImportedFrom } from '@/db/exportQueries';
import { countExportJobs, countRefusedRemovals } from '@/db/exportQueueQueries';
import { hasPlausibleTime } from '@/db/readingQueries';
import { exportJobs } from '@/db/schema/exportJobs';
import { readings } from '@/db/schema/readings';
import type { ExportScope } from '@/domain/exports/exportJob';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';

export interface JobCounts {
  pendingCount: number;
  failedCount: number;
  /** The failed jobs that leave a deleted or outdated value in the destination. */
  refusedRemovalCount: number;
}

const NO_JOBS: JobCounts = { pendingCount: 0, failedCount: 0, refusedRemovalCount: 0 };

export function useJobCounts(scope: ExportScope): JobCounts {
  const query = useDatabaseQuery(
    ['exportJobCounts', scope],
    [exportJobs, readings],
    async (db) => ({
      pendingCount: await countExportJobs(db, scope, 'pending'),
      failedCount: await countExportJobs(db, scope, 'failed'),
      refusedRemovalCount: await countRefusedRemovals(db, scope),
    }),
  );
  return query.data ?? NO_JOBS;
}

/** Returns the number of readings that "Send earlier readings too" would send. */
export function useEarlierReadingCount(memberId: string): number {
  const { clock, healthStore } = usePlatform();
  const query = useDatabaseQuery(['earlierReadingCount', memberId], [exportJobs, readings], (db) =>
    countUnexportedReadings(
      db,
      'healthStore',
      isNotImportedFrom(memberId, healthStore.importSource),
      hasPlausibleTime(clock.getTime()),
    ),
  );
  return query.data ?? 0;
}
