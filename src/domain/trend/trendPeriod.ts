import type { Interval } from '../math/interval';
import { formatDay, formatShortDay } from '../time/dateFormat';
import { type EpochDay, getFirstDayOfMonth } from '../time/localTime';
import { formatCount } from '../units/quantity';

const MIN_DAY_COUNT = 7;
const MAX_DURATION_IN_DAYS = 120;
const MAX_DURATION_IN_MONTHS = 23;
const DAYS_PER_MONTH = 30.44;
const MAX_DAYS_PER_MONTH = 31;
const MONTHS_PER_YEAR = 12;

/** A number of days, or the whole history. */
export type TrendRange = 7 | 30 | 90 | 365 | 'all';

export interface PeriodChoice {
  range: TrendRange;
  /** The last day of the period; null for today. The whole history ignores it. */
  endDay: EpochDay | null;
}

/** The local days from `min` to `max` that a chart shows. */
export interface TrendPeriod extends Interval {
  range: TrendRange;
}

export const DEFAULT_PERIOD_CHOICE: PeriodChoice = { range: 30, endDay: null };

/** `history` runs from the day of the first reading to today. */
export function getTrendPeriod({ range, endDay }: PeriodChoice, history: Interval): TrendPeriod {
  const today = history.max;
  if (range === 'all') {
    return { range, min: Math.min(history.min, today - MIN_DAY_COUNT + 1), max: today };
  }
  const max = Math.min(endDay ?? today, today);
  return { range, min: max - range + 1, max };
}

/** Returns the period of the same length that ends with the month; 30 days in place of the whole history. */
export function chooseMonth({ range }: PeriodChoice, firstDayOfMonth: EpochDay): PeriodChoice {
  const endDay = getFirstDayOfMonth(firstDayOfMonth + MAX_DAYS_PER_MONTH) - 1;
  return { range: range === 'all' ? 30 : range, endDay };
}

/** Counts both end days. */
export function countDays({ min, max }: Interval): number {
  return max - min + 1;
}

/** Returns whether `days` are better described in months than in days. */
export function isLongPeriod(days: Interval): boolean {
  return countDays(days) > MAX_DURATION_IN_DAYS;
}

/** Returns "Dec 10 – Jan 8", or "Jan 2019 – Jan 2027" for a long period. */
export function formatPeriod({ min, max }: Interval, today: EpochDay): string {
  return isLongPeriod({ min, max })
    ? `${formatDay(min, 'shortMonthYear')} – ${formatDay(max, 'shortMonthYear')}`
    : `${formatDay(min, 'monthDay')} – ${formatShortDay(max, today)}`;
}

/** Returns "30 days", "12 months" or "8 years". */
export function formatDuration(days: Interval): string {
  const dayCount = countDays(days);
  if (!isLongPeriod(days)) return formatCount(dayCount, 'day');
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  return monthCount <= MAX_DURATION_IN_MONTHS
    ? formatCount(monthCount, 'month')
    : formatCount(Math.round(monthCount / MONTHS_PER_YEAR), 'year');
}
