import { HEALTH_CONNECT } from '@/platform/health/healthConnect';
import type { FakeHealthState } from '@dev/fakes/FakeHealthStore';
import type { FitnessFault } from '@dev/fitness/controlClient';

import { expect, test } from '../support/fixtures';
import {
  openIntegrations,
  removeOAuthClient,
  switchIntegrationOn,
} from '../support/integrationSteps';
import type { Phone } from '../support/Phone';
import { getSwitch, reopenAppAfter } from '../support/settingsSteps';

const LONG_NAME = 'Alexandria Montgomery-Whitford';

async function setHealthState(phone: Phone, change: Partial<FakeHealthState>): Promise<void> {
  await phone.page.evaluate((state) => preview.platform.healthStore.store.setState(state), change);
  await reopenAppAfter(phone, 0);
}

async function setFitnessFault(phone: Phone, fault: FitnessFault | null): Promise<void> {
  await phone.page.evaluate(
    (value) => preview.platform.fitnessAuthorization.setFault(value),
    fault,
  );
}

async function captureState(phone: Phone, name: string, expectedText: string): Promise<void> {
  await expect(phone.getText(expectedText).first()).toBeVisible();
  await phone.saveScreenshot(`integrations-${name}`);
}

test('connecting', async ({ phone }) => {
  await phone.createSampleHousehold(2);
  await openIntegrations(phone);
  await captureState(phone, 'off', 'Off');

  await getSwitch(phone, 'Apple Health').click();
  await captureState(phone, 'choose-member', 'Continue');
  await phone.tapButton('Continue');
  await switchIntegrationOn(phone, 'Google Health');
  await captureState(phone, 'connected', 'Connected');
  await phone.tapButton('Send earlier readings too');
  await captureState(phone, 'earlier-readings', 'Send');
  await phone.tapButton('Cancel');

  await getSwitch(phone, 'Google Health').click();
  await captureState(phone, 'disconnect', 'Disconnect');
});

test('health store problems', async ({ phone }) => {
  await phone.createHousehold([{ name: LONG_NAME }]);
  await setHealthState(phone, { product: HEALTH_CONNECT, availability: 'notInstalled' });
  await openIntegrations(phone);
  await captureState(phone, 'not-installed', 'Not installed');

  await setHealthState(phone, { availability: 'available', permission: 'none' });
  await switchIntegrationOn(phone, 'Health Connect');
  await captureState(phone, 'denied', 'Permission denied');

  await setHealthState(phone, { permission: 'weightOnly' });
  await switchIntegrationOn(phone, 'Health Connect');
  await captureState(phone, 'partly-permitted', 'Partly permitted');

  await getSwitch(phone, 'Google Health').click();
  await captureState(phone, 'google-disclosure', 'Continue');
  await phone.tapButton('Close');

  await getSwitch(phone, 'Health Connect').click();
  await removeOAuthClient(phone);
  await setHealthState(phone, { availability: 'unavailable' });
  await captureState(phone, 'unavailable', 'Unavailable');
});

test('Google Health problems', async ({ phone }) => {
  await phone.createHousehold();
  await openIntegrations(phone);
  await setFitnessFault(phone, 'noProfile');
  await switchIntegrationOn(phone, 'Google Health');
  await captureState(phone, 'no-profile', 'No profile yet');

  await setFitnessFault(phone, null);
  await switchIntegrationOn(phone, 'Google Health');
  await phone.setOnline(false);
  await phone.addReading('Sam', { weightKg: 76.4 });
  await captureState(phone, 'offline', '1 change waiting');

  await setFitnessFault(phone, 'invalidRequest');
  await phone.setOnline(true);
  await captureState(phone, 'refused', 'Retry');

  await phone.page.evaluate(() => preview.platform.fitnessAuthorization.revokeAccess());
  await phone.tapButton('Retry');
  await captureState(phone, 'reconnect', 'Reconnect');
});
