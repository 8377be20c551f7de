import type { Db } from '@/db/database';
import { listExportDestinations } from '@/db/exportQueries';
import { getMember } from '@/db/memberQueries';
import { findReading } from '@/db/readingQueries';
import type { ExportDestination } from '@/domain/exports/exportJob';
import type { Reading } from '@/domain/readings/reading';

import { type ReadingDependencies, removeReading } from './readingChanges';
import { deriveSuccessorId, insertSuccessor } from './successors';
import { queueExportWrites } from '../exports/exportChanges';
import { updateGoal } from '../goal/goalChanges';

/** All that Undo needs, because sync may purge the row before the user presses it. */
export interface DeletedReading {
  reading: Reading;
  exportDestinations: ExportDestination[];
}

export async function deleteReading(
  db: Db,
  dependencies: ReadingDependencies,
  reading: Reading,
): Promise<DeletedReading> {
  const exportDestinations = await listExportDestinations(db, { readingIds: [reading.id] });
  await removeReading(db, dependencies, reading);
  return { reading, exportDestinations };
}

/**
 * Inserts the reading again with a new id, and exports it to exactly the destinations that had it.
 * A repeated call returns the same reading. Throws if its member was deleted in the meantime.
 */
export async function restoreReading(
  db: Db,
  dependencies: ReadingDependencies,
  { reading, exportDestinations }: DeletedReading,
): Promise<Reading> {
  const member = await getMember(db, reading.memberId);
  const successorId = await deriveSuccessorId(dependencies, [reading], member.id);
  const existing = await findReading(db, successorId);
  if (existing) return existing;

  const restored = await insertSuccessor(db, dependencies, reading, successorId);
  if (restored.needsConfirmation) return restored;

  await updateGoal(db, dependencies, { before: null, after: restored });
  await queueExportWrites(db, restored.id, exportDestinations);
  return restored;
}
