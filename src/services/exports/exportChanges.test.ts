import { exportJobs } from '@/db/schema/exportJobs';
import { upsertReadings } from '@/db/upsertReadings';
import { createExportHousehold } from '@testing/exportHousehold';
import { addManualReading, addScaleReading, createTestContext } from '@testing/testContext';

import { queueExportDeletes, queueExportRewrites } from './exportChanges';
import { updateExportPeriods } from './exportScopes';

async function createHousehold() {
  const context = await createTestContext();
  const household = await createExportHousehold(context);
  await context.settings.update({ healthStoreOn: true, exportMemberId: household.sam.id });
  await updateExportPeriods(context);
  return {
    ...household,
    listJobs: () => context.database.read((db) => db.select().from(exportJobs)),
    downloadReading: (reading) =>
      context.database.write('sync', async (db) => {
        await upsertReadings(db, [reading]);
        await queueExportRewrites(db, [reading.id]);
      }),
  };
}

describe('a change on this phone', () => {
  it('queues a new reading for each destination that is switched on', async () => {
    const { context, sam, listJobs } = await createHousehold();
    await context.settings.update({ fitnessOn: true });
    await addScaleReading(context, sam);
    expect(await listJobs()).toMatchObject([
      { destination: 'healthStore' },
      { destination: 'fitness' },
    ]);
  });

  it('does not queue the reading of another member', async () => {
    const { context, maya, listJobs } = await createHousehold();
    await context.settings.update({ fitnessOn: true });
    await addScaleReading(context, maya);
    expect(await listJobs()).toEqual([]);
  });

  it('queues an unconfirmed reading only once it is confirmed', async () => {
    const { context, sam, readings, listJobs } = await createHousehold();
    const { id } = await addScaleReading(context, sam, { needsConfirmation: true });
    expect(await listJobs()).toEqual([]);
    await readings.confirmReading(id);
    expect(await listJobs()).toMatchObject([{ readingId: id, action: 'write' }]);
  });

  it('does not queue an edit of a reading that was saved while the switch was off', async () => {
    const { context, sam, readings, listJobs } = await createHousehold();
    await context.settings.update({ healthStoreOn: false });
    const reading = await addManualReading(context, sam);
    await context.settings.update({ healthStoreOn: true });
    await readings.editManualReading(reading.id, { ...reading, weightKg: 80 });
    expect(await listJobs()).toEqual([]);
  });

  it('queues a delete when a reading moves to another member', async () => {
    const { context, sam, maya, readings, listJobs } = await createHousehold();
    const { id } = await addScaleReading(context, sam);
    await readings.moveReading(id, maya.id);
    expect(await listJobs()).toMatchObject([{ readingId: id, action: 'delete' }]);
  });

  it.each([
    ['was imported', () => ({ importSource: 'file' })],
    ['was taken before the switch went on', ({ takenAt }) => ({ takenAt: takenAt - 1 })],
  ])('does not queue a moved reading that %s', async (_, getFields) => {
    const { context, sam, maya, readings, downloadReading, listJobs } = await createHousehold();
    const reading = await addManualReading(context, maya);
    await downloadReading({ ...reading, ...getFields(reading) });
    await readings.moveReading(reading.id, sam.id);
    expect(await listJobs()).toEqual([]);
  });

  it('queues a write when a reading moves to the export member', async () => {
    const { context, sam, maya, readings, listJobs } = await createHousehold();
    const moved = await readings.moveReading((await addScaleReading(context, maya)).id, sam.id);
    expect(await listJobs()).toMatchObject([{ readingId: moved.id, action: 'write' }]);
  });
});

describe('a download', () => {
  it('queues a rewrite of a reading that another phone edited', async () => {
    const { context, sam, downloadReading, listJobs } = await createHousehold();
    const reading = await addManualReading(context, sam);
    await downloadReading({ ...reading, weightKg: 80, updatedAt: reading.updatedAt + 1 });
    expect(await listJobs()).toMatchObject([{ action: 'write', revision: 2 }]);
  });

  it('ignores an unchanged reading', async () => {
    const { context, sam, downloadReading, listJobs } = await createHousehold();
    await downloadReading(await addManualReading(context, sam));
    expect(await listJobs()).toMatchObject([{ revision: 1 }]);
  });

  describe('of a reading that another phone saved', () => {
    async function listJobsAfterDownload(getFields = () => ({})) {
      const { context, sam, maya, downloadReading, listJobs } = await createHousehold();
      await context.settings.update({ fitnessOn: true });
      await updateExportPeriods(context);
      const reading = await addManualReading(context, maya);
      await downloadReading({
        ...reading,
        id: 'second-0001',
        memberId: sam.id,
        ...getFields(reading),
      });
      return listJobs();
    }

    it('queues it for the health store only', async () => {
      expect(await listJobsAfterDownload()).toMatchObject([{ destination: 'healthStore' }]);
    });

    it('does not queue it if it was taken before the switch went on', async () => {
      expect(await listJobsAfterDownload(({ takenAt }) => ({ takenAt: takenAt - 1 }))).toEqual([]);
    });

    it('does not queue it if it was imported', async () => {
      expect(await listJobsAfterDownload(() => ({ importSource: 'file' }))).toEqual([]);
    });
  });

  it('finds the exported reading among 500 deleted ids', async () => {
    const { context, sam, listJobs } = await createHousehold();
    const { id } = await addScaleReading(context, sam);
    const otherIds = Array.from({ length: 499 }, (_, index) => `second-${index}`);
    await context.database.write('sync', (db) => queueExportDeletes(db, [...otherIds, id]));
    expect(await listJobs()).toMatchObject([{ readingId: id, action: 'delete' }]);
  });

  it.each([queueExportDeletes, queueExportRewrites])(
    'changes nothing when %p gets no ids',
    async (queueChanges) => {
      const { context, sam, listJobs } = await createHousehold();
      await addScaleReading(context, sam);
      await context.database.write('sync', (db) => queueChanges(db, []));
      expect(await listJobs()).toMatchObject([{ action: 'write', revision: 1 }]);
    },
  );
});
