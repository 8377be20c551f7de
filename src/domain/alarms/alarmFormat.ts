import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import {
  type AlarmSchedule,
  getNextOccurrence,
  parseAlarmTime,
  type Weekday,
  WEEKDAYS,
} from './alarm';
import { formatDay, formatTime } from '../time/dateFormat';
import type { EpochDay } from '../time/localTime';
import { formatCount, type Quantity } from '../units/quantity';

/** 4 January 1970. */
const FIRST_SUNDAY: EpochDay = 3;
const MIN_RANGE_LENGTH = 3;

/** Returns "7:00 AM" or "07:00". */
export function formatAlarmTime(time: string): string {
  const { hour, minute } = parseAlarmTime(time);
  return formatTime({ takenAt: Date.UTC(1970, 0, 1, hour, minute), utcOffsetMinutes: 0 });
}

/** Returns the formatted `time` with a trailing day period, such as "AM", as its unit. */
export function getAlarmTimeQuantity(time: string): Quantity {
  const [amount = '', unit = ''] = formatAlarmTime(time).split(/\s(\D+)$/);
  return [{ amount, unit }];
}

export function formatWeekday(weekday: Weekday, style: 'weekday' | 'longWeekday'): string {
  return formatDay(FIRST_SUNDAY + weekday, style);
}

/**
 * Returns "Every day", "Monday – Friday", "Saturday, Sunday" or "Mon, Wed, Fri". The names are in the
 * phone's language, so no English word joins them. `weekdays` is in display order.
 */
export function formatWeekdays(weekdays: Weekday[]): string {
  if (weekdays.length === daysInWeek) return 'Every day';
  const longNames = weekdays.map((weekday) => formatWeekday(weekday, 'longWeekday'));
  if (weekdays.length < MIN_RANGE_LENGTH) return longNames.join(', ');
  if (areConsecutive(weekdays)) return `${longNames[0]} – ${longNames.at(-1)}`;
  return weekdays.map((weekday) => formatWeekday(weekday, 'weekday')).join(', ');
}

/** Returns the time until the next occurrence in at most two units: "23 hours 48 minutes". */
export function formatTimeUntilAlarm(schedule: AlarmSchedule, now: number): string {
  const minuteCount = differenceInMinutes(getNextOccurrence(schedule, now), now, {
    roundingMethod: 'ceil',
  });
  return [
    { count: Math.floor(minuteCount / minutesInDay), unit: 'day' },
    { count: Math.floor((minuteCount % minutesInDay) / minutesInHour), unit: 'hour' },
    { count: minuteCount % minutesInHour, unit: 'minute' },
  ]
    .filter(({ count }) => count > 0)
    .slice(0, 2)
    .map(({ count, unit }) => formatCount(count, unit))
    .join(' ');
}

function areConsecutive(weekdays: Weekday[]): boolean {
  const indexes = weekdays.map((weekday) => WEEKDAYS.indexOf(weekday));
  return Math.max(...indexes) - Math.min(...indexes) === weekdays.length - 1;
}
