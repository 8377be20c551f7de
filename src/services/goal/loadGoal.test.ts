import { getLocalDay } from '@/domain/time/localTime';
import { getLocalInstant } from '@/platform/clock';
import { recordQueryPlans } from '@testing/queryPlans';
import { addManualReading, addScaleReading } from '@testing/testContext';
import { addDailyReadings, createWeightHistory, STEADY_LOSS_KG } from '@testing/weightHistory';

import { loadGoal } from './loadGoal';
import { createReadingService } from '../readings/readingService';

const TARGET = { targetWeightKg: 70 };

function readGoal(context, member) {
  const today = getLocalDay(getLocalInstant(context.clock));
  return context.database.read((db) => loadGoal(db, member, today));
}

/** Returns `member` with a goal that is set 30 s from now, in the same minute. */
function withNewGoal(context, member) {
  return { ...member, ...TARGET, goalSetAt: context.clock.getTime() + 30_000 };
}

it('returns null without a target', async () => {
  const { context, member } = await createWeightHistory([80]);
  expect(await readGoal(context, member)).toBeNull();
});

it('measures progress from the first reading after the goal was set', async () => {
  const { context, member } = await createWeightHistory([90]);
  const memberWithGoal = withNewGoal(context, member);
  await addDailyReadings(context, member, [80, 78, 76]);
  expect(await readGoal(context, memberWithGoal)).toMatchObject({ progressPercent: 40 });
});

it('does not start with a scale reading from earlier in the same minute', async () => {
  const { context, member } = await createWeightHistory([80]);
  const goal = await readGoal(context, withNewGoal(context, member));
  expect(goal).toMatchObject({ startReading: null, progressPercent: 0 });
});

it('starts with a manual reading for the same minute', async () => {
  const { context, member } = await createWeightHistory([]);
  const startReading = await addManualReading(context, member);
  expect(await readGoal(context, withNewGoal(context, member))).toMatchObject({ startReading });
});

it('does not start with an unconfirmed reading', async () => {
  const { context, member } = await createWeightHistory([], TARGET);
  await addScaleReading(context, member, { needsConfirmation: true });
  expect(await readGoal(context, member)).toMatchObject({ startReading: null });
});

it('starts from the next reading after the start reading is deleted', async () => {
  const { context, member, readings } = await createWeightHistory([80, 78, 76], TARGET);
  await createReadingService(context).deleteReading(readings[0].id);
  expect(await readGoal(context, member)).toMatchObject({
    startReading: readings[1],
    progressPercent: 25,
  });
});

it('is complete with a start weight equal to the target', async () => {
  const { context, member } = await createWeightHistory([70], TARGET);
  expect(await readGoal(context, member)).toMatchObject({ progressPercent: 100, forecast: null });
});

it('takes the direction from the last reading before the goal', async () => {
  const { context, member } = await createWeightHistory([70.5]);
  const memberWithGoal = withNewGoal(context, member);
  await addDailyReadings(context, member, [69.5]);
  expect(await readGoal(context, memberWithGoal)).toMatchObject({ direction: 'lose' });
});

it('ignores a reading from more than 30 days before the goal for its direction', async () => {
  const { context, member } = await createWeightHistory([80], TARGET);
  await addManualReading(context, member, { takenAt: Date.parse('2021-03-01'), weightKg: 68 });
  expect(await readGoal(context, member)).toMatchObject({ direction: 'lose', progressPercent: 0 });
});

it('forecasts from the last 30 days only', async () => {
  const { context, member } = await createWeightHistory(
    [...STEADY_LOSS_KG, ...Array(30).fill(75)],
    TARGET,
  );
  expect(await readGoal(context, member)).toMatchObject({ forecast: { status: 'steady' } });
});

it('gives a minor no forecast', async () => {
  const profile = { ...TARGET, birthDate: '2010-01-01' };
  const { context, member } = await createWeightHistory(STEADY_LOSS_KG, profile);
  expect(await readGoal(context, member)).toMatchObject({ forecast: null });
});

it('runs four index searches without sorting', async () => {
  const { context, member } = await createWeightHistory([80], TARGET);
  const plans = await recordQueryPlans(context, () => readGoal(context, member));
  const indexSearch = expect.stringMatching(
    /^SEARCH readings USING INDEX readings_by_member_time .*$/,
  );
  expect(plans).toEqual(Array(4).fill(indexSearch));
});
