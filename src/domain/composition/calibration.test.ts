import { getCalibrationOffset } from './calibration';
import { FORMULAS } from './formula';
import { calculateScaleValues } from '../readings/reading';

/** The standard formula gives 17.7% for this man and this measurement. */
const CALIBRATION = { date: '2027-01-08', fatPct: 22, weightKg: 80, impedanceOhm: 527 };
const MAN = { sex: 'male', birthDate: '1996-06-01', heightCm: 180, calibration: CALIBRATION };
const MEASUREMENT = {
  takenAt: Date.UTC(2027, 0, 8),
  utcOffsetMinutes: 0,
  weightKg: 80,
  impedanceOhm: 527,
};

it('is the difference between the scan and the formula', () => {
  expect(getCalibrationOffset(MAN)).toBe(4.3);
});

it.each(FORMULAS)('makes formula=%s reproduce the scan', (formula) => {
  expect(calculateScaleValues({ ...MAN, formula }, MEASUREMENT).fatPct).toBe(22);
});

it('is not applied when another formula puts it over 15 points', () => {
  const calibration = { ...CALIBRATION, fatPct: 30 };
  expect(getCalibrationOffset({ ...MAN, calibration, formula: 'athlete' })).toBeNull();
});

it('is recorded in a reading with its formula', () => {
  expect(calculateScaleValues({ ...MAN, formula: 'jebb' }, MEASUREMENT)).toMatchObject({
    formula: 'jebb',
    calibrationOffsetPct: 1.1,
  });
});

it('is not recorded in a reading without estimates', () => {
  expect(calculateScaleValues(MAN, { ...MEASUREMENT, impedanceOhm: null })).toMatchObject({
    formula: null,
    calibrationOffsetPct: null,
  });
});
