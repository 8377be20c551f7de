import type { Db } from '@/db/database';
import { listReadingsOfMonth } from '@/db/historyQueries';
import { findMonthRange, listMonthsWithin } from '@/db/monthQueries';
import { clampTo } from '@/domain/math/interval';
import { calculateAverageKg, getLocalMonth, type MonthSummary } from '@/domain/readings/history';
import { getYear, getYearDays, listYears } from '@/domain/time/calendarYear';

export interface YearOverview {
  /** From the member's first reading to their last. */
  years: number[];
  year: number;
  /** The months of `year` that have a reading. */
  months: MonthSummary[];
}

/** Loads the year of the member's history that is nearest to `requestedYear`. */
export async function loadYearOverview(
  db: Db,
  memberId: string,
  requestedYear: number,
  now: number,
): Promise<YearOverview> {
  const range = (await findMonthRange(db, memberId)) ?? getYearDays(requestedYear);
  const year = clampTo(requestedYear, { min: getYear(range.min), max: getYear(range.max) });
  const summaries = await listMonthsWithin(db, memberId, getYearDays(year));
  const months = await Promise.all(
    summaries.map((summary) => excludeFutureReadings(db, memberId, summary, now)),
  );
  return { years: listYears(range), year, months };
}

/** Recalculates the average of a month that is late enough to hold a future reading. */
async function excludeFutureReadings(
  db: Db,
  memberId: string,
  summary: MonthSummary,
  now: number,
): Promise<MonthSummary> {
  if (summary.month < getLocalMonth({ takenAt: now, utcOffsetMinutes: 0 })) return summary;
  const readings = await listReadingsOfMonth(db, memberId, summary.month);
  return { ...summary, averageKg: calculateAverageKg(readings, now) };
}
