import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInHour,
  secondsInDay,
} from 'date-fns/constants';

import { type DateOrder, parseCalendarDate } from './calendarDate';
import { getUtcOffsetMinutes, type LocalInstant } from '../time/localTime';

export interface CellDateTime {
  takenAt: number;
  /** Null when the cell states no offset. */
  statedOffsetMinutes: number | null;
}

/** Returns null when `text` is not a date. */
export type DateTimeParser = (text: string) => CellDateTime | null;

const UNIX_SECONDS = /^\d{9,10}$/;
const UNIX_MILLISECONDS = /^\d{12,13}$/;
/** Spreadsheets count days from 1899-12-30, with the time of day as the fraction. */
const SPREADSHEET_SERIAL = /^[2-6]\d{4}([.,]\d+)?$/;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const TIME_START = /[\sT]\d\d?:\d\d/i;
const TIME_AND_ZONE = /^(\d\d?):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?\s*(?:([ap])\.?m\.?)?\s*(.*)$/i;
const UTC_OFFSET = /^(?:z|utc|gmt)?(?:([+-])(0?\d|1[0-4]):?([0-5]\d)?)?$/i;
const NOON_MS = 12 * millisecondsInHour;

/** A time without an offset is in the phone's time zone, and a date without a time means 12:00. */
export function createDateTimeParser(dateOrder: DateOrder): DateTimeParser {
  const wallClockMsByDate = new Map<string, number>();

  function parseDateCached(text: string): number {
    const wallClockMs = wallClockMsByDate.get(text) ?? parseDate(text.trim(), dateOrder);
    wallClockMsByDate.set(text, wallClockMs);
    return wallClockMs;
  }

  return (text) => {
    if (UNIX_SECONDS.test(text)) return createDateTime(Number(text) * millisecondsInSecond, 0);
    if (UNIX_MILLISECONDS.test(text)) return createDateTime(Number(text), 0);

    const timeIndex = text.search(TIME_START);
    if (timeIndex === -1) {
      const hasTimeFraction = SPREADSHEET_SERIAL.exec(text)?.[1] !== undefined;
      return createDateTime(parseDateCached(text) + (hasTimeFraction ? 0 : NOON_MS), null);
    }
    const time = parseTime(text.slice(timeIndex + 1));
    const midnightMs = parseDateCached(text.slice(0, timeIndex));
    return time && createDateTime(midnightMs + time.timeOfDayMs, time.offsetMinutes);
  };
}

/** Returns `takenAt` with the offset that the phone's time zone had at that instant. */
export function toPhoneInstant(takenAt: number): LocalInstant {
  return { takenAt, utcOffsetMinutes: getUtcOffsetMinutes(takenAt) };
}

/** Returns a timestamp whose UTC fields equal the date in `text`, or NaN. */
function parseDate(text: string, dateOrder: DateOrder): number {
  if (SPREADSHEET_SERIAL.test(text)) {
    const secondCount = Math.round(Number(text.replace(',', '.')) * secondsInDay);
    return SPREADSHEET_EPOCH_MS + secondCount * millisecondsInSecond;
  }
  const date = parseCalendarDate(text, dateOrder);
  return date ? Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) : NaN;
}

function parseTime(text: string): { timeOfDayMs: number; offsetMinutes: number | null } | null {
  const [, hours, minutes, seconds = '0', meridiem, zone] = TIME_AND_ZONE.exec(text) ?? [];
  if (zone === undefined) return null;
  const timeOfDayMs =
    toHourOfDay(Number(hours), meridiem) * millisecondsInHour +
    Number(minutes) * millisecondsInMinute +
    Math.round(Number(seconds.slice(0, 'ss.SSS'.length).replace(',', '.')) * millisecondsInSecond);
  return { timeOfDayMs, offsetMinutes: zone === '' ? null : parseOffsetMinutes(zone) };
}

/** Returns NaN for an hour that does not exist. `meridiem` is the first letter of AM or PM. */
function toHourOfDay(hour: number, meridiem: string | undefined): number {
  if (hour > (meridiem ? 12 : 23)) return NaN;
  if (!meridiem) return hour;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/** Returns NaN for a zone that is not UTC or an offset from it. */
function parseOffsetMinutes(zone: string): number {
  const match = UTC_OFFSET.exec(zone);
  if (!match) return NaN;
  const [, sign, hours = 0, minutes = 0] = match;
  const magnitude = Number(hours) * minutesInHour + Number(minutes);
  return sign === '-' ? 0 - magnitude : magnitude;
}

/** Returns null when a part is NaN or the instant is before 1970. */
function createDateTime(
  wallClockMs: number,
  statedOffsetMinutes: number | null,
): CellDateTime | null {
  const takenAt =
    statedOffsetMinutes === null
      ? resolveInPhoneTimeZone(new Date(wallClockMs))
      : wallClockMs - statedOffsetMinutes * millisecondsInMinute;
  return takenAt >= 0 ? { takenAt, statedOffsetMinutes } : null;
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
