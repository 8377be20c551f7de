import {
  countRemainingReadings,
  deleteImportRecords,
  isReadingOfImport,
  queueImportDeletes,
} from '@/db/importQueries';
import { listMembers } from '@/db/memberQueries';
import { findLatestReading } from '@/db/readingQueries';

import type { Dependencies } from '../accountContext';
import { queueExportDeletes } from '../exports/exportChanges';
import { updateGoalReached } from '../goal/goalChanges';
import { BATCH_ROW_COUNT, type ProgressOptions, reportProgress } from '../progress';

/**
 * Deletes the readings of an import in one transaction, those that were edited or moved since
 * included. Returns their number.
 */
export async function undoImport(
  dependencies: Dependencies<'clock' | 'database' | 'settings'>,
  importedAt: number,
  options: ProgressOptions = {},
): Promise<number> {
  await reportProgress(options, 0);
  return dependencies.database.write('user', async (db) => {
    const times = { importedAt, now: dependencies.clock.getTime() };
    const { readingCount } = await countRemainingReadings(db, importedAt);
    const members = await listMembers(db);
    const latestReadings = await Promise.all(
      members.map(({ id }) => findLatestReading(db, id, times.now, isReadingOfImport(importedAt))),
    );

    let cursor = 0;
    for (let deletedCount = 0; deletedCount < readingCount; deletedCount += BATCH_ROW_COUNT) {
      const deleted = await queueImportDeletes(db, times, cursor, BATCH_ROW_COUNT);
      await queueExportDeletes(
        db,
        deleted.map(({ id }) => id),
      );
      cursor = Math.max(...deleted.map(({ rowId }) => rowId));
      await reportProgress(options, (deletedCount + deleted.length) / readingCount);
    }
    for (const before of latestReadings) {
      if (before) await updateGoalReached(db, dependencies, { before, after: null });
    }
    await deleteImportRecords(db, importedAt);
    return readingCount;
  });
}
