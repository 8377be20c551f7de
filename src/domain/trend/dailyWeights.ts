import { addSmoothedValues } from './smoothing';
import type { EpochDay } from '../time/localTime';

/** The last weight of a local day. */
export interface DailyWeight {
  day: EpochDay;
  weightKg: number;
}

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
