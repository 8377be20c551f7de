import type { MeasurementFields } from '@dev/scale/frameEncoder';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function sendStableFrame(phone: Phone, fields: MeasurementFields): Promise<void> {
  await phone.page.evaluate(() => preview.platform.bluetooth.wakeScale());
  await expect(phone.getText('Connected')).toBeVisible({ timeout: 40_000 });
  await phone.page.evaluate((frame) => preview.platform.bluetooth.sendFrame(frame), fields);
}

test('first use', async ({ phone }) => {
  await phone.createAccount();
  await expect(phone.getText('About you')).toBeVisible();
  await phone.saveScreenshot('member-first');

  await phone.page.evaluate(() => preview.addMember());
  await expect(phone.getText('No readings yet')).toBeVisible();
  await phone.saveScreenshot('measurement-empty');

  await phone.openTab('History');
  await phone.saveScreenshot('history-empty');

  await phone.openTab('Measurement');
  await phone.tapButton('Pair your scale');
  await phone.saveScreenshot('pairing-searching');

  await phone.page.evaluate(() => preview.platform.bluetooth.wakeScale());
  await phone.saveScreenshot('pairing-found');

  await phone.tapButton(/^Pair Etekcity/);
  await sendStableFrame(phone, { weightKg: 76.4, impedanceOhm: 520 });
  await phone.saveScreenshot('measurement-first-reading');

  await phone.page.evaluate(() =>
    preview.platform.bluetooth.radio.setState({ isPoweredOn: false }),
  );
  await phone.openTab('Account');
  await phone.tapButton(/^Scale pairing/);
  await phone.saveScreenshot('pairing-paired-bluetooth-off');
});

test('weigh-in', async ({ phone }) => {
  await phone.createSampleHousehold(110);
  await phone.pairScale();
  await phone.saveScreenshot('measurement');

  await phone.stepOnScale({ weightKg: 76.4 });
  await expect(phone.getText('Measuring body composition')).toBeVisible();
  await phone.saveScreenshot('measurement-on-the-scale');

  await expect(phone.getButton('Not Sam?')).toBeVisible();
  await phone.saveScreenshot('measurement-saved');

  await sendStableFrame(phone, { weightKg: 61.8, impedanceOhm: 540 });
  await expect(phone.getButton('Move to Maya')).toBeVisible();
  await phone.saveScreenshot('measurement-confirmation');

  await phone.tapButton('Close');
  await sendStableFrame(phone, { weightKg: 3 });
  await phone.saveScreenshot('measurement-out-of-range');

  await phone.tapButton('Answer');
  await phone.tapButton('Move to Maya');
  await expect(phone.getButton('Member: Maya')).toBeVisible();
  await phone.scrollToEnd();
  await phone.saveScreenshot('measurement-scrolled');
});

test('missing composition', async ({ phone }) => {
  await phone.createSampleHousehold();
  await phone.pairScale();
  await sendStableFrame(phone, { weightKg: 76.4 });
  await phone.page.evaluate(() =>
    preview.platform.bluetooth.radio.setState({ isPermitted: false }),
  );
  await phone.saveScreenshot('measurement-socks-permission-denied');

  await phone.tapButton('Member: Sam');
  await phone.saveScreenshot('measurement-member-picker');

  await phone.selectOption('Leo');
  await phone.saveScreenshot('measurement-minor');
});

test('largest values', async ({ phone }) => {
  const name = 'Maximiliana Wolfeschlegelstein';
  await phone.createHousehold([
    { name, heightCm: 205, targetWeightKg: 180 },
    { name: 'Maya', colour: 'pink' },
  ]);
  await phone.addReading(name, { weightKg: 245.1 });
  await phone.pairScale();
  await sendStableFrame(phone, { weightKg: 250, impedanceOhm: 400 });
  for (const massUnit of ['lb', 'st'] as const) {
    await phone.updateSettings({ massUnit });
    await phone.saveScreenshot(`measurement-largest-${massUnit}`);
  }

  await phone.openTab('History');
  await phone.saveScreenshot('history-largest');

  await phone.page.getByTestId('history-row').first().click();
  await phone.saveScreenshot('reading-largest');

  await phone.tapButton('Back');
  await phone.tapButton('Add a reading');
  await phone.getField('Weight, stones').fill('38');
  await phone.getField('Weight, pounds').fill('13.5');
  await phone.saveScreenshot('manual-entry-stones');
});
