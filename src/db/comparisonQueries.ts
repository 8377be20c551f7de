import { and, between, desc, isNotNull, lte, sql } from 'drizzle-orm';

import type { ComparedReading } from '@/domain/readings/comparison';
import { getMaxPlausibleTime, type Reading } from '@/domain/readings/reading';

import type { Db } from './database';
import { prepareOnce } from './prepareOnce';
import {
  findLatestReading,
  isConfirmedReadingOf,
  NEWEST_FIRST,
  OLDEST_FIRST,
} from './readingQueries';
import { readings } from './schema/readings';

/** The columns of `ReadingMethod`. */
export const METHOD_COLUMNS = {
  takenAt: readings.takenAt,
  utcOffsetMinutes: readings.utcOffsetMinutes,
  source: readings.source,
  importSource: readings.importSource,
  formula: readings.formula,
  calibrationOffsetPct: readings.calibrationOffsetPct,
  heightCm: readings.heightCm,
  weightKg: readings.weightKg,
  impedanceOhm: readings.impedanceOhm,
  fatPct: readings.fatPct,
};

const { takenAt } = readings;
const isConfirmed = isConfirmedReadingOf(sql.placeholder('memberId'));
const startTime = sql.placeholder('startTime');
const endTime = sql.placeholder('endTime');

const getLatestQuery = prepareOnce((db) =>
  db
    .select()
    .from(readings)
    .where(and(isConfirmed, lte(takenAt, endTime)))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .prepare(),
);

const getPeriodQuery = prepareOnce((db) => {
  const precedingTime = db
    .select({ takenAt })
    .from(readings)
    .where(and(isConfirmed, lte(takenAt, startTime)))
    .orderBy(desc(takenAt))
    .limit(1);
  const isInPeriod = between(takenAt, sql`coalesce(${precedingTime}, ${startTime})`, endTime);
  return db
    .select({ ...METHOD_COLUMNS, bmi: readings.bmi })
    .from(readings)
    .where(and(isConfirmed, isInPeriod))
    .orderBy(...OLDEST_FIRST)
    .prepare();
});

/** Returns the member's newest confirmed reading that a wrong clock did not date in the future. */
export async function findCurrentReading(
  db: Db,
  memberId: string,
  now: number,
): Promise<Reading | null> {
  return (await getLatestQuery(db).get({ memberId, endTime: getMaxPlausibleTime(now) })) ?? null;
}

/** Returns the confirmed readings of the `periodMs` up to `latest` and the one before, oldest first. */
export function listComparedReadings(
  db: Db,
  latest: Reading,
  periodMs: number,
): Promise<ComparedReading[]> {
  return getPeriodQuery(db).all({
    memberId: latest.memberId,
    startTime: latest.takenAt - periodMs,
    endTime: latest.takenAt,
  });
}

/** Returns the newest reading of the `periodMs` up to `latest` that has a body fat value. */
export function findLatestWithComposition(
  db: Db,
  latest: Reading,
  periodMs: number,
): Promise<Reading | null> {
  const isInPeriod = between(takenAt, latest.takenAt - periodMs, latest.takenAt);
  return findLatestReading(
    db,
    latest.memberId,
    latest.takenAt,
    and(isInPeriod, isNotNull(readings.fatPct)),
  );
}
