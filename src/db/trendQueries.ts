import { millisecondsInDay } from 'date-fns/constants';
import { and, lt } from 'drizzle-orm';

import { type EpochDay, getLocalDay } from '@/domain/time/localTime';

import type { Db } from './database';
import { findLatestReading, wallClockMs } from './readingQueries';
import { readings } from './schema/readings';

/** Returns the local day of the member's last confirmed reading before `day`. */
export async function findReadingDayBefore(
  db: Db,
  memberId: string,
  day: EpochDay,
): Promise<EpochDay | null> {
  const isBeforeDay = and(
    // The index is ordered by UTC time, so this bound has a margin of one day for any UTC offset.
    lt(readings.takenAt, (day + 1) * millisecondsInDay),
    lt(wallClockMs, day * millisecondsInDay),
  );
  const reading = await findLatestReading(db, memberId, isBeforeDay);
  return reading && getLocalDay(reading);
}
