import { parseIsoDate } from '@/domain/time/localTime';
import { listPoints } from '@/domain/trend/trend';
import { getLocalInstant } from '@/platform/clock';
import { addManualReading, addScaleReading } from '@testing/testContext';
import { addDailyReadings, createWeightHistory, STEADY_LOSS_KG } from '@testing/weightHistory';

import { loadTrend } from './loadTrend';
import { createReadingService } from '../readings/readingService';

const TODAY = parseIsoDate('2027-01-08');
const WEEK_OF_WEIGHT = { metricKey: 'weightKg', mode: 'daily', range: 7, endDay: null };

async function createHistory(weightsKg = []) {
  const { context, member, readings } = await createWeightHistory(weightsKg);
  const readTrend = (choice) =>
    context.database.read((db) =>
      loadTrend(db, member, { ...WEEK_OF_WEIGHT, ...choice }, getLocalInstant(context.clock)),
    );
  return {
    context,
    member,
    readings,
    readTrend,
    readPoints: async (choice) => listPoints((await readTrend(choice)).trend),
    addReadingAt: (localTime, values) =>
      addManualReading(context, member, { takenAt: new Date(localTime).getTime(), ...values }),
  };
}

it('starts the period at local midnight', async () => {
  const { addReadingAt, readPoints } = await createHistory();
  await addReadingAt('2027-01-01T23:59', { weightKg: 80 });
  await addReadingAt('2027-01-02T00:00', { weightKg: 79 });
  expect(await readPoints()).toMatchObject([{ value: 79 }]);
});

it('has no earlier day when the first reading is inside the period', async () => {
  const { addReadingAt, readTrend } = await createHistory();
  await addReadingAt('2027-01-02T00:30+13:00', { utcOffsetMinutes: 780 });
  expect(await readTrend()).toMatchObject({ earlierDay: null });
});

it('skips the days without the metric for the earlier day', async () => {
  const { addReadingAt, readTrend } = await createHistory();
  await addReadingAt('2026-03-05T07:00', { fatPct: 20.4 });
  await addReadingAt('2026-12-20T07:00', { fatPct: null });
  expect(await readTrend({ metricKey: 'fatPct' })).toMatchObject({
    earlierDay: parseIsoDate('2026-03-05'),
  });
});

it.each(['weightKg', 'fatPct'])('plots the latest %s after a flight west', async (metricKey) => {
  const { context, member, readPoints } = await createHistory();
  await addScaleReading(context, member, { utcOffsetMinutes: 780 });
  expect(await readPoints({ metricKey })).toMatchObject([{ day: TODAY + 1 }]);
});

it('plots an earlier reading when the last one of the day lacks the metric', async () => {
  const { addReadingAt, readPoints } = await createHistory();
  await addReadingAt('2027-01-07T07:00', { fatPct: 20.4 });
  await addReadingAt('2027-01-07T21:00', { fatPct: null });
  expect(await readPoints({ metricKey: 'fatPct' })).toMatchObject([{ value: 20.4 }]);
});

it('leaves out an unconfirmed reading', async () => {
  const { context, member, readPoints } = await createHistory();
  await addScaleReading(context, member, { needsConfirmation: true });
  expect(await readPoints({ metricKey: 'bmi' })).toEqual([]);
});

it('gives a day the same trend weight in every range', async () => {
  const { readPoints } = await createHistory(STEADY_LOSS_KG);
  expect((await readPoints({ range: 'all' })).slice(-7)).toEqual(await readPoints({ range: 7 }));
});

it('has no forecast for a period that ended before today', async () => {
  const { readTrend } = await createHistory(STEADY_LOSS_KG);
  expect(await readTrend({ endDay: TODAY - 1 })).toMatchObject({ forecast: null });
});

describe('markers', () => {
  it('show a note', async () => {
    const { context, readings, readTrend } = await createHistory([80, 79]);
    await createReadingService(context).saveNote(readings[0].id, 'New job');
    expect((await readTrend()).markers).toEqual([
      { kind: 'note', day: TODAY - 1, label: 'New job', readingId: readings[0].id },
    ]);
  });

  it('show the first reading of another formula', async () => {
    const { context, member, readTrend } = await createHistory([80, 80]);
    const [reading] = await addDailyReadings(context, { ...member, formula: 'jebb' }, [80, 80]);
    expect((await readTrend({ metricKey: 'fatPct' })).markers).toMatchObject([
      { kind: 'formula', readingId: reading.id },
    ]);
  });

  it('do not show a change of formula on the weight chart', async () => {
    const { context, member, readTrend } = await createHistory([80, 80]);
    await addDailyReadings(context, { ...member, formula: 'jebb' }, [80]);
    expect((await readTrend()).markers).toEqual([]);
  });
});
