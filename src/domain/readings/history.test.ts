import { findIndexOfDay } from './history';
import { parseIsoDate } from '../time/localTime';

/** A flight from Tokyo to Honolulu: the later reading has the earlier local day. */
const READINGS = [
  { takenAt: Date.parse('2026-12-31T20:00:00-10:00'), utcOffsetMinutes: -600 },
  { takenAt: Date.parse('2027-01-01T05:00:00+09:00'), utcOffsetMinutes: 540 },
  { takenAt: Date.parse('2026-12-20T07:00:00+09:00'), utcOffsetMinutes: 540 },
  { takenAt: Date.parse('2026-12-10T07:00:00+09:00'), utcOffsetMinutes: 540 },
];

describe('findIndexOfDay', () => {
  it("uses each reading's own local day", () => {
    expect(findIndexOfDay(READINGS, parseIsoDate('2026-12-31'))).toBe(0);
    expect(findIndexOfDay(READINGS, parseIsoDate('2027-01-01'))).toBe(1);
  });

  it('takes the nearest earlier reading for a day without one', () => {
    expect(findIndexOfDay(READINGS, parseIsoDate('2026-12-25'))).toBe(2);
  });

  it('takes the oldest reading for a day before all of them', () => {
    expect(findIndexOfDay(READINGS, parseIsoDate('2020-01-01'))).toBe(3);
  });
});
