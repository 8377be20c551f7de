import { and, between, sql } from 'drizzle-orm';

import { getLocalMonth, type HistoryReading } from '@/domain/readings/history';
import type { EpochDay } from '@/domain/time/localTime';

import type { Db } from './database';
import { prepareOnce } from './prepareOnce';
import { isListedReadingOf, getTimesNearLocalDays, NEWEST_FIRST } from './readingQueries';
import { readings } from './schema/readings';

const MAX_DAYS_IN_MONTH = 31;

const HISTORY_COLUMNS = {
  id: readings.id,
  takenAt: readings.takenAt,
  utcOffsetMinutes: readings.utcOffsetMinutes,
  source: readings.source,
  importSource: readings.importSource,
  weightKg: readings.weightKg,
  fatPct: readings.fatPct,
  note: readings.note,
  syncState: readings.syncState,
  needsConfirmation: readings.needsConfirmation,
};

const getPeriodQuery = prepareOnce((db) => {
  const isInPeriod = between(readings.takenAt, sql.placeholder('min'), sql.placeholder('max'));
  return db
    .select(HISTORY_COLUMNS)
    .from(readings)
    .where(and(isListedReadingOf(sql.placeholder('memberId')), isInPeriod))
    .orderBy(...NEWEST_FIRST)
    .prepare();
});

/** Returns the readings of the local month that begins on the day `month`, newest first. */
export async function listReadingsOfMonth(
  db: Db,
  memberId: string,
  month: EpochDay,
): Promise<HistoryReading[]> {
  const times = getTimesNearLocalDays({ min: month, max: month + MAX_DAYS_IN_MONTH - 1 });
  const rows = await getPeriodQuery(db).all({ memberId, ...times });
  return rows.filter((row) => getLocalMonth(row) === month);
}
