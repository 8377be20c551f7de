import { getMaxPlausibleTime, type Reading } from './reading';
import { calculateSum } from '../math/statistics';
import {
  type EpochDay,
  getFirstDayOfMonth,
  getLocalDay,
  type LocalInstant,
} from '../time/localTime';
import { toGrams } from '../units/units';

export type HistoryReading = LocalInstant &
  Pick<Reading, 'id' | 'source' | 'importSource' | 'weightKg' | 'fatPct' | 'note'> &
  Pick<Reading, 'syncState' | 'needsConfirmation'>;

export interface MonthSummary {
  /** The first day of the month. */
  month: EpochDay;
  readingCount: number;
  /** The mean weight of the confirmed readings; null if all are unconfirmed. */
  averageKg: number | null;
  /** Changes whenever a reading of the month does. */
  revision: number;
}

/** The readings of one local month, newest first. */
export interface HistoryPage extends MonthSummary {
  readings: HistoryReading[];
}

export interface MonthItem {
  type: 'month';
  key: string;
  month: EpochDay;
  averageKg: number | null;
  /** The average of the nearest earlier month that has one. */
  previousAverageKg: number | null;
}

export interface ReadingItem {
  type: 'reading';
  key: string;
  reading: HistoryReading;
  /** Null for the first reading, and for one that is unconfirmed or in the future. */
  previousWeightKg: number | null;
  isInFuture: boolean;
  startsMonth: boolean;
  endsMonth: boolean;
}

export type HistoryItem = MonthItem | ReadingItem;

/** Returns the first day of the local month of `instant`. */
export function getLocalMonth(instant: LocalInstant): EpochDay {
  return getFirstDayOfMonth(getLocalDay(instant));
}

/** Returns whether a wrong clock dated the reading. */
export function isInFuture({ takenAt }: LocalInstant, now: number): boolean {
  return takenAt > getMaxPlausibleTime(now);
}

/** Returns whether `reading` counts for averages and deltas. */
function isCounted(reading: HistoryReading, now: number): boolean {
  return !reading.needsConfirmation && !isInFuture(reading, now);
}

/** Unlike `MonthSummary.averageKg`, it excludes future readings. Null if no reading counts. */
export function calculateAverageKg(readings: HistoryReading[], now: number): number | null {
  const weightsGrams = readings
    .filter((reading) => isCounted(reading, now))
    .map(({ weightKg }) => toGrams(weightKg));
  if (weightsGrams.length === 0) return null;
  return calculateSum(weightsGrams) / (1000 * weightsGrams.length);
}

/**
 * Flattens `pages`, which are newest first, into a header and the rows of each month.
 * `olderAverageKg` is the average of the month before the last page.
 */
export function getHistoryItems(
  pages: HistoryPage[],
  olderAverageKg: number | null,
  now: number,
): HistoryItem[] {
  const previousWeights = getPreviousWeights(pages, now);
  const averages = pages.map(({ readings }) => calculateAverageKg(readings, now));

  return pages.flatMap(({ month, readings }, pageIndex) => {
    const header: MonthItem = {
      type: 'month',
      key: `month-${month}`,
      month,
      averageKg: averages[pageIndex] ?? null,
      previousAverageKg:
        averages.find((averageKg, index) => index > pageIndex && averageKg !== null) ??
        olderAverageKg,
    };
    const rows = readings.map((reading, index): ReadingItem => ({
      type: 'reading',
      key: reading.id,
      reading,
      previousWeightKg: previousWeights.get(reading.id) ?? null,
      isInFuture: isInFuture(reading, now),
      startsMonth: index === 0,
      endsMonth: index === readings.length - 1,
    }));
    return [header, ...rows];
  });
}

/** Sorts by `takenAt`, because after a flight west a later reading can be in an earlier month. */
function getPreviousWeights(pages: HistoryPage[], now: number): Map<string, number | undefined> {
  const readings = pages
    .flatMap((page) => page.readings)
    .filter((reading) => isCounted(reading, now))
    .sort((first, second) => second.takenAt - first.takenAt);
  return new Map(readings.map(({ id }, index) => [id, readings[index + 1]?.weightKg]));
}

/** Returns the readings of `items` that can be the baseline of the reading `readingId`. */
export function listComparableReadings(items: HistoryItem[], readingId: string): HistoryReading[] {
  return items
    .filter((item) => item.type === 'reading')
    .filter((item) => !item.isInFuture && !item.reading.needsConfirmation)
    .map(({ reading }) => reading)
    .filter(({ id }) => id !== readingId);
}

/** Returns the index of the first reading on the local `day`, else before it, else the last index. */
export function findIndexOfDay(newestFirst: LocalInstant[], day: EpochDay): number {
  const days = newestFirst.map(getLocalDay);
  const index = days.includes(day) ? days.indexOf(day) : days.findIndex((other) => other < day);
  return index === -1 ? days.length - 1 : index;
}
