import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import {
  deleteAlarm,
  deleteAllAlarms,
  disableAllAlarms,
  listAlarms,
  upsertAlarm,
} from '@/db/alarmQueries';
import {
  type Alarm,
  ALARM_CONTENT,
  type AlarmSchedule,
  createAlarm,
  exceedsNotificationLimit,
  getAlarmTriggers,
  haveOverlap,
} from '@/domain/alarms/alarm';
import type { Notifications } from '@/platform/notifications';
import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { BackgroundService, Dependencies } from '../accountContext';

export interface AlarmInput extends AlarmSchedule {
  /** Absent for a new alarm. */
  id?: string;
  enabled: boolean;
}

/** `permissionDenied` stores the alarm without enabling it. `duplicate` and `limitExceeded` store nothing. */
type SaveAlarmResult = 'saved' | 'permissionDenied' | 'duplicate' | 'limitExceeded';

export interface AlarmService extends BackgroundService, ReadonlyStore<{ hasPermission: boolean }> {
  /** Adds or replaces an alarm. An enabled one first asks for the notification permission. */
  saveAlarm(input: AlarmInput): Promise<SaveAlarmResult>;
  deleteAlarm(alarmId: string): Promise<void>;
  disableAllAlarms(): Promise<void>;
  /** Asks for the notification permission, and resolves to whether the paused alarms resumed. */
  resumeAlarms(): Promise<boolean>;
  /** Removes what sign-out must not leave on the phone. */
  clear(): Promise<void>;
}

/**
 * Each change is scheduled before it is stored, so an alarm that could not be scheduled never shows
 * as on. Launch, resume and a failed change reconcile the schedule with the table. A revoked
 * permission only pauses the alarms: they stay enabled, and are scheduled again once it is granted.
 */
export function createAlarmService({
  appState,
  crypto,
  database,
  logError,
  notifications,
}: Dependencies<'appState' | 'crypto' | 'database' | 'logError' | 'notifications'>): AlarmService {
  const store = createStore(() => ({ hasPermission: true }));
  const runExclusively = pLimit(1);
  let unsubscribe: (() => void) | undefined;

  async function listOtherAlarms(alarmId: string): Promise<Alarm[]> {
    return (await database.read(listAlarms)).filter(({ id }) => id !== alarmId);
  }

  function scheduleAlarms(alarms: Alarm[]): Promise<void> {
    return applySchedule(notifications, store.getState().hasPermission ? alarms : []);
  }

  async function saveAlarm(input: AlarmInput): Promise<SaveAlarmResult> {
    const storedAlarms = await database.read(listAlarms);
    const storedAlarm = storedAlarms.find(({ id }) => id === input.id);
    const otherAlarms = storedAlarms.filter(({ id }) => id !== input.id);
    // Stored alarms that already overlap can still be switched on and off.
    const isNewSchedule = !storedAlarm || !haveEqualSchedules(storedAlarm, input);
    if (isNewSchedule && otherAlarms.some((other) => haveOverlap(other, input))) return 'duplicate';

    if (input.enabled) store.setState({ hasPermission: await notifications.requestPermission() });
    const isDenied = input.enabled && !store.getState().hasPermission;
    const enabled = isDenied ? (storedAlarm?.enabled ?? false) : input.enabled;
    const alarm = createAlarm({ ...input, id: input.id ?? crypto.createUuid(), enabled });
    const alarms = [...otherAlarms, alarm];
    if (exceedsNotificationLimit(alarms)) return 'limitExceeded';
    await scheduleAlarms(alarms);
    await database.write('local', (db) => upsertAlarm(db, alarm));
    return isDenied ? 'permissionDenied' : 'saved';
  }

  async function reconcileSchedule(): Promise<void> {
    store.setState({ hasPermission: await notifications.hasPermission() });
    await scheduleAlarms(await database.read(listAlarms));
  }

  function queueReconciliation(): void {
    runExclusively(reconcileSchedule).catch(logError);
  }

  async function runChange<Result>(applyChange: () => Promise<Result>): Promise<Result> {
    try {
      return await runExclusively(applyChange);
    } catch (error) {
      queueReconciliation();
      throw error;
    }
  }

  return {
    ...store,
    async start() {
      queueReconciliation();
      unsubscribe = appState.subscribe(({ status }) => {
        if (status === 'active') queueReconciliation();
      });
    },
    async stop() {
      unsubscribe?.();
      // Resolves after the queued changes, which use the database.
      await runExclusively(() => undefined);
    },
    saveAlarm: (input) => runChange(() => saveAlarm(input)),
    deleteAlarm: (alarmId) =>
      runChange(async () => {
        await scheduleAlarms(await listOtherAlarms(alarmId));
        await database.write('local', (db) => deleteAlarm(db, alarmId));
      }),
    disableAllAlarms: () =>
      runChange(async () => {
        await scheduleAlarms([]);
        await database.write('local', disableAllAlarms);
      }),
    resumeAlarms: () =>
      runExclusively(async () => {
        await notifications.requestPermission();
        await reconcileSchedule();
        return store.getState().hasPermission;
      }),
    clear: () =>
      runExclusively(async () => {
        await scheduleAlarms([]);
        await database.write('local', deleteAllAlarms);
      }),
  };
}

function haveEqualSchedules(first: AlarmSchedule, second: AlarmSchedule): boolean {
  return first.time === second.time && isEqual(first.weekdays, second.weekdays);
}

/** Makes the pending notifications exactly those of `alarms`. */
async function applySchedule(notifications: Notifications, alarms: Alarm[]): Promise<void> {
  const expectedIds = alarms.flatMap((alarm) => alarm.notificationIds);
  for (const id of await notifications.listScheduledIds()) {
    if (!expectedIds.includes(id)) await notifications.cancelNotification(id);
  }
  // Listed ids are scheduled again too: on Android the list does not reflect a force stop, a new
  // time zone or a change of the exact-alarm permission.
  for (const trigger of alarms.flatMap(getAlarmTriggers)) {
    await notifications.scheduleNotification({ ...trigger, ...ALARM_CONTENT });
  }
}
