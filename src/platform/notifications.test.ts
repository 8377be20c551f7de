import { createNotifications } from './notifications';

const ANDROID_14 = { OS: 'android', Version: 34 };
const IOS = { OS: 'ios', Version: '26.0' };
const REQUEST = { id: 'a.daily', time: '07:05', weekday: null, title: 'Title', body: 'Body' };

function createAdapter(system = ANDROID_14) {
  const subscription = { remove: jest.fn() };
  const linking = { sendIntent: jest.fn() };
  const library = {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
    addNotificationResponseReceivedListener: jest.fn(() => subscription),
    cancelScheduledNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'a.daily' }]),
    getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => ({ importance: 6 })),
    setNotificationHandler: jest.fn(),
  };
  const notifications = createNotifications(library, linking, system);
  return { library, linking, subscription, notifications };
}

describe('permission', () => {
  it('is read without a prompt', async () => {
    const { library, notifications } = createAdapter();
    expect(await notifications.hasPermission()).toBe(true);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is requested after the Android channel is created', async () => {
    const { library, notifications } = createAdapter();
    await notifications.requestPermission();
    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('alarms', {
      name: 'Weigh-in alarms',
      importance: 6,
    });
    expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      library.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  it('is requested for alerts and sound only', async () => {
    const { library, notifications } = createAdapter(IOS);
    await notifications.requestPermission();
    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
      android: {},
    });
  });

  it('needs no channel on iOS', async () => {
    const { library, notifications } = createAdapter(IOS);
    expect(await notifications.requestPermission()).toBe(true);
    expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it('is missing when Android has switched off all notifications of the app', async () => {
    const { library, notifications } = createAdapter();
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });
    expect(await notifications.hasPermission()).toBe(false);
  });

  it('is missing when the Android channel is blocked', async () => {
    const { library, notifications } = createAdapter();
    library.setNotificationChannelAsync.mockResolvedValue({ importance: 2 });
    expect(await notifications.hasPermission()).toBe(false);
  });
});

describe('exact alarms', () => {
  it.each([
    [{ OS: 'android', Version: 30 }, false],
    [{ OS: 'android', Version: 31 }, true],
    [IOS, false],
  ])('on %j, needsExactAlarmPermission is %p', (system, expectedValue) => {
    expect(createAdapter(system).notifications.needsExactAlarmPermission).toBe(expectedValue);
  });

  it('opens the "Alarms & reminders" settings', async () => {
    const { linking, notifications } = createAdapter();
    await notifications.openExactAlarmSettings();
    expect(linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });
});

describe('scheduling', () => {
  it('uses a daily trigger on the alarm channel', async () => {
    const { library, notifications } = createAdapter();
    await notifications.scheduleNotification(REQUEST);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'a.daily',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'daily', hour: 7, minute: 5, channelId: 'alarms' },
    });
  });

  it.each([
    [0, 1],
    [6, 7],
  ])('converts weekday %i to a weekly trigger on %i', async (weekday, expectedWeekday) => {
    const { library, notifications } = createAdapter();
    await notifications.scheduleNotification({ ...REQUEST, weekday });
    expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
      type: 'weekly',
      weekday: expectedWeekday,
      hour: 7,
      minute: 5,
      channelId: 'alarms',
    });
  });

  it('lists the pending identifiers', async () => {
    expect(await createAdapter().notifications.listScheduledIds()).toEqual(['a.daily']);
  });

  it('cancels by identifier', async () => {
    const { library, notifications } = createAdapter();
    await notifications.cancelNotification('a.daily');
    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a.daily');
  });
});

describe('delivery', () => {
  it('shows a banner with sound in the foreground', async () => {
    const [handler] = createAdapter().library.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  it('reports a tap', () => {
    const { library, notifications } = createAdapter();
    const onTap = jest.fn();
    notifications.subscribeToTaps(onTap);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse({});
    expect(onTap).toHaveBeenCalledTimes(1);
  });

  it('removes the tap listener on unsubscribe', () => {
    const { subscription, notifications } = createAdapter();
    const unsubscribe = notifications.subscribeToTaps(jest.fn());
    unsubscribe();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
