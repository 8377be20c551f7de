import { millisecondsInDay } from 'date-fns/constants';

import { findLatestReading } from '@/db/readingQueries';
import { readings } from '@/db/schema/readings';
import { calculateScaleValues } from '@/domain/readings/reading';
import { TEST_TIME } from '@testing/FakeClock';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { createReadingService } from './readingService';

async function createHousehold() {
  const context = await createTestContext();
  const sam = await addMember(context);
  const listRows = () => context.database.read((db) => db.select().from(readings));
  return { context, sam, listRows, service: createReadingService(context) };
}

describe('addManualReading', () => {
  it('queues the reading for upload', async () => {
    const { context, sam, listRows } = await createHousehold();
    await addManualReading(context, sam);
    expect(await listRows()).toMatchObject([{ source: 'manual', syncState: 'local' }]);
  });

  it('rejects a future time', async () => {
    const { context, sam } = await createHousehold();
    const takenAt = context.clock.getTime() + 1;
    await expect(addManualReading(context, sam, { takenAt })).rejects.toThrow('in the future');
  });

  it('rejects a value outside its valid range', async () => {
    const { context, sam } = await createHousehold();
    await expect(addManualReading(context, sam, { waterPct: 95 })).rejects.toThrow('waterPct=95');
  });

  it('does not make a back-dated reading the latest', async () => {
    const { context, sam } = await createHousehold();
    const latest = await addManualReading(context, sam);
    context.clock.advanceTime(1000);
    await addManualReading(context, sam, { takenAt: latest.takenAt - 1 });
    expect(await context.database.read((db) => findLatestReading(db, sam.id, TEST_TIME))).toEqual(
      latest,
    );
  });
});

describe('editManualReading', () => {
  it('calculates BMI from the height that the reading was saved with', async () => {
    const { context, sam, service } = await createHousehold();
    const reading = await addManualReading(context, sam);
    await context.database.write('user', (db) => db.run('update members set height_cm = 150'));
    const edited = await service.editManualReading(reading.id, { ...reading, weightKg: 80 });
    expect(edited).toMatchObject({ heightCm: 178, bmi: 25.2 });
  });

  it('remembers the weigh-in from before the first correction', async () => {
    const { context, sam, service } = await createHousehold();
    const { id } = await addManualReading(context, sam, { weightKg: 38.2 });
    await service.editManualReading(id, { weightKg: 83 });
    const edited = await service.editManualReading(id, { weightKg: 83.2 });
    expect(edited.originalWeighIn).toMatchObject({ takenAt: TEST_TIME, weightKg: 38.2 });
  });

  it('keeps the edit time of the values when only the note changes', async () => {
    const { context, sam, service } = await createHousehold();
    const { id, updatedAt } = await addManualReading(context, sam);
    expect(await service.editManualReading(id, {}, 'Hotel')).toMatchObject({
      note: 'Hotel',
      updatedAt,
    });
  });

  it('rejects a scale reading', async () => {
    const { context, sam, service } = await createHousehold();
    const reading = await addScaleReading(context, sam);
    await expect(service.editManualReading(reading.id, reading)).rejects.toThrow('source=scale');
  });
});

describe('saveNote', () => {
  it('queues the note without changing the edit time of the values', async () => {
    const { context, sam, listRows, service } = await createHousehold();
    const { id } = await addScaleReading(context, sam);
    await context.database.write('sync', (db) => db.update(readings).set({ syncState: 'synced' }));
    context.clock.advanceTime(1000);
    await service.saveNote(id, 'After a run');
    expect(await listRows()).toMatchObject([
      {
        note: 'After a run',
        noteUpdatedAt: TEST_TIME + 1000,
        updatedAt: TEST_TIME,
        syncState: 'local',
      },
    ]);
  });

  it('removes the note for blank text', async () => {
    const { context, sam, service } = await createHousehold();
    const { id } = await addScaleReading(context, sam);
    await service.saveNote(id, 'After a run');
    expect(await service.saveNote(id, ' ')).toMatchObject({
      note: null,
      noteUpdatedAt: TEST_TIME + 1,
    });
  });
});

describe('correctTime', () => {
  const NOW = { takenAt: TEST_TIME, utcOffsetMinutes: -300 };

  it("recalculates a scale reading for the member's age on the right date", async () => {
    const { context, sam, service } = await createHousehold();
    const reading = await addScaleReading(context, sam, {
      takenAt: TEST_TIME + 3650 * millisecondsInDay,
    });
    expect(await service.correctTime(reading.id, NOW)).toMatchObject(
      calculateScaleValues(sam, { ...reading, ...NOW }),
    );
  });

  it('rejects a future time', async () => {
    const { context, sam, service } = await createHousehold();
    const { id } = await addScaleReading(context, sam);
    await expect(service.correctTime(id, { ...NOW, takenAt: TEST_TIME + 1 })).rejects.toThrow(
      'in the future',
    );
  });
});

describe('confirmReading', () => {
  it('makes the reading count as the latest', async () => {
    const { context, sam, service } = await createHousehold();
    const { id } = await addScaleReading(context, sam, { needsConfirmation: true });
    const findLatest = () =>
      context.database.read((db) => findLatestReading(db, sam.id, TEST_TIME));
    expect(await findLatest()).toBeNull();
    await service.confirmReading(id);
    expect(await findLatest()).toMatchObject({ id });
  });
});

describe('deleteReading', () => {
  it('keeps a soft-deleted row for upload', async () => {
    const { context, sam, listRows, service } = await createHousehold();
    await service.deleteReading((await addScaleReading(context, sam)).id);
    expect(await listRows()).toMatchObject([{ deleted: true, syncState: 'local', revision: 2 }]);
  });

  it('skips a selected reading that another phone has deleted', async () => {
    const { context, sam, service } = await createHousehold();
    const reading = await addScaleReading(context, sam);
    expect(await service.deleteReadings(['purged', reading.id])).toMatchObject([{ reading }]);
  });

  it('purges an unconfirmed reading', async () => {
    const { context, sam, listRows, service } = await createHousehold();
    const { id } = await addScaleReading(context, sam, { needsConfirmation: true });
    await service.deleteReading(id);
    expect(await listRows()).toEqual([]);
  });
});
