import { eq } from 'drizzle-orm';

import { insertExportJobs } from '@/db/exportQueries';
import { countRemainingReadings, listPastImports } from '@/db/importQueries';
import { countReadings, findLatestReading } from '@/db/readingQueries';
import { exportJobs } from '@/db/schema/exportJobs';
import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import { importCsvText } from '@testing/csvTransfer';
import { addManualReading, addMember, createTestContext } from '@testing/testContext';

import { undoImport } from './undoImport';
import { BATCH_ROW_COUNT } from '../progress';
import { createReadingService } from '../readings/readingService';

const FILE = 'Date,Weight (kg),Note\n2025-03-17,81,Trip\n2025-03-18,80,';

let context;
let sam;
let importedAt;
let latestReading;

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
  ({ importedAt } = await importCsvText(context, sam, FILE));
  latestReading = await context.database.read((db) =>
    findLatestReading(db, sam.id, context.clock.getTime()),
  );
});

function countReadingsOf(member) {
  return context.database.read((db) => countReadings(db, member.id));
}

it('removes the readings after a restart', async () => {
  context = await createTestContext(context);
  const [pastImport] = await context.database.read(listPastImports);
  await undoImport(context, pastImport.importedAt);
  expect(await countReadingsOf(sam)).toBe(0);
});

it('keeps other readings and imports of the same moment', async () => {
  await addManualReading(context, sam);
  await importCsvText(context, sam, `${FILE}\n2025-03-19,79,`);
  await undoImport(context, importedAt);
  expect(await countReadingsOf(sam)).toBe(2);
});

it('queues the deletes for upload', async () => {
  await context.database.write('sync', (db) => db.update(readings).set({ syncState: 'synced' }));
  await undoImport(context, importedAt);
  const tombstone = { deleted: true, syncState: 'local', revision: 2, updatedAt: importedAt + 1 };
  expect(await context.database.read((db) => db.select().from(readings))).toMatchObject([
    tombstone,
    tombstone,
  ]);
});

it('removes a reading from the health store that it was sent to', async () => {
  await context.database.write('local', (db) =>
    insertExportJobs(db, 'healthStore', eq(readings.id, latestReading.id)),
  );
  await undoImport(context, importedAt);
  expect(await context.database.read((db) => db.select().from(exportJobs))).toMatchObject([
    { action: 'delete' },
  ]);
});

it('clears a goal that only an imported reading had reached', async () => {
  const goal = {
    targetWeightKg: 80,
    goalDirection: 'lose',
    goalSetAt: 0,
    goalReachedAt: latestReading.takenAt,
  };
  await context.database.write('sync', (db) => db.update(members).set(goal));
  await undoImport(context, importedAt);
  expect(await context.database.read((db) => db.select().from(members))).toMatchObject([
    { goalReachedAt: null },
  ]);
});

it('lets the file be imported again beside the tombstones', async () => {
  await undoImport(context, importedAt);
  await importCsvText(context, sam, FILE);
  expect(await countReadingsOf(sam)).toBe(2);
});

it('removes nothing the second time', async () => {
  await undoImport(context, importedAt);
  expect(await undoImport(context, importedAt)).toBe(0);
});

it('is no longer offered afterwards', async () => {
  await undoImport(context, importedAt);
  expect(await context.database.read(listPastImports)).toEqual([]);
});

it('is no longer offered once the household is erased', async () => {
  await context.database.write('sync', (db) => db.delete(members));
  expect(await context.database.read(listPastImports)).toEqual([]);
});

describe.each([
  ['an edit', (service) => service.editManualReading(latestReading.id, { weightKg: 70 })],
  ['a note', (service) => service.saveNote(latestReading.id, 'Flu')],
  ['a move', (service, maya) => service.moveReading(latestReading.id, maya.id)],
])('after %s', (_, changeReading) => {
  let maya;

  beforeEach(async () => {
    context.clock.advanceTime(1000);
    maya = await addMember(context, { name: 'Maya' });
    await changeReading(createReadingService(context), maya);
  });

  it('counts the changed reading beforehand', async () => {
    const remaining = await context.database.read((db) => countRemainingReadings(db, importedAt));
    expect(remaining).toEqual({ readingCount: 2, changedCount: 1 });
  });

  it('removes the changed reading too', async () => {
    await undoImport(context, importedAt);
    expect([await countReadingsOf(sam), await countReadingsOf(maya)]).toEqual([0, 0]);
  });
});

describe('of more than one batch', () => {
  const ROW_COUNT = BATCH_ROW_COUNT + 1;

  beforeEach(async () => {
    const lines = Array.from(
      { length: ROW_COUNT },
      (_, index) => `${1_700_000_000 + 60 * index},80`,
    );
    ({ importedAt } = await importCsvText(context, sam, ['Date,Weight (kg)', ...lines].join('\n')));
  });

  it('removes every reading', async () => {
    await undoImport(context, importedAt);
    expect(await countReadingsOf(sam)).toBe(2);
  });

  it('removes nothing when it is aborted', async () => {
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0 && controller.abort();
    await expect(
      undoImport(context, importedAt, { signal: controller.signal, onProgress }),
    ).rejects.toThrow('Aborted');
    expect(await countReadingsOf(sam)).toBe(2 + ROW_COUNT);
  });
});
