import { millisecondsInDay } from 'date-fns/constants';
import { and, isNotNull, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { MAX_CALIBRATION_DISTANCE_DAYS } from '@/domain/composition/calibration';
import { CALCULATED_FIELDS, getRecalculationUpdateTime } from '@/domain/composition/recalculation';
import type { Reading } from '@/domain/readings/reading';
import { getQueuedFields } from '@/domain/sync/syncState';
import type { EpochDay } from '@/domain/time/localTime';

import type { Db } from './database';
import {
  findLatestReading,
  hasPlausibleTime,
  isConfirmedReadingOf,
  isListedReadingOf,
  isNearLocalDays,
  isOlderThan,
  NEWEST_FIRST,
  OLDEST_FIRST,
  type ReadingCursor,
  wallClockMs,
} from './readingQueries';
import { readings } from './schema/readings';

const hasScaleImpedance: SQL = sql`${readings.source} = 'scale' and ${isNotNull(readings.impedanceOhm)}`;

const UPDATED_FIELDS = [...CALCULATED_FIELDS, 'updatedAt', 'syncState', 'revision'] as const;
/** Assigns from a JSON array that holds the id, then `UPDATED_FIELDS`. */
const ASSIGNMENT_LIST = sql.raw(
  UPDATED_FIELDS.map((name, index) => `${toSnakeCase(name)} = value ->> ${index + 1}`).join(', '),
);

/** Returns the member's newest confirmed scale reading that has an impedance. */
export function findLatestWithImpedance(
  db: Db,
  memberId: string,
  now: number,
): Promise<Reading | null> {
  return findLatestReading(db, memberId, now, hasScaleImpedance);
}

/** Returns the scale reading that a scan on `day` is compared with. On a tie the older one wins. */
export async function findCalibrationReading(
  db: Db,
  memberId: string,
  day: EpochDay,
  now: number,
): Promise<Reading | null> {
  const days = {
    min: day - MAX_CALIBRATION_DISTANCE_DAYS,
    max: day + MAX_CALIBRATION_DISTANCE_DAYS,
  };
  const distanceDays = sql`abs(cast(${wallClockMs} / ${millisecondsInDay} as integer) - ${day})`;
  const isNear = sql`${isNearLocalDays(days)} and ${distanceDays} <= ${MAX_CALIBRATION_DISTANCE_DAYS}`;
  const reading = await db
    .select()
    .from(readings)
    .where(and(isConfirmedReadingOf(memberId), hasScaleImpedance, hasPlausibleTime(now), isNear))
    .orderBy(distanceDays, ...OLDEST_FIRST)
    .limit(1)
    .get();
  return reading ?? null;
}

/** Returns up to `rowCount` of the member's readings that are older than `cursor`, newest first. */
export function listReadingBatch(
  db: Db,
  memberId: string,
  cursor: ReadingCursor | undefined,
  rowCount: number,
): Promise<Reading[]> {
  return db
    .select()
    .from(readings)
    .where(and(isListedReadingOf(memberId), cursor && isOlderThan(cursor)))
    .orderBy(...NEWEST_FIRST)
    .limit(rowCount);
}

/** Stores the calculated fields of `rows` and queues them for upload, in one statement. */
export async function queueCalculatedValues(db: Db, rows: Reading[], now: number): Promise<void> {
  const values = rows.map((row) => {
    const updateTime = getRecalculationUpdateTime(row.updatedAt, now);
    const queuedRow = { ...row, ...getQueuedFields(row, updateTime) };
    return [row.id, ...UPDATED_FIELDS.map((name) => queuedRow[name])];
  });
  await db.run(
    sql`update ${readings} set ${ASSIGNMENT_LIST} from json_each(${JSON.stringify(values)}) where ${readings.id} = value ->> 0`,
  );
}
