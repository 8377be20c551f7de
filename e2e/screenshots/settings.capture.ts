import { THEME_COLORS } from '@/domain/settings/settings';

import { expect, test } from '../support/fixtures';
import { getSwitch, openSettings, reopenAppAfter } from '../support/settingsSteps';

test.beforeEach(async ({ phone }) => {
  await phone.createHousehold();
  await openSettings(phone);
});

test('settings', async ({ phone }) => {
  await phone.saveScreenshot('settings-empty');

  await phone.page.evaluate(async () => {
    const { alarms, lock } = await preview.getServices();
    await alarms.saveAlarm({ time: '07:00', weekdays: [1, 2, 3, 4, 5], enabled: true });
    await alarms.saveAlarm({ time: '08:30', weekdays: [6, 0], enabled: false });
    await lock.enableLock('2580');
  });
  for (const themeColour of THEME_COLORS) {
    await phone.selectOption(themeColour);
    await phone.saveScreenshot(`settings-accent-${themeColour}`);
  }
  await phone.selectOption('teal');
  await phone.selectOption('Stones');
  await phone.scrollToEnd();
  await phone.saveScreenshot('settings-end');

  await phone.page.evaluate(() => {
    preview.platform.notifications.needsExactAlarmPermission = true;
  });
  await getSwitch(phone, /^Alarm: 8:30/).click();
  await phone.saveScreenshot('settings-exact-alarms');

  await phone.page.evaluate(() => preview.platform.notifications.setPermission('denied'));
  await reopenAppAfter(phone, 1000);
  await expect(getSwitch(phone, /^Alarm: 7:00/)).not.toBeChecked();
  await getSwitch(phone, /^Alarm: 7:00/).click();
  await phone.saveScreenshot('settings-notifications-denied');
});

test('alarm form', async ({ phone }) => {
  await phone.tapButton('Add an alarm');
  await phone.saveScreenshot('settings-alarm-new');

  await phone.pickDateTime('Time', '22:45');
  await phone.selectOption('Weekend');
  await phone.page.getByRole('checkbox', { name: 'Saturday' }).click();
  await phone.page.getByRole('checkbox', { name: 'Sunday' }).click();
  await phone.tapButton('Save alarm');
  await phone.saveScreenshot('settings-alarm-no-days');

  await phone.selectOption('Weekdays');
  await phone.tapButton('Save alarm');
  await phone.tapButton(/^Edit alarm:/);
  await expect(phone.getText(/^Alarm in/)).toBeHidden();
  await phone.saveScreenshot('settings-alarm-edit');

  await phone.tapButton('Delete alarm');
  await phone.saveScreenshot('settings-alarm-delete');
});
