import { and, eq, inArray, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { MemberCandidate } from '@/domain/recognition/candidates';
import { type BodyMeasurement, RECENT_READING_COUNT } from '@/domain/recognition/recognizeMember';

import type { Db } from './database';
import { listMembers } from './memberQueries';
import { hasPlausibleTime, NEWEST_FIRST } from './readingQueries';
import { members } from './schema/members';
import { readings } from './schema/readings';

/**
 * Returns the household with each member's recent confirmed readings at `now`, in two queries.
 * `excludedReadingId` is a reading whose owner is in question, so it must not count as evidence.
 */
export async function listMemberCandidates(
  db: Db,
  now: number,
  excludedReadingId?: string,
): Promise<MemberCandidate[]> {
  const household = await listMembers(db);
  const readingsByMemberId = new Map<string, BodyMeasurement[]>(
    household.map(({ id }) => [id, []]),
  );
  for (const reading of await listRecentReadings(db, now, excludedReadingId)) {
    readingsByMemberId.get(reading.memberId)?.push(reading);
  }
  return household.map((member) => ({
    ...member,
    recentReadings: readingsByMemberId.get(member.id) ?? [],
  }));
}

function listRecentReadings(
  db: Db,
  now: number,
  excludedReadingId: string | undefined,
): Promise<(BodyMeasurement & { memberId: string })[]> {
  // The subquery is correlated with `members`, so its limit applies to each member.
  const recentIds = db
    .select({ id: readings.id })
    .from(readings)
    .where(
      and(
        eq(readings.memberId, members.id),
        eq(readings.deleted, false),
        eq(readings.needsConfirmation, false),
        hasPlausibleTime(now),
        excludedReadingId === undefined ? undefined : ne(readings.id, excludedReadingId),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(RECENT_READING_COUNT);
  const recent = alias(readings, 'recent');
  const { memberId, takenAt, weightKg, impedanceOhm } = recent;
  return db
    .select({ memberId, takenAt, weightKg, impedanceOhm })
    .from(members)
    .innerJoin(recent, inArray(recent.id, recentIds))
    .orderBy(recent.takenAt, recent.createdAt, recent.id);
}
