import { parseCalibrationForm } from './calibrationForm';
import { parseIsoDate } from '../time/localTime';

/** The standard formula gives 17.7% for this profile and measurement. */
const OPTIONS = {
  profile: { sex: 'male', birthDate: '1996-06-01', heightCm: 180 },
  measurement: { weightKg: 80, impedanceOhm: 527 },
  today: parseIsoDate('2027-01-08'),
};

function parseForm(values, options) {
  return parseCalibrationForm(
    { date: '2027-01-08', fatPct: '22', ...values },
    { ...OPTIONS, ...options },
  );
}

it('stores the scan with the scale measurement', () => {
  expect(parseForm({ fatPct: '22,4' }).calibration).toEqual({
    date: '2027-01-08',
    fatPct: 22.4,
    weightKg: 80,
    impedanceOhm: 527,
  });
});

it('accepts an offset of exactly 15 points', () => {
  expect(parseForm({ fatPct: '32.7' }).calibration).toMatchObject({ fatPct: 32.7 });
});

it('refuses an offset over 15 points and states it', () => {
  expect(parseForm({ fatPct: '32.8' })).toEqual({
    calibration: null,
    errors: { fatPct: expect.stringContaining('15.1 points') },
  });
});

it('refuses a scan that is more than 15 points lower', () => {
  const measurement = { weightKg: 110, impedanceOhm: 527 };
  expect(parseForm({ fatPct: '10' }, { measurement }).calibration).toBeNull();
});

it('says when no scale reading is near the date', () => {
  expect(parseForm({}, { measurement: null }).errors.date).toMatch(/within 14 days/);
});

it.each([
  [{ fatPct: '' }, { fatPct: 'Enter the body fat from your scan' }],
  [{ fatPct: '80' }, { fatPct: 'Enter 3 to 75%' }],
  [{ date: '2027-01-09' }, { date: 'That date is in the future' }],
  [{ date: '2014-05-31' }, { date: 'The formulas start at age 18, so use a later scan' }],
])('refuses %j', (values, errors) => {
  expect(parseForm(values)).toEqual({ calibration: null, errors });
});
