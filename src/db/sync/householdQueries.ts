/** Members and readings as sync sees them: soft-deleted rows included, and nothing is queued. */
import { eq, inArray } from 'drizzle-orm';

import { calculateSum } from '@/domain/math/statistics';
import type { Member } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';

import type { Db } from '../database';
import { updateAccountSync } from './progressQueries';
import { members } from '../schema/members';
import { readingCounts } from '../schema/readingCounts';
import { readings } from '../schema/readings';
import { unreadableDocuments } from '../schema/sync';

export interface HouseholdSize {
  memberCount: number;
  readingCount: number;
}

export function findMemberRow(db: Db, memberId: string): Promise<Member | undefined> {
  return db.select().from(members).where(eq(members.id, memberId)).get();
}

export function listReadingRows(db: Db, readingIds: string[]): Promise<Reading[]> {
  return db.select().from(readings).where(inArray(readings.id, readingIds));
}

export async function upsertMember(db: Db, member: Member): Promise<void> {
  await db.insert(members).values(member).onConflictDoUpdate({ target: members.id, set: member });
}

export async function purgeReadings(db: Db, readingIds: string[]): Promise<void> {
  await db.delete(readings).where(inArray(readings.id, readingIds));
}

/** Counts the rows that are not deleted. */
export async function getHouseholdSize(db: Db): Promise<HouseholdSize> {
  const rows = await db.select().from(readingCounts);
  return {
    memberCount: await db.$count(members, eq(members.deleted, false)),
    readingCount: calculateSum(rows.map(({ readingCount }) => readingCount)),
  };
}

/** Removes all members and readings, so that the next sign-in restores them from the server. */
export async function eraseHousehold(db: Db): Promise<void> {
  await db.delete(members);
  await db.delete(unreadableDocuments);
  await updateAccountSync(db, { memberCursor: null, isRestored: false });
}
