import { expect } from '@playwright/test';

import type { Phone } from './Phone';
import { getSwitch } from './settingsSteps';

export async function openIntegrations(phone: Phone): Promise<void> {
  await phone.openTab('Account');
  await phone.tapButton(/^Integrations/);
  await expect(getSwitch(phone, 'Google Health')).toBeVisible();
}

/** Taps the switch called `name` and accepts its dialog. */
export async function switchIntegrationOn(phone: Phone, name: string): Promise<void> {
  await getSwitch(phone, name).click();
  await phone.tapButton('Continue');
  await expect(phone.getButton('Continue')).toBeHidden();
}

/** Gives the answer of a deployment that has no OAuth client. */
export async function removeOAuthClient(phone: Phone): Promise<void> {
  await phone.page.route('**/getFitnessClient', (route) =>
    route.fulfill({ json: { result: null } }),
  );
}
