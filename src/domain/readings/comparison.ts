import { millisecondsInDay } from 'date-fns/constants';

import type { MetricValues } from '../metrics/metrics';
import type { LocalInstant } from '../time/localTime';

export const COMPARED_METRIC_KEYS = ['weightKg', 'fatPct', 'bmi'] as const;
export const COMPARISON_PERIODS = ['previous', 'week', 'month'] as const;

const WEEK_MS = 7 * millisecondsInDay;
export const MONTH_MS = 30 * millisecondsInDay;

export type ComparedReading = LocalInstant &
  Pick<MetricValues, (typeof COMPARED_METRIC_KEYS)[number]>;
export type ComparisonPeriod = (typeof COMPARISON_PERIODS)[number];
export type Comparisons = Record<ComparisonPeriod, ComparedReading>;

/**
 * Selects the previous reading and those nearest to 7 and 30 days before `latest`.
 * `earlierReadings` are oldest first and exclude `latest`. Returns null if there are none.
 */
export function selectComparisons(
  latest: LocalInstant,
  earlierReadings: ComparedReading[],
): Comparisons | null {
  const previous = earlierReadings.at(-1);
  if (!previous) return null;
  return {
    previous,
    week: findNearestReading(earlierReadings, latest.takenAt - WEEK_MS),
    month: findNearestReading(earlierReadings, latest.takenAt - MONTH_MS),
  };
}

/** On a tie the older reading wins. */
function findNearestReading(readings: ComparedReading[], instant: number): ComparedReading {
  const getDistance = ({ takenAt }: ComparedReading): number => Math.abs(takenAt - instant);
  return readings.reduce((nearest, reading) =>
    getDistance(reading) < getDistance(nearest) ? reading : nearest,
  );
}
