import { and, isNotNull } from 'drizzle-orm';

import { type Interval, isWithin } from '@/domain/math/interval';
import type { MetricKey } from '@/domain/metrics/metrics';
import { getLocalDay } from '@/domain/time/localTime';
import type { DailyWeight } from '@/domain/trend/dailyWeights';
import { getLastSamplePerDay, type MetricSample } from '@/domain/trend/metricSamples';

import type { Db } from './database';
import { isConfirmedReadingOf, isNearLocalDays, OLDEST_FIRST } from './readingQueries';
import { readings } from './schema/readings';

/** Returns one metric of the member's confirmed readings on the local `days`, oldest first. */
export async function listMetricSamples(
  db: Db,
  memberId: string,
  metricKey: MetricKey,
  days: Interval,
): Promise<MetricSample[]> {
  const column = readings[metricKey];
  const rows = await db.values<[number, number, number]>(
    db
      .select({ takenAt: readings.takenAt, offset: readings.utcOffsetMinutes, value: column })
      .from(readings)
      .where(and(isConfirmedReadingOf(memberId), isNearLocalDays(days), isNotNull(column)))
      .orderBy(...OLDEST_FIRST),
  );
  return rows
    .map(([takenAt, utcOffsetMinutes, value]) => ({ takenAt, utcOffsetMinutes, value }))
    .filter((sample) => isWithin(getLocalDay(sample), days));
}

export async function listDailyWeights(
  db: Db,
  memberId: string,
  days: Interval,
): Promise<DailyWeight[]> {
  const samples = await listMetricSamples(db, memberId, 'weightKg', days);
  return getLastSamplePerDay(samples).map(({ day, value }) => ({ day, weightKg: value }));
}
