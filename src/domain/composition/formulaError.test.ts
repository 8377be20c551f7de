import { describeDxaDifference, getDxaDifference, getLikelyDxaRange } from './formulaError';

const MAN = { sex: 'male', birthDate: '1996-06-01', heightCm: 180 };

it.each([
  ['standard', 'male', '0 to 9 points higher for two in three men'],
  ['standard', 'female', '1 to 12 points higher for two in three women'],
  ['jebb', 'male', 'from 4 points lower to 7 higher for two in three men'],
])('describes the error of formula=%s for sex=%s', (formula, sex, expected) => {
  expect(describeDxaDifference(getDxaDifference({ ...MAN, formula, sex }), sex)).toContain(
    expected,
  );
});

it('claims no error for the athlete formula', () => {
  expect(getDxaDifference({ ...MAN, formula: 'athlete' })).toBeNull();
});

it('claims no error after a calibration', () => {
  const calibration = { date: '2027-01-08', fatPct: 22, weightKg: 80, impedanceOhm: 527 };
  expect(getDxaDifference({ ...MAN, calibration })).toBeNull();
});

it('keeps the likely range within possible body fat', () => {
  expect(getLikelyDxaRange(5, { min: -4, max: 7 })).toEqual({ min: 3, max: 12 });
});
