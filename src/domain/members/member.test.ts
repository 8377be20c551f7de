import { getAgeYears } from './member';
import { parseIsoDate } from '../time/localTime';

it.each([
  ['2009-01-09', '2027-01-08', 17],
  ['2009-01-08', '2027-01-08', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('counts completed years from %s to %s as %i', (birthDate, date, expected) => {
  expect(getAgeYears(birthDate, parseIsoDate(date))).toBe(expected);
});
