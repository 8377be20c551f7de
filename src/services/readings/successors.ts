/** A tombstone is final, so a moved or restored reading continues as a successor with a new id. */
import type { Db } from '@/db/database';
import { hasReadingRow, insertReading } from '@/db/readingQueries';
import type { Reading } from '@/domain/readings/reading';
import { createLocalRecord } from '@/domain/sync/syncState';

import type { Dependencies } from '../accountContext';

const UUID_GROUPS = /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/;

/**
 * Every phone derives the same id, so the same action on two phones writes one document. The id
 * depends on all of `replacedReadings`, so two phones can never delete each other's successor.
 */
export async function deriveSuccessorId(
  { crypto }: Dependencies<'crypto'>,
  replacedReadings: Reading[],
  memberId: string,
): Promise<string> {
  const replacedIds = replacedReadings.map(({ id }) => id).sort();
  const digest = await crypto.hashSha256([...replacedIds, memberId].join('/'));
  return digest.replace(UUID_GROUPS, '$1-$2-$3-$4-$5');
}

/**
 * Inserts `reading` under `successorId`, or under a random id if a row has that one. It keeps the
 * edit times, so a second phone that repeats the action cannot overwrite a later edit.
 */
export async function insertSuccessor(
  db: Db,
  { crypto }: Dependencies<'crypto'>,
  reading: Reading,
  successorId: string,
): Promise<Reading> {
  const id = (await hasReadingRow(db, successorId)) ? crypto.createUuid() : successorId;
  const successor = {
    ...reading,
    ...createLocalRecord(id, reading.createdAt),
    updatedAt: reading.updatedAt,
    revision: reading.revision + 1,
  };
  await insertReading(db, successor);
  return successor;
}
