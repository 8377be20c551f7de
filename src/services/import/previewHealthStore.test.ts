import { millisecondsInDay } from 'date-fns/constants';

import { countReadings } from '@/db/readingQueries';
import { TEST_TIME } from '@testing/FakeClock';
import { addMember, createTestContext } from '@testing/testContext';

import { importRows } from './importRows';
import { previewHealthStore } from './previewHealthStore';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function createSample(daysAgo, value) {
  return { takenAt: TEST_TIME - daysAgo * millisecondsInDay, utcOffsetMinutes: 0, value };
}

function previewSamples(weight, bodyFat = []) {
  context.healthStore.store.setState({ foreignSamples: { weight, bodyFat } });
  return previewHealthStore(context);
}

it('imports three years of another app’s weights from several pages', async () => {
  const { id } = await addMember(context);
  const { people } = await previewSamples(
    Array.from({ length: 1095 }, (_, daysAgo) => createSample(daysAgo, 80)),
  );
  const assignments = [{ memberId: id, rows: people[0].rows }];
  await importRows(context, {
    importSource: 'healthConnect',
    sourceName: 'Health Connect',
    assignments,
  });
  expect(await context.database.read((db) => countReadings(db, id))).toBe(1095);
});

it('takes a weigh-in that two apps wrote once', async () => {
  expect(await previewSamples([createSample(1, 80), createSample(1, 80.01)])).toMatchObject({
    people: [{ rows: [{ weightKg: 80 }] }],
    report: { repeatedCount: 1 },
  });
});

it('counts the weights that are out of range or in the future', async () => {
  const { report } = await previewSamples([
    createSample(1, 80),
    createSample(2, 4),
    createSample(-1, 80),
  ]);
  expect(report.invalidCount).toBe(2);
});

it('keeps a weight whose body fat is out of range', async () => {
  expect(await previewSamples([createSample(1, 80)], [createSample(1, 0.2)])).toMatchObject({
    people: [{ rows: [{ weightKg: 80, fatPct: null }] }],
    report: { omittedFatCount: 1 },
  });
});

it('reports a denied read', async () => {
  context.healthStore.requestReadAccess = async () => [];
  expect(await previewSamples([createSample(1, 80)])).toEqual({
    status: 'healthProblem',
    reason: 'denied',
  });
});
