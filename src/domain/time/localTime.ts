import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** An instant with the UTC offset that applied where it happened, so travel never changes its day. */
export interface LocalInstant {
  /** Epoch milliseconds. */
  takenAt: number;
  /** Positive east of Greenwich. */
  utcOffsetMinutes: number;
}

/** A calendar date as the number of days since 1970-01-01. */
export type EpochDay = number;

/** Returns a timestamp whose UTC fields equal the wall-clock time of `instant`. */
export function getWallClockMs({ takenAt, utcOffsetMinutes }: LocalInstant): number {
  return takenAt + utcOffsetMinutes * millisecondsInMinute;
}

export function getLocalDay(instant: LocalInstant): EpochDay {
  return Math.floor(getWallClockMs(instant) / millisecondsInDay);
}

/** Returns whether the wall-clock time of `instant` is before 12:00. */
export function isMorning(instant: LocalInstant): boolean {
  return new Date(getWallClockMs(instant)).getUTCHours() < 12;
}

/** Returns `day` as `YYYY-MM-DD`. */
export function formatIsoDate(day: EpochDay): string {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10);
}

/** Parses `YYYY-MM-DD`. */
export function parseIsoDate(isoDate: string): EpochDay {
  return Date.parse(isoDate) / millisecondsInDay;
}

export function getFirstDayOfMonth(day: EpochDay): EpochDay {
  return day - new Date(day * millisecondsInDay).getUTCDate() + 1;
}

/** Returns the UTC offset of the phone's time zone at `instant`, positive east of Greenwich. */
export function getUtcOffsetMinutes(instant: number): number {
  // Subtracting from zero avoids -0 in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** Returns the number of whole minutes from 1970-01-01 to `timeMs`. */
export function getEpochMinute(timeMs: number): number {
  return Math.floor(timeMs / millisecondsInMinute);
}
