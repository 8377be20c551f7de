import { calculateWeightAtBmi } from './bmi';
import { estimateFatPct } from './composition';
import { FORMULAS } from './formula';
import { getBodyProfile, matchReferenceRange } from './referenceRanges';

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

describe('body fat estimated by the scale', () => {
  const WOMAN = { sex: 'female', ageYears: 25, heightCm: 165 };

  function getLabelAtBmi(bmi, formula) {
    const body = { ...WOMAN, weightKg: calculateWeightAtBmi(bmi, WOMAN.heightCm) };
    return getRange('fatPct', estimateFatPct(formula, body, 527), { ...WOMAN, formula }).label;
  }

  it.each(FORMULAS)('is Normal at the lowest healthy BMI with formula=%s', (formula) => {
    expect(getLabelAtBmi(18.5, formula)).toBe('Normal');
  });

  it('is Low below a healthy BMI', () => {
    expect(getLabelAtBmi(18, 'standard')).toBe('Low');
  });

  it('keeps the published bound where that is the lower one', () => {
    const profile = { sex: 'female', ageYears: 99, heightCm: 185, formula: 'jebb' };
    expect(getRange('fatPct', 24, profile)).toMatchObject({ label: 'Normal', min: 24 });
  });

  it.each([
    [{ formula: 'standard', calibrationOffsetPct: null }, 'Normal'],
    [{ formula: 'standard', calibrationOffsetPct: 0 }, 'Low'],
    [{ formula: null, calibrationOffsetPct: null }, 'Low'],
  ])('labels 19 percent in a reading with %j as %s', (method, label) => {
    const reading = {
      takenAt: Date.UTC(2027, 0, 8),
      utcOffsetMinutes: 0,
      heightCm: 165,
      ...method,
    };
    const profile = getBodyProfile({ sex: 'female', birthDate: '2002-01-01' }, reading);
    expect(getRange('fatPct', 19, profile).label).toBe(label);
  });
});
