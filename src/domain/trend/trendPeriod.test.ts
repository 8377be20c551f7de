import { chooseMonth, formatDuration, formatPeriod, getTrendPeriod } from './trendPeriod';
import { parseIsoDate } from '../time/localTime';

const TODAY = parseIsoDate('2027-01-08');
const HISTORY = { min: parseIsoDate('2019-01-03'), max: TODAY };

function formatChoice(choice, history = HISTORY) {
  return formatPeriod(getTrendPeriod(choice, history), TODAY);
}

it.each([
  [7, 'Jan 2 – Jan 8'],
  [30, 'Dec 10 – Jan 8'],
  [90, 'Oct 11 – Jan 8'],
  [365, 'Jan 2026 – Jan 2027'],
  ['all', 'Jan 2019 – Jan 2027'],
])('ends the range %s today', (range, expected) => {
  expect(formatChoice({ range, endDay: null })).toBe(expected);
});

it('shows at least a week of a short history', () => {
  expect(formatChoice({ range: 'all', endDay: null }, { min: TODAY, max: TODAY })).toBe(
    'Jan 2 – Jan 8',
  );
});

it('ends a period on the last day of a chosen month', () => {
  const choice = chooseMonth({ range: 90, endDay: null }, parseIsoDate('2021-02-01'));
  expect(formatChoice(choice)).toBe('Dec 1 – Feb 28, 2021');
});

it('ends the current month today', () => {
  const choice = chooseMonth({ range: 30, endDay: null }, parseIsoDate('2027-01-01'));
  expect(formatChoice(choice)).toBe('Dec 10 – Jan 8');
});

it('leaves the whole history for a chosen month', () => {
  expect(chooseMonth({ range: 'all', endDay: null }, parseIsoDate('2021-03-01')).range).toBe(30);
});

it.each([
  [30, '30 days'],
  [365, '12 months'],
  [2928, '8 years'],
])('describes %d days as %s', (dayCount, expected) => {
  expect(formatDuration({ min: 1, max: dayCount })).toBe(expected);
});
