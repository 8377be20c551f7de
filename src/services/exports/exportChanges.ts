/** Each function runs inside the transaction that changes the readings. */
import type { Db } from '@/db/database';
import {
  hasChangedReading,
  insertExportJob,
  isJobOfMember,
  isJobOfReadings,
  queueJobDeletes,
  queueJobRewrites,
} from '@/db/exportQueries';
import { EXPORT_DESTINATIONS, getExportScope } from '@/domain/exports/exportJob';
import type { ReadingChange } from '@/domain/readings/reading';

import type { Dependencies } from '../accountContext';

/** Queues the writes or deletes that a change made on this phone needs. */
export async function queueReadingExport(
  db: Db,
  { settings }: Dependencies<'settings'>,
  { before, after }: ReadingChange,
): Promise<void> {
  if (before && after) {
    await queueJobRewrites(db, isJobOfReadings([after.id]));
  } else if (before) {
    await queueExportDeletes(db, [before.id]);
  } else if (after) {
    for (const destination of EXPORT_DESTINATIONS) {
      const { memberId } = getExportScope(settings.getState(), destination);
      if (memberId === after.memberId) await insertExportJob(db, after, destination);
    }
  }
}

/** Queues a rewrite of those downloaded readings that this phone exported earlier. Store them first. */
export function queueExportRewrites(db: Db, readingIds: string[]): Promise<void> {
  return queueJobRewrites(db, isJobOfReadings(readingIds), hasChangedReading);
}

/** Queues a delete of those readings that this phone exported earlier. */
export function queueExportDeletes(db: Db, readingIds: string[]): Promise<void> {
  return queueJobDeletes(db, isJobOfReadings(readingIds));
}

/** Queues a delete of everything that this phone exported for the member. */
export function queueMemberExportDeletes(db: Db, memberId: string): Promise<void> {
  return queueJobDeletes(db, isJobOfMember(memberId));
}
