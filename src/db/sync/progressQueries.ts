/** The progress of sync: cursors, the restore, stale summaries and unreadable documents. */
import { and, eq, getTableColumns, inArray, isNotNull, or, type SQL } from 'drizzle-orm';

import type { Member } from '@/domain/members/member';
import { START_CURSOR } from '@/domain/sync/cursor';

import type { Db } from '../database';
import { members } from '../schema/members';
import { readings } from '../schema/readings';
import { accountSync, memberSync, unreadableDocuments } from '../schema/sync';

type AccountSync = typeof accountSync.$inferSelect;
export type MemberSync = typeof memberSync.$inferSelect;

export async function getAccountSync(db: Db): Promise<AccountSync> {
  const row = await db.select().from(accountSync).get();
  if (!row) throw new Error('The table account_sync has no row');
  return row;
}

export async function updateAccountSync(db: Db, change: Partial<AccountSync>): Promise<void> {
  await db.update(accountSync).set(change);
}

/** Returns whether this phone knows that the account was created on the server. */
export async function hasSeenAccount(db: Db): Promise<boolean> {
  const { isAccountReady, memberCursor } = await getAccountSync(db);
  return isAccountReady || memberCursor !== null;
}

/** Returns whether the phone holds part of a household, or none without the server confirming it. */
export async function needsRestore(db: Db): Promise<boolean> {
  const { isRestored, memberCursor } = await getAccountSync(db);
  return !isRestored && (memberCursor !== null || (await db.$count(members)) === 0);
}

/** Returns false while an unfinished restore may still bring readings of the member. */
export async function isMemberRestored(db: Db, memberId: string): Promise<boolean> {
  if (!(await needsRestore(db))) return true;
  // A member without a row was created on this phone.
  return (await findMemberSync(db, memberId))?.isRestored ?? true;
}

export function findMemberSync(db: Db, memberId: string): Promise<MemberSync | undefined> {
  return db.select().from(memberSync).where(eq(memberSync.memberId, memberId)).get();
}

/** Returns the shared members whose summary on the server may be out of date. */
export function listMembersWithStaleSummary(db: Db): Promise<Member[]> {
  return db
    .select(getTableColumns(members))
    .from(members)
    .innerJoin(memberSync, eq(memberSync.memberId, members.id))
    .where(
      and(
        eq(memberSync.isSummaryStale, true),
        eq(members.sharedWithFriends, true),
        eq(members.deleted, false),
      ),
    );
}

/** Returns the rows of the members that are not deleted. */
export function listMemberSyncs(db: Db): Promise<MemberSync[]> {
  return db
    .select(getTableColumns(memberSync))
    .from(memberSync)
    .innerJoin(members, and(eq(members.id, memberSync.memberId), eq(members.deleted, false)));
}

export async function upsertMemberSync(db: Db, row: typeof memberSync.$inferInsert): Promise<void> {
  await db
    .insert(memberSync)
    .values(row)
    .onConflictDoUpdate({ target: memberSync.memberId, set: row });
}

export async function updateMemberSync(
  db: Db,
  memberId: string,
  change: Partial<MemberSync>,
): Promise<void> {
  await db.update(memberSync).set(change).where(eq(memberSync.memberId, memberId));
}

/** Counts the member's readings that the server has too, including unreadable ones and pending deletes. */
export async function countDownloadedReadings(db: Db, memberId: string): Promise<number> {
  // A delete that release 1.0 queued has `isUploaded` false, and a download does not change its row.
  const isOnServer = or(eq(readings.isUploaded, true), eq(readings.deleted, true));
  const rowCount = await db.$count(readings, and(eq(readings.memberId, memberId), isOnServer));
  return (
    rowCount +
    (await db.$count(unreadableDocuments, eq(unreadableDocuments.parentMemberId, memberId)))
  );
}

/** Records `unreadableIds`, and removes those of `readableIds` that were unreadable before. */
export async function updateUnreadableDocuments(
  db: Db,
  parentMemberId: string | null,
  { readableIds, unreadableIds }: { readableIds: string[]; unreadableIds: string[] },
): Promise<void> {
  await db.delete(unreadableDocuments).where(inArray(unreadableDocuments.id, readableIds));
  if (unreadableIds.length === 0) return;
  const rows = unreadableIds.map((id) => ({ id, parentMemberId }));
  await db.insert(unreadableDocuments).values(rows).onConflictDoNothing();
}

/** Makes the next download fetch the members again, and the readings of those that match `filter`. */
export async function rewindCursors(db: Db, filter?: SQL): Promise<void> {
  await db.update(memberSync).set({ readingCursor: null }).where(filter);
  // Not null, which would tell `needsRestore` that no member was ever downloaded.
  await db
    .update(accountSync)
    .set({ memberCursor: START_CURSOR })
    .where(isNotNull(accountSync.memberCursor));
}

/** Makes the next download fetch the unreadable documents again. */
export function rewindCursorsOfUnreadableDocuments(db: Db): Promise<void> {
  const memberIds = db.select({ id: unreadableDocuments.parentMemberId }).from(unreadableDocuments);
  return rewindCursors(db, inArray(memberSync.memberId, memberIds));
}
