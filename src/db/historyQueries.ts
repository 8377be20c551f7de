import { and, avg, sql } from 'drizzle-orm';

import type { Interval } from '@/domain/math/interval';
import type { HistoryReading } from '@/domain/readings/history';
import { type EpochDay, parseIsoDate } from '@/domain/time/localTime';

import type { Db } from './database';
import {
  isConfirmedReadingOf,
  isListedReadingOf,
  isNearLocalDays,
  isOlderThan,
  NEWEST_FIRST,
  type ReadingCursor,
  wallClockMs,
} from './readingQueries';
import { readings } from './schema/readings';

const MAX_DAYS_IN_MONTH = 31;

const HISTORY_COLUMNS = {
  id: readings.id,
  createdAt: readings.createdAt,
  takenAt: readings.takenAt,
  utcOffsetMinutes: readings.utcOffsetMinutes,
  source: readings.source,
  weightKg: readings.weightKg,
  fatPct: readings.fatPct,
  syncState: readings.syncState,
  needsConfirmation: readings.needsConfirmation,
};

/** Returns up to `rowCount` readings that are older than `cursor`, newest first. */
export function listHistoryReadings(
  db: Db,
  memberId: string,
  cursor: ReadingCursor | null,
  rowCount: number,
): Promise<HistoryReading[]> {
  return db
    .select(HISTORY_COLUMNS)
    .from(readings)
    .where(and(isListedReadingOf(memberId), cursor ? isOlderThan(cursor) : undefined))
    .orderBy(...NEWEST_FIRST)
    .limit(rowCount);
}

/** Returns the mean weight of each local month in `months`. A month is given by its first day. */
export async function getMonthlyAverages(
  db: Db,
  memberId: string,
  months: Interval,
): Promise<Map<EpochDay, number>> {
  const month = sql<string>`date(${wallClockMs} / 1000, 'unixepoch', 'start of month')`.as('month');
  const days = { min: months.min, max: months.max + MAX_DAYS_IN_MONTH - 1 };
  const rows = await db
    .select({ month, averageKg: avg(readings.weightKg).mapWith(Number) })
    .from(readings)
    .where(and(isConfirmedReadingOf(memberId), isNearLocalDays(days)))
    .groupBy((columns) => columns.month);
  return new Map(rows.map((row) => [parseIsoDate(row.month), row.averageKg]));
}
