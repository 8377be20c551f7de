import { createStore } from 'zustand/vanilla';

import { getNextOccurrence, WEEKDAYS } from '@/domain/alarms/alarm';
import type { NotificationRequest, Notifications } from '@/platform/notifications';

import type { StandInOptions } from '../standInOptions';

const STORAGE_KEY = 'fakeNotifications';

interface PendingNotification extends NotificationRequest {
  dueAt: number;
}

interface FakeNotificationsState {
  /** The simulated user accepts the prompt, which appears only while this is `undetermined`. */
  permission: 'undetermined' | 'granted' | 'denied';
  pending: PendingNotification[];
  /** The notifications that have fired and were neither tapped nor dismissed, oldest first. */
  delivered: NotificationRequest[];
}

/** The operating system's notification scheduler. Its state outlives a restart of the app. */
export class FakeNotifications implements Notifications {
  readonly store = createStore<FakeNotificationsState>(() => ({
    permission: 'undetermined',
    pending: [],
    delivered: [],
  }));
  /** Assign true to imitate Android 12 or later. */
  needsExactAlarmPermission = false;
  hasOpenedExactAlarmSettings = false;

  private readonly tapListeners = new Set<() => void>();
  private readonly restoration: Promise<void>;

  constructor(private readonly options: StandInOptions) {
    this.restoration = this.restoreState();
  }

  async openExactAlarmSettings(): Promise<void> {
    this.hasOpenedExactAlarmSettings = true;
  }

  async hasPermission(): Promise<boolean> {
    return (await this.getState()).permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if ((await this.getState()).permission === 'undetermined') await this.setPermission('granted');
    return this.hasPermission();
  }

  async listScheduledIds(): Promise<string[]> {
    return (await this.getState()).pending.map(({ id }) => id);
  }

  scheduleNotification(request: NotificationRequest): Promise<void> {
    return this.updateState(({ pending }) => ({
      pending: [...pending.filter(({ id }) => id !== request.id), this.toPending(request)],
    }));
  }

  cancelNotification(notificationId: string): Promise<void> {
    return this.updateState(({ pending }) => ({
      pending: pending.filter(({ id }) => id !== notificationId),
    }));
  }

  subscribeToTaps(onTap: () => void): () => void {
    this.tapListeners.add(onTap);
    return () => this.tapListeners.delete(onTap);
  }

  setPermission(permission: FakeNotificationsState['permission']): Promise<void> {
    return this.updateState(() => ({ permission }));
  }

  /** Fires each notification whose time the clock has reached, and schedules its next occurrence. */
  async deliverDueNotifications(): Promise<void> {
    const isDue = ({ dueAt }: PendingNotification): boolean =>
      dueAt <= this.options.clock.getTime();
    if (!(await this.getState()).pending.some(isDue)) return;
    await this.updateState(({ permission, pending, delivered }) => ({
      delivered: permission === 'granted' ? [...delivered, ...pending.filter(isDue)] : delivered,
      pending: pending.map((request) => (isDue(request) ? this.toPending(request) : request)),
    }));
  }

  /** Taps the newest delivered notification. */
  async tapNotification(): Promise<void> {
    await this.dismissNotification();
    this.tapListeners.forEach((onTap) => onTap());
  }

  /** Dismisses the newest delivered notification. */
  dismissNotification(): Promise<void> {
    return this.updateState(({ delivered }) => ({ delivered: delivered.slice(0, -1) }));
  }

  private toPending(request: NotificationRequest): PendingNotification {
    const weekdays = request.weekday === null ? [...WEEKDAYS] : [request.weekday];
    const now = this.options.clock.getTime();
    return { ...request, dueAt: getNextOccurrence({ time: request.time, weekdays }, now) };
  }

  private async restoreState(): Promise<void> {
    this.store.setState(JSON.parse((await this.options.storage.getItem(STORAGE_KEY)) ?? '{}'));
  }

  private async getState(): Promise<FakeNotificationsState> {
    await this.restoration;
    return this.store.getState();
  }

  private async updateState(
    getChange: (state: FakeNotificationsState) => Partial<FakeNotificationsState>,
  ): Promise<void> {
    await this.restoration;
    this.store.setState(getChange);
    await this.options.storage.setItem(STORAGE_KEY, JSON.stringify(this.store.getState()));
  }
}
