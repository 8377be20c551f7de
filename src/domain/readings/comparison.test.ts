import { millisecondsInDay } from 'date-fns/constants';

import { selectComparisons } from './comparison';

const LATEST = { takenAt: 1000 * millisecondsInDay };

function compareWith(...ageDays) {
  return selectComparisons(
    LATEST,
    ageDays.map((daysAgo) => ({ daysAgo, takenAt: LATEST.takenAt - daysAgo * millisecondsInDay })),
  );
}

it('returns null without an earlier reading', () => {
  expect(compareWith()).toBeNull();
});

it('selects the previous reading and those nearest to 7 and 30 days before the latest', () => {
  expect(compareWith(40, 28, 8, 5, 1)).toMatchObject({
    previous: { daysAgo: 1 },
    week: { daysAgo: 8 },
    month: { daysAgo: 28 },
  });
});

it('prefers the older reading on a tie', () => {
  expect(compareWith(8, 6).week.daysAgo).toBe(8);
});

it('uses the only earlier reading for every period', () => {
  const reading = { daysAgo: 400 };
  expect(compareWith(400)).toMatchObject({ previous: reading, week: reading, month: reading });
});
