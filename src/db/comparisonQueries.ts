import { and, between, desc, isNotNull, lte, sql } from 'drizzle-orm';

import type { ComparedReading } from '@/domain/readings/comparison';
import type { Reading } from '@/domain/readings/reading';

import type { Db } from './database';
import { findLatestReading, isConfirmedReadingOf, OLDEST_FIRST } from './readingQueries';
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

/** Returns the confirmed readings of the `periodMs` up to `latest` and the one before, oldest first. */
export function listComparedReadings(
  db: Db,
  latest: Reading,
  periodMs: number,
): Promise<ComparedReading[]> {
  const { takenAt, bmi } = readings;
  const isConfirmed = isConfirmedReadingOf(latest.memberId);
  const periodStart = latest.takenAt - periodMs;
  const firstTakenAt = db
    .select({ takenAt })
    .from(readings)
    .where(and(isConfirmed, lte(takenAt, periodStart)))
    .orderBy(desc(takenAt))
    .limit(1);
  const isInPeriod = between(
    takenAt,
    sql`coalesce(${firstTakenAt}, ${periodStart})`,
    latest.takenAt,
  );
  return db
    .select({ ...METHOD_COLUMNS, bmi })
    .from(readings)
    .where(and(isConfirmed, isInPeriod))
    .orderBy(...OLDEST_FIRST);
}

/** Returns the newest reading of the `periodMs` up to `latest` that has a body fat value. */
export function findLatestWithComposition(
  db: Db,
  latest: Reading,
  periodMs: number,
): Promise<Reading | null> {
  const isInPeriod = between(readings.takenAt, latest.takenAt - periodMs, latest.takenAt);
  return findLatestReading(db, latest.memberId, and(isInPeriod, isNotNull(readings.fatPct)));
}
