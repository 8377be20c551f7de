import type { Db } from '@/db/database';
import { findMonthRange, listMonthsWithin } from '@/db/monthQueries';
import { clampTo } from '@/domain/math/interval';
import type { MonthSummary } from '@/domain/readings/history';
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
): Promise<YearOverview> {
  const range = (await findMonthRange(db, memberId)) ?? getYearDays(requestedYear);
  const year = clampTo(requestedYear, { min: getYear(range.min), max: getYear(range.max) });
  const months = await listMonthsWithin(db, memberId, getYearDays(year));
  return { years: listYears(range), year, months };
}
