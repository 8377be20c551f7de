import { millisecondsInSecond } from 'date-fns/constants';
import { and, sql } from 'drizzle-orm';

import type { Reading } from '@/domain/readings/reading';
import { type EpochDay, getLocalDay } from '@/domain/time/localTime';

import type { Db } from './database';
import { listMembers } from './memberQueries';
import {
  findEarliestReading,
  isConfirmedReadingOf,
  isListedReadingOf,
  OLDEST_FIRST,
  type ReadingCursor,
} from './readingQueries';
import { readings } from './schema/readings';

/** Returns the member's readings that were taken in the same second as one of `instants`. */
export async function listWeightsInSameSeconds(
  db: Db,
  memberId: string,
  instants: number[],
): Promise<Pick<Reading, 'takenAt' | 'weightKg'>[]> {
  const secondStarts = new Set(
    instants.map((instant) => instant - (instant % millisecondsInSecond)),
  );
  // A cross join fixes the loop order, so that each second is one index lookup.
  const rows = await db.values<[number, number]>(sql`
    select ${readings.takenAt}, ${readings.weightKg}
    from json_each(${JSON.stringify([...secondStarts])}) as second_start cross join ${readings}
    where ${isListedReadingOf(memberId)}
      and ${readings.takenAt} between second_start.value and second_start.value + 999`);
  return rows.map(([takenAt, weightKg]) => ({ takenAt, weightKg }));
}

/** Returns the member's next confirmed readings after `cursor`, oldest first. */
export function listReadingsAfter(
  db: Db,
  memberId: string,
  cursor: ReadingCursor | undefined,
  maxRowCount: number,
): Promise<Reading[]> {
  const isAfterCursor =
    cursor &&
    sql`(${readings.takenAt}, ${readings.createdAt}, ${readings.id}) > (${cursor.takenAt}, ${cursor.createdAt}, ${cursor.id})`;
  return db
    .select()
    .from(readings)
    .where(and(isConfirmedReadingOf(memberId), isAfterCursor))
    .orderBy(...OLDEST_FIRST)
    .limit(maxRowCount);
}

/** Returns the local day of each member's first confirmed reading, by member id. */
export async function listFirstReadingDays(db: Db): Promise<Map<string, EpochDay>> {
  const firstDayByMemberId = new Map<string, EpochDay>();
  for (const { id } of await listMembers(db)) {
    const reading = await findEarliestReading(db, id);
    if (reading) firstDayByMemberId.set(id, getLocalDay(reading));
  }
  return firstDayByMemberId;
}
