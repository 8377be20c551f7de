import { addTrendStates } from './trendModel';
import { calculateWeeklyChangeKg, hasEnoughReadingDays } from './weeklyRate';

function getWeeklyChangeKg(dayCount, getWeightKg, dayStep = 1) {
  const days = Array.from({ length: dayCount / dayStep }, (_, index) => index * dayStep);
  const states = addTrendStates(days.map((day) => ({ day, weightKg: getWeightKg(day) })));
  return calculateWeeklyChangeKg(states.at(-1));
}

const getLosingWeightKg = (day) => 100 - (0.5 * day) / 7;

describe('calculateWeeklyChangeKg', () => {
  it.each([
    ['three weeks of daily weights', 21, 1],
    ['half a year of daily weights', 182, 1],
    ['four weekly weights', 28, 7],
  ])('reports a loss of 0.5 kg a week from %s', (_, dayCount, dayStep) => {
    expect(getWeeklyChangeKg(dayCount, getLosingWeightKg, dayStep)).toBeCloseTo(-0.5, 1);
  });

  it('is near zero two months into a plateau', () => {
    expect(getWeeklyChangeKg(262, (day) => getLosingWeightKg(Math.min(day, 200)))).toBeCloseTo(
      0,
      1,
    );
  });

  it('hardly changes after one heavy day', () => {
    const getWeightKg = (day) => getLosingWeightKg(day) + (day === 99 ? 1 : 0);
    expect(getWeeklyChangeKg(100, getWeightKg)).toBeCloseTo(-0.5, 1);
  });

  it('is zero after a single weight', () => {
    expect(getWeeklyChangeKg(1, getLosingWeightKg)).toBe(0);
  });
});

describe('hasEnoughReadingDays', () => {
  const MINIMUM = { dayCount: 4, firstDay: 73, lastDay: 86 };

  it.each([
    ['accepts 4 days, 13 days apart, the last 14 days ago', {}, true],
    ['rejects 3 days', { dayCount: 3 }, false],
    ['rejects a span of 12 days', { firstDay: 74 }, false],
    ['rejects a last reading 15 days ago', { firstDay: 60, lastDay: 85 }, false],
  ])('%s', (_, change, expected) => {
    expect(hasEnoughReadingDays({ ...MINIMUM, ...change }, 100)).toBe(expected);
  });
});
