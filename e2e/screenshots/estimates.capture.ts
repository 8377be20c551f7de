import { expect, test } from '../support/fixtures';

const ESTIMATES_LINK = /^Body composition is an estimate/;

test('formula and calibration', async ({ phone }) => {
  await phone.createSampleHousehold(110);
  await phone.pairScale();
  await phone.addReading('Sam', { weightKg: 76.45 });
  await phone.saveScreenshot('estimates-measurement');
  await phone.scrollToEnd();
  await phone.saveScreenshot('estimates-link');
  await phone.tapButton(ESTIMATES_LINK);
  await phone.saveScreenshot('estimates');
  await phone.selectOption(/^Athlete/);
  await phone.saveScreenshot('estimates-athlete');
  await phone.selectOption(/^Research/);
  await phone.saveScreenshot('estimates-research');
  await phone.tapButton('Save');
  await phone.saveScreenshot('recalculation-question');
  await phone.tapButton('Only from now on');
  await phone.addReading('Sam', { weightKg: 76.25 });
  await phone.scrollToEnd();
  await phone.saveScreenshot('estimates-method-changed');

  await phone.tapButton(ESTIMATES_LINK);
  await phone.tapButton(/^Match a DXA scan/);
  await phone.saveScreenshot('calibration-empty');
  await phone.getField('Body fat in the scan').fill('42');
  await phone.tapButton('Save scan');
  await phone.saveScreenshot('calibration-refused');
  await phone.getField('Body fat in the scan').fill('24.2');
  await phone.tapButton('Save scan');
  await phone.tapButton(/^Recalculate \d+/);
  await phone.saveScreenshot('estimates-calibrated');
  await phone.tapButton(/^Match a DXA scan/);
  await phone.saveScreenshot('calibration-saved');
  await phone.pickDateTime('Date of the scan', '2024-01-01');
  await phone.saveScreenshot('calibration-no-reading');

  await phone.launchApp();
  await phone.openTab('History');
  await phone.page.getByTestId('history-row').first().click();
  await phone.page.getByTestId('measured-values').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('estimates-measured-values');
});

test('a long history', async ({ phone }) => {
  await phone.createAccount();
  await phone.setOnline(false);
  await phone.page.evaluate(() => preview.addLongHistory(1825));
  await phone.page.evaluate(() => preview.addMember({ name: 'Maximiliana Wolfeschlegelstein' }));
  await phone.tapButton(ESTIMATES_LINK);
  await phone.selectOption(/^Athlete/);
  await phone.tapButton('Save');
  await phone.tapButton(/^Recalculate [\d,]+/);
  await expect(phone.getText(/^Recalculating…/)).toBeVisible();
  await phone.saveScreenshot('recalculation-progress', { isLoading: true });

  await phone.tapButton(ESTIMATES_LINK);
  await phone.tapButton(/^Member: /);
  await phone.selectOption(/^Maximiliana/);
  await phone.saveScreenshot('estimates-empty');
});
