import type { EpochDay } from '../time/localTime';

export interface DayValue {
  day: EpochDay;
  value: number;
}

/** Beyond this many standard deviations, a neighbour's weight is about 1% or less. */
const WINDOW_DEVIATION_COUNT = 3;

/**
 * Adds the Gaussian-weighted mean around each of `points`, which are one a day in calendar order.
 * The weights depend on the distance in days, so values do not carry across a long gap.
 */
export function addSmoothedValues<Point extends DayValue>(
  points: Point[],
  deviationDays: number,
): (Point & { smoothedValue: number })[] {
  const radiusDays = WINDOW_DEVIATION_COUNT * deviationDays;
  const getDay = (index: number): number => points[index]?.day ?? Infinity;
  let startIndex = 0;
  let endIndex = 0;
  return points.map((point) => {
    while (getDay(startIndex) < point.day - radiusDays) startIndex += 1;
    while (getDay(endIndex) <= point.day + radiusDays) endIndex += 1;
    let weightedSum = 0;
    let totalWeight = 0;
    for (const { day, value } of points.slice(startIndex, endIndex)) {
      const weight = Math.exp(-0.5 * ((day - point.day) / deviationDays) ** 2);
      weightedSum += weight * value;
      totalWeight += weight;
    }
    return { ...point, smoothedValue: weightedSum / totalWeight };
  });
}
