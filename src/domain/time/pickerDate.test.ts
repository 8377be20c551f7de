import { parseIsoDate } from './localTime';
import { applyPickerDate, getPickerDay, getPickerEndOfDay, toPickerDate } from './pickerDate';

const NOW = { takenAt: Date.parse('2027-01-08T07:12:00-05:00'), utcOffsetMinutes: -300 };

describe('the picker, on a phone in New York', () => {
  const TOKYO_MORNING = { takenAt: Date.parse('2026-12-01T07:00:00+09:00'), utcOffsetMinutes: 540 };

  it('gives a back-dated entry the daylight-saving offset of its own date', () => {
    expect(applyPickerDate(NOW, new Date(2026, 6, 4, 7, 0))).toEqual({
      takenAt: Date.parse('2026-07-04T07:00:00-04:00'),
      utcOffsetMinutes: -240,
    });
  });

  it('shows a reading from Tokyo at its Tokyo time', () => {
    expect(toPickerDate(TOKYO_MORNING)).toEqual(new Date(2026, 11, 1, 7, 0));
  });

  it('keeps an edited reading from Tokyo in Tokyo time', () => {
    expect(applyPickerDate(TOKYO_MORNING, new Date(2026, 11, 1, 8, 30))).toEqual({
      takenAt: Date.parse('2026-12-01T08:30:00+09:00'),
      utcOffsetMinutes: 540,
    });
  });

  it('ends a day at 23:59 on the phone', () => {
    expect(getPickerEndOfDay(parseIsoDate('2027-01-08'))).toEqual(new Date(2027, 0, 8, 23, 59));
  });

  it('reads an evening as the day that the phone shows', () => {
    expect(getPickerDay(new Date(2027, 0, 8, 23, 59))).toBe(parseIsoDate('2027-01-08'));
  });
});
