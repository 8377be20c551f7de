import type { Route } from '@playwright/test';

import { updateAuthUser } from '../../emulator-tests/auth/sessionPhone';
import { getAccountId, requestDeletion } from '../support/accountSteps';
import { openCompletedBackup } from '../support/backupSteps';
import { expect, test } from '../support/fixtures';

const STALE_SIGN_IN_RESPONSE = {
  status: 400,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { error: { status: 'FAILED_PRECONDITION', details: { reason: 'recentSignInRequired' } } },
};

test('deletion', async ({ phone, otherPhone }) => {
  test.slow();
  await phone.createSampleHousehold(10);
  await openCompletedBackup(phone);
  await otherPhone.launchApp();
  await otherPhone.signIn(phone.credentials);
  await expect(otherPhone.getTab('Measurement')).toBeVisible();

  const request = new Promise<Route>(
    (resolve) => void phone.page.route('**/deleteAccount', resolve),
  );
  await requestDeletion(phone);
  await expect(phone.getText('Deleting your account')).toBeVisible();
  await phone.saveScreenshot('account-deleting');
  await phone.setOnline(false);
  await phone.saveScreenshot('account-deleting-offline');
  await phone.tapButton('Finish in the background');
  await phone.openTab('Account');
  await phone.scrollToEnd();
  await phone.saveScreenshot('account-deleting-card');

  await (await request).fulfill(STALE_SIGN_IN_RESPONSE);
  await expect(phone.getText('Account not deleted')).toBeVisible();
  await phone.saveScreenshot('account-deletion-refused');
  await phone.tapButton('OK');

  await phone.page.unroute('**/deleteAccount');
  await phone.setOnline(true);
  await openCompletedBackup(phone);
  await requestDeletion(phone);
  await expect(phone.getText('Account deleted')).toBeVisible();
  await phone.saveScreenshot('account-deleted');

  await expect(otherPhone.getText('This account was deleted')).toBeVisible();
  await otherPhone.saveScreenshot('account-deleted-elsewhere');
  await otherPhone.tapButton('Erase from this phone');
  await otherPhone.saveScreenshot('account-erase-copy');
});

test('damaged database and forced sign-out', async ({ phone }) => {
  await phone.createHousehold();
  await openCompletedBackup(phone);
  const accountId = await getAccountId(phone);
  await phone.page.evaluate(async () => {
    const { database } = await preview.getServices();
    await database.read(async (db) => {
      await db.run('PRAGMA writable_schema = ON');
      await db.run("UPDATE sqlite_schema SET sql = 'CREATE' WHERE name = 'readings'");
    });
  });
  await phone.launchApp();
  await expect(phone.getText('This phone’s copy is damaged')).toBeVisible();
  await phone.saveScreenshot('account-database-damaged');
  await phone.tapButton('Restore from backup');
  await expect(phone.getTab('Measurement')).toBeVisible();

  await updateAuthUser(accountId, { disableUser: true });
  await phone.launchApp();
  await expect(phone.getText('You were signed out')).toBeVisible();
  await phone.saveScreenshot('account-signed-out-forced');
});
