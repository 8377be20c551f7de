import { listExportDestinations } from '@/db/exportQueries';
import { countReadings, listUnconfirmedReadings, purgeReading } from '@/db/readingQueries';
import { readings } from '@/db/schema/readings';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { createReadingService } from './readingService';
import { createMemberService } from '../members/memberService';

let context, sam, service;
const listRows = () => context.database.read((db) => db.select().from(readings));
const listDestinations = ({ id }) =>
  context.database.read((db) => listExportDestinations(db, { readingIds: [id] }));
const switchExportOn = () =>
  context.settings.update({ healthStoreOn: true, exportMemberId: sam.id });

async function deleteAndRestore({ id }) {
  const [restored] = await service.restoreReadings([await service.deleteReading(id)]);
  return restored;
}

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
  service = createReadingService(context);
});

it('restores every field under a new id after sync has purged the row', async () => {
  const reading = await service.saveNote((await addScaleReading(context, sam)).id, 'Holiday');
  const deletedReading = await service.deleteReading(reading.id);
  await context.database.write('sync', (db) => purgeReading(db, reading.id));
  await service.restoreReadings([deletedReading]);
  expect(await listRows()).toEqual([
    { ...reading, id: expect.not.stringMatching(reading.id), revision: reading.revision + 1 },
  ]);
});

it('leaves the tombstone queued, because its upload may already be in flight', async () => {
  const reading = await addScaleReading(context, sam);
  await deleteAndRestore(reading);
  expect(await listRows()).toMatchObject([{ id: reading.id, deleted: true }, { deleted: false }]);
});

it('restores once when it is repeated', async () => {
  const deletedReading = await service.deleteReading((await addScaleReading(context, sam)).id);
  await service.restoreReadings([deletedReading]);
  await service.restoreReadings([deletedReading]);
  expect(await context.database.read((db) => countReadings(db, sam.id))).toBe(1);
});

it('restores a discarded reading as unconfirmed', async () => {
  const restored = await deleteAndRestore(
    await addScaleReading(context, sam, { needsConfirmation: true }),
  );
  expect(await context.database.read(listUnconfirmedReadings)).toEqual([restored]);
});

it('exports a restored reading again', async () => {
  await switchExportOn();
  const restored = await deleteAndRestore(await addScaleReading(context, sam));
  expect(await listDestinations(restored)).toEqual(['healthStore']);
});

it('does not export a restored reading that had never been exported', async () => {
  const reading = await addScaleReading(context, sam);
  await switchExportOn();
  expect(await listDestinations(await deleteAndRestore(reading))).toEqual([]);
});

it('rejects when the member was deleted in the meantime', async () => {
  await addMember(context, { name: 'Maya' });
  const deletedReading = await service.deleteReading((await addScaleReading(context, sam)).id);
  await createMemberService(context).deleteMember(sam.id);
  await expect(service.restoreReadings([deletedReading])).rejects.toThrow(sam.id);
});
