import { expect, test } from './support/fixtures';
import {
  openIntegrations,
  removeOAuthClient,
  switchIntegrationOn,
} from './support/integrationSteps';
import type { Phone } from './support/Phone';
import { getSwitch } from './support/settingsSteps';

async function deleteOnlyReading(phone: Phone) {
  await phone.openTab('History');
  await phone.page.getByTestId('history-row').click();
  await phone.tapButton('Delete reading');
  await phone.tapButton('Delete');
}

test('acceptance 11: a deleted reading leaves History and the health store', async ({ phone }) => {
  const listRecords = () => phone.page.evaluate(() => preview.platform.healthStore.records);
  await phone.createHousehold();
  await phone.pairScale();
  await openIntegrations(phone);
  await switchIntegrationOn(phone, 'Apple Health');
  await phone.tapButton('Back');
  await phone.openTab('Measurement');
  await phone.stepOnScale({ weightKg: 71.4 });
  await expect
    .poll(listRecords)
    .toContainEqual(expect.objectContaining({ type: 'weight', value: 71.4, source: 'scale' }));

  await deleteOnlyReading(phone);

  await expect(phone.getText('Nothing here yet')).toBeVisible();
  await expect.poll(listRecords).toEqual([]);
});

test('Google Health follows the readings of the chosen member only', async ({ phone }) => {
  async function listWeights() {
    const { points } = await phone.page.evaluate(() =>
      preview.platform.fitnessAuthorization.getUserState(),
    );
    return points.flatMap(({ weight }) => weight?.weightGrams ?? []);
  }
  await phone.createHousehold([{}, { name: 'Maya' }]);
  await openIntegrations(phone);
  await switchIntegrationOn(phone, 'Google Health');
  await phone.tapButton('Back');

  await phone.addReading('Maya', { weightKg: 61 });
  await phone.addReading('Sam', { weightKg: 71.4 });
  await expect.poll(listWeights).toEqual([71_400]);

  await deleteOnlyReading(phone);
  await expect.poll(listWeights).toEqual([]);
});

test('Google Health is unavailable without an OAuth client', async ({ phone }) => {
  await removeOAuthClient(phone);
  await phone.createHousehold();
  await openIntegrations(phone);

  await expect(phone.getText('Unavailable')).toBeVisible();
  await expect(getSwitch(phone, 'Google Health')).toBeDisabled();
});
