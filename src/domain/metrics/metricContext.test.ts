import { getMetricContext } from './metricContext';

const VALUES = { weightKg: 80, skeletalMusclePct: 50, boneMassKg: 3.2, bodyAge: 37 };

it.each([
  ['skeletalMusclePct', 39, '40.0 kg'],
  ['boneMassKg', 39, '4.0% of weight'],
  ['bodyAge', 39, '2 years younger'],
  ['bodyAge', 36, '1 year older'],
  ['bodyAge', null, null],
  ['bodyAge', 17, null],
])('describes %s at ageYears=%s as %j', (key, ageYears, expected) => {
  expect(getMetricContext(key, VALUES, ageYears, 'kg')).toBe(expected);
});
