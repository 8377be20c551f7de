import { expect, type Locator } from '@playwright/test';

import type { Phone } from './Phone';

export async function openSettings(phone: Phone): Promise<void> {
  await phone.openTab('Account');
  await phone.tapButton(/^Settings/);
  await expect(phone.getButton('Add an alarm')).toBeVisible();
}

export function getSwitch(phone: Phone, name: string | RegExp): Locator {
  return phone.page.getByRole('switch', { name, exact: true });
}

export async function enterPasscode(phone: Phone, passcode: string): Promise<void> {
  await expect(phone.page.getByRole('img', { name: /^0 of \d digits/ }).last()).toBeVisible();
  for (const digit of passcode) await phone.tapButton(digit);
}

/** Sends the app to the background for `durationMs` of the simulated clock. */
export async function reopenAppAfter(phone: Phone, durationMs: number): Promise<void> {
  await phone.page.evaluate(() => preview.platform.appState.setState({ status: 'background' }));
  await advanceTime(phone, durationMs);
  await phone.page.evaluate(() => preview.platform.appState.setState({ status: 'active' }));
}

export async function advanceTime(phone: Phone, durationMs: number): Promise<void> {
  await phone.page.evaluate((ms) => preview.platform.clock.advanceTime(ms), durationMs);
}
