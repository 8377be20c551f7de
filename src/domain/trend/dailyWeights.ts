import { addSmoothedValues } from './smoothing';
import type { Interval } from '../math/interval';
import type { EpochDay } from '../time/localTime';

/** The last weight of a local day. */
export interface DailyWeight {
  day: EpochDay;
  weightKg: number;
}

/** A day's last reading with the trend weight after it. */
export interface TrendDay extends DailyWeight {
  takenAt: number;
  trendKg: number;
}

/** Every day that a `Date` can represent. */
export const ALL_DAYS: Interval = { min: -100_000_000, max: 100_000_000 };

const SPARKLINE_DAY_COUNT = 30;
const SMOOTHING_DEVIATION_DAYS = 1.5;
/** Smoothing would flatten a shorter series. */
const MIN_SMOOTHED_DAY_COUNT = 7;

/** Returns the last 30 days of `weights`, smoothed. */
export function getSparklineWeights(weights: DailyWeight[]): DailyWeight[] {
  const lastDay = weights.at(-1)?.day ?? 0;
  const recentWeights = weights.filter(({ day }) => lastDay - day < SPARKLINE_DAY_COUNT);
  if (recentWeights.length < MIN_SMOOTHED_DAY_COUNT) return recentWeights;

  const points = recentWeights.map(({ day, weightKg }) => ({ day, value: weightKg }));
  return addSmoothedValues(points, SMOOTHING_DEVIATION_DAYS).map(({ day, smoothedValue }) => ({
    day,
    weightKg: smoothedValue,
  }));
}
