import { openCompletedBackup } from './support/backupSteps';
import { expect, test } from './support/fixtures';

test('acceptance 8: a reading entered offline is pending, then synced after reconnecting', async ({
  phone,
}) => {
  await phone.createHousehold();
  await phone.setOnline(false);

  await phone.tapButton('Add a reading');
  await phone.getField('Weight').fill('71.4');
  await phone.tapButton('Save reading');
  await phone.openTab('History');
  await expect(phone.getButton(/Pending/)).toBeVisible();

  await phone.setOnline(true);
  await expect(phone.getButton(/Backed up/)).toBeVisible();
});

test('signing in again restores the household that sign-out erased', async ({ phone }) => {
  await phone.createHousehold();
  await phone.addReading('Sam', { weightKg: 71.4 });
  await openCompletedBackup(phone);
  await phone.tapButton('Sign out');
  await expect(phone.getText(/Your readings leave this phone/)).toBeVisible();
  await phone.tapButton('Sign out');

  await phone.signIn(phone.credentials);
  await phone.openTab('History');
  await expect(phone.getButton(/71\.4/)).toBeVisible();
});

test('a deleted account cannot sign in again', async ({ phone }) => {
  await phone.createHousehold();
  await openCompletedBackup(phone);
  await phone.tapButton('Delete account');
  await phone.getField('Password').fill(phone.credentials.password);
  await phone.tapButton('Delete everything');

  await phone.signIn(phone.credentials);
  await expect(phone.getText('Wrong e-mail or password')).toBeVisible();
});
