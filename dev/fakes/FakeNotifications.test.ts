import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { FakeClock } from '@testing/FakeClock';
import { FakeKeyValueStore } from '@testing/FakeKeyValueStore';

import { FakeNotifications } from './FakeNotifications';

let options;
let notifications: FakeNotifications;

beforeEach(async () => {
  options = { clock: new FakeClock(), storage: new FakeKeyValueStore() };
  notifications = new FakeNotifications(options);
  await notifications.requestPermission();
  const oneMinuteAhead = { id: 'a', time: '07:13', weekday: null };
  await notifications.scheduleNotification({ ...oneMinuteAhead, title: 'Title', body: 'Body' });
});

async function countDeliveriesAfter(durationMs: number) {
  options.clock.advanceTime(durationMs);
  await notifications.deliverDueNotifications();
  return notifications.store.getState().delivered.length;
}

it('fires when the clock reaches the time, and no earlier', async () => {
  expect(await countDeliveriesAfter(millisecondsInMinute - 1)).toBe(0);
  expect(await countDeliveriesAfter(1)).toBe(1);
});

it('fires a daily notification once a day', async () => {
  await countDeliveriesAfter(millisecondsInMinute);
  expect(await countDeliveriesAfter(millisecondsInDay - 1)).toBe(1);
  expect(await countDeliveriesAfter(1)).toBe(2);
});

it('delivers nothing without permission', async () => {
  await notifications.setPermission('denied');
  expect(await countDeliveriesAfter(millisecondsInMinute)).toBe(0);
});

it('fires after a restart of the app', async () => {
  notifications = new FakeNotifications(options);
  expect(await countDeliveriesAfter(millisecondsInMinute)).toBe(1);
});
