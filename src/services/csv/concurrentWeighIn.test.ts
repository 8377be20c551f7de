import { countReadings } from '@/db/readingQueries';
import { importCsvText } from '@testing/csvTransfer';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { writeCsvExport } from './writeCsvExport';

const FILE = 'Date,Weight (kg)\n2025-03-17,76';

let context;
let member;
let weighIn;

beforeEach(async () => {
  context = await createTestContext();
  member = await addMember(context);
});

/** At `progress` 1, the import or export still holds the database. */
function startWeighIn(progress) {
  if (progress === 1) weighIn = addScaleReading(context, member);
}

async function countReadingsAfterWeighIn() {
  await weighIn;
  return context.database.read((db) => countReadings(db, member.id));
}

it('saves a weigh-in during an import', async () => {
  await importCsvText(context, member, FILE, { onProgress: startWeighIn });
  expect(await countReadingsAfterWeighIn()).toBe(2);
});

it('saves a weigh-in during an import that is rolled back', async () => {
  function onProgress(progress) {
    startWeighIn(progress);
    if (progress === 1) throw new Error('Disk full');
  }
  await expect(importCsvText(context, member, FILE, { onProgress })).rejects.toThrow('Disk full');
  expect(await countReadingsAfterWeighIn()).toBe(1);
});

it('saves a weigh-in during an export', async () => {
  await importCsvText(context, member, FILE);
  await writeCsvExport(context, member.id, { onProgress: startWeighIn });
  expect(await countReadingsAfterWeighIn()).toBe(2);
});
