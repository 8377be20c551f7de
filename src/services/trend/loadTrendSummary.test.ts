import { millisecondsInDay } from 'date-fns/constants';

import { getLocalDay } from '@/domain/time/localTime';
import { getLocalInstant } from '@/platform/clock';
import { recordQueryPlans } from '@testing/queryPlans';
import { addScaleReading } from '@testing/testContext';
import { createWeightHistory, STEADY_LOSS_KG } from '@testing/weightHistory';

import { loadForecast, loadTrendSummary } from './loadTrendSummary';

function readSummary({ context, member }) {
  return context.database.read((db) =>
    loadTrendSummary(db, member, getLocalInstant(context.clock)),
  );
}

it('is null without a reading', async () => {
  expect(await readSummary(await createWeightHistory([]))).toBeNull();
});

it('has a rate without a goal', async () => {
  const { rate } = await readSummary(await createWeightHistory(STEADY_LOSS_KG));
  expect(rate).toEqual({ direction: 'down', changeKg: expect.closeTo(-0.65, 1) });
});

it('has a rate for someone who weighs weekly', async () => {
  const history = await createWeightHistory([]);
  for (const weightKg of [60, 60.3, 60.6, 60.9]) {
    history.context.clock.advanceTime(7 * millisecondsInDay);
    await addScaleReading(history.context, history.member, { weightKg });
  }
  expect((await readSummary(history)).rate).toEqual({
    direction: 'up',
    changeKg: expect.closeTo(0.3, 1),
  });
});

it('dates a plateau to within a week of its start', async () => {
  const history = await createWeightHistory([...STEADY_LOSS_KG, ...Array(60).fill(78.6)]);
  const plateauStartDay = getLocalDay(history.readings[STEADY_LOSS_KG.length]);
  const { rate } = await readSummary(history);
  expect(Math.abs(rate.sinceDay - plateauStartDay)).toBeLessThanOrEqual(7);
});

it('has no rate for a minor', async () => {
  const history = await createWeightHistory(STEADY_LOSS_KG, { birthDate: '2010-01-01' });
  expect(await readSummary(history)).toMatchObject({ rate: null });
});

it('has no rate 15 days after the last reading', async () => {
  const history = await createWeightHistory(STEADY_LOSS_KG);
  history.context.clock.advanceTime(15 * millisecondsInDay);
  expect(await readSummary(history)).toMatchObject({ rate: null });
});

it('is not changed by a reading from a clock that was a year ahead', async () => {
  const history = await createWeightHistory(STEADY_LOSS_KG);
  const { today } = await readSummary(history);
  const takenAt = history.context.clock.getTime() + 365 * millisecondsInDay;
  await addScaleReading(history.context, history.member, { takenAt, weightKg: 90 });
  expect(await readSummary(history)).toMatchObject({ today, state: { weightKg: 78.6 } });
});

it('forecasts four weeks from today, not from the last reading', async () => {
  const history = await createWeightHistory(STEADY_LOSS_KG);
  history.context.clock.advanceTime(10 * millisecondsInDay);
  const summary = await readSummary(history);
  const forecast = await history.context.database.read((db) => loadForecast(db, summary));
  expect(forecast.day).toBe(summary.state.day + 38);
});

it('neither scans nor sorts a table', async () => {
  const history = await createWeightHistory(Array(15).fill(80));
  const plans = await recordQueryPlans(history.context, () => readSummary(history));
  expect(plans).toEqual(Array(4).fill(expect.not.stringMatching(/SCAN|B-TREE/)));
});
