import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { getDay } from 'date-fns/getDay';
import { set } from 'date-fns/set';
import { z } from 'zod/v3';

/** 0 is Sunday. The list is in display order. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** iOS keeps no more pending notifications than this. */
const MAX_PENDING_NOTIFICATIONS = 64;

/** Shown on the phone's lock screen, so it holds no name and no weight. */
export const ALARM_CONTENT = {
  title: 'Time to weigh in',
  body: 'Open Barefoot and step on the scale.',
};

export const alarmScheduleSchema = z.object({
  /** `HH:mm` in the phone's current time zone. */
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  weekdays: z
    .array(z.custom<Weekday>((value) => WEEKDAYS.includes(value)))
    .min(1, 'Choose at least one day'),
});

export type AlarmSchedule = z.infer<typeof alarmScheduleSchema>;

export const DEFAULT_ALARM_SCHEDULE: AlarmSchedule = { time: '07:00', weekdays: [...WEEKDAYS] };

export interface Alarm extends AlarmSchedule {
  id: string;
  /** The user's choice. It stays true while the notification permission is missing. */
  enabled: boolean;
  /** The ids of the alarm's triggers; empty while it is off. */
  notificationIds: string[];
}

type AlarmFields = Omit<Alarm, 'notificationIds'>;

/** One pending notification of an alarm. */
export interface AlarmTrigger {
  id: string;
  time: string;
  /** Null repeats every day. */
  weekday: Weekday | null;
}

/** Throws if `time` or `weekdays` is invalid. */
export function createAlarm({ id, enabled, ...schedule }: AlarmFields): Alarm {
  const { time, weekdays } = alarmScheduleSchema.parse(schedule);
  const fields = { id, enabled, time, weekdays: sortWeekdays(weekdays) };
  return { ...fields, notificationIds: getAlarmTriggers(fields).map((trigger) => trigger.id) };
}

/** An alarm for every day needs one trigger; any other needs one for each weekday. */
export function getAlarmTriggers({ id, enabled, time, weekdays }: AlarmFields): AlarmTrigger[] {
  if (!enabled) return [];
  if (weekdays.length === daysInWeek) return [{ id: `${id}.daily`, time, weekday: null }];
  return weekdays.map((weekday) => ({ id: `${id}.${weekday}`, time, weekday }));
}

export function exceedsNotificationLimit(alarms: Alarm[]): boolean {
  return alarms.flatMap((alarm) => alarm.notificationIds).length > MAX_PENDING_NOTIFICATIONS;
}

/** Returns whether both schedules would notify at the same minute on some day. */
export function haveOverlap(first: AlarmSchedule, second: AlarmSchedule): boolean {
  return (
    first.time === second.time &&
    first.weekdays.some((weekday) => second.weekdays.includes(weekday))
  );
}

/** Returns `weekdays` in display order, without duplicates. */
export function sortWeekdays(weekdays: Weekday[]): Weekday[] {
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
}

export function parseAlarmTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns `time` on the local calendar day of `date`. */
export function setAlarmTime(date: Date | number, time: string): Date {
  const { hour, minute } = parseAlarmTime(time);
  return set(date, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

/** Returns the first instant after `now` that matches the schedule. `weekdays` must not be empty. */
export function getNextOccurrence({ time, weekdays }: AlarmSchedule, now: number): number {
  const occurrences = weekdays
    .map((weekday) => weekday - getDay(now))
    .flatMap((dayOffset) => [dayOffset, dayOffset + daysInWeek])
    .map((dayOffset) => setAlarmTime(addDays(now, dayOffset), time).getTime());
  return Math.min(...occurrences.filter((occurrence) => occurrence > now));
}
