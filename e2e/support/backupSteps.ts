import { expect } from './fixtures';
import type { Phone } from './Phone';

/** Opens the Backup screen and waits until the upload queue is empty. */
export async function openCompletedBackup(phone: Phone): Promise<void> {
  await phone.openTab('Account');
  await phone.tapButton(new RegExp(phone.credentials.email));
  await expect(phone.getText('Everything is backed up')).toBeVisible({ timeout: 60_000 });
}

/** Signs `otherPhone` in to the account of `phone`, with a restore whose readings never arrive. */
export async function startUnfinishedRestore(phone: Phone, otherPhone: Phone): Promise<void> {
  await openCompletedBackup(phone);
  await otherPhone.launchApp();
  await otherPhone.page.route(/google\.firestore.*Listen/, async (route) => {
    if (!route.request().postData()?.includes('readings')) await route.fallback();
  });
  await otherPhone.signIn(phone.credentials);
  await otherPhone.tapButton('Finish in the background');
}
