import { daysInWeek } from 'date-fns/constants';

import type { TrendState } from './trendModel';
import type { EpochDay } from '../time/localTime';

export const RATE_WINDOW_DAYS = 60;
export const MIN_RATE_DAY_COUNT = 4;
const MIN_RATE_SPAN_DAYS = 13;
const MAX_LAST_READING_AGE_DAYS = 14;
const MIN_WEEKLY_CHANGE_KG = 0.1;
/** Below this, the two means are the same point: on the first day and after a gap of months. */
const MIN_LAG_DIFFERENCE_DAYS = 0.001;

/** A weight has been steady for as long as its fast mean has been this close to the latest one. */
export const STEADY_TOLERANCE_KG = 0.5;

export type WeeklyRate =
  { direction: 'down' | 'up'; changeKg: number } | { direction: 'steady'; sinceDay: EpochDay };

export type TrendDirection = WeeklyRate['direction'];

/** The days with a reading among the last `RATE_WINDOW_DAYS`. */
export interface ReadingDays {
  dayCount: number;
  firstDay: EpochDay;
  lastDay: EpochDay;
}

/** Returns whether the readings support a rate and a forecast. */
export function hasEnoughReadingDays(
  { dayCount, firstDay, lastDay }: ReadingDays,
  today: EpochDay,
): boolean {
  return (
    dayCount >= MIN_RATE_DAY_COUNT &&
    lastDay - firstDay >= MIN_RATE_SPAN_DAYS &&
    today - lastDay <= MAX_LAST_READING_AGE_DAYS
  );
}

/**
 * Returns the slope between the two moving means of the trend weight. The filter's own slope is
 * damped for forecasting, and would report a steady loss of 0.5 kg a week as 0.3.
 */
export function calculateWeeklyChangeKg(state: TrendState): number {
  const dayCount = state.slowLagDays - state.fastLagDays;
  if (dayCount < MIN_LAG_DIFFERENCE_DAYS) return 0;
  return (daysInWeek * (state.fastMeanKg - state.slowMeanKg)) / dayCount;
}

export function getTrendDirection(weeklyChangeKg: number): TrendDirection {
  if (Math.abs(weeklyChangeKg) < MIN_WEEKLY_CHANGE_KG) return 'steady';
  return weeklyChangeKg < 0 ? 'down' : 'up';
}
