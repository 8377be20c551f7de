import { addTrendStates, projectWeight } from './trendModel';

function getLastState(weightsKg, dayStep = 1) {
  return addTrendStates(
    weightsKg.map((weightKg, index) => ({ day: index * dayStep, weightKg })),
  ).at(-1);
}

const STEADY_MONTH_KG = Array(30).fill(80);

it('starts at the first weight', () => {
  expect(getLastState([80]).trendKg).toBe(80);
});

it('moves less than half of the way to one heavy day', () => {
  expect(getLastState([...STEADY_MONTH_KG, 81]).trendKg).toBeCloseTo(80.44, 2);
});

it('absorbs a typing error', () => {
  expect(getLastState([...STEADY_MONTH_KG, 38]).trendKg).toBeGreaterThan(79.3);
});

it('trusts a weight more after a long gap', () => {
  expect(getLastState([80, 74], 365).trendKg).toBeCloseTo(74, 1);
});

it('projects less change in each further month', () => {
  const state = getLastState(STEADY_MONTH_KG.map((weightKg, day) => weightKg - day / 10));
  const firstMonthLossKg = state.trendKg - projectWeight(state, 30);
  const secondMonthLossKg = projectWeight(state, 30) - projectWeight(state, 60);
  expect(secondMonthLossKg / firstMonthLossKg).toBeCloseTo(Math.exp(-30 / 150));
});
