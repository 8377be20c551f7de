/** Each function runs inside the transaction that changes the readings, after it has stored them. */
import type { Db } from '@/db/database';
import {
  hasChangedReading,
  hasReadingId,
  insertExportJobs,
  isInExportPeriod,
  isJobOfMember,
  isJobOfReadings,
  queueJobDeletes,
  queueJobRewrites,
} from '@/db/exportQueries';
import {
  EXPORT_DESTINATIONS,
  type ExportDestination,
  getExportScope,
} from '@/domain/exports/exportJob';
import type { ReadingChange } from '@/domain/readings/reading';

import type { Dependencies } from '../accountContext';

/** Queues the writes or deletes that a weigh-in, a manual entry, an edit or a delete needs. */
export async function queueReadingExport(
  db: Db,
  { settings }: Dependencies<'settings'>,
  { before, after }: ReadingChange,
): Promise<void> {
  if (before && after) {
    await queueJobRewrites(db, isJobOfReadings([after.id]), hasChangedReading);
  } else if (before) {
    await queueExportDeletes(db, [before.id]);
  } else if (after?.importSource === null) {
    const destinations = EXPORT_DESTINATIONS.filter(
      (destination) => getExportScope(settings.getState(), destination).memberId === after.memberId,
    );
    await queueExportWrites(db, after.id, destinations);
  }
}

/** Queues the reading for `destinations`, whenever it was taken. */
export async function queueExportWrites(
  db: Db,
  readingId: string,
  destinations: ExportDestination[],
): Promise<void> {
  for (const destination of destinations)
    await insertExportJobs(db, destination, hasReadingId([readingId]));
}

/** Queues the result of a move, if it was taken while its member's readings were being exported. */
export async function queueMovedReadingExport(db: Db, readingId: string): Promise<void> {
  for (const destination of EXPORT_DESTINATIONS) {
    await insertExportJobs(
      db,
      destination,
      hasReadingId([readingId]),
      isInExportPeriod(destination),
    );
  }
}

/**
 * Queues the readings of a download or a recalculation: a rewrite of the exported ones that changed,
 * and another phone's new ones for the health store, which alone can deduplicate by id.
 */
export async function queueExportRewrites(db: Db, readingIds: string[]): Promise<void> {
  await queueJobRewrites(db, isJobOfReadings(readingIds), hasChangedReading);
  await insertExportJobs(
    db,
    'healthStore',
    hasReadingId(readingIds),
    isInExportPeriod('healthStore'),
  );
}

/** Queues a delete of those readings that this phone exported earlier. */
export function queueExportDeletes(db: Db, readingIds: string[]): Promise<void> {
  return queueJobDeletes(db, isJobOfReadings(readingIds));
}

/** Queues a delete of everything that this phone exported for the member. */
export function queueMemberExportDeletes(db: Db, memberId: string): Promise<void> {
  return queueJobDeletes(db, isJobOfMember(memberId));
}
