/**
 * The three ways in which a reading changes on this phone. Each runs inside the caller's
 * transaction and keeps the sync queue, the goal and the export queue consistent with the reading.
 */
import type { Db } from '@/db/database';
import { insertReading, purgeReading, queueReadingChange } from '@/db/readingQueries';
import {
  assertValidMetrics,
  EMPTY_ANNOTATIONS,
  type Reading,
  type ReadingAnnotations,
  type ReadingValues,
} from '@/domain/readings/reading';
import { createLocalRecord } from '@/domain/sync/syncState';

import type { Dependencies } from '../accountContext';
import { queueReadingExport } from '../exports/exportChanges';
import { updateGoalReached } from '../goal/goalChanges';

export type ReadingDependencies = Dependencies<'clock' | 'crypto' | 'settings'>;

type ReadingContent = ReadingValues &
  Partial<ReadingAnnotations> &
  Pick<Reading, 'needsConfirmation'>;

export async function createReading(
  db: Db,
  context: ReadingDependencies,
  content: ReadingContent,
): Promise<Reading> {
  assertValidMetrics(content);
  const record = createLocalRecord(context.crypto.createUuid(), context.clock.getTime());
  const reading = { ...EMPTY_ANNOTATIONS, ...content, ...record };
  await insertReading(db, reading);
  await propagateChange(db, context, null, reading);
  return reading;
}

export async function updateReading(
  db: Db,
  context: ReadingDependencies,
  reading: Reading,
  content: Partial<ReadingContent>,
): Promise<Reading> {
  assertValidMetrics({ ...reading, ...content });
  const updatedReading = await queueReadingChange(db, reading, content, context.clock.getTime());
  await propagateChange(db, context, reading, updatedReading);
  return updatedReading;
}

export async function removeReading(
  db: Db,
  context: ReadingDependencies,
  reading: Reading,
): Promise<void> {
  if (reading.needsConfirmation) {
    // An unconfirmed reading never left the phone, so it needs no tombstone.
    await purgeReading(db, reading.id);
    return;
  }
  await queueReadingChange(db, reading, { deleted: true }, context.clock.getTime());
  await propagateChange(db, context, reading, null);
}

async function propagateChange(
  db: Db,
  context: ReadingDependencies,
  before: Reading | null,
  after: Reading | null,
): Promise<void> {
  if (after?.needsConfirmation) return;
  const change = { before: before?.needsConfirmation ? null : before, after };
  await updateGoalReached(db, context, change);
  await queueReadingExport(db, context, change);
}
