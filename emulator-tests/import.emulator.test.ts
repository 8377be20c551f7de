import { undoImport } from '@/services/import/undoImport';
import { createReadingService } from '@/services/readings/readingService';
import { importCsvText } from '@testing/csvTransfer';
import { closePhones } from '@testing/signedInPhone';

import { createTwoPhoneHousehold, listLocalReadings, synchronizeInOrder } from './sync/syncPhone';

const FILE = 'Date,Weight (kg),Note\n2025-03-17,81,Trip';

afterEach(closePhones);

async function listImportedReadings(phone) {
  return (await listLocalReadings(phone)).filter(({ importSource }) => importSource !== null);
}

it('does not bring back a reading whose date another phone corrected', async () => {
  const { phone, otherPhone, member } = await createTwoPhoneHousehold();
  await importCsvText(phone, member, FILE);
  const [{ id }] = await listImportedReadings(phone);
  await createReadingService(phone).editManualReading(id, { takenAt: Date.parse('2024-03-17') });
  await synchronizeInOrder(phone, otherPhone);

  expect((await importCsvText(otherPhone, member, FILE)).addedCount).toBe(0);
});

it('delivers a file that is imported again after its undo was synced', async () => {
  const { phone, otherPhone, member } = await createTwoPhoneHousehold();
  const { importedAt } = await importCsvText(phone, member, FILE);
  await synchronizeInOrder(phone, otherPhone);
  await undoImport(phone, importedAt);
  await synchronizeInOrder(phone, otherPhone);

  await importCsvText(phone, member, FILE);
  await synchronizeInOrder(phone, otherPhone);

  expect(await listImportedReadings(otherPhone)).toMatchObject([{ weightKg: 81, note: 'Trip' }]);
});
