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
} from '@/domain/alarms/alarm';
import type { Notifications } from '@/platform/notifications';
import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { AccountContext, BackgroundService } from '../accountContext';

export interface AlarmInput extends AlarmSchedule {
  /** Absent for a new alarm. */
  id?: string;
  enabled: boolean;
}

/** `permissionDenied` stores the alarm switched off. `limitExceeded` stores nothing. */
type SaveAlarmResult = 'saved' | 'permissionDenied' | 'limitExceeded';

export interface AlarmService extends BackgroundService, ReadonlyStore<{ hasPermission: boolean }> {
  /** Adds or replaces an alarm. An enabled one first asks for the notification permission. */
  saveAlarm(input: AlarmInput): Promise<SaveAlarmResult>;
  deleteAlarm(alarmId: string): Promise<void>;
  /** Removes what sign-out must not leave on the phone. */
  clear(): Promise<void>;
}

/**
 * Each change is scheduled before it is stored, so an alarm that could not be scheduled never shows
 * as on. Launch and resume reconcile the schedule with the table.
 */
export function createAlarmService(context: AccountContext): AlarmService {
  const { appState, crypto, database, logError, notifications } = context;
  const store = createStore(() => ({ hasPermission: true }));
  const runExclusively = pLimit(1);
  let unsubscribe: (() => void) | undefined;

  async function listOtherAlarms(alarmId: string): Promise<Alarm[]> {
    return (await database.read(listAlarms)).filter(({ id }) => id !== alarmId);
  }

  async function saveAlarm(input: AlarmInput): Promise<SaveAlarmResult> {
    if (input.enabled) store.setState({ hasPermission: await notifications.requestPermission() });
    const enabled = input.enabled && store.getState().hasPermission;
    const alarm = createAlarm({ ...input, id: input.id ?? crypto.createUuid(), enabled });
    const alarms = [...(await listOtherAlarms(alarm.id)), alarm];
    if (exceedsNotificationLimit(alarms)) return 'limitExceeded';
    await applySchedule(notifications, alarms);
    await database.write('local', (db) => upsertAlarm(db, alarm));
    return enabled === input.enabled ? 'saved' : 'permissionDenied';
  }

  async function reconcileSchedule(): Promise<void> {
    const hasPermission = await notifications.hasPermission();
    store.setState({ hasPermission });
    const alarms = await database.read(listAlarms);
    await applySchedule(notifications, hasPermission ? alarms : []);
    if (!hasPermission && alarms.some(({ enabled }) => enabled)) {
      await database.write('local', disableAllAlarms);
    }
  }

  function queueReconciliation(): void {
    runExclusively(reconcileSchedule).catch(logError);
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
    saveAlarm: (input) => runExclusively(saveAlarm, input),
    deleteAlarm: (alarmId) =>
      runExclusively(async () => {
        await applySchedule(notifications, await listOtherAlarms(alarmId));
        await database.write('local', (db) => deleteAlarm(db, alarmId));
      }),
    clear: () =>
      runExclusively(async () => {
        await applySchedule(notifications, []);
        await database.write('local', deleteAllAlarms);
      }),
  };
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
