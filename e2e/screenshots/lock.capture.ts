import { THEME_COLORS } from '@/domain/settings/settings';

import { expect, test } from '../support/fixtures';
import { enterPasscode, getSwitch, openSettings, reopenAppAfter } from '../support/settingsSteps';

test('passcode setup', async ({ phone }) => {
  await phone.createHousehold();
  await openSettings(phone);
  await getSwitch(phone, 'Passcode').click();
  await phone.saveScreenshot('lock-setup-new');

  await phone.selectOption('6 digits');
  await enterPasscode(phone, '258013');
  await phone.saveScreenshot('lock-setup-confirm');

  await enterPasscode(phone, '258014');
  await phone.saveScreenshot('lock-setup-mismatch');

  await enterPasscode(phone, '258013');
  await enterPasscode(phone, '258013');
  await getSwitch(phone, 'Passcode').click();
  await expect(phone.getText('Passcode is on')).toBeHidden();
  await phone.saveScreenshot('lock-setup-turn-off');
});

test('lock screen', async ({ phone }) => {
  await phone.createHousehold();
  await phone.page.evaluate(async () => (await preview.getServices()).lock.enableLock('2580'));
  await phone.page.evaluate(() => preview.platform.appState.setState({ status: 'inactive' }));
  await phone.saveScreenshot('lock-cover');

  await reopenAppAfter(phone, 120_000);
  await enterPasscode(phone, '111');
  for (const themeColour of THEME_COLORS) {
    await phone.updateSettings({ themeColour });
    await phone.saveScreenshot(`lock-accent-${themeColour}`);
  }
  await phone.updateSettings({ themeColour: 'teal' });
  await phone.tapButton('1');
  await phone.saveScreenshot('lock-wrong-passcode');

  for (let attempt = 2; attempt <= 5; attempt++) await enterPasscode(phone, '1111');
  await phone.saveScreenshot('lock-lockout');

  await phone.tapButton('Forgot passcode?');
  await phone.saveScreenshot('lock-forgot');

  await phone.tapButton('Forgot password too?');
  await expect(phone.getText('Check your inbox')).toBeVisible();
  await phone.saveScreenshot('lock-forgot-link-sent');

  await phone.setOnline(false);
  await phone.getField('Password').fill(phone.credentials.password);
  await phone.tapButton('Sign in');
  await expect(phone.getButton('Retry')).toBeVisible();
  await phone.saveScreenshot('lock-forgot-offline');
});

test('unreadable passcode', async ({ phone }) => {
  await phone.createHousehold();
  await phone.updateSettings({ lockEnabled: true });
  await phone.launchApp();
  await expect(phone.getButton('Reset passcode')).toBeVisible();
  await phone.saveScreenshot('lock-unreadable');
});
