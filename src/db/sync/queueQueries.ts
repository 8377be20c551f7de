/** The sync queue: the members and confirmed readings whose `syncState` is not `synced`. */
import { and, asc, desc, eq, exists, inArray, type SQL, sql } from 'drizzle-orm';

import type { Member } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';
import type { BackupCounts } from '@/domain/sync/backupStatus';
import type { SyncedRecord } from '@/domain/sync/syncState';

import type { Db } from '../database';
import { isUnconfirmed } from '../readingQueries';
import { getAccountSync, listMembersWithStaleSummary, needsRestore } from './progressQueries';
import { members } from '../schema/members';
import { readings } from '../schema/readings';
import { memberSync, unreadableDocuments } from '../schema/sync';

// Each condition repeats the text of its partial index, which is how SQLite matches the two.
const QUEUES = {
  members: { table: members, isQueued: sql`${members.syncState} <> 'synced'` },
  readings: {
    table: readings,
    isQueued: sql`${readings.syncState} <> 'synced' and ${readings.needsConfirmation} = 0`,
  },
};

export type QueueName = keyof typeof QUEUES;
type QueueState = 'local' | 'failed';

function isInQueue(queueName: QueueName, state: QueueState): SQL {
  const { table, isQueued } = QUEUES[queueName];
  return sql`${isQueued} and ${table.syncState} = ${state}`;
}

export function listPendingMembers(db: Db): Promise<Member[]> {
  return db
    .select()
    .from(members)
    .where(isInQueue('members', 'local'))
    .orderBy(asc(members.createdAt));
}

/**
 * Returns pending readings whose member is on the server. The latest change comes first, so that a
 * weigh-in does not wait for a large import.
 */
export function listPendingReadings(db: Db, limit: number): Promise<Reading[]> {
  const isMemberOnServer = exists(
    db.select().from(memberSync).where(eq(memberSync.memberId, readings.memberId)),
  );
  return db
    .select()
    .from(readings)
    .where(and(isInQueue('readings', 'local'), isMemberOnServer))
    .orderBy(desc(readings.updatedAt), desc(readings.memberId))
    .limit(limit);
}

/** Matches those of `rows` that still have the same revision. */
function isUnchanged(queueName: QueueName, rows: SyncedRecord[]): SQL {
  const { table } = QUEUES[queueName];
  const json = JSON.stringify(rows.map(({ id, revision }) => [id, revision]));
  return sql`(${table.id}, ${table.revision}) in (select value ->> 0, value ->> 1 from json_each(${json}))`;
}

export function countUnchangedRows(
  db: Db,
  queueName: QueueName,
  rows: SyncedRecord[],
): Promise<number> {
  return db.$count(QUEUES[queueName].table, isUnchanged(queueName, rows));
}

/** Purges the deleted `rows` and marks the others synced. A row that changed since it was sent stays pending. */
export async function markRowsUploaded(
  db: Db,
  queueName: QueueName,
  rows: SyncedRecord[],
): Promise<void> {
  const { table } = QUEUES[queueName];
  const isUnchangedRow = isUnchanged(queueName, rows);
  const ids = rows.map(({ id }) => id);
  await db.delete(table).where(and(isUnchangedRow, eq(table.deleted, true)));
  await db.update(table).set({ isUploaded: true }).where(inArray(table.id, ids));
  await db.update(table).set({ syncState: 'synced' }).where(isUnchangedRow);
  if (queueName === 'members') {
    await db.update(members).set({ changedFields: [] }).where(isUnchangedRow);
  }
}

/** A row that changed since it was sent stays pending. */
export async function markRowsFailed(
  db: Db,
  queueName: QueueName,
  rows: SyncedRecord[],
): Promise<void> {
  const { table } = QUEUES[queueName];
  await db.update(table).set({ syncState: 'failed' }).where(isUnchanged(queueName, rows));
}

export async function requeueFailedRows(db: Db): Promise<void> {
  await db.update(members).set({ syncState: 'local' }).where(isInQueue('members', 'failed'));
  await db.update(readings).set({ syncState: 'local' }).where(isInQueue('readings', 'failed'));
}

async function countQueuedRows(db: Db, state: QueueState): Promise<number> {
  const memberCount = await db.$count(members, isInQueue('members', state));
  return memberCount + (await db.$count(readings, isInQueue('readings', state)));
}

export async function getBackupCounts(db: Db): Promise<BackupCounts> {
  return {
    pendingCount: await countQueuedRows(db, 'local'),
    failedCount: await countQueuedRows(db, 'failed'),
    unreadableCount: await db.$count(unreadableDocuments),
    unconfirmedCount: await db.$count(readings, isUnconfirmed),
    staleSummaryCount: (await listMembersWithStaleSummary(db)).length,
    isRestorePending: await needsRestore(db),
    isAccountDeleted: (await getAccountSync(db)).isAccountDeleted,
  };
}

/** Counts the changes that the server lacks: the queue, unconfirmed readings and stale summaries. */
export async function countUnsyncedChanges(db: Db): Promise<number> {
  const { pendingCount, failedCount, unconfirmedCount, staleSummaryCount } =
    await getBackupCounts(db);
  return pendingCount + failedCount + unconfirmedCount + staleSummaryCount;
}

/** Returns whether the server holds everything on this phone, as far as the phone knows. */
export async function isHouseholdBackedUp(db: Db): Promise<boolean> {
  const { isAccountDeleted } = await getAccountSync(db);
  return !isAccountDeleted && (await countUnsyncedChanges(db)) === 0;
}
