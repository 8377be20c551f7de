import { listExportDestinations } from '@/db/exportQueries';
import { deleteGoalBanner } from '@/db/goalQueries';
import { getMember } from '@/db/memberQueries';
import {
  countReadings,
  findReading,
  listUnconfirmedReadings,
  purgeReading,
} from '@/db/readingQueries';
import { goalBanners } from '@/db/schema/goalBanners';
import { readings } from '@/db/schema/readings';
import { applyMemberTombstone } from '@/db/sync/orphanedReadings';
import { upsertReadings } from '@/db/upsertReadings';
import { calculateScaleValues } from '@/domain/readings/reading';
import { TEST_TIME } from '@testing/FakeClock';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { createReadingService } from './readingService';

let context, sam, maya, service;
const listRows = () => context.database.read((db) => db.select().from(readings));

async function setUpHousehold() {
  context = await createTestContext();
  sam = await addMember(context);
  maya = await addMember(context, { name: 'Maya', sex: 'female', heightCm: 166 });
  service = createReadingService(context);
}

beforeEach(setUpHousehold);

it('recalculates a scale reading from its original time and impedance', async () => {
  const reading = await addScaleReading(context, sam, { weightKg: 61.8, impedanceOhm: 540 });
  context.clock.advanceTime(2 * 3_600_000);
  const moved = await service.moveReading(reading.id, maya.id);
  expect(moved).toMatchObject(calculateScaleValues(maya, reading));
  expect(moved).toMatchObject({ takenAt: reading.takenAt, impedanceOhm: 540, bmi: 22.4 });
});

it('keeps hand-entered values', async () => {
  const reading = await addManualReading(context, sam, { fatPct: 31.5 });
  expect(await service.moveReading(reading.id, maya.id)).toMatchObject({ fatPct: 31.5 });
});

it('deletes the original reading', async () => {
  const reading = await addScaleReading(context, sam);
  await service.moveReading(reading.id, maya.id);
  expect(await context.database.read((db) => findReading(db, reading.id))).toBeNull();
});

it('keeps the note and the import source', async () => {
  const { id } = await addManualReading(context, sam);
  const annotations = { note: 'Hotel', noteUpdatedAt: 5, importSource: 'file' };
  await context.database.write('user', (db) => db.update(readings).set(annotations));
  expect(await service.moveReading(id, maya.id)).toMatchObject(annotations);
});

it('gives the same reading on a second phone that moves it later', async () => {
  async function moveAfter(delayMs) {
    await setUpHousehold();
    const { id } = await addScaleReading(context, sam);
    context.clock.advanceTime(delayMs);
    context.crypto.createUuid = () => `random-${delayMs}`;
    return service.moveReading(id, maya.id);
  }
  expect(await moveAfter(60_000)).toEqual(await moveAfter(0));
});

it('never reuses an id when a reading moves back and forth', async () => {
  const ids = [(await addScaleReading(context, sam)).id];
  for (const member of [maya, sam, maya]) {
    ids.push((await service.moveReading(ids.at(-1), member.id)).id);
    await context.database.write('sync', (db) => purgeReading(db, ids.at(-2)));
  }
  expect(new Set(ids).size).toBe(4);
});

it("keeps the edited result of another phone's move whose tombstone has not arrived", async () => {
  const reading = await addManualReading(context, sam);
  const { id } = await service.moveReading(reading.id, maya.id);
  await service.editManualReading(id, { weightKg: 60 });
  await context.database.write('sync', (db) => upsertReadings(db, [reading]));
  expect(await service.moveReading(reading.id, maya.id)).toMatchObject({ id, weightKg: 60 });
});

it("keeps the later note of another phone's move whose tombstone has not arrived", async () => {
  const reading = await service.saveNote((await addManualReading(context, sam)).id, 'Hotel');
  const { id } = await service.moveReading(reading.id, maya.id);
  await service.saveNote(id, 'Gym');
  await context.database.write('sync', (db) => upsertReadings(db, [reading]));
  expect((await service.moveReading(reading.id, maya.id)).note).toBe('Gym');
});

