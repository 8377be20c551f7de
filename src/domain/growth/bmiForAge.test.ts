import { calculateBmiPercentile, getBmiForAge } from './bmiForAge';

const GIRL = { sex: 'female', birthDate: '2018-01-08' };

function getBmiForAgeOn(date, bmi) {
  return getBmiForAge(GIRL, { takenAt: Date.parse(date), utcOffsetMinutes: 0, bmi });
}

it.each([
  ['male', 24, 14.7373, 5],
  ['male', 215.5, 25.5972, 85],
  ['female', 24.5, 16.388, 50],
  ['female', 215.5, 30.2681, 95],
])('matches the CDC for sex=%s, ageMonths=%s and bmi=%s', (sex, ageMonths, bmi, expected) => {
  expect(calculateBmiPercentile({ sex, ageMonths, bmi })).toBeCloseTo(expected, 1);
});

it('interpolates between two rows of the table', () => {
  const bmi = (16.5478 + 16.4944) / 2;
  expect(calculateBmiPercentile({ sex: 'male', ageMonths: 25, bmi })).toBeCloseTo(50, 1);
});

// https://github.com/brodeurlv/fastnfitness/issues/186
it('puts a girl of 9 with a BMI of 16.7 inside the usual range', () => {
  expect(getBmiForAgeOn('2027-01-08', 16.7)).toEqual({
    level: 'usual',
    percentile: expect.closeTo(57.6, 1),
  });
});

it.each([
  [13.7, 'below'],
  [13.8, 'usual'],
  [19, 'usual'],
  [19.2, 'above'],
])('places bmi=%s of a girl of 9 at level=%s', (bmi, level) => {
  expect(getBmiForAgeOn('2027-01-08', bmi).level).toBe(level);
});

it.each([
  ['2020-01-07', false],
  ['2020-01-08', true],
  ['2036-01-07', true],
  ['2036-01-08', false],
])('applies from the 2nd birthday until the 18th: on %s it is %s', (date, isPlaced) => {
  expect(getBmiForAgeOn(date, 17) !== null).toBe(isPlaced);
});
