import { getMilestones } from './milestones';

function getMilestonesOf(weightsKg, targetWeightKg, massUnit = 'kg') {
  const weights = weightsKg.map((weightKg, day) => ({ day, weightKg }));
  const direction = targetWeightKg < weightsKg[0] ? 'lose' : 'gain';
  const goal = {
    targetWeightKg,
    direction,
    startReading: weights[0],
    latestReading: weights.at(-1),
  };
  return getMilestones(goal, weights, massUnit);
}

it('divides a loss of 33.8 kg into steps of 5 kg', () => {
  expect(getMilestonesOf([108.8, 84], 75).next).toEqual({
    amount: 25,
    remainder: expect.closeTo(0.2),
  });
});

it('dates each milestone by the first reading past it', () => {
  expect(getMilestonesOf([60, 61.2, 60.8, 61.4, 62], 65).reachedDays).toEqual([1, 4]);
});

it('uses round steps in pounds', () => {
  expect(getMilestonesOf([100, 94], 75, 'lb').next.amount).toBe(20);
});

it('has no next step when only the target remains', () => {
  expect(getMilestonesOf([80, 75.5], 75).next).toBeNull();
});
