import { requestDeletion } from './support/accountSteps';
import { openCompletedBackup } from './support/backupSteps';
import { expect, test } from './support/fixtures';

test('a deleted account leaves both of its phones', async ({ phone, otherPhone }) => {
  await phone.createHousehold();
  await phone.addReading('Sam', { weightKg: 76.4 });
  await openCompletedBackup(phone);
  await otherPhone.launchApp();
  await otherPhone.signIn(phone.credentials);
  await expect(otherPhone.getTab('Measurement')).toBeVisible();

  await requestDeletion(phone);
  await expect(phone.getText('Account deleted')).toBeVisible();

  await expect(otherPhone.getText('This account was deleted')).toBeVisible();
  await otherPhone.launchApp();
  await expect(otherPhone.getButton('Export readings')).toBeVisible();
  await otherPhone.tapButton('Erase from this phone');
  await otherPhone.tapButton('Erase everything');
  await expect(otherPhone.getText('Account deleted')).toBeVisible();
});
