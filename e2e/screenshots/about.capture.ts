import { expect, test } from '../support/fixtures';
import { openSettings } from '../support/settingsSteps';

test('about and privacy', async ({ phone }) => {
  await phone.createHousehold();
  await openSettings(phone);
  await phone.tapButton('About');
  await expect(phone.getText('Not a medical device')).toBeVisible();
  await phone.saveScreenshot('about');

  await phone.tapButton('Back');
  await phone.tapButton('Privacy');
  await expect(phone.getText('Your readings are yours')).toBeVisible();
  await phone.saveScreenshot('about-privacy');
  await phone.scrollToEnd();
  await phone.saveScreenshot('about-privacy-end');
});

test('privacy link while signed out', async ({ phone }) => {
  await phone.launchApp();
  await phone.page.evaluate(() =>
    preview.platform.systemActions.lastLink.setState('barefoot://privacy'),
  );
  await expect(phone.getText('Your readings are yours')).toBeVisible();
  await phone.saveScreenshot('about-privacy-link', { isLoading: true });
});
