import { getManualEntryValues, parseManualEntry } from './manualEntry';
import { EMPTY_COMPOSITION } from '../metrics/metrics';

const NOW = { takenAt: Date.parse('2027-01-08T07:12:00-05:00'), utcOffsetMinutes: -300 };
const OPTIONS = { massUnit: 'kg', now: NOW, birthDate: '1987-05-14', original: null };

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

  it.each([
    ['1987-05-13T23:59:00-05:00', 'That date is before the birth date'],
    ['1987-05-14T00:00:00-05:00', undefined],
  ])('checks %s against the birth date', (time, expectedError) => {
    const instant = { ...NOW, takenAt: Date.parse(time) };
    expect(parseValues({ weight, instant }).errors.instant).toBe(expectedError);
  });

  it('keeps untouched values when a reading is edited in another unit', () => {
    const original = { ...NOW, ...EMPTY_COMPOSITION, weightKg: 76.43, boneMassKg: 3.07 };
    expect(
      parseValues({ fatPct: '20' }, { ...OPTIONS, massUnit: 'st', original }).measurement,
    ).toEqual({ ...original, fatPct: 20 });
  });
});
