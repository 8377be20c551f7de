import type { Reading } from './reading';
import {
  type EpochDay,
  getFirstDayOfMonth,
  getLocalDay,
  type LocalInstant,
} from '../time/localTime';

export type HistoryReading = LocalInstant &
  Pick<
    Reading,
    'id' | 'createdAt' | 'source' | 'weightKg' | 'fatPct' | 'syncState' | 'needsConfirmation'
  >;

export interface HistoryEntry extends HistoryReading {
  /** The weight of the previous confirmed reading; null for the first or an unconfirmed one. */
  previousWeightKg: number | null;
  monthAverageKg: number | null;
}

/** Returns the first day of the local month of `instant`. */
export function getLocalMonth(instant: LocalInstant): EpochDay {
  return getFirstDayOfMonth(getLocalDay(instant));
}

export function isSameLocalMonth(instant: LocalInstant, other: LocalInstant | undefined): boolean {
  return other !== undefined && getLocalMonth(instant) === getLocalMonth(other);
}

export interface MonthSummary {
  /** The first day of the month. */
  month: EpochDay;
  readingCount: number;
  /** The mean weight of the confirmed readings; null if all are unconfirmed. */
  averageKg: number | null;
  /** Changes whenever a reading of the month does. */
  revision: number;
}
