import { expect, test } from './support/fixtures';
import { reopenAppAfter } from './support/settingsSteps';

test('an app that was left on Trend overnight listens for the scale in the morning', async ({
  phone,
}) => {
  await phone.createHousehold();
  await phone.pairScale();
  await phone.openTab('Trend');
  await reopenAppAfter(phone, 8 * 3_600_000);
  await expect(phone.getText('Scanning')).toBeVisible();
});
