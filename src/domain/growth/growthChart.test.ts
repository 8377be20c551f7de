import { buildGrowthChart } from './growthChart';

const BOY = { sex: 'male', birthDate: '2010-01-01' };

function buildChart(...points) {
  const samples = points.map(([ageYears, bmi]) => ({
    takenAt: Date.UTC(2010 + ageYears, 6, 1),
    utcOffsetMinutes: 0,
    bmi,
  }));
  return buildGrowthChart(BOY, samples);
}

it.each([
  [2, { min: 2, max: 7 }],
  [7, { min: 4, max: 9 }],
  [17, { min: 13, max: 18 }],
])('shows five years around ageYears=%s', (ageYears, expected) => {
  expect(buildChart([ageYears, 16]).ageRange).toEqual(expected);
});

it('leaves out samples before the first age', () => {
  expect(buildChart([1, 17], [2, 16.5], [3, 16]).path.map(({ bmi }) => bmi)).toEqual([16.5, 16]);
});

it('starts the curves at the CDC’s values for age 2', () => {
  const firstBmis = Object.values(buildChart([2, 16]).curves).map(([{ bmi }]) => bmi.toFixed(2));
  expect(firstBmis).toEqual(['14.74', '16.58', '18.16', '19.34']);
});

it('extends the axis to a BMI outside the curves', () => {
  expect(buildChart([7, 30]).bmiRange.max).toBe(30);
});
