/** The readings that outlive their member. They stay on this phone until the user says whose they are. */
import { and, asc, eq, inArray, not, notExists, sql } from 'drizzle-orm';

import type { Member } from '@/domain/members/member';
import { recalculateValues } from '@/domain/readings/reading';

import type { Db } from '../database';
import { isUnconfirmed } from '../readingQueries';
import { members } from '../schema/members';
import { readings } from '../schema/readings';
import { upsertReadings } from '../upsertReadings';

const isDeletedMember = eq(members.deleted, true);

/** Its source still has it, and an import can hold too many readings to confirm one by one. */
const isUnchangedImport = sql`(${readings.importSource} is not null and ${readings.revision} = 1)`;

/**
 * Gives the unconfirmed readings of deleted members to the first remaining member, still
 * unconfirmed. Call it after a member is deleted or added: without a remaining member they wait.
 */
export async function reassignOrphanedReadings(db: Db): Promise<void> {
  const [firstMember] = await db
    .select()
    .from(members)
    .where(eq(members.deleted, false))
    .orderBy(asc(members.createdAt), members.id)
    .limit(1);
  if (firstMember) await assignOrphans(db, firstMember);

  const hasNoReadings = notExists(
    db.select().from(readings).where(eq(readings.memberId, members.id)),
  );
  await db
    .delete(members)
    .where(and(isDeletedMember, eq(members.syncState, 'synced'), hasNoReadings));
}

async function assignOrphans(db: Db, member: Member): Promise<void> {
  const deletedMemberIds = db.select({ id: members.id }).from(members).where(isDeletedMember);
  const orphans = await db
    .select()
    .from(readings)
    .where(and(isUnconfirmed, inArray(readings.memberId, deletedMemberIds)));
  await upsertReadings(
    db,
    orphans.map((reading) => ({ ...reading, ...recalculateValues(member, reading) })),
  );
}

/**
 * Applies another phone's deletion of the member. Its readings are removed, except those that the
 * server never had, which become unconfirmed. `reassignOrphanedReadings` then purges the member.
 */
export async function applyMemberTombstone(db: Db, memberId: string): Promise<void> {
  const isConfirmed = and(eq(readings.memberId, memberId), eq(readings.needsConfirmation, false));
  const localReadings = await db
    .select()
    .from(readings)
    .where(
      and(
        isConfirmed,
        eq(readings.isUploaded, false),
        eq(readings.deleted, false),
        not(isUnchangedImport),
      ),
    );
  await db.delete(readings).where(isConfirmed);
  // The old id belongs to the export job that removes the reading from the member's health record.
  await upsertReadings(
    db,
    localReadings.map((reading) => ({
      ...reading,
      id: `${reading.id}-kept`,
      needsConfirmation: true,
      syncState: 'local',
    })),
  );
  await db
    .update(members)
    .set({ deleted: true, syncState: 'synced' })
    .where(eq(members.id, memberId));
}
