import { type EpochDay, getFirstDayOfMonth } from '../time/localTime';
import type { TrendDay } from '../trend/dailyWeights';

/** The trend weight, in kg, before a month's first reading and after its last. */
export interface MonthlyChange {
  /** The month's first day. */
  month: EpochDay;
  from: number;
  to: number;
}

/** Returns one change for each month of `days`, newest first. They add up to the whole change. */
export function listMonthlyChanges(days: Pick<TrendDay, 'day' | 'trendKg'>[]): MonthlyChange[] {
  const changes: MonthlyChange[] = [];
  for (const { day, trendKg } of days) {
    const month = getFirstDayOfMonth(day);
    const lastChange = changes.at(-1);
    if (lastChange?.month === month) lastChange.to = trendKg;
    else changes.push({ month, from: lastChange?.to ?? trendKg, to: trendKg });
  }
  return changes.reverse();
}
