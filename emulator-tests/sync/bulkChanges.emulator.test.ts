/** Changes to more readings than one upload batch holds. */
import { listPastImports } from '@/db/importQueries';
import { recalculateReadings } from '@/services/estimates/recalculateReadings';
import { undoImport } from '@/services/import/undoImport';
import { UPLOAD_BATCH_SIZE } from '@/services/sync/upload';
import { importCsvText } from '@testing/csvTransfer';
import { closePhones } from '@testing/signedInPhone';

import {
  createTwoPhoneHousehold,
  listLocalReadings,
  listServerDocuments,
  synchronizeInOrder,
} from './syncPhone';

const ROW_COUNT = UPLOAD_BATCH_SIZE + 1;
const ROWS = Array.from({ length: ROW_COUNT }, (_, index) => `${1_700_000_000 + 3600 * index},80`);

let phone, otherPhone, member, reading;

beforeEach(async () => {
  ({ phone, otherPhone, member, reading } = await createTwoPhoneHousehold());
  await importCsvText(phone, member, ['Date,Weight (kg)', ...ROWS].join('\n'));
  await synchronizeInOrder(phone, otherPhone);
});
afterEach(closePhones);

it('removes an undone import from the other phone', async () => {
  const [{ importedAt }] = await phone.database.read(listPastImports);
  await undoImport(phone, importedAt);
  await synchronizeInOrder(phone, otherPhone);
  expect(await listLocalReadings(otherPhone)).toMatchObject([{ id: reading.id }]);
});

describe('a recalculation', () => {
  beforeEach(async () => {
    await phone.members.editMember(member.id, { heightCm: 187 });
    await recalculateReadings(phone, { memberId: member.id });
  });

  it('reaches every reading on the other phone', async () => {
    await synchronizeInOrder(phone, otherPhone);
    expect(await listLocalReadings(otherPhone)).toMatchObject(
      Array(ROW_COUNT + 1).fill({ heightCm: 187 }),
    );
  });

  it('reaches a shared member’s summary', async () => {
    await phone.members.editMember(member.id, { sharedWithFriends: true, heightCm: 170 });
    await synchronizeInOrder(phone);
    await recalculateReadings(phone, { memberId: member.id });
    await synchronizeInOrder(phone);
    expect(await listServerDocuments(phone, 'memberSummaries')).toMatchObject([
      { latestReading: { bmi: 26.4 } },
    ]);
  });

  it('keeps a note that the other phone wrote in the meantime', async () => {
    await otherPhone.readings.saveNote(reading.id, 'After the run');
    await synchronizeInOrder(otherPhone, phone, otherPhone);
    expect(await listLocalReadings(otherPhone)).toContainEqual(
      expect.objectContaining({ heightCm: 187, note: 'After the run' }),
    );
  });
});

it('keeps the other phone’s earlier edit of a reading that is then recalculated', async () => {
  otherPhone.clock.advanceTime(60_000);
  await otherPhone.readings.editManualReading(reading.id, { weightKg: 70 });
  phone.clock.advanceTime(120_000);
  await phone.members.editMember(member.id, { heightCm: 187 });
  await recalculateReadings(phone, { memberId: member.id });
  await synchronizeInOrder(phone, otherPhone, phone);
  expect(await listLocalReadings(phone)).toContainEqual(
    expect.objectContaining({ id: reading.id, weightKg: 70 }),
  );
});
