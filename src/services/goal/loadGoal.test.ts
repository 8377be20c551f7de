import { millisecondsInDay } from 'date-fns/constants';

import { recordQueryPlans } from '@testing/queryPlans';
import { addManualReading, addScaleReading } from '@testing/testContext';
import { addDailyReadings, createWeightHistory } from '@testing/weightHistory';

import { loadGoal } from './loadGoal';
import { createReadingService } from '../readings/readingService';

const TARGET = { targetWeightKg: 70 };

function readGoal(context, member) {
  return context.database.read((db) => loadGoal(db, member, context.clock.getTime(), 'kg'));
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
  const { takenAt } = await addManualReading(context, member);
  expect(await readGoal(context, withNewGoal(context, member))).toMatchObject({
    startReading: { takenAt },
  });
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
    startReading: { weightKg: 78 },
    progressPercent: 25,
  });
});

it('is complete with a start weight equal to the target', async () => {
  const { context, member } = await createWeightHistory([70], TARGET);
  expect(await readGoal(context, member)).toMatchObject({ progressPercent: 100 });
});

it('ignores a reading from a clock that was a year ahead', async () => {
  const { context, member } = await createWeightHistory([80, 78], TARGET);
  const takenAt = context.clock.getTime() + 365 * millisecondsInDay;
  await addScaleReading(context, member, { takenAt, weightKg: 70 });
  expect(await readGoal(context, member)).toMatchObject({ progressPercent: 20 });
});

describe('a goal of release 1.0', () => {
  it('takes its direction from the last reading of the 30 days before it', async () => {
    const { context, member } = await createWeightHistory([69.5]);
    context.clock.advanceTime(24 * millisecondsInDay);
    const legacyMember = { ...withNewGoal(context, member), goalDirection: null };
    await addDailyReadings(context, member, [73]);
    expect(await readGoal(context, legacyMember)).toMatchObject({ direction: 'gain' });
  });

  it('takes its direction from the start weight after an older reading', async () => {
    const { context, member } = await createWeightHistory([60]);
    context.clock.advanceTime(31 * millisecondsInDay);
    const legacyMember = { ...withNewGoal(context, member), goalDirection: null };
    await addDailyReadings(context, member, [80]);
    expect(await readGoal(context, legacyMember)).toMatchObject({ direction: 'lose' });
  });
});

it('runs two index searches without sorting', async () => {
  const { context, member } = await createWeightHistory([80], TARGET);
  const plans = await recordQueryPlans(context, () => readGoal(context, member));
  const indexSearch = expect.stringMatching(
    /^SEARCH readings USING INDEX readings_by_member_time .*$/,
  );
  expect(plans).toEqual(Array(2).fill(indexSearch));
});
