import { findLatestReading, findReading } from '@/db/readingQueries';
import { readings } from '@/db/schema/readings';
import { calculateScaleValues } from '@/domain/readings/reading';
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
  const maya = await addMember(context, { name: 'Maya', sex: 'female', heightCm: 166 });
  const listRows = () => context.database.read((db) => db.select().from(readings));
  return { context, sam, maya, listRows, service: createReadingService(context) };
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
    expect(await context.database.read((db) => findLatestReading(db, sam.id))).toEqual(latest);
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

  it('rejects a scale reading', async () => {
    const { context, sam, service } = await createHousehold();
    const reading = await addScaleReading(context, sam);
    await expect(service.editManualReading(reading.id, reading)).rejects.toThrow('source=scale');
  });
});

describe('confirmReading', () => {
  it('makes the reading count as the latest', async () => {
    const { context, sam, service } = await createHousehold();
    const { id } = await addScaleReading(context, sam, { needsConfirmation: true });
    const findLatest = () => context.database.read((db) => findLatestReading(db, sam.id));
    expect(await findLatest()).toBeNull();
    await service.confirmReading(id);
    expect(await findLatest()).toMatchObject({ id });
  });
});

describe('moveReading', () => {
  it('recalculates a scale reading from its original time and impedance', async () => {
    const { context, sam, maya, service } = await createHousehold();
    const reading = await addScaleReading(context, sam, { weightKg: 61.8, impedanceOhm: 540 });
    context.clock.advanceTime(2 * 3_600_000);
    const moved = await service.moveReading(reading.id, maya.id);
    expect(moved).toMatchObject(calculateScaleValues(maya, reading));
    expect(moved).toMatchObject({ takenAt: reading.takenAt, impedanceOhm: 540, bmi: 22.4 });
  });

  it('keeps hand-entered values', async () => {
    const { context, sam, maya, service } = await createHousehold();
    const reading = await addManualReading(context, sam, { fatPct: 31.5 });
    expect(await service.moveReading(reading.id, maya.id)).toMatchObject({ fatPct: 31.5 });
  });

  it('deletes the original reading', async () => {
    const { context, sam, maya, service } = await createHousehold();
    const reading = await addScaleReading(context, sam);
    await service.moveReading(reading.id, maya.id);
    expect(await context.database.read((db) => findReading(db, reading.id))).toBeNull();
  });

  it('keeps the original reading when the insert fails', async () => {
    const { context, sam, maya, listRows, service } = await createHousehold();
    const reading = await addScaleReading(context, sam);
    context.sqlite.onStatement = (sql) => {
      if (sql.startsWith('insert into "readings"')) throw new Error('disk full');
    };
    await expect(service.moveReading(reading.id, maya.id)).rejects.toThrow();
    expect(await listRows()).toEqual([reading]);
  });
});

describe('deleteReading', () => {
  it('keeps a soft-deleted row for upload', async () => {
    const { context, sam, listRows, service } = await createHousehold();
    await service.deleteReading((await addScaleReading(context, sam)).id);
    expect(await listRows()).toMatchObject([{ deleted: true, syncState: 'local', revision: 2 }]);
  });

  it('purges an unconfirmed reading', async () => {
    const { context, sam, listRows, service } = await createHousehold();
    const { id } = await addScaleReading(context, sam, { needsConfirmation: true });
    await service.deleteReading(id);
    expect(await listRows()).toEqual([]);
  });
});
