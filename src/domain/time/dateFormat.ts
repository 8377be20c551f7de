/** Formats calendar days and wall-clock times in the phone's locale. */
import { millisecondsInDay } from 'date-fns/constants';

import { type EpochDay, getLocalDay, getWallClockMs, type LocalInstant } from './localTime';

/** The formatted timestamps already include their UTC offset, so the time zone is UTC. */
function createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const TIME_FORMAT = createFormat({ hour: 'numeric', minute: '2-digit' });
const DAY_FORMATS = {
  dayOfMonth: createFormat({ day: 'numeric' }),
  narrowWeekday: createFormat({ weekday: 'narrow' }),
  weekday: createFormat({ weekday: 'short' }),
  longWeekday: createFormat({ weekday: 'long' }),
  month: createFormat({ month: 'short' }),
  longMonth: createFormat({ month: 'long' }),
  year: createFormat({ year: 'numeric' }),
  shortMonthYear: createFormat({ month: 'short', year: 'numeric' }),
  monthYear: createFormat({ month: 'long', year: 'numeric' }),
  monthDay: createFormat({ month: 'short', day: 'numeric' }),
  weekdayMonthDay: createFormat({ weekday: 'short', month: 'short', day: 'numeric' }),
  monthDayYear: createFormat({ month: 'short', day: 'numeric', year: 'numeric' }),
};

/** A date further than this from today is ambiguous without its year. */
const MAX_DAYS_WITHOUT_YEAR = 300;

export type DayStyle = keyof typeof DAY_FORMATS;

export function formatDay(day: EpochDay, style: DayStyle): string {
  return DAY_FORMATS[style].format(day * millisecondsInDay);
}

/** Returns "7:12 AM" or "07:12". */
export function formatTime(instant: LocalInstant): string {
  return TIME_FORMAT.format(getWallClockMs(instant));
}

/** Returns "Jan 7", with the year for a distant date. */
export function formatShortDay(day: EpochDay, today: EpochDay): string {
  return formatDay(day, needsYear(day, today) ? 'monthDayYear' : 'monthDay');
}

/** Returns "Today", "Yesterday" or "Wed, Jan 6", with the year for a distant date. */
export function formatRelativeDay(day: EpochDay, today: EpochDay): string {
  if (day === today) return 'Today';
  if (day === today - 1) return 'Yesterday';
  return formatDay(day, needsYear(day, today) ? 'monthDayYear' : 'weekdayMonthDay');
}

/** Returns "Today, 7:12 AM" or "Jan 6, 7:12 AM". */
export function formatDayAndTime(instant: LocalInstant, today: EpochDay): string {
  const day = getLocalDay(instant);
  return `${day === today ? 'Today' : formatShortDay(day, today)}, ${formatTime(instant)}`;
}

function needsYear(day: EpochDay, today: EpochDay): boolean {
  return Math.abs(today - day) > MAX_DAYS_WITHOUT_YEAR;
}
