import { millisecondsInHour } from 'date-fns/constants';

import { getReading, OLDEST_FIRST } from '@/db/readingQueries';
import { readings } from '@/db/schema/readings';
import { upsertReadings } from '@/db/upsertReadings';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import {
  countOutdatedReadings,
  RECALCULATION_BATCH_SIZE,
  recalculateReadings,
} from './recalculateReadings';
import { createMemberService } from '../members/memberService';

const THREE_BATCHES = 2 * RECALCULATION_BATCH_SIZE + 1;

let context, member;
const editMember = (change) => createMemberService(context).editMember(member.id, change);
const listReadings = () =>
  context.database.read((db) =>
    db
      .select()
      .from(readings)
      .orderBy(...OLDEST_FIRST),
  );
const getStoredReading = ({ id }) => context.database.read((db) => getReading(db, id));
const countOutdated = () => countOutdatedReadings(context, { memberId: member.id });
const runRecalculation = (options) =>
  recalculateReadings(context, { memberId: member.id }, options);

/** Stores `readingCount` synced scale readings of 80 kg, an hour apart. */
async function addHistory(readingCount) {
  const reading = await addScaleReading(context, member, { weightKg: 80 });
  const rows = Array.from({ length: readingCount }, (_, index) => ({
    ...reading,
    id: index === 0 ? reading.id : `reading-${index}`,
    takenAt: reading.takenAt - (index + 1) * millisecondsInHour,
    syncState: 'synced',
  }));
  await context.database.write('sync', (db) => upsertReadings(db, rows));
  return listReadings();
}

beforeEach(async () => {
  context = await createTestContext();
  member = await addMember(context);
});

// https://github.com/oliexdev/openScale/issues/956
it('corrects ten readings that were saved with a height of 100 cm', async () => {
  member = await addMember(context, { heightCm: 100 });
  await addHistory(10);
  await editMember({ heightCm: 180 });
  await runRecalculation();
  expect((await listReadings()).map(({ bmi }) => bmi)).toEqual(Array(10).fill(24.7));
});

it('leaves saved readings as they are until it is run', async () => {
  const history = await addHistory(3);
  await editMember({ formula: 'jebb', heightCm: 180 });
  await countOutdated();
  expect(await listReadings()).toEqual(history);
});

it('counts only the readings that would change', async () => {
  await addHistory(THREE_BATCHES);
  await addManualReading(context, member);
  await addScaleReading(context, member, { impedanceOhm: null });
  await editMember({ formula: 'athlete' });
  expect(await countOutdated()).toBe(THREE_BATCHES);
});

it.each([
  { formula: 'athlete' },
  { sex: 'female' },
  { birthDate: '1960-01-01' },
  { birthDate: '2015-01-01' },
  { calibration: { date: '2027-01-08', fatPct: 22, weightKg: 76.4, impedanceOhm: 520 } },
])('gives a reading the values of a new weigh-in after %j', async (change) => {
  const reading = await addScaleReading(context, member);
  await editMember(change);
  await runRecalculation();
  const newReading = await addScaleReading(context, { ...member, ...change });
  const { id, updatedAt, revision } = newReading;
  expect({ ...(await getStoredReading(reading)), id, updatedAt, revision }).toEqual(newReading);
});

it('changes only the BMI of a manual reading', async () => {
  const reading = await addManualReading(context, member, { weightKg: 80, fatPct: 30 });
  await editMember({ heightCm: 180, formula: 'jebb' });
  await runRecalculation();
  expect(await getStoredReading(reading)).toMatchObject({
    takenAt: reading.takenAt,
    weightKg: 80,
    fatPct: 30,
    formula: null,
    bmi: 24.7,
  });
});

it('keeps the estimates of an imported scale reading that has no impedance', async () => {
  const reading = { ...(await addScaleReading(context, member)), impedanceOhm: null };
  await context.database.write('user', (db) => upsertReadings(db, [reading]));
  await editMember({ heightCm: 180 });
  await runRecalculation();
  expect((await getStoredReading(reading)).fatPct).toBe(reading.fatPct);
});

it('leaves other members’ readings as they are', async () => {
  const reading = await addScaleReading(context, await addMember(context, { name: 'Maya' }));
  await editMember({ heightCm: 180 });
  await runRecalculation();
  expect(await getStoredReading(reading)).toEqual(reading);
});

describe('a reading taken as a child', () => {
  beforeEach(async () => {
    member = await addMember(context, { birthDate: '2019-06-21', heightCm: 142 });
    await addScaleReading(context, { ...member, heightCm: 118 }, { weightKg: 22 });
    context.clock.advanceTime(millisecondsInHour);
    await addScaleReading(context, member, { weightKg: 24 });
  });

  it('keeps its height when another detail changes', async () => {
    await editMember({ birthDate: '2019-06-12' });
    expect(await countOutdated()).toBe(0);
  });

  it('gets the new height only if it had the replaced one', async () => {
    await editMember({ heightCm: 124 });
    await recalculateReadings(context, { memberId: member.id, previousHeightCm: 142 });
    expect((await listReadings()).map(({ heightCm }) => heightCm)).toEqual([118, 124]);
  });
});

describe('a history of several batches', () => {
  let history;

  beforeEach(async () => {
    history = await addHistory(THREE_BATCHES);
    await editMember({ formula: 'jebb' });
  });

  it('is queued for upload with later edit times', async () => {
    await runRecalculation();
    const queuedReadings = (await listReadings()).filter(
      ({ syncState, updatedAt }, index) =>
        syncState === 'local' && updatedAt > history[index].updatedAt,
    );
    expect(queuedReadings).toHaveLength(THREE_BATCHES);
  });

  it('has nothing left to change in a second run', async () => {
    expect([await runRecalculation(), await runRecalculation()]).toEqual([THREE_BATCHES, 0]);
  });

  it('reports progress between the batches', async () => {
    const checkedCounts = [];
    await runRecalculation({
      onProgress: (progress) => checkedCounts.push(Math.round(progress * THREE_BATCHES)),
    });
    expect(checkedCounts).toEqual([RECALCULATION_BATCH_SIZE, 2 * RECALCULATION_BATCH_SIZE]);
  });

  it('is unchanged after an abort', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(runRecalculation(options)).rejects.toThrow('Aborted');
    expect(await listReadings()).toEqual(history);
  });

  it('is unchanged after a failure just before the commit', async () => {
    context.sqlite.onStatement = (sql) => {
      if (sql === 'commit') throw new Error('disk full');
    };
    await expect(runRecalculation()).rejects.toThrow();
    expect(await listReadings()).toEqual(history);
  });

  it.each([false, true])(
    'keeps a weigh-in that arrives meanwhile when isAborted=%s',
    async (isAborted) => {
      const controller = new AbortController();
      let weighIn;
      function startWeighIn() {
        weighIn ??= addScaleReading(context, member, { weightKg: 79.2 });
        if (isAborted) controller.abort();
      }
      await Promise.allSettled([
        runRecalculation({ signal: controller.signal, onProgress: startWeighIn }),
      ]);
      expect(await getStoredReading(await weighIn)).toMatchObject({ weightKg: 79.2 });
    },
  );
});
