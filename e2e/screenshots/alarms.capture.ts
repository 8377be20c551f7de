import { expect, test } from '../support/fixtures';
import { reopenAppAfter } from '../support/settingsSteps';

test('paused alarms', async ({ phone }) => {
  await phone.createSampleHousehold(10);
  await phone.page.evaluate(async () => {
    const { alarms } = await preview.getServices();
    await alarms.saveAlarm({ time: '07:00', weekdays: [1, 2, 3, 4, 5], enabled: true });
    await preview.platform.notifications.setPermission('denied');
  });
  await reopenAppAfter(phone, 1000);
  await expect(phone.getText('Your alarms are paused')).toBeVisible();
  await phone.saveScreenshot('alarms-paused');

  await phone.tapButton('Review');
  await phone.saveScreenshot('alarms-paused-dialog');
});
