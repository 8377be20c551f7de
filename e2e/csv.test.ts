import { readFile } from 'node:fs/promises';

import { chooseCsvFile, openCsvScreen } from './support/csvScreens';
import { expect, test } from './support/fixtures';

test('a file in pounds is imported from the empty History', async ({ phone }) => {
  await phone.createHousehold();
  await phone.openTab('History');
  await phone.tapButton('Import from another app');

  await chooseCsvFile(phone, 'Date;Weight\n17.03.2025 06:45;180,4\n24.03.2025 06:50;178,2\n');
  await phone.selectOption(/^Pounds/);
  await phone.tapButton('Continue');
  await phone.tapButton('Import 2 readings');
  await phone.tapButton('View history');

  await expect(phone.getText('81.8')).toBeVisible();
  await expect(phone.getText('80.8')).toBeVisible();
});

test('an export restores its readings in another account', async ({ phone, otherPhone }) => {
  await Promise.all([phone.createHousehold(), otherPhone.createHousehold()]);
  await phone.addReading('Sam', { weightKg: 76.4 });
  await openCsvScreen(phone, 'Export readings');
  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Save or share file');
  const text = await readFile(await (await download).path(), 'utf8');

  await openCsvScreen(otherPhone, 'Import from another app');
  await chooseCsvFile(otherPhone, text);
  await otherPhone.tapButton('Import 1 reading');
  await otherPhone.tapButton('View history');

  await expect(otherPhone.getButton(/imported.*76\.4|76\.4.*imported/i)).toBeVisible();
});

test('a log with German headers is imported and undone', async ({ phone }) => {
  await phone.createHousehold();
  await openCsvScreen(phone, 'Import from another app');

  await chooseCsvFile(phone, 'Datum;Gewicht (kg)\n17.03.2025;81,8\n24.03.2025;80,8\n');
  await phone.tapButton('Preview 2 readings');
  await phone.tapButton('Import 2 readings');
  await phone.tapButton('Undo import');
  await phone.tapButton('Remove readings');

  await expect(phone.getText('2 readings removed')).toBeVisible();
});
