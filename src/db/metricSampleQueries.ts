import { millisecondsInDay } from 'date-fns/constants';
import { and, isNotNull, lt } from 'drizzle-orm';

import { type Interval, isWithin } from '@/domain/math/interval';
import type { MetricKey } from '@/domain/metrics/metrics';
import { type EpochDay, getLocalDay } from '@/domain/time/localTime';
import { ALL_DAYS, type DailyWeight } from '@/domain/trend/dailyWeights';
import { getLastSamplePerDay, type MetricSample } from '@/domain/trend/metricSamples';

import type { Db } from './database';
import {
  isConfirmedReadingOf,
  isNearLocalDays,
  NEWEST_FIRST,
  OLDEST_FIRST,
  wallClockMs,
} from './readingQueries';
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

/** Returns the local day of the member's last value of the metric before `day`, or null. */
export async function findSampleDayBefore(
  db: Db,
  memberId: string,
  metricKey: MetricKey,
  day: EpochDay,
): Promise<EpochDay | null> {
  const sample = await db
    .select({ takenAt: readings.takenAt, utcOffsetMinutes: readings.utcOffsetMinutes })
    .from(readings)
    .where(
      and(
        isConfirmedReadingOf(memberId),
        isNearLocalDays({ ...ALL_DAYS, max: day - 1 }),
        lt(wallClockMs, day * millisecondsInDay),
        isNotNull(readings[metricKey]),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .get();
  return sample ? getLocalDay(sample) : null;
}

export async function listDailyWeights(
  db: Db,
  memberId: string,
  days: Interval,
): Promise<DailyWeight[]> {
  const samples = await listMetricSamples(db, memberId, 'weightKg', days);
  return getLastSamplePerDay(samples).map(({ day, value }) => ({ day, weightKg: value }));
}
