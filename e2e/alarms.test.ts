import { millisecondsInMinute } from 'date-fns/constants';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { advanceTime, getSwitch, openSettings } from './support/settingsSteps';

/** Advances the clock to the start of a minute, and returns the following minute as `HH:mm`. */
function getTimeOneMinuteAhead(phone: Phone): Promise<string> {
  return phone.page.evaluate((minuteMs) => {
    const { clock } = preview.platform;
    clock.advanceTime(minuteMs - (clock.getTime() % minuteMs));
    return new Date(clock.getTime() + minuteMs).toTimeString().slice(0, 5);
  }, millisecondsInMinute);
}

async function setAlarmOneMinuteAhead(phone: Phone): Promise<void> {
  await phone.createHousehold();
  await phone.page.evaluate(() => preview.platform.notifications.setPermission('granted'));
  await openSettings(phone);
  await phone.tapButton('Add an alarm');
  await phone.pickDateTime('Time', await getTimeOneMinuteAhead(phone));
  await phone.tapButton('Save alarm');
  await expect(getSwitch(phone, /^Alarm:/)).toBeChecked();
}

test('acceptance 10: an alarm set 1 minute ahead fires', async ({ phone }) => {
  const banner = phone.getButton('Notification: Time to weigh in');
  await setAlarmOneMinuteAhead(phone);
  await expect(banner).toBeHidden();

  await advanceTime(phone, millisecondsInMinute);
  await expect(banner).toBeVisible();
});

test('tapping the notification opens Measurement', async ({ phone }) => {
  await setAlarmOneMinuteAhead(phone);
  await advanceTime(phone, millisecondsInMinute);

  await phone.tapButton('Notification: Time to weigh in');
  await expect(phone.getTab('Measurement')).toHaveAttribute('aria-selected', 'true');
});
