/** The system's date pickers work with a `Date` in the phone's time zone. */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import {
  type EpochDay,
  getLocalDay,
  getUtcOffsetMinutes,
  getWallClockMs,
  type LocalInstant,
} from './localTime';

/** Returns a `Date` that shows the wall-clock time of `instant` in the phone's time zone. */
export function toPickerDate(instant: LocalInstant): Date {
  const time = new Date(getWallClockMs(instant));
  return new Date(
    time.getUTCFullYear(),
    time.getUTCMonth(),
    time.getUTCDate(),
    time.getUTCHours(),
    time.getUTCMinutes(),
  );
}

/**
 * Moves `instant` to the wall-clock time of `date`, with the phone's UTC offset on that date.
 * A reading that was taken in another time zone keeps its own offset.
 */
export function applyPickerDate(instant: LocalInstant, date: Date): LocalInstant {
  const phoneOffsetMinutes = getUtcOffsetMinutes(date.getTime());
  const isInPhoneZone = instant.utcOffsetMinutes === getUtcOffsetMinutes(instant.takenAt);
  const utcOffsetMinutes = isInPhoneZone ? phoneOffsetMinutes : instant.utcOffsetMinutes;
  const shiftMs = (phoneOffsetMinutes - utcOffsetMinutes) * millisecondsInMinute;
  return { takenAt: date.getTime() + shiftMs, utcOffsetMinutes };
}

/** Returns the last minute of `day`. */
export function getPickerEndOfDay(day: EpochDay): Date {
  return toPickerDate({ takenAt: (day + 1) * millisecondsInDay - 1, utcOffsetMinutes: 0 });
}

export function getPickerDay(date: Date): EpochDay {
  const takenAt = date.getTime();
  return getLocalDay({ takenAt, utcOffsetMinutes: getUtcOffsetMinutes(takenAt) });
}
