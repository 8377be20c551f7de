import { expect, test } from './support/fixtures';
import {
  advanceTime,
  enterPasscode,
  getSwitch,
  openSettings,
  reopenAppAfter,
} from './support/settingsSteps';

test.beforeEach(async ({ phone }) => {
  await phone.createHousehold();
  await openSettings(phone);
  await getSwitch(phone, 'Passcode').click();
  await enterPasscode(phone, '2580');
  await enterPasscode(phone, '2580');
  await expect(getSwitch(phone, 'Passcode')).toBeChecked();
});

test('acceptance 9: five wrong passcodes disable input for 30 s', async ({ phone }) => {
  await reopenAppAfter(phone, 120_000);
  for (let attempt = 1; attempt <= 5; attempt++) await enterPasscode(phone, '1111');

  await expect(phone.getText(/^Try again in (30|2\d) seconds$/)).toBeVisible();
  await expect(phone.getButton('2')).toBeDisabled();

  await advanceTime(phone, 30_000);
  await enterPasscode(phone, '2580');
  await expect(phone.getButton('Change passcode')).toBeVisible();
});

test('signing in again replaces a forgotten passcode and keeps the readings', async ({ phone }) => {
  await phone.addReading('Sam', { weightKg: 76.4 });
  await phone.launchApp();

  await phone.tapButton('Forgot passcode?');
  await phone.getField('Password').fill('not-the-password');
  await phone.tapButton('Sign in');
  await expect(phone.getText('Wrong e-mail or password')).toBeVisible();

  await phone.getField('Password').fill(phone.credentials.password);
  await phone.tapButton('Sign in');
  await expect(phone.getText('Choose a new passcode')).toBeVisible();
  await enterPasscode(phone, '1397');
  await enterPasscode(phone, '1397');
  await expect(phone.getText('76.4').first()).toBeVisible();
});

test('a dialog is hidden by the lock and returns after the passcode', async ({ phone }) => {
  await phone.tapButton('Add an alarm');
  await phone.tapButton(/^Time/);
  await reopenAppAfter(phone, 120_000);
  await expect(phone.getButton('Done')).toBeHidden();

  await enterPasscode(phone, '2580');

  await expect(phone.getButton('Done')).toBeVisible();
});
