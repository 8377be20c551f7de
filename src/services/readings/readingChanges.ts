/**
 * The ways in which a reading changes on this phone. Each runs inside the caller's transaction and
 * keeps the sync queue, the goal and the export queue consistent with the reading.
 */
import type { Db } from '@/db/database';
import {
  insertReading,
  purgeReading,
  queueNoteChange,
  queueReadingChange,
} from '@/db/readingQueries';
import { normalizeNote } from '@/domain/readings/note';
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
  dependencies: ReadingDependencies,
  content: ReadingContent,
): Promise<Reading> {
  assertValidMetrics(content);
  const record = createLocalRecord(dependencies.crypto.createUuid(), dependencies.clock.getTime());
  const reading = { ...EMPTY_ANNOTATIONS, ...content, ...record };
  await insertReading(db, reading);
  await propagateChange(db, dependencies, null, reading);
  return reading;
}

export async function updateReading(
  db: Db,
  dependencies: ReadingDependencies,
  reading: Reading,
  content: Partial<ReadingContent>,
): Promise<Reading> {
  assertValidMetrics({ ...reading, ...content });
  const now = dependencies.clock.getTime();
  const updatedReading = await queueReadingChange(db, reading, content, now);
  await propagateChange(db, dependencies, reading, updatedReading);
  return updatedReading;
}

/** A blank `text` removes the note. A note is not a value, so the goal and the exports stay. */
export async function updateNote(
  db: Db,
  { clock }: Dependencies<'clock'>,
  reading: Reading,
  text: string,
): Promise<Reading> {
  const note = normalizeNote(text);
  return note === reading.note ? reading : queueNoteChange(db, reading, note, clock.getTime());
}

export async function removeReading(
  db: Db,
  dependencies: ReadingDependencies,
  reading: Reading,
): Promise<void> {
  if (reading.needsConfirmation) {
    // An unconfirmed reading is never uploaded, so it needs no tombstone.
    await purgeReading(db, reading.id);
    return;
  }
  await queueReadingChange(db, reading, { deleted: true }, dependencies.clock.getTime());
  await propagateChange(db, dependencies, reading, null);
}

async function propagateChange(
  db: Db,
  dependencies: ReadingDependencies,
  before: Reading | null,
  after: Reading | null,
): Promise<void> {
  if (after?.needsConfirmation) return;
  const change = { before: before?.needsConfirmation ? null : before, after };
  await updateGoalReached(db, dependencies, change);
  await queueReadingExport(db, dependencies, change);
}
