import {
  applyPickerDate,
  getManualEntryValues,
  parseManualEntry,
  toPickerDate,
} from './manualEntry';
import { EMPTY_COMPOSITION } from '../metrics/metrics';

const NOW = { takenAt: Date.parse('2027-01-08T07:12:00-05:00'), utcOffsetMinutes: -300 };
const OPTIONS = { massUnit: 'kg', now: NOW, original: null };

function parseValues(values, options = OPTIONS) {
  return parseManualEntry({ ...getManualEntryValues(options), ...values }, options);
}

describe('parseManualEntry', () => {
  const weight = { amount: '65', pounds: '' };

  it('needs only a weight', () => {
    expect(parseValues({ weight }).measurement).toEqual({
      ...NOW,
      weightKg: 65,
      ...EMPTY_COMPOSITION,
    });
  });

  it('requires the weight', () => {
    expect(parseValues({})).toMatchObject({
      measurement: null,
      errors: { weight: 'Enter a weight' },
    });
  });

  it('returns no measurement while an optional field is invalid', () => {
    expect(parseValues({ weight, waterPct: '95' }).measurement).toBeNull();
  });

  it('rejects a future time', () => {
    const instant = { ...NOW, takenAt: NOW.takenAt + 1 };
    expect(parseValues({ weight, instant }).errors.instant).toBe('That time is in the future');
  });

  it('keeps untouched values when a reading is edited in another unit', () => {
    const original = { ...NOW, ...EMPTY_COMPOSITION, weightKg: 76.43, boneMassKg: 3.07 };
    expect(
      parseValues({ fatPct: '20' }, { ...OPTIONS, massUnit: 'st', original }).measurement,
    ).toEqual({ ...original, fatPct: 20 });
  });
});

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
});
