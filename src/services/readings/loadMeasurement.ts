import { millisecondsInDay } from 'date-fns/constants';

import {
  findCurrentReading,
  findLatestWithComposition,
  listComparedReadings,
} from '@/db/comparisonQueries';
import type { Db } from '@/db/database';
import { hasComposition } from '@/domain/metrics/metrics';
import { type Comparisons, MONTH_MS, selectComparisons } from '@/domain/readings/comparison';
import type { Reading } from '@/domain/readings/reading';
import { type DailyWeight, getSparklineWeights } from '@/domain/trend/dailyWeights';
import { getLastSamplePerDay } from '@/domain/trend/metricSamples';

const YEAR_MS = 365 * millisecondsInDay;

export interface Measurement {
  latest: Reading;
  /** Null while `latest` is the only reading. */
  comparisons: Comparisons | null;
  recentWeights: DailyWeight[];
  /** When `latest` has no composition, the newest reading of the year before it that has one. */
  lastFullReading: Reading | null;
}

/** Loads what Measurement shows with at most three indexed queries. Null without a reading. */
export async function loadMeasurement(
  db: Db,
  memberId: string,
  now: number,
): Promise<Measurement | null> {
  const latest = await findCurrentReading(db, memberId, now);
  if (!latest) return null;
  const recentReadings = await listComparedReadings(db, latest, MONTH_MS);
  return {
    latest,
    comparisons: selectComparisons(latest, recentReadings.slice(0, -1)),
    recentWeights: getSparklineWeights(getLastSamplePerDay(recentReadings)),
    lastFullReading: hasComposition(latest)
      ? null
      : await findLatestWithComposition(db, latest, YEAR_MS),
  };
}
