import type { EpochDay } from './localTime';

/** The last weight of a local day. */
export interface DailyWeight {
  day: EpochDay;
  weightKg: number;
}

const SPARKLINE_DAY_COUNT = 30;
const SMOOTHING_RADIUS_DAYS = 3;

/** Returns the first day of the sparkline that ends on `lastDay`. */
export function getSparklineFirstDay(lastDay: EpochDay): EpochDay {
  return lastDay - SPARKLINE_DAY_COUNT + 1;
}

/** Returns the last 30 days of `weights`, each as the mean of the days within three days of it. */
export function getSparklineWeights(weights: DailyWeight[]): DailyWeight[] {
  const firstDay = getSparklineFirstDay(weights.at(-1)?.day ?? 0);
  const recentWeights = weights.filter(({ day }) => day >= firstDay);
  // Averaging a series that is shorter than the window would flatten it.
  if (recentWeights.length <= 2 * SMOOTHING_RADIUS_DAYS) return recentWeights;

  return recentWeights.map(({ day }) => {
    const neighbors = recentWeights.filter(
      (other) => Math.abs(other.day - day) <= SMOOTHING_RADIUS_DAYS,
    );
    const totalKg = neighbors.reduce((sum, { weightKg }) => sum + weightKg, 0);
    return { day, weightKg: totalKg / neighbors.length };
  });
}
