import type { Db } from '@/db/database';
import { findReading, listReadingsBetween } from '@/db/readingQueries';
import type { Member } from '@/domain/members/member';
import { hasComposition } from '@/domain/metrics/metrics';
import { joinNotes } from '@/domain/readings/note';
import { type Reading, recalculateValues } from '@/domain/readings/reading';
import { getDifferenceGrams } from '@/domain/units/units';

import { type ReadingDependencies, removeReading, updateNote } from './readingChanges';
import { deriveSuccessorId, insertSuccessor } from './successors';
import { deleteReading } from './undoableDelete';
import { queueExportWrites, queueMovedReadingExport } from '../exports/exportChanges';
import { updateGoalReached } from '../goal/goalChanges';

const SAME_WEIGH_IN_INTERVAL_MS = 60_000;
const SAME_WEIGH_IN_TOLERANCE_GRAMS = 200;

/** Deletes `reading` and returns the confirmed reading that replaces it under `member`. */
export async function moveReading(
  db: Db,
  dependencies: ReadingDependencies,
  reading: Reading,
  member: Member,
): Promise<Reading> {
  await removeReading(db, dependencies, reading);

  // The result of the same move on another phone can be downloaded before its tombstone.
  const successorId = await deriveSuccessorId(dependencies, [reading], member.id);
  const existing = await findReading(db, successorId);
  if (existing) {
    const hasLaterNote = (reading.noteUpdatedAt ?? 0) > (existing.noteUpdatedAt ?? 0);
    return hasLaterNote ? updateNote(db, dependencies, existing, reading.note ?? '') : existing;
  }

  const moved = { ...reading, ...recalculateValues(member, reading), needsConfirmation: false };
  const duplicate = await findSameWeighIn(db, moved);
  return duplicate
    ? replaceDuplicate(db, dependencies, moved, duplicate)
    : insertMovedReading(db, dependencies, moved, successorId);
}

async function findSameWeighIn(db: Db, reading: Reading): Promise<Reading | undefined> {
  const candidates = await listReadingsBetween(db, reading.memberId, {
    min: reading.takenAt - SAME_WEIGH_IN_INTERVAL_MS,
    max: reading.takenAt + SAME_WEIGH_IN_INTERVAL_MS,
  });
  return candidates.find(
    ({ weightKg }) =>
      getDifferenceGrams(weightKg, reading.weightKg) <= SAME_WEIGH_IN_TOLERANCE_GRAMS,
  );
}

/**
 * Replaces `duplicate` with a successor that has both notes, and its values unless only `moved` has
 * a composition. Keeping `duplicate` itself would lose the weigh-in if another phone removed it.
 */
async function replaceDuplicate(
  db: Db,
  dependencies: ReadingDependencies,
  moved: Reading,
  duplicate: Reading,
): Promise<Reading> {
  const addsComposition = hasComposition(moved) && !hasComposition(duplicate);
  const merged = { ...(addsComposition ? moved : duplicate), ...joinNotes(moved, duplicate) };
  const successorId = await deriveSuccessorId(dependencies, [moved, duplicate], moved.memberId);
  // The insert precedes the delete, so that a goal that `duplicate` reached stays reached.
  const successor = await insertMovedReading(db, dependencies, merged, successorId);
  const { exportDestinations } = await deleteReading(db, dependencies, duplicate);
  await queueExportWrites(db, successor.id, exportDestinations);
  return successor;
}

async function insertMovedReading(
  db: Db,
  dependencies: ReadingDependencies,
  reading: Reading,
  successorId: string,
): Promise<Reading> {
  const successor = await insertSuccessor(db, dependencies, reading, successorId);
  await updateGoalReached(db, dependencies, { before: null, after: successor });
  await queueMovedReadingExport(db, successor.id);
  return successor;
}
