import type { Database, Db } from '@/db/database';
import { listReadingBatch, queueCalculatedValues } from '@/db/estimateQueries';
import { getMember } from '@/db/memberQueries';
import { countReadings } from '@/db/readingQueries';
import { listCorrectedReadings } from '@/domain/composition/recalculation';
import type { Reading } from '@/domain/readings/reading';

import type { Dependencies } from '../accountContext';
import { queueExportRewrites } from '../exports/exportChanges';
import { type ProgressOptions, reportProgress } from '../progress';

export const RECALCULATION_BATCH_SIZE = 125;

export interface RecalculationRequest {
  memberId: string;
  /** The height that was just replaced. Only readings with it get a child's new height. */
  previousHeightCm?: number;
}

/** Counts the readings that `recalculateReadings` would change. Other queries run between batches. */
export function countOutdatedReadings(
  { database }: Dependencies<'database'>,
  request: RecalculationRequest,
  options: ProgressOptions = {},
): Promise<number> {
  return processCorrections(database.read, request, options);
}

/**
 * Recalculates the member's readings with their current details and returns how many changed.
 * It is one transaction, so a failure, an abort or the end of the process changes nothing. Another
 * write, such as a weigh-in, waits for it and commits separately.
 */
export function recalculateReadings(
  { clock, database }: Dependencies<'clock' | 'database'>,
  request: RecalculationRequest,
  options: ProgressOptions = {},
): Promise<number> {
  return database.write('user', (db) => {
    const readInTransaction: Database['read'] = (runQueries) => runQueries(db);
    return processCorrections(readInTransaction, request, options, (readings) =>
      saveCorrectedReadings(db, readings, clock.getTime()),
    );
  });
}

/** Stores the calculated values of `readings`, and queues their uploads and exported records. */
export async function saveCorrectedReadings(
  db: Db,
  readings: Reading[],
  now: number,
): Promise<void> {
  if (readings.length === 0) return;
  const readingIds = readings.map(({ id }) => id);
  await queueCalculatedValues(db, readings, now);
  await queueExportRewrites(db, readingIds);
}

/** Passes the corrected readings to `onBatch`, one batch at a time, and returns their count. */
async function processCorrections(
  read: Database['read'],
  { memberId, previousHeightCm }: RecalculationRequest,
  options: ProgressOptions,
  onBatch?: (readings: Reading[]) => Promise<void>,
): Promise<number> {
  const member = await read((db) => getMember(db, memberId));
  const totalCount = await read((db) => countReadings(db, memberId));
  let checkedCount = 0;
  let correctedCount = 0;
  let batch: Reading[] = [];
  do {
    if (checkedCount > 0) await reportProgress(options, Math.min(checkedCount / totalCount, 1));
    const cursor = batch.at(-1);
    batch = await read((db) => listReadingBatch(db, memberId, cursor, RECALCULATION_BATCH_SIZE));
    const correctedReadings = listCorrectedReadings(member, batch, previousHeightCm);
    await onBatch?.(correctedReadings);
    checkedCount += batch.length;
    correctedCount += correctedReadings.length;
  } while (batch.length === RECALCULATION_BATCH_SIZE);
  return correctedCount;
}
