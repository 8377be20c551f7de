import { daysInYear, millisecondsInDay } from 'date-fns/constants';
import { and, between, sql } from 'drizzle-orm';

import { CHART_YEAR_COUNT, type GrowthSample } from '@/domain/growth/growthChart';
import type { Reading } from '@/domain/readings/reading';
import { type EpochDay, getFirstDayOfMonth, getLocalDay } from '@/domain/time/localTime';

import type { Db } from './database';
import {
  isConfirmedReadingOf,
  isListedReadingOf,
  isNearLocalDays,
  wallClockMs,
} from './readingQueries';
import { readings } from './schema/readings';

const CHART_PERIOD_MS = Math.ceil(CHART_YEAR_COUNT * daysInYear) * millisecondsInDay;
const localMonth = sql`strftime('%Y-%m', ${wallClockMs} / 1000, 'unixepoch')`;

/** Returns the last confirmed reading of each month before that of `reading`, oldest first. */
export function listEarlierMonthlySamples(db: Db, reading: Reading): Promise<GrowthSample[]> {
  const { takenAt, utcOffsetMinutes, weightKg, bmi } = readings;
  const monthStartMs = getFirstDayOfMonth(getLocalDay(reading)) * millisecondsInDay;
  const isInChart = between(takenAt, reading.takenAt - CHART_PERIOD_MS, reading.takenAt);
  // With `max`, SQLite takes the other columns from the row that holds the maximum.
  return db
    .select({ takenAt: sql<number>`max(${takenAt})`, utcOffsetMinutes, weightKg, bmi })
    .from(readings)
    .where(
      and(isConfirmedReadingOf(reading.memberId), isInChart, sql`${wallClockMs} < ${monthStartMs}`),
    )
    .groupBy(localMonth)
    .orderBy(localMonth);
}

export async function listReadingsOfDay(
  db: Db,
  memberId: string,
  day: EpochDay,
): Promise<Reading[]> {
  const nearReadings = await db
    .select()
    .from(readings)
    .where(and(isListedReadingOf(memberId), isNearLocalDays({ min: day, max: day })));
  return nearReadings.filter((reading) => getLocalDay(reading) === day);
}
