import type { Interval } from '../math/interval';
import { formatDay, formatShortDay } from '../time/dateFormat';
import type { EpochDay } from '../time/localTime';

export type RangeDayCount = 7 | 30 | 90 | 365;

/** The local days from `min` to `max` that a chart shows. */
export interface TrendPeriod extends Interval {
  dayCount: RangeDayCount;
}

/** Returns the period that contains `day`. Periods are counted back from the one that ends today. */
export function getTrendPeriod(
  dayCount: RangeDayCount,
  today: EpochDay,
  day: EpochDay = today,
): TrendPeriod {
  const periodIndex = Math.max(Math.floor((today - day) / dayCount), 0);
  const max = today - periodIndex * dayCount;
  return { dayCount, min: max - dayCount + 1, max };
}

/** Returns "Dec 10 – Jan 8", with years for a distant or one-year period. */
export function formatPeriod({ dayCount, min, max }: TrendPeriod, today: EpochDay): string {
  return dayCount === 365
    ? `${formatDay(min, 'monthDayYear')} – ${formatDay(max, 'monthDayYear')}`
    : `${formatDay(min, 'monthDay')} – ${formatShortDay(max, today)}`;
}
