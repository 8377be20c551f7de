import { and, sql } from 'drizzle-orm';

import type { Reading } from '@/domain/readings/reading';
import { type EpochDay, getLocalDay } from '@/domain/time/localTime';

import type { Db } from './database';
import { listMembers } from './memberQueries';
import {
  findEarliestReading,
  isConfirmedReadingOf,
  OLDEST_FIRST,
  type ReadingCursor,
} from './readingQueries';
import { readings } from './schema/readings';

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
