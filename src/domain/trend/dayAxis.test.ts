import { buildDayAxis } from './dayAxis';
import { parseIsoDate } from '../time/localTime';

const TODAY = parseIsoDate('2027-01-08');

it.each([
  [7, ['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri']],
  [30, ['Dec 10', 'Dec 25', 'Today']],
  [365, ['Jan 2026', 'Jul', 'Today']],
  [2930, ['2019', '2021', '2023', '2025', '2027']],
])('labels %d days', (dayCount, expectedLabels) => {
  const { ticks } = buildDayAxis({ min: TODAY - dayCount + 1, max: TODAY }, TODAY);
  expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
});
