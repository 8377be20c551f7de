import { formatPeriod, getTrendPeriod } from './trendPeriod';
import { parseIsoDate } from '../time/localTime';

const TODAY = parseIsoDate('2027-01-08');

it.each([
  [7, 6],
  [30, 29],
  [90, 89],
  [365, 364],
])('makes a range of %i days from today and the previous %i', (dayCount, previousDayCount) => {
  expect(getTrendPeriod(dayCount, TODAY)).toEqual({
    dayCount,
    min: TODAY - previousDayCount,
    max: TODAY,
  });
});

it('ends the previous period on the day before the current one starts', () => {
  expect(getTrendPeriod(7, TODAY, TODAY - 10)).toMatchObject({ min: TODAY - 13, max: TODAY - 7 });
});

it('never returns a future period', () => {
  expect(getTrendPeriod(7, TODAY, TODAY + 3).max).toBe(TODAY);
});

it('formats a recent period without a year', () => {
  expect(formatPeriod(getTrendPeriod(30, TODAY), TODAY)).toBe('Dec 10 – Jan 8');
});

it('adds the year to a distant period', () => {
  expect(formatPeriod(getTrendPeriod(7, TODAY, TODAY - 364), TODAY)).toBe('Jan 3 – Jan 9, 2026');
});
