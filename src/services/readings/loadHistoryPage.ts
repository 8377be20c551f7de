import type { Db } from '@/db/database';
import { getMonthlyAverages, listHistoryReadings } from '@/db/historyQueries';
import { findLatestWeight, isOlderThan, type ReadingCursor } from '@/db/readingQueries';
import { getLocalMonth, type HistoryEntry } from '@/domain/readings/history';

export const HISTORY_PAGE_SIZE = 30;

export interface HistoryPage {
  entries: HistoryEntry[];
  /** Null when no page follows. */
  nextCursor: ReadingCursor | null;
}

/** Loads the readings older than `cursor` with three indexed queries. */
export async function loadHistoryPage(
  db: Db,
  memberId: string,
  cursor: ReadingCursor | null,
): Promise<HistoryPage> {
  const readings = await listHistoryReadings(db, memberId, cursor, HISTORY_PAGE_SIZE);
  const oldest = readings.at(-1);
  if (!oldest) return { entries: [], nextCursor: null };

  const months = readings.map(getLocalMonth);
  const averages = await getMonthlyAverages(db, memberId, {
    min: Math.min(...months),
    max: Math.max(...months),
  });
  const weightBeforePageKg = await findLatestWeight(db, memberId, isOlderThan(oldest));

  const entries = readings.map((reading, index) => {
    const previous = readings.slice(index + 1).find((older) => !older.needsConfirmation);
    return {
      ...reading,
      previousWeightKg: reading.needsConfirmation
        ? null
        : (previous?.weightKg ?? weightBeforePageKg),
      monthAverageKg: averages.get(getLocalMonth(reading)) ?? null,
    };
  });
  return { entries, nextCursor: readings.length === HISTORY_PAGE_SIZE ? oldest : null };
}
