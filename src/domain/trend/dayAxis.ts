import type { Axis } from './axis';
import type { RangeDayCount, TrendPeriod } from './trendPeriod';
import { type DayStyle, formatDay } from '../time/dateFormat';
import { getFirstDayOfMonth } from '../time/localTime';

interface TickRule {
  unit: 'day' | 'month';
  /** The number of units between ticks, counted back from the end of the period. */
  step: number;
  style: DayStyle;
}

const TICK_RULES: Record<RangeDayCount, TickRule> = {
  7: { unit: 'day', step: 1, style: 'weekday' },
  30: { unit: 'day', step: 9, style: 'monthDay' },
  90: { unit: 'day', step: 28, style: 'monthDay' },
  365: { unit: 'month', step: 2, style: 'month' },
};

/** Gives each day of `period` the same width, with its point in the middle. */
export function buildDayAxis({ dayCount, min, max }: TrendPeriod): Axis {
  const { unit, step, style } = TICK_RULES[dayCount];
  const ticks = Array.from({ length: dayCount }, (_, index) => max - index)
    .filter((day) => unit === 'day' || day === getFirstDayOfMonth(day))
    .filter((_, index) => index % step === 0)
    .reverse()
    .map((day) => ({ value: day, label: formatDay(day, style) }));
  return { min: min - 0.5, max: max + 0.5, ticks };
}
