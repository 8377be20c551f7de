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

/** Returns the last 30 days of `weights`, smoothed with a triangular moving average. */
export function getSparklineWeights(weights: DailyWeight[]): DailyWeight[] {
  const firstDay = getSparklineFirstDay(weights.at(-1)?.day ?? 0);
  const recentWeights = weights.filter(({ day }) => day >= firstDay);
  // Averaging a series that is shorter than the window would flatten it.
  if (recentWeights.length <= 2 * SMOOTHING_RADIUS_DAYS) return recentWeights;

  return recentWeights.map(({ day }) => {
    let totalKg = 0;
    let totalInfluence = 0;
    for (const other of recentWeights) {
      const influence = Math.max(0, SMOOTHING_RADIUS_DAYS + 1 - Math.abs(other.day - day));
      totalKg += influence * other.weightKg;
      totalInfluence += influence;
    }
    return { day, weightKg: totalKg / totalInfluence };
  });
}
