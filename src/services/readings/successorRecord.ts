/** A tombstone is final, so a moved or restored reading continues as a successor with a new id. */
import type { Db } from '@/db/database';
import { hasReadingRow } from '@/db/readingQueries';
import type { Reading } from '@/domain/readings/reading';
import { createLocalRecord, type SyncedRecord } from '@/domain/sync/syncState';

import type { Dependencies } from '../accountContext';

const UUID_GROUPS = /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/;

/** Every phone derives the same id, so the same action on two phones writes one document. */
export async function deriveSuccessorId(
  { crypto }: Dependencies<'crypto'>,
  readingId: string,
  memberId: string,
): Promise<string> {
  const digest = await crypto.hashSha256(`${readingId}/${memberId}`);
  return digest.replace(UUID_GROUPS, '$1-$2-$3-$4-$5');
}

/**
 * Returns the record of the successor of `reading` under `memberId`. It keeps `updatedAt`, so a
 * second phone that repeats the action cannot overwrite a later edit of the successor.
 */
export async function createSuccessorRecord(
  db: Db,
  dependencies: Dependencies<'crypto'>,
  reading: Reading,
  memberId: string,
): Promise<SyncedRecord> {
  const derivedId = await deriveSuccessorId(dependencies, reading.id, memberId);
  const id = (await hasReadingRow(db, derivedId)) ? dependencies.crypto.createUuid() : derivedId;
  return { ...createLocalRecord(id, reading.createdAt), updatedAt: reading.updatedAt };
}
