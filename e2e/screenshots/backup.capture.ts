import { MIN_PAGE_SIZE } from '@/domain/sync/pageSize';

import { mergeDocument } from '../../emulator-tests/functions/serverData';
import { MEMBER_DOCUMENT } from '../../emulator-tests/rules/fixtures';
import { getAccountId } from '../support/accountSteps';
import { openCompletedBackup } from '../support/backupSteps';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

/** Longer than the timeout of a sync request. */
const FAILURE_TIMEOUT_MS = 40_000;

/** Leaves the Firestore requests whose body contains `text` unanswered. */
async function blockRequests({ page }: Phone, text: string): Promise<void> {
  await page.route(/google\.firestore/, async (route) => {
    if (!route.request().postData()?.includes(text)) await route.fallback();
  });
}

/** Captures the open Backup screen and its card on the Account tab. */
async function captureStatus(phone: Phone, name: string): Promise<void> {
  await phone.saveScreenshot(`backup-${name}`);
  await phone.tapButton('Back');
  await phone.scrollToEnd();
  await phone.saveScreenshot(`backup-card-${name}`);
  await phone.tapButton(new RegExp(phone.credentials.email));
}

test('backup', async ({ phone }) => {
  await phone.createHousehold();
  await openCompletedBackup(phone);
  await captureStatus(phone, 'complete');

  await phone.tapButton('Sign out');
  await phone.saveScreenshot('backup-dialog-sign-out');
  await phone.tapButton('Cancel');

  await phone.tapButton('Delete account');
  await phone.saveScreenshot('backup-dialog-delete');
  await phone.getField('Password').fill('wrong password');
  await phone.tapButton('Delete everything');
  await expect(phone.getText('Wrong password')).toBeVisible();
  await phone.saveScreenshot('backup-dialog-delete-refused');
  await phone.setOnline(false);
  await phone.tapButton('Delete everything');
  await phone.saveScreenshot('backup-dialog-delete-offline');
  await phone.tapButton('Cancel');

  await phone.addReading('Sam', { weightKg: 76.4 });
  await phone.addReading('Sam', { weightKg: 76.1 });
  await captureStatus(phone, 'offline');
  await phone.tapButton('Sign out');
  await phone.saveScreenshot('backup-dialog-sign-out-pending');
  await phone.tapButton('Cancel');

  await blockRequests(phone, 'weightKg');
  await phone.setOnline(true);
  await captureStatus(phone, 'pending');
  await expect(phone.getText('Can’t reach your backup')).toBeVisible({
    timeout: FAILURE_TIMEOUT_MS,
  });
  await captureStatus(phone, 'unreachable');
});

test('backup failures', async ({ phone }) => {
  await phone.createHousehold();
  await openCompletedBackup(phone);
  const accountId = await getAccountId(phone);
  await mergeDocument(`accounts/${accountId}/members/unreadable`, {
    ...MEMBER_DOCUMENT,
    sex: null,
  });
  await phone.tapButton('Sync now');
  await expect(phone.getText('1 item not restored')).toBeVisible();
  await captureStatus(phone, 'unreadable');

  await phone.page.evaluate(() => preview.addMember({ name: 'Leo', heightCm: 89 }));
  await expect(phone.getText('1 change not backed up')).toBeVisible();
  await captureStatus(phone, 'failed');

  await phone.tapButton('Sign out');
  await expect(phone.getText('Sign out?')).toBeVisible();
  await phone.tapButton('Sign out');
  await expect(phone.getText('Backup not finished')).toBeVisible();
  await phone.saveScreenshot('backup-signed-out-unsynced');
});

test('restore', async ({ phone, otherPhone }) => {
  test.slow();
  await phone.createSampleHousehold(430);
  await openCompletedBackup(phone);

  await otherPhone.launchApp();
  // This is the size of a member's second page.
  await blockRequests(otherPhone, encodeURIComponent(`"limit":${2 * MIN_PAGE_SIZE}`));
  await otherPhone.signIn(phone.credentials);
  await expect(otherPhone.getText(/^[1-9][\d,]* of .* readings$/)).toBeVisible();
  await otherPhone.saveScreenshot('backup-restore-progress');
  await expect(otherPhone.getButton('Retry')).toBeVisible({ timeout: FAILURE_TIMEOUT_MS });
  await otherPhone.saveScreenshot('backup-restore-failed');

  await otherPhone.tapButton('Finish in the background');
  await otherPhone.openTab('Account');
  await otherPhone.tapButton(new RegExp(phone.credentials.email));
  await expect(otherPhone.getText('Restore not finished')).toBeVisible();
  await otherPhone.saveScreenshot('backup-restore-unfinished');
  await otherPhone.tapButton('Sign out');
  await otherPhone.saveScreenshot('backup-dialog-sign-out-restoring');
});

test('restore before the server answers', async ({ phone }) => {
  await blockRequests(phone, 'members');
  await phone.createAccount();
  await expect(phone.getText('One moment')).toBeVisible();
  await phone.saveScreenshot('backup-restore-checking');
  await phone.setOnline(false);
  await phone.saveScreenshot('backup-restore-offline');
});
