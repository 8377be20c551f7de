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
  const { takenAt, utcOffsetMinutes } = readings;
  const rows = db
    .select({ takenAt, utcOffsetMinutes, value: sql`${column}`.as('value') })
    .from(readings)
    .where(and(isConfirmedReadingOf(memberId), isNearLocalDays(days), isNotNull(column)))
    .orderBy(...OLDEST_FIRST);
  // One JSON value crosses from SQLite to JavaScript much faster than thousands of rows.
  const [json] = await db.get<[string]>(
    sql`select json_group_array(json_array(taken_at, utc_offset_minutes, value)) from ${rows}`,
  );
  const tuples: [number, number, number][] = JSON.parse(json);
  return tuples
    .map((tuple) => ({ takenAt: tuple[0], utcOffsetMinutes: tuple[1], value: tuple[2] }))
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
