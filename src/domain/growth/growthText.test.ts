import { describeWeightGrowth, formatPercentile } from './growthText';
import { parseIsoDate } from '../time/localTime';

function describeGrowth(weightsByDate) {
  const samples = Object.entries(weightsByDate).map(([date, weightKg]) => ({
    takenAt: Date.parse(date),
    utcOffsetMinutes: 0,
    weightKg,
  }));
  return describeWeightGrowth(samples, 'kg', parseIsoDate('2027-01-08'));
}

it.each([
  [0.2, 'below', 'Below 5th'],
  [12.4, 'usual', '12th'],
  [21.6, 'usual', '22nd'],
  [93, 'above', '93rd'],
  [95.1, 'above', 'Above 95th'],
])('formats percentile=%s at level=%s as %s', (percentile, level, expected) => {
  expect(formatPercentile({ percentile, level })).toBe(expected);
});

it('compares the weight with the month nearest to half a year ago', () => {
  const weights = { '2026-02-10': 22, '2026-07-20': 23.1, '2026-12-01': 24, '2027-01-08': 24.3 };
  expect(describeGrowth(weights)).toBe('+1.2 kg since July');
});

it('names the year of a month that is a year ago', () => {
  expect(describeGrowth({ '2026-01-20': 22, '2027-01-08': 24.3 })).toBe(
    '+2.3 kg since January 2026',
  );
});

it('describes no growth without an earlier month', () => {
  expect(describeGrowth({ '2027-01-08': 24.3 })).toBeNull();
});
