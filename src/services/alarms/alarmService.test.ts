import { listAlarms, upsertAlarm } from '@/db/alarmQueries';
import { createAlarm, DEFAULT_ALARM_SCHEDULE } from '@/domain/alarms/alarm';
import { createTestContext, type TestContext } from '@testing/testContext';

import { type AlarmInput, type AlarmService, createAlarmService } from './alarmService';

const DAILY_ALARM: AlarmInput = { ...DEFAULT_ALARM_SCHEDULE, id: 'a', enabled: true };

let context: TestContext;
let service: AlarmService;

beforeEach(async () => {
  context = await createTestContext();
  service = createAlarmService(context);
  await service.start();
});

afterEach(() => service.stop());

const readAlarms = () => context.database.read(listAlarms);
const listScheduledIds = () => context.notifications.listScheduledIds();

/** Resumes the app, then stops the service, which waits for the reconciliation. */
async function resumeApp() {
  context.appState.setState({ status: 'background' });
  context.appState.setState({ status: 'active' });
  await service.stop();
}

describe('saving', () => {
  it('stores an alarm with its notification ids', async () => {
    expect(await service.saveAlarm(DAILY_ALARM)).toBe('saved');
    expect(await readAlarms()).toEqual([{ ...DAILY_ALARM, notificationIds: ['a.daily'] }]);
  });

  it('schedules a notification with fixed text', async () => {
    await service.saveAlarm(DAILY_ALARM);
    expect(context.notifications.store.getState().pending).toMatchObject([
      { time: '07:00', title: 'Time to weigh in', body: 'Open Barefoot and step on the scale.' },
    ]);
  });

  it('replaces the notifications of an edited alarm', async () => {
    await service.saveAlarm(DAILY_ALARM);
    await service.saveAlarm({ ...DAILY_ALARM, weekdays: [6, 0] });
    expect(await listScheduledIds()).toEqual(['a.6', 'a.0']);
  });

  it('cancels the notifications of a disabled alarm', async () => {
    await service.saveAlarm(DAILY_ALARM);
    await service.saveAlarm({ ...DAILY_ALARM, enabled: false });
    expect(await listScheduledIds()).toEqual([]);
  });

  it('stores the alarm disabled when permission is denied', async () => {
    await context.notifications.setPermission('denied');
    expect(await service.saveAlarm(DAILY_ALARM)).toBe('permissionDenied');
    expect(await readAlarms()).toMatchObject([{ enabled: false, notificationIds: [] }]);
  });

  it('stores nothing when scheduling fails', async () => {
    jest.spyOn(context.notifications, 'scheduleNotification').mockRejectedValue(new Error('full'));
    await expect(service.saveAlarm(DAILY_ALARM)).rejects.toThrow('full');
    expect(await readAlarms()).toEqual([]);
  });
});

describe('when the database write fails', () => {
  beforeEach(async () => {
    await service.saveAlarm(DAILY_ALARM);
    jest.spyOn(context.database, 'write').mockRejectedValueOnce(new Error('disk full'));
  });

  it.each([
    ['a new alarm', () => service.saveAlarm({ ...DAILY_ALARM, id: 'b', time: '08:00' })],
    ['an edit', () => service.saveAlarm({ ...DAILY_ALARM, weekdays: [1] })],
    ['a delete', () => service.deleteAlarm('a')],
    ['disabling all alarms', () => service.disableAllAlarms()],
  ])('restores the notifications after %s', async (_name, changeAlarms) => {
    await expect(changeAlarms()).rejects.toThrow('disk full');
    await service.stop();
    expect(await listScheduledIds()).toEqual(['a.daily']);
  });
});

