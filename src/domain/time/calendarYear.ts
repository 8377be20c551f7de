import { millisecondsInDay, monthsInYear } from 'date-fns/constants';

import type { EpochDay } from './localTime';
import type { Interval } from '../math/interval';

export function getYear(day: EpochDay): number {
  return new Date(day * millisecondsInDay).getUTCFullYear();
}

/** Returns the first and the last day of `year`. */
export function getYearDays(year: number): Interval {
  return { min: getMonthStart(year, 0), max: getMonthStart(year + 1, 0) - 1 };
}

/** Returns the first day of each month of `year`. */
export function listMonthsOfYear(year: number): EpochDay[] {
  return Array.from({ length: monthsInYear }, (_, monthIndex) => getMonthStart(year, monthIndex));
}

/** Returns every year that `days` overlap, in ascending order. */
export function listYears(days: Interval): number[] {
  const firstYear = getYear(days.min);
  return Array.from({ length: getYear(days.max) - firstYear + 1 }, (_, index) => firstYear + index);
}

function getMonthStart(year: number, monthIndex: number): EpochDay {
  return Date.UTC(year, monthIndex) / millisecondsInDay;
}
