import { millisecondsInDay } from 'date-fns/constants';
import { and, count, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { ReportMonth, ReportNote, ReportSource } from '@/domain/report/report';
import type { EpochDay } from '@/domain/time/localTime';

import type { Db } from './database';
import {
  hasPlausibleTime,
  isConfirmedReadingOf,
  OLDEST_FIRST,
  wallClockMs,
} from './readingQueries';
import { readings } from './schema/readings';

/** Returns the `filter` of the queries below. */
export function isReportedReading(memberId: string, firstDay: EpochDay, now: number): SQL {
  const startMs = firstDay * millisecondsInDay;
  // The index holds UTC times, which differ from the wall clock by less than a day.
  const isSinceFirstDay = sql`${readings.takenAt} >= ${startMs - millisecondsInDay} and ${wallClockMs} >= ${startMs}`;
  return sql`${isConfirmedReadingOf(memberId)} and ${isSinceFirstDay} and ${hasPlausibleTime(now)}`;
}

export function listReportMonths(db: Db, filter: SQL): Promise<ReportMonth[]> {
  const month =
    sql<number>`unixepoch(${wallClockMs} / 1000.0, 'unixepoch', 'start of month') / 86400`.as(
      'month',
    );
  return db
    .select({
      month,
      readingCount: count(),
      weightKg: sql<number>`avg(${readings.weightKg})`,
      bmi: sql<number>`avg(${readings.bmi})`,
      fatPct: sql<number | null>`avg(${readings.fatPct})`,
    })
    .from(readings)
    .where(filter)
    .groupBy(sql`month`)
    .orderBy(sql`month`);
}

export function listReportNotes(db: Db, filter: SQL): Promise<ReportNote[]> {
  const { takenAt, utcOffsetMinutes, weightKg, note } = readings;
  return db
    .select({ takenAt, utcOffsetMinutes, weightKg, note: sql<string>`${note}` })
    .from(readings)
    .where(and(filter, isNotNull(note)))
    .orderBy(...OLDEST_FIRST);
}

export function listReportSources(db: Db, filter: SQL): Promise<ReportSource[]> {
  const { source, importSource, formula } = readings;
  const isCalibrated = sql`${readings.calibrationOffsetPct} is not null`.mapWith(Boolean);
  return db
    .select({ source, importSource, formula, isCalibrated, readingCount: count() })
    .from(readings)
    .where(filter)
    .groupBy(source, importSource, formula, isCalibrated);
}
