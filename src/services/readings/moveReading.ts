import type { Db } from '@/db/database';
import { findReading, insertReading, listReadingsBetween } from '@/db/readingQueries';
import type { Member } from '@/domain/members/member';
import { hasComposition } from '@/domain/metrics/metrics';
import { joinNotes } from '@/domain/readings/note';
import { type Reading, recalculateValues } from '@/domain/readings/reading';
import { getDifferenceGrams } from '@/domain/units/units';

import { type ReadingDependencies, removeReading, updateNote } from './readingChanges';
import { createSuccessorRecord, deriveSuccessorId } from './successorRecord';
import { queueMovedReadingExport } from '../exports/exportChanges';
import { updateGoalReached } from '../goal/goalChanges';

const SAME_WEIGH_IN_INTERVAL_MS = 60_000;
const SAME_WEIGH_IN_TOLERANCE_GRAMS = 200;

/**
 * Deletes `reading` and returns the confirmed reading that replaces it under `member`. If the
 * member already has the same weigh-in, one remains: theirs, unless only `reading` has a
 * composition. It receives both notes.
 */
export async function moveReading(
  db: Db,
  dependencies: ReadingDependencies,
  reading: Reading,
  member: Member,
): Promise<Reading> {
  await removeReading(db, dependencies, reading);
  const content = { ...reading, ...recalculateValues(member, reading), needsConfirmation: false };
  const duplicate = await findDuplicate(db, dependencies, reading, member.id);
  const note = joinNotes(reading.note, duplicate?.note ?? null);

  if (duplicate) {
    const addsComposition = hasComposition(content) && !hasComposition(duplicate);
    if (!addsComposition) return updateNote(db, dependencies, duplicate, note);
    await removeReading(db, dependencies, duplicate);
  }
  const record = await createSuccessorRecord(db, dependencies, reading, member.id);
  const successor = { ...content, ...record };
  await insertReading(db, successor);
  await updateGoalReached(db, dependencies, { before: null, after: successor });
  await queueMovedReadingExport(db, successor.id);
  return duplicate ? updateNote(db, dependencies, successor, note) : successor;
}

/** Finds the result of the same move on another phone, or else the member's own same weigh-in. */
async function findDuplicate(
  db: Db,
  dependencies: ReadingDependencies,
  reading: Reading,
  memberId: string,
): Promise<Reading | undefined> {
  const successorId = await deriveSuccessorId(dependencies, reading.id, memberId);
  const successor = await findReading(db, successorId);
  if (successor) return successor;

  const candidates = await listReadingsBetween(db, memberId, {
    min: reading.takenAt - SAME_WEIGH_IN_INTERVAL_MS,
    max: reading.takenAt + SAME_WEIGH_IN_INTERVAL_MS,
  });
  return candidates.find(
    ({ weightKg }) =>
      getDifferenceGrams(weightKg, reading.weightKg) <= SAME_WEIGH_IN_TOLERANCE_GRAMS,
  );
}
