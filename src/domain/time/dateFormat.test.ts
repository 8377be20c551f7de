import { formatDayAndTime, formatRelativeDay } from './dateFormat';
import { parseIsoDate } from './localTime';

const TODAY = parseIsoDate('2027-01-08');

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2026-12-30', 'Wed, Dec 30'],
  ['2026-01-06', 'Jan 6, 2026'],
])('formats %s as %j', (date, expected) => {
  expect(formatRelativeDay(parseIsoDate(date), TODAY)).toBe(expected);
});

it("shows a reading at its own UTC offset, whatever the phone's time zone", () => {
  const instant = { takenAt: Date.parse('2027-01-05T07:00:00+09:00'), utcOffsetMinutes: 540 };
  expect(formatDayAndTime(instant, TODAY)).toMatch(/^Jan 5, 7:00\sAM$/);
});
