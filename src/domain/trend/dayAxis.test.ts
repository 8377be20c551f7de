import { buildDayAxis } from './dayAxis';
import { getTrendPeriod } from './trendPeriod';
import { parseIsoDate } from '../time/localTime';

it.each([
  [7, ['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri']],
  [30, ['Dec 12', 'Dec 21', 'Dec 30', 'Jan 8']],
  [90, ['Oct 16', 'Nov 13', 'Dec 11', 'Jan 8']],
  [365, ['Mar', 'May', 'Jul', 'Sep', 'Nov', 'Jan']],
])('labels a period of %i days', (dayCount, expectedLabels) => {
  const { ticks } = buildDayAxis(getTrendPeriod(dayCount, parseIsoDate('2027-01-08')));
  expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
});
