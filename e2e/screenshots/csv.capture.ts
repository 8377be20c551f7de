import { strToU8, zipSync } from 'fflate';

import type { SampleFileKind } from '@dev/seed/sampleCsvFiles';
import { ZEPP_ARCHIVE } from '@testing/zeppArchive';

import { startUnfinishedRestore } from '../support/backupSteps';
import { chooseCsvFile, openCsvScreen } from '../support/csvScreens';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const LONG_NAME = 'Maximiliana Featherstonehaugh.';

async function chooseSampleFile(phone: Phone, kind: SampleFileKind): Promise<void> {
  await phone.page.evaluate((value) => preview.platform.files.stageSampleFile(value), kind);
  await phone.tapButton(/ file$/);
}

/** Playwright's file chooser takes minutes to transfer a large file, so this stages it. */
async function chooseLargeFile(
  phone: Phone,
  file: { name?: string; text?: string; sizeBytes?: number },
): Promise<void> {
  await phone.page.evaluate((value) => preview.platform.files.stageFile(value), file);
  await phone.tapButton(/ file$/);
}

async function captureState(phone: Phone, text: string | RegExp, name: string): Promise<void> {
  await expect(phone.getText(text).last()).toBeVisible();
  await phone.saveScreenshot(`csv-${name}`);
}

test('import', async ({ phone }) => {
  await phone.createSampleHousehold(10);
  await openCsvScreen(phone, 'Import from another app');
  await phone.setOnline(false);
  await captureState(phone, 'Bring your history', 'import-start');

  await chooseSampleFile(phone, 'german');
  await captureState(phone, 'Is this what each column holds?', 'import-columns');
  await phone.tapButton('gewicht: Weight');
  await phone.selectOption('kg');
  await captureState(phone, 'Done', 'import-column-picker');
  await phone.tapButton('Done');
  await phone.tapButton(/^Preview/);
  await captureState(phone, 'All readings', 'import-preview');
  await chooseSampleFile(phone, 'household');
  await captureState(phone, 'Jonas', 'import-people');
  await phone.scrollToEnd();
  await captureState(phone, 'Skipped rows', 'import-people-end');
  await phone.tapButton('Member for Jonas: Skip');
  await captureState(phone, 'Whose readings?', 'import-people-picker');
  await phone.tapButton('Close');
  await phone.tapButton(/^Import \d/);
  await captureState(phone, / imported$/, 'import-result');
  await phone.tapButton('Undo import');
  await captureState(phone, 'Undo this import?', 'import-undo');
  await phone.tapButton('Cancel');
  await phone.tapButton('Import more');
  await captureState(phone, 'Earlier imports', 'import-earlier');

  await chooseSampleFile(phone, 'ambiguous');
  await captureState(phone, 'Pounds', 'import-question-unit');
  await phone.selectOption(/^Pounds/);
  await phone.tapButton('Continue');
  await phone.selectOption(/^Day first/);
  await captureState(phone, 'Day first', 'import-question-date');
  await phone.updateSettings({ massUnit: 'lb' });
  await phone.tapButton('Continue');
  await captureState(phone, 'Change answers', 'import-preview-lb');
  await phone.tapButton('Back');
  await captureState(phone, 'Leave the import?', 'import-leave');
  await phone.tapButton('Stay');
  await phone.tapButton(/^Import \d/);
  await phone.tapButton('Import more');
  await chooseCsvFile(
    phone,
    'Date,Weight (lb),Fat\n2025-04-03,176.8,\n2025-04-10,170,\n2025-06-01,174,2',
  );
  await captureState(phone, 'Include 1 possible duplicate', 'import-duplicates');

  await phone.page.evaluate(async () => {
    const { members } = await preview.getServices();
    const { id } = await preview.addMember({ name: 'Noor' });
    await members.editMember(id, { hidesNumbers: true });
  });
  await phone.tapButton('Member for All readings: Sam');
  await phone.selectOption(/Noor/);
  await captureState(phone, 'Numbers are hidden', 'import-hidden-preview');
  await phone.tapButton(/Change columns/);
  await captureState(phone, 'Is this what each column holds?', 'import-hidden-columns');
});

