import type { ScaleFault } from '@dev/scale/scaleFaults';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

/** Longer than a step's own timeout. */
const FAILURE_TIMEOUT_MS = 40_000;

async function captureState(phone: Phone, text: string, name: string): Promise<void> {
  await expect(phone.getText(text)).toBeVisible({ timeout: FAILURE_TIMEOUT_MS });
  await phone.saveScreenshot(`scale-check-${name}`);
}

async function checkWithFault(phone: Phone, fault: ScaleFault): Promise<void> {
  await phone.page.evaluate((value) => {
    preview.platform.bluetooth.fault.setState(value);
    preview.platform.bluetooth.wakeScale();
  }, fault);
  await phone.tapButton('Check again');
}

function setRadio(
  phone: Phone,
  state: { isPermitted: boolean; isPoweredOn: boolean },
): Promise<void> {
  return phone.page.evaluate((values) => preview.platform.bluetooth.radio.setState(values), state);
}

test('scale check', async ({ phone }) => {
  test.slow();
  await phone.createHousehold();
  await phone.tapButton('Pair your scale');
  await phone.saveScreenshot('scale-check-entry');
  await phone.tapButton(/^Scale check/);
  await captureState(phone, 'Looking for your scale', 'scanning');

  await setRadio(phone, { isPermitted: false, isPoweredOn: false });
  await captureState(phone, 'Bluetooth permission needed', 'permission');
  await setRadio(phone, { isPermitted: true, isPoweredOn: false });
  await captureState(phone, 'Bluetooth is off', 'radio');
  await setRadio(phone, { isPermitted: true, isPoweredOn: true });

  await phone.page.evaluate(() => preview.platform.bluetooth.wakeScale());
  await captureState(phone, 'This scale isn’t paired', 'not-paired');
  await phone.tapButton('Pair this scale');
  await phone.stepOnScale({ weightKg: 76.4, impedanceOhm: null });
  await captureState(phone, 'No impedance arrived', 'no-impedance');

  await checkWithFault(phone, 'connectionRefused');
  await captureState(phone, 'Couldn’t connect', 'connection');
  await checkWithFault(phone, 'unknownModel');
  await captureState(phone, 'Found a different model', 'unknown-model');

  await phone.page.evaluate(() => preview.platform.bluetooth.fault.setState('noStableFrame'));
  await phone.stepOnScale({ weightKg: 60 });
  await captureState(phone, 'The weight didn’t settle', 'no-weight');
  await phone.page.evaluate(() => preview.platform.bluetooth.fault.setState('none'));
  await phone.stepOnScale({ weightKg: 60 });
  await captureState(phone, 'Whose is it?', 'complete');
});
