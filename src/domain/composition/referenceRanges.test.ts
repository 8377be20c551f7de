import { matchReferenceRange } from './referenceRanges';

const MAN = { sex: 'male', ageYears: 39, heightCm: 178 };

function getRange(key, value, profile) {
  return matchReferenceRange(key, value, { ...MAN, ...profile })?.range;
}

it.each([
  ['bmi', 18.4, 'Low'],
  ['bmi', 18.5, 'Healthy'],
  ['bmi', 25, 'High'],
  ['bmi', 60, 'Very high'],
  ['visceralLevel', 9, 'Normal'],
  ['visceralLevel', 10, 'High'],
  ['visceralLevel', 15, 'Very high'],
  ['waterPct', 65, 'Normal'],
  ['waterPct', 65.1, 'High'],
])('labels %s=%s as %s', (key, value, label) => {
  expect(getRange(key, value).label).toBe(label);
});

it.each([
  [{}, 'High'],
  [{ ageYears: 40 }, 'Normal'],
  [{ sex: 'female' }, 'Low'],
])('labels 20.4 percent fat for the profile %j as %s', (profile, label) => {
  expect(getRange('fatPct', 20.4, profile).label).toBe(label);
});

it('classifies the value as it is displayed', () => {
  expect(getRange('muscleMassKg', 49.36).label).toBe('Normal');
});

it.each([
  ['muscleMassKg', 70],
  ['proteinPct', 23],
  ['waterPct', 70],
])('does not warn about a high %s', (key, value) => {
  expect(getRange(key, value)).toMatchObject({ label: 'High', level: 'normal' });
});

it('has no BMI range for a minor', () => {
  expect(getRange('bmi', 15.8, { ageYears: 17 })).toBeUndefined();
});

it.each(['skeletalMusclePct', 'boneMassKg', 'bmrKcal', 'bodyAge'])('has no range for %s', (key) => {
  expect(getRange(key, 10)).toBeUndefined();
});
