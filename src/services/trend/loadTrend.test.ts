import { parseIsoDate } from '@/domain/time/localTime';
import { buildTrend, listPoints } from '@/domain/trend/trend';
import { getTrendPeriod } from '@/domain/trend/trendPeriod';
import { recordQueryPlans } from '@testing/queryPlans';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { loadTrend } from './loadTrend';

/** 2 to 8 January. */
const PERIOD = getTrendPeriod(7, parseIsoDate('2027-01-08'));

async function createMember() {
  const context = await createTestContext();
  const member = await addMember(context);
  return {
    context,
    member,
    addReadingAt: (localTime, values) =>
      addManualReading(context, member, { takenAt: new Date(localTime).getTime(), ...values }),
    readTrend: (metricKey = 'weightKg') =>
      context.database.read((db) => loadTrend(db, member.id, metricKey, PERIOD)),
  };
}

it('starts the period at local midnight', async () => {
  const { addReadingAt, readTrend } = await createMember();
  await addReadingAt('2027-01-01T23:59', { weightKg: 80 });
  await addReadingAt('2027-01-02T00:00', { weightKg: 79 });
  expect(await readTrend()).toMatchObject({ samples: [{ value: 79 }], earlierDay: PERIOD.min - 1 });
});

it('has no earlier day when the first reading is inside the period', async () => {
  const { addReadingAt, readTrend } = await createMember();
  await addReadingAt('2027-01-02T00:30+13:00', { utcOffsetMinutes: 780 });
  expect(await readTrend()).toMatchObject({ samples: [{ value: 76.4 }], earlierDay: null });
});

it('plots an earlier reading when the last one of the day lacks the metric', async () => {
  const { addReadingAt, readTrend } = await createMember();
  await addReadingAt('2027-01-07T07:00', { fatPct: 20.4 });
  await addReadingAt('2027-01-07T21:00', { fatPct: null });
  expect(listPoints(buildTrend(await readTrend('fatPct'), 'daily'))).toMatchObject([
    { value: 20.4 },
  ]);
});

it('leaves out an unconfirmed reading', async () => {
  const { context, member, readTrend } = await createMember();
  await addScaleReading(context, member, { needsConfirmation: true });
  expect(await readTrend()).toMatchObject({ samples: [] });
});

it('runs two index searches that are limited by time', async () => {
  const { context, readTrend } = await createMember();
  expect(await recordQueryPlans(context, readTrend)).toEqual([
    expect.stringMatching(/^SEARCH .* \(member_id=\? AND taken_at>\? AND taken_at<\?\)$/),
    expect.stringMatching(/^SEARCH .* \(member_id=\? AND taken_at<\?\)$/),
  ]);
});
