import type { Db } from '@/db/database';
import { listMetricSamples } from '@/db/metricSampleQueries';
import { findReadingDayBefore } from '@/db/trendQueries';
import type { MetricKey } from '@/domain/metrics/metrics';
import type { EpochDay } from '@/domain/time/localTime';
import type { TrendSamples } from '@/domain/trend/trend';
import type { TrendPeriod } from '@/domain/trend/trendPeriod';

export interface TrendData extends TrendSamples {
  /** The last day with a reading before `period`; null if there is none. */
  earlierDay: EpochDay | null;
}

export async function loadTrend(
  db: Db,
  memberId: string,
  metricKey: MetricKey,
  period: TrendPeriod,
): Promise<TrendData> {
  const samples = await listMetricSamples(db, memberId, metricKey, period);
  const earlierDay = await findReadingDayBefore(db, memberId, period.min);
  return { metricKey, period, samples, earlierDay };
}
