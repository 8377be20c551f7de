import { and, asc, eq } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import type { Member, MemberFields } from '@/domain/members/member';
import { getNextUpdateTime, getQueuedFields } from '@/domain/sync/syncState';

import type { Db } from './database';
import { isConfirmedReadingOf } from './readingQueries';
import { members } from './schema/members';
import { readings } from './schema/readings';

const isNotDeleted = eq(members.deleted, false);

/** Returns the household in creation order. */
export function listMembers(db: Db): Promise<Member[]> {
  return db.select().from(members).where(isNotDeleted).orderBy(asc(members.createdAt), members.id);
}

/** Throws if the member does not exist or is deleted. */
export async function getMember(db: Db, memberId: string): Promise<Member> {
  const member = await db
    .select()
    .from(members)
    .where(and(eq(members.id, memberId), isNotDeleted))
    .get();
  if (!member) throw new Error(`No member with id=${memberId}`);
  return member;
}

export async function insertMember(db: Db, member: Member): Promise<void> {
  await db.insert(members).values(member);
}

/** Applies the `fields` that differ from `member` and queues only those for upload. */
export async function updateMemberFields(
  db: Db,
  member: Member,
  fields: Partial<MemberFields>,
  now: number,
): Promise<void> {
  const fieldNames = Object.keys(fields) as (keyof MemberFields)[];
  const changedNames = fieldNames.filter((name) => !isEqual(fields[name], member[name]));
  if (changedNames.length === 0) return;
  const changedFields = [...new Set([...member.changedFields, ...changedNames])];
  const fieldUpdatedAt = { ...member.fieldUpdatedAt };
  for (const name of changedNames) {
    fieldUpdatedAt[name] = getNextUpdateTime(fieldUpdatedAt[name] ?? member.createdAt, now);
  }
  await queueMemberChange(db, member, { ...fields, changedFields, fieldUpdatedAt }, now);
}

/** Counts the readings that deleting the member removes. */
export function countConfirmedReadings(db: Db, memberId: string): Promise<number> {
  return db.$count(readings, isConfirmedReadingOf(memberId));
}

/** Soft-deletes the member and removes its confirmed readings; the server removes its own copies. */
export async function softDeleteMember(db: Db, member: Member, now: number): Promise<void> {
  await db
    .delete(readings)
    .where(and(eq(readings.memberId, member.id), eq(readings.needsConfirmation, false)));
  await queueMemberChange(db, member, { deleted: true }, now);
}

async function queueMemberChange(
  db: Db,
  member: Member,
  change: Partial<Member>,
  now: number,
): Promise<void> {
  await db
    .update(members)
    .set({ ...change, ...getQueuedFields(member, now) })
    .where(eq(members.id, member.id));
}
