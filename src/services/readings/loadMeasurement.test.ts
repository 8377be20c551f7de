import { subDays } from 'date-fns';

import { TEST_TIME } from '@testing/FakeClock';
import { recordQueryPlans } from '@testing/queryPlans';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { loadMeasurement } from './loadMeasurement';
import { createReadingService } from './readingService';

let context, sam;
const loadForSam = () =>
  context.database.read((db) => loadMeasurement(db, sam.id, context.clock.getTime()));
const addReading = (daysAgo, fields) =>
  addScaleReading(context, sam, { takenAt: subDays(TEST_TIME, daysAgo).getTime(), ...fields });

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
});

it('returns null when only another member has readings', async () => {
  await addScaleReading(context, await addMember(context));
  expect(await loadForSam()).toBeNull();
});

it('counts the comparison periods from the latest reading, not from today', async () => {
  for (const daysAgo of [200, 132, 107, 101, 100]) await addReading(daysAgo, { weightKg: daysAgo });
  expect((await loadForSam()).comparisons).toMatchObject({
    previous: { weightKg: 101 },
    week: { weightKg: 107 },
    month: { weightKg: 132 },
  });
});

it('orders readings with the same time by creation', async () => {
  await addReading(0, { weightKg: 72 });
  context.clock.advanceTime(1);
  await addReading(0, { weightKg: 71.4 });
  expect(await loadForSam()).toMatchObject({
    latest: { weightKg: 71.4 },
    comparisons: { previous: { weightKg: 72 } },
  });
});

it('ignores unconfirmed readings', async () => {
  await addReading(2, { needsConfirmation: true });
  const latest = await addReading(1);
  await addReading(0, { needsConfirmation: true });
  expect(await loadForSam()).toMatchObject({ latest, comparisons: null });
});

it('ignores deleted readings', async () => {
  await createReadingService(context).deleteReading((await addReading(0)).id);
  expect(await loadForSam()).toBeNull();
});

it('finds the last full reading when the latest has no composition', async () => {
  const fullReading = await addReading(2);
  await addReading(1, { impedanceOhm: null });
  await addReading(0, { impedanceOhm: null });
  expect((await loadForSam()).lastFullReading).toEqual(fullReading);
});

describe('a reading dated a year ahead', () => {
  beforeEach(() => addReading(-365, { weightKg: 90 }));

  it('is neither the latest nor a compared reading', async () => {
    await addReading(1, { weightKg: 72 });
    await addReading(0, { weightKg: 71.4 });
    expect(await loadForSam()).toMatchObject({
      latest: { weightKg: 71.4 },
      comparisons: { previous: { weightKg: 72 } },
    });
  });

  it('is not the last full reading', async () => {
    await addReading(0, { impedanceOhm: null });
    expect(await loadForSam()).toMatchObject({ latest: { fatPct: null }, lastFullReading: null });
  });
});

it('neither scans nor sorts the history', async () => {
  await addReading(0, { impedanceOhm: null });
  const plans = await recordQueryPlans(context, loadForSam);
  expect(plans).toEqual(Array(3).fill(expect.not.stringMatching(/SCAN|TEMP B-TREE/)));
});
