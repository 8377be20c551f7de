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

test('history', async ({ phone }) => {
  await phone.createSampleHousehold();
  await phone.openTab('History');
  await expect(phone.page.getByLabel('Backed up').first()).toBeVisible();
  await phone.setOnline(false);
  await phone.addReading('Sam', { weightKg: 76.4 });
  await phone.saveScreenshot('history');

  await phone.tapButton(/Pending/);
  await phone.saveScreenshot('reading');

  await phone.tapButton(/^Compared with/);
  await phone.saveScreenshot('reading-comparison-picker');

  await phone.tapButton('Close');
  await phone.tapButton(/^Body fat/);
  await phone.saveScreenshot('reading-explanation');

  await phone.tapButton('Close');
  await phone.tapButton('Move to another member');
  await phone.saveScreenshot('reading-move');

  await phone.tapButton('Close');
  await phone.tapButton('Delete reading');
  await phone.saveScreenshot('reading-delete');
});
