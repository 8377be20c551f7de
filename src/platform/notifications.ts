import type * as ExpoLinking from 'expo-linking';
import type * as ExpoNotifications from 'expo-notifications';
import type { Platform as NativePlatform } from 'react-native';

import { type AlarmTrigger, parseAlarmTime } from '@/domain/alarms/alarm';

const CHANNEL_ID = 'alarms';
/** Android 12. */
const EXACT_ALARM_PERMISSION_API_LEVEL = 31;

export interface NotificationRequest extends AlarmTrigger {
  title: string;
  body: string;
}

/** Repeating local notifications. The operating system delivers them while the app is closed. */
export interface Notifications {
  /** Whether delivery can be late without "Alarms & reminders", a grant that the app cannot read. */
  readonly needsExactAlarmPermission: boolean;
  openExactAlarmSettings(): Promise<void>;
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it may still be shown, and returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a pending request with the same id. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToTaps(onTap: () => void): () => void;
}

export function createNotifications(
  library: typeof ExpoNotifications,
  linking: typeof ExpoLinking,
  { OS, Version }: Pick<typeof NativePlatform, 'OS' | 'Version'>,
): Notifications {
  const isAndroid = OS === 'android';

  // Without a handler, nothing shows in the foreground. Android shows no banner without sound.
  library.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /** Creates the channel if it is missing, and returns it with the importance that the user set. */
  function ensureChannel(): Promise<ExpoNotifications.NotificationChannel | null> {
    return library.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Weigh-in alarms',
      importance: library.AndroidImportance.HIGH,
    });
  }

  async function checkPermission(
    getResponse: () => Promise<ExpoNotifications.NotificationPermissionsStatus>,
  ): Promise<boolean> {
    // Android 13 shows no prompt until a channel exists.
    const channel = isAndroid ? await ensureChannel() : null;
    const isChannelBlocked = channel?.importance === library.AndroidImportance.NONE;
    // Unlike `granted`, `status` also reflects Android's switch for all of the app's notifications.
    const { status } = await getResponse();
    return status === 'granted' && !isChannelBlocked;
  }

  return {
    needsExactAlarmPermission: isAndroid && Number(Version) >= EXACT_ALARM_PERMISSION_API_LEVEL,
    openExactAlarmSettings: () =>
      linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
    hasPermission: () => checkPermission(() => library.getPermissionsAsync()),
    requestPermission: () =>
      checkPermission(() =>
        library.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
          android: {},
        }),
      ),
    async listScheduledIds() {
      const requests = await library.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleNotification({ title, body, ...trigger }) {
      await library.scheduleNotificationAsync({
        identifier: trigger.id,
        content: { title, body, sound: true },
        trigger: toNativeTrigger(library, trigger),
      });
    },
    cancelNotification: (id) => library.cancelScheduledNotificationAsync(id),
    subscribeToTaps(onTap) {
      const subscription = library.addNotificationResponseReceivedListener(() => onTap());
      return () => subscription.remove();
    },
  };
}

function toNativeTrigger(
  library: typeof ExpoNotifications,
  { time, weekday }: AlarmTrigger,
): ExpoNotifications.NotificationTriggerInput {
  const { DAILY, WEEKLY } = library.SchedulableTriggerInputTypes;
  const options = { ...parseAlarmTime(time), channelId: CHANNEL_ID };
  if (weekday === null) return { ...options, type: DAILY };
  // The library counts weekdays from 1 for Sunday.
  return { ...options, type: WEEKLY, weekday: weekday + 1 };
}
