import { millisecondsInDay } from 'date-fns/constants';

import { startUnfinishedRestore } from '../support/backupSteps';
import { expect, test } from '../support/fixtures';
import { sendStableFrame } from '../support/scaleSteps';
import { getSwitch } from '../support/settingsSteps';

test('first use', async ({ phone }) => {
  await phone.createAccount();
  await expect(phone.getText('About you')).toBeVisible();
  await phone.saveScreenshot('member-first');

  await phone.getField('Height').fill("5'9");
  await phone.saveScreenshot('member-first-feet-offer');

  await phone.tapButton('Switch');
  await phone.saveScreenshot('member-first-feet');
  await phone.selectOption('Kilograms');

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

  await phone.stepOnScale({ weightKg: 76.4 });
  await expect(phone.getText('Hold still')).toBeVisible();
  await phone.page.evaluate(() => preview.platform.bluetooth.stepOff());
  await phone.saveScreenshot('measurement-interrupted');

  await sendStableFrame(phone, { weightKg: 61.8, impedanceOhm: 540 });
  await expect(phone.getButton('Save for Maya')).toBeVisible();
  await phone.saveScreenshot('measurement-confirmation');

  await phone.tapButton('Someone else');
  await phone.saveScreenshot('measurement-confirmation-everyone');

  await phone.tapButton('Close');
  await sendStableFrame(phone, { weightKg: 3 });
  await phone.saveScreenshot('measurement-out-of-range');

  await phone.tapButton('Answer');
  await phone.tapButton('Save for Maya');
  await expect(phone.getButton('Member: Maya')).toBeVisible();
  await phone.scrollToEnd();
  await phone.saveScreenshot('measurement-scrolled');
});

test('household', async ({ phone }) => {
  await phone.createHousehold([
    { name: 'Christopher' },
    { name: 'Maya', colour: 'pink' },
    { name: 'Jennifer', colour: 'violet' },
    { name: 'Leo', colour: 'amber', birthDate: '2019-06-21', heightCm: 124 },
  ]);
  for (const daysAgo of [20, 15, 10, 6, 4, 3, 1]) {
    const takenAt = Date.now() - daysAgo * millisecondsInDay;
    await phone.addReading('Christopher', { weightKg: 76.4, takenAt });
    await phone.addReading('Maya', { weightKg: 73.4, takenAt });
  }
  await phone.pairScale();
  await sendStableFrame(phone, { weightKg: 73.2, impedanceOhm: 520 });
  await phone.saveScreenshot('measurement-confirmation-similar');

  await phone.tapButton('Discard');
  await phone.saveScreenshot('measurement-discarded');

  await sendStableFrame(phone, { weightKg: 80, impedanceOhm: 520 });
  await phone.tapButton('Save for Christopher');
  await phone.saveScreenshot('measurement-saved-long-name');

  await phone.tapButton('Not Christopher?');
  await phone.saveScreenshot('measurement-move');

  await phone.tapButton('Close');
  await phone.tapButton('Member: Christopher');
  await phone.selectOption('Jennifer');
  await phone.stepOnScale({ weightKg: 80 });
  await expect(phone.getButton('Keep both')).toBeVisible();
  await phone.saveScreenshot('measurement-superseded');

  await phone.tapButton('Keep both');
  await phone.openTab('Account');
  await phone.tapButton('Edit Maya');
  await getSwitch(phone, 'Hide my numbers').click();
  await phone.tapButton('Save member');
  await phone.openTab('Measurement');
  await phone.tapButton('Member: Jennifer');
  await phone.selectOption('Maya');
  await phone.saveScreenshot('measurement-hidden');

  await phone.stepOnScale({ weightKg: 73.3 });
  await expect(phone.getText('Measuring body composition')).toBeVisible();
  await phone.saveScreenshot('measurement-hidden-on-the-scale');

  await expect(phone.getText('Saved for today')).toBeVisible();
  await phone.saveScreenshot('measurement-hidden-saved');

  await sendStableFrame(phone, { weightKg: 78.6, impedanceOhm: 520 });
  await phone.saveScreenshot('measurement-hidden-confirmation');
});

test('unfinished restore', async ({ phone, otherPhone }) => {
  await phone.createSampleHousehold(5);
  await startUnfinishedRestore(phone, otherPhone);
  await otherPhone.pairScale();
  await otherPhone.saveScreenshot('measurement-restoring');

  await sendStableFrame(otherPhone, { weightKg: 76.4, impedanceOhm: 520 });
  await otherPhone.saveScreenshot('measurement-restoring-confirmation');

  await otherPhone.tapButton('Save for Sam');
  await otherPhone.saveScreenshot('measurement-restoring-saved');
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
  await phone.updateSettings({ massUnit: 'lb' });
  await phone.stepOnScale({ weightKg: 250, impedanceOhm: 400 });
  await expect(phone.getText('Measuring body composition')).toBeVisible();
  await phone.saveScreenshot('measurement-largest-on-the-scale');

  await expect(phone.getButton(`Not ${name}?`)).toBeVisible();
  for (const massUnit of ['lb', 'st'] as const) {
    await phone.updateSettings({ massUnit });
    await phone.saveScreenshot(`measurement-largest-${massUnit}`);
  }

  await phone.getButton(/^BMR/).evaluate((tile) => tile.scrollIntoView());
  await phone.saveScreenshot('measurement-largest-scrolled');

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