describe('with a weekend alarm at 07:00', () => {
  const weekendAlarm: AlarmInput = { time: '07:00', weekdays: [6, 0], enabled: true };

  beforeEach(() => service.saveAlarm({ ...weekendAlarm, id: 'a' }));

  it('stores no identical alarm', async () => {
    await service.saveAlarm(weekendAlarm);
    expect(await readAlarms()).toHaveLength(1);
  });

  it.each([
    ['duplicate', { weekdays: [5, 6] }],
    ['saved', { weekdays: [1, 2] }],
    ['saved', { time: '07:01' }],
  ])('returns %s for another one with %j', async (expected, fields) => {
    expect(await service.saveAlarm({ ...weekendAlarm, ...fields })).toBe(expected);
  });

  it('refuses an edit that makes another alarm identical', async () => {
    await service.saveAlarm({ ...weekendAlarm, id: 'b', time: '08:00' });
    expect(await service.saveAlarm({ ...weekendAlarm, id: 'b' })).toBe('duplicate');
  });

  it('can switch off an identical alarm that is already stored', async () => {
    const storedAlarm = createAlarm({ ...weekendAlarm, id: 'b' });
    await context.database.write('local', (db) => upsertAlarm(db, storedAlarm));
    await service.saveAlarm({ ...storedAlarm, enabled: false });
    expect(await readAlarms()).toMatchObject([{ enabled: true }, { enabled: false }]);
  });
});

describe('after the permission was revoked', () => {
  beforeEach(async () => {
    await service.saveAlarm(DAILY_ALARM);
    await context.notifications.setPermission('denied');
    await resumeApp();
    await service.start();
  });

  it('schedules nothing', async () => {
    expect(await listScheduledIds()).toEqual([]);
  });

  it('schedules the alarms again once it is granted', async () => {
    await context.notifications.setPermission('granted');
    await resumeApp();
    expect(await listScheduledIds()).toEqual(['a.daily']);
  });

  it('keeps an alarm paused that the user tries to switch on', async () => {
    expect(await service.saveAlarm(DAILY_ALARM)).toBe('permissionDenied');
    expect(await readAlarms()).toMatchObject([{ enabled: true }]);
  });

  it('leaves alarms off that the user disabled meanwhile', async () => {
    await service.disableAllAlarms();
    await context.notifications.setPermission('granted');
    await resumeApp();
    expect(await listScheduledIds()).toEqual([]);
  });
});

describe('with 64 pending notifications', () => {
  beforeEach(async () => {
    for (let index = 0; index < 16; index++) {
      await service.saveAlarm({ time: `08:${10 + index}`, weekdays: [1, 2, 3, 4], enabled: true });
    }
  });

  it('refuses another alarm', async () => {
    expect(await service.saveAlarm(DAILY_ALARM)).toBe('limitExceeded');
    expect(await listScheduledIds()).toHaveLength(64);
  });

  it('accepts an edit that needs no more notifications', async () => {
    const [alarm] = await readAlarms();
    expect(await service.saveAlarm({ ...alarm, time: '09:00' })).toBe('saved');
  });
});

describe('removing', () => {
  beforeEach(async () => {
    await service.saveAlarm(DAILY_ALARM);
    await service.saveAlarm({ ...DAILY_ALARM, id: 'b', time: '08:00' });
  });

  it('deletes one alarm and its notifications', async () => {
    await service.deleteAlarm('a');
    expect(await readAlarms()).toMatchObject([{ id: 'b' }]);
    expect(await listScheduledIds()).toEqual(['b.daily']);
  });

  it('clears every alarm and notification for sign-out', async () => {
    await service.clear();
    expect(await readAlarms()).toEqual([]);
    expect(await listScheduledIds()).toEqual([]);
  });
});

describe('resuming', () => {
  it('does not prompt for permission', async () => {
    await resumeApp();
    expect(context.notifications.store.getState().permission).toBe('undetermined');
  });

  it('schedules a notification that the system lost', async () => {
    await service.saveAlarm(DAILY_ALARM);
    await context.notifications.cancelNotification('a.daily');
    await resumeApp();
    expect(await listScheduledIds()).toEqual(['a.daily']);
  });

  it('cancels a notification that belongs to no alarm', async () => {
    await service.saveAlarm(DAILY_ALARM);
    const [request] = context.notifications.store.getState().pending;
    await context.notifications.scheduleNotification({ ...request, id: 'unknown' });
    await resumeApp();
    expect(await listScheduledIds()).toEqual(['a.daily']);
  });

  it('logs a failure', async () => {
    const error = new Error('unavailable');
    await service.saveAlarm(DAILY_ALARM);
    jest.spyOn(context.notifications, 'hasPermission').mockRejectedValue(error);
    await resumeApp();
    expect(context.loggedErrors).toEqual([error]);
  });
});
