import type { Phone } from './Phone';

export function getAccountId({ page }: Phone): Promise<string> {
  return page.evaluate(async () => (await preview.getServices()).account.id);
}

/** Confirms Delete account on the open Backup screen. */
export async function requestDeletion(phone: Phone): Promise<void> {
  await phone.tapButton('Delete account');
  await phone.getField('Password').fill(phone.credentials.password);
  await phone.tapButton('Delete everything');
}
