import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  secondsInDay,
} from 'date-fns/constants';

import { type DateOrder, parseCalendarDate } from './calendarDate';
import { normalizeTimeNotation, splitDateTime } from './timeOfDay';
import { getUtcOffsetMinutes, type LocalInstant } from '../time/localTime';

export interface CellDateTime {
  takenAt: number;
  /** Null when the cell states no offset. */
  statedOffsetMinutes: number | null;
  hasTime: boolean;
}

/** Returns null when `text` is not a date. */
export type DateTimeParser = (text: string) => CellDateTime | null;

const ISO_DATE_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.Z+-]{2,24}$/;
const UNIX_SECONDS = /^\d{9,10}(\.\d+)?$/;
const UNIX_MILLISECONDS = /^([3-9]|1\d)\d{11}(\.0)?$/;
/** Spreadsheets count days from 1899-12-30, with the time of day as the fraction. */
const SPREADSHEET_SERIAL = /^[2-6]\d{4}([.,]\d+)?$/;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const NOON_MS = 12 * millisecondsInHour;

/** A time without an offset is in the phone's time zone, and a date without a time means 12:00. */
export function createDateTimeParser(dateOrder: DateOrder): DateTimeParser {
  const wallClockMsByDate = new Map<string, number>();

  function parseDateCached(text: string): number {
    let wallClockMs = wallClockMsByDate.get(text);
    if (wallClockMs === undefined) {
      wallClockMs = parseDate(text.trim(), dateOrder);
      wallClockMsByDate.set(text, wallClockMs);
    }
    return wallClockMs;
  }

  return (cell) => {
    if (UNIX_MILLISECONDS.test(cell)) return createDateTime(Number(cell), 0, true);
    if (UNIX_SECONDS.test(cell)) {
      return createDateTime(Math.round(Number(cell) * millisecondsInSecond), 0, true);
    }
    // Long files come from apps, which mostly write ISO dates; those need no rewriting.
    const text = ISO_DATE_TIME.test(cell) ? cell : normalizeTimeNotation(cell);
    const time = splitDateTime(text);
    if (time) {
      const wallClockMs = parseDateCached(time.dateText) + time.timeOfDayMs;
      return createDateTime(wallClockMs, time.offsetMinutes, true);
    }
    const hasTime = SPREADSHEET_SERIAL.exec(text)?.[1] !== undefined;
    return createDateTime(parseDateCached(text) + (hasTime ? 0 : NOON_MS), null, hasTime);
  };
}

/** Returns whether `text` is a date with the day or the month first. */
export function isDate(text: string): boolean {
  if (!/\d/.test(text)) return false;
  return (
    (createDateTimeParser('dayFirst')(text) ?? createDateTimeParser('monthFirst')(text)) !== null
  );
}

/** Returns `takenAt` with the offset that the phone's time zone had at that instant. */
export function toPhoneInstant(takenAt: number): LocalInstant {
  return { takenAt, utcOffsetMinutes: getUtcOffsetMinutes(takenAt) };
}

/** Returns a timestamp whose UTC fields equal the date in `text`, or NaN. */
function parseDate(text: string, dateOrder: DateOrder): number {
  if (!SPREADSHEET_SERIAL.test(text)) return parseCalendarDate(text, dateOrder);
  const secondCount = Math.round(Number(text.replace(',', '.')) * secondsInDay);
  return SPREADSHEET_EPOCH_MS + secondCount * millisecondsInSecond;
}

/** Returns null when a part is NaN or the instant is before 1970. */
function createDateTime(
  wallClockMs: number,
  statedOffsetMinutes: number | null,
  hasTime: boolean,
): CellDateTime | null {
  const takenAt =
    statedOffsetMinutes === null
      ? resolveInPhoneTimeZone(new Date(wallClockMs))
      : wallClockMs - statedOffsetMinutes * millisecondsInMinute;
  return takenAt >= 0 ? { takenAt, statedOffsetMinutes, hasTime } : null;
}

function resolveInPhoneTimeZone(wallClock: Date): number {
  return new Date(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    wallClock.getUTCSeconds(),
    wallClock.getUTCMilliseconds(),
  ).getTime();
}
