import { expect, test } from './support/fixtures';

test('Scale check pairs the scale and saves the weigh-in that it follows', async ({ phone }) => {
  await phone.createHousehold();
  await phone.tapButton('Pair your scale');
  await phone.tapButton(/^Scale check/);
  await phone.page.evaluate(() => preview.platform.bluetooth.wakeScale());
  await phone.tapButton('Pair this scale');
  await expect(phone.getText('Waiting for your weight')).toBeVisible();

  await phone.stepOnScale({ weightKg: 76.4 });
  await expect(phone.getText('Your scale is working')).toBeVisible();
  await phone.tapButton('View');
  await expect(phone.getText(/76\.4/).first()).toBeVisible();
});