it('keeps a moved import as unconfirmed when another phone deletes its new member', async () => {
  const { id } = await addManualReading(context, sam);
  await context.database.write('user', (db) => db.update(readings).set({ importSource: 'file' }));
  await service.moveReading(id, maya.id);
  await context.database.write('sync', (db) => applyMemberTombstone(db, maya.id));
  expect(await context.database.read(listUnconfirmedReadings)).toHaveLength(1);
});

it('keeps the original reading when the insert fails', async () => {
  const reading = await addScaleReading(context, sam);
  context.sqlite.onStatement = (sql) => {
    if (sql.startsWith('insert into "readings"')) throw new Error('disk full');
  };
  await expect(service.moveReading(reading.id, maya.id)).rejects.toThrow();
  expect(await listRows()).toEqual([reading]);
});

describe('to a member who has the same weigh-in', () => {
  it.each([
    [60_000, 76.6, 1],
    [60_001, 76.4, 2],
    [0, 76.61, 2],
  ])(
    'beside a reading %d ms earlier of %d kg, leaves %d',
    async (intervalMs, weightKg, expectedCount) => {
      await addScaleReading(context, maya, { takenAt: TEST_TIME - intervalMs, weightKg });
      await service.moveReading((await addScaleReading(context, sam)).id, maya.id);
      expect(await context.database.read((db) => countReadings(db, maya.id))).toBe(expectedCount);
    },
  );

  it('keeps both notes of the same weigh-in', async () => {
    await service.saveNote((await addScaleReading(context, maya)).id, 'Holiday');
    const { id } = await service.saveNote((await addScaleReading(context, sam)).id, 'After a run');
    expect((await service.moveReading(id, maya.id)).note).toBe('After a run · Holiday');
  });

  it('replaces the same weigh-in if that has no composition', async () => {
    await addScaleReading(context, maya, { impedanceOhm: null });
    await service.moveReading((await addScaleReading(context, sam)).id, maya.id);
    expect((await listRows()).filter((row) => !row.deleted)).toMatchObject([{ impedanceOhm: 520 }]);
  });

  it("keeps the member's values under a new id", async () => {
    const duplicate = await addScaleReading(context, maya, { weightKg: 76.5 });
    const moved = await service.moveReading((await addScaleReading(context, sam)).id, maya.id);
    expect(moved).toMatchObject({ id: expect.not.stringMatching(duplicate.id), weightKg: 76.5 });
  });

  it("exports the result to the destinations that had the member's reading", async () => {
    await context.settings.update({ healthStoreOn: true, exportMemberId: maya.id });
    await addScaleReading(context, maya);
    const { id } = await service.moveReading((await addScaleReading(context, sam)).id, maya.id);
    const destinations = await context.database.read((db) =>
      listExportDestinations(db, { readingIds: [id] }),
    );
    expect(destinations).toEqual(['healthStore']);
  });

  it('keeps a goal reached without repeating its banner', async () => {
    const leo = await addMember(context, { name: 'Leo', targetWeightKg: 77 });
    await addScaleReading(context, leo, { weightKg: 81 });
    context.clock.advanceTime(1000);
    const { takenAt } = await addScaleReading(context, leo);
    await context.database.write('user', (db) => deleteGoalBanner(db, leo.id));
    await service.moveReading((await addScaleReading(context, sam)).id, leo.id);
    expect(await context.database.read((db) => getMember(db, leo.id))).toMatchObject({
      goalReachedAt: takenAt,
    });
    expect(await context.database.read((db) => db.select().from(goalBanners))).toEqual([]);
  });
});

it('merges two selected readings into the same one in either order', async () => {
  async function moveInOrder(indexes) {
    await setUpHousehold();
    const selected = [await addScaleReading(context, sam), await addScaleReading(context, sam)];
    await service.moveReadings(
      indexes.map((index) => selected[index].id),
      maya.id,
    );
    return (await listRows()).filter((row) => !row.deleted);
  }
  expect(await moveInOrder([1, 0])).toEqual(await moveInOrder([0, 1]));
});