test('import limits', async ({ phone }) => {
  await phone.createHousehold([{ name: LONG_NAME }]);
  await phone.updateSettings({ massUnit: 'st' });
  await openCsvScreen(phone, 'Import from another app');
  await phone.setOnline(false);

  await phone.tapButton('Import from Apple Health');
  await captureState(phone, 'No weights from other apps', 'health-empty');
  await phone.page.evaluate(() => {
    const weight = Array.from({ length: 400 }, (_, day) => ({
      takenAt: Date.UTC(2024, 0, day, 7),
      utcOffsetMinutes: 0,
      value: day === 0 ? 2 : 84 - day / 80 + Math.sin(day / 20),
    }));
    preview.platform.healthStore.store.setState({ foreignSamples: { weight, bodyFat: [] } });
  });
  await phone.tapButton('Try again');
  await captureState(phone, 'Missing something?', 'health-preview');
  await phone.tapButton('Change');

  const table = strToU8('Date,Weight');
  await chooseCsvFile(
    phone,
    zipSync({ 'weight.csv': table, 'users/Maya/weight.csv': table }),
    'export.zip',
  );
  await captureState(phone, 'Which file has the weights?', 'archive-entries');
  await phone.tapButton(/Main folder/);
  await chooseCsvFile(phone, ZEPP_ARCHIVE, 'export.zip');
  await phone.getField('Password').fill('wrong');
  await phone.tapButton('Open');
  await captureState(phone, 'That password doesn’t open this ZIP', 'archive-password');
  await phone.tapButton('Back');
  await phone.tapButton('Leave');
  await phone.tapButton('Import from another app');

  await chooseCsvFile(phone, Buffer.from('Date,Weight', 'utf16le'));
  await captureState(phone, 'This file isn’t UTF-8 text', 'limit-encoding');
  await chooseCsvFile(phone, 'Date,Steps\n2025-03-17,9000');
  await captureState(phone, 'No weights found', 'limit-missing-column');
  await chooseLargeFile(phone, { sizeBytes: 30_000_000 });
  await captureState(phone, 'This file is too large', 'limit-too-large');
  await chooseCsvFile(
    phone,
    `Date,Weight (kg)\n${'2025-03-17,\n2099-01-01,80\n2025-03-18,812\n'.repeat(9)}`,
  );
  await captureState(phone, 'No readings to import', 'limit-no-readings');
  await phone.tapButton('Show all 27');
  await captureState(phone, 'Line 6', 'limit-skipped-rows');
  await phone.tapButton('Close');

  const lines = Array.from({ length: 10_950 }, (_, index) => {
    const weightKg = 240 + 10 * Math.sin(index / 900);
    return `${800_000_000 + index * 86_400},${LONG_NAME},${weightKg.toFixed(1)}`;
  });
  const fileName = 'thirty-years-of-readings-from-the-bathroom-scale.csv';
  await chooseLargeFile(phone, {
    name: fileName,
    text: `Time,Name,Weight (kg)\n${lines.join('\n')}`,
  });
  await captureState(phone, fileName, 'limit-long-name');
  // Database callbacks run one at a time, so the import cannot finish while its dialog is captured.
  const lock = await phone.page.evaluateHandle(async () => {
    const { database } = await preview.getServices();
    const deferred = Promise.withResolvers<void>();
    void database.read(() => deferred.promise);
    return deferred;
  });
  await phone.tapButton('Import 10,950 readings');
  await phone.tapButton('Back');
  await phone.saveScreenshot('csv-limit-stop', { isLoading: true });
  await phone.tapButton('Keep importing');
  await lock.evaluate(({ resolve }) => resolve());
  await expect(phone.page.locator('[role="progressbar"][aria-valuenow="0"]:visible')).toHaveCount(
    0,
  );
  await phone.saveScreenshot('csv-limit-progress', { isLoading: true });
  await expect(phone.getText('10,950 readings imported')).toBeVisible({ timeout: 60_000 });
  await phone.saveScreenshot('csv-limit-result');
});

test('export', async ({ phone }) => {
  await phone.createHousehold([{ name: LONG_NAME, colour: 'green' }]);
  await openCsvScreen(phone, 'Export readings');
  await captureState(phone, 'Nothing to export yet', 'export-empty');
  await phone.setOnline(false);
  await phone.page.evaluate(() => preview.addSampleHousehold(45));
  await captureState(phone, 'Everyone', 'export');
});

test('unfinished restore', async ({ phone, otherPhone }) => {
  await phone.createSampleHousehold(5);
  await startUnfinishedRestore(phone, otherPhone);

  await openCsvScreen(otherPhone, 'Import from another app');
  await captureState(otherPhone, 'Still restoring your readings', 'import-restoring');
  await otherPhone.tapButton('Back');
  await otherPhone.tapButton('Export readings');
  await captureState(otherPhone, 'Still restoring your readings', 'export-restoring');
});
