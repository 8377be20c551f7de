import { isHeightOutdated } from './heightReminder';
import { parseIsoDate } from '../time/localTime';

const CHILD = {
  birthDate: '2019-06-21',
  createdAt: Date.parse('2025-01-01'),
  heightSetAt: null,
  fieldUpdatedAt: {},
};

const isOutdated = (fields) =>
  isHeightOutdated({ ...CHILD, ...fields }, parseIsoDate('2027-01-08'));

it.each([
  ['2026-07-07', true],
  ['2026-07-09', false],
])('for a height set on %s is %s', (date, expected) => {
  expect(isOutdated({ heightSetAt: Date.parse(date) })).toBe(expected);
});

it('uses the edit time of a height that release 1.0 saved', () => {
  expect(isOutdated({ fieldUpdatedAt: { heightCm: Date.parse('2026-12-01') } })).toBe(false);
});

it('uses the creation time of a height that was never edited', () => {
  expect(isOutdated({})).toBe(true);
});

it('never applies to an adult', () => {
  expect(isOutdated({ birthDate: '1987-05-14' })).toBe(false);
});
