import { expect } from './fixtures';
import type { Phone } from './Phone';

/** Opens the Backup screen and waits until the upload queue is empty. */
export async function openCompletedBackup(phone: Phone): Promise<void> {
  await phone.openTab('Account');
  await phone.tapButton(new RegExp(phone.credentials.email));
  await expect(phone.getText('Everything is backed up')).toBeVisible({ timeout: 60_000 });
}
