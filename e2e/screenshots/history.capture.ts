import { millisecondsInDay } from 'date-fns/constants';

import { expect, test } from '../support/fixtures';

test('manual entry', async ({ phone }) => {
  await phone.createSampleHousehold();
  await phone.tapButton('Add a reading');
  await phone.saveScreenshot('manual-entry-empty');

  await phone.getField('Weight').fill('76.9');
  await phone.getField('Body water').fill('95');
  await phone.getField('Body fat').fill('20.6');
  await phone.saveScreenshot('manual-entry-invalid');

  await phone.tapButton('Back');
  await phone.saveScreenshot('manual-entry-discard');

  await phone.tapButton('Keep editing');
  await phone.getField('Body water').fill('');
  await phone.tapButton('Save reading');
  await expect(phone.getText('Not entered').first()).toBeVisible();
  await phone.saveScreenshot('measurement-partial-manual');
});

test('history', async ({ phone, page }) => {
  await phone.createSampleHousehold();
  await phone.openTab('History');
  await expect(page.getByLabel('Backed up').first()).toBeVisible();
  await phone.setOnline(false);
  await phone.addReading('Sam', { weightKg: 76.4 });

  await phone.tapButton(/Pending/);
  await phone.saveScreenshot('reading');

  await phone.tapButton('Add a note');
  await phone.getField('Note').fill('After the long run');
  await phone.saveScreenshot('reading-note');

  await phone.tapButton('Save note');
  await phone.saveScreenshot('reading-with-note');

  await phone.tapButton(/^Compared with/);
  await phone.saveScreenshot('reading-comparison-picker');

  await phone.tapButton('First reading');
  await phone.tapButton(/^Body fat/);
  await phone.saveScreenshot('reading-explanation');

  await phone.tapButton('Close');
  await phone.scrollToEnd();
  await phone.saveScreenshot('reading-end');

  await phone.tapButton('Move to another member');
  await phone.saveScreenshot('reading-move');

  await phone.tapButton('Close');
  await phone.tapButton('Back');
  await phone.saveScreenshot('history');

  await phone.tapButton('Select readings');
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(4).click();
  await phone.saveScreenshot('history-selection');

  await phone.tapButton('Move to…');
  await phone.saveScreenshot('history-move');

  await phone.tapButton('Close');
  await phone.tapButton('Delete');
  await phone.saveScreenshot('history-delete');

  await phone.tapButton('Delete');
  await phone.saveScreenshot('history-undo');
});

test('history over years', async ({ phone, page }) => {
  const name = 'Alexandria Montgomery-Whitlock';
  await phone.createHousehold([{ name }]);
  await phone.setOnline(false);
  await phone.openTab('History');
  await phone.saveScreenshot('history-empty');

  for (let index = 0; index < 70; index++) {
    const takenAt = Date.now() - index * 37 * millisecondsInDay;
    await phone.addReading(name, { weightKg: 84 + index * 0.3, takenAt });
  }
  await phone.tapButton(/^Go to a month/);
  await page.getByRole('radio').nth(2).click();
  await phone.saveScreenshot('history-month-picker');

  await phone
    .getButton(/, average /)
    .nth(2)
    .click();
  await phone.updateSettings({ massUnit: 'st' });
  await phone.saveScreenshot('history-stones');

  await phone.tapButton(/^Go to a month/);
  await phone.saveScreenshot('history-month-picker-stones');

  await phone.launchApp();
  await phone.addReading(name, { weightKg: 83.6, takenAt: Date.now() + 365 * millisecondsInDay });
  await phone.openTab('History');
  await phone.saveScreenshot('history-future-date');

  await phone.tapButton('Correct date');
  await phone.saveScreenshot('history-correct-date');

  await phone.tapButton('Save date');
  await phone.tapButton('Add a reading');
  await phone.getField('Weight, stones').fill('13');
  await phone.getField('Note').fill('On the hotel’s scale, after breakfast and with shoes on');
  await phone.saveScreenshot('manual-entry-note');

  await phone.tapButton('Save reading');
  await phone.tapButton(/By hand/);
  await phone.saveScreenshot('reading-different-source');
});
