/** The values and rules of the calibration form. */
import {
  calculateScanDifference,
  type EstimateProfile,
  isValidCalibrationOffset,
  MAX_CALIBRATION_DISTANCE_DAYS,
  MAX_CALIBRATION_OFFSET_PCT,
} from './calibration';
import type { Calibration } from './formula';
import { ADULT_AGE_YEARS, isMinor } from '../members/member';
import { parseMetricInput } from '../metrics/metricInput';
import { type EpochDay, parseIsoDate } from '../time/localTime';
import { formatNumber } from '../units/quantity';

export interface CalibrationFormValues {
  /** `YYYY-MM-DD`. */
  date: string;
  fatPct: string;
}

export interface CalibrationFormResult {
  /** Null unless both fields are valid. */
  calibration: Calibration | null;
  errors: Partial<Record<keyof CalibrationFormValues, string>>;
}

interface CalibrationFormOptions {
  profile: EstimateProfile;
  /** The scale measurement nearest to the date; null if there is none within 14 days. */
  measurement: { weightKg: number; impedanceOhm: number | null } | null;
  today: EpochDay;
}

export function parseCalibrationForm(
  values: CalibrationFormValues,
  options: CalibrationFormOptions,
): CalibrationFormResult {
  const { profile, measurement } = options;
  const { value: fatPct, error } = parseMetricInput('fatPct', values.fatPct, { massUnit: 'kg' });
  const errors = {
    date: getDateError(parseIsoDate(values.date), options),
    fatPct: fatPct === null ? (error ?? 'Enter the body fat from your scan') : undefined,
  };
  if (errors.date || fatPct === null || !measurement?.impedanceOhm)
    return { calibration: null, errors };

  const { weightKg, impedanceOhm } = measurement;
  const calibration = { date: values.date, fatPct, weightKg, impedanceOhm };
  const offsetPct = calculateScanDifference(profile, calibration);
  if (isValidCalibrationOffset(offsetPct)) return { calibration, errors };
  const reason = `That is ${formatNumber(Math.abs(offsetPct), 1)} points from the scale’s estimate, and more than ${MAX_CALIBRATION_OFFSET_PCT} is too far to correct. Check the number, or save another formula first.`;
  return { calibration: null, errors: { fatPct: reason } };
}

function getDateError(
  day: EpochDay,
  { profile, measurement, today }: CalibrationFormOptions,
): string | undefined {
  if (day > today) return 'That date is in the future';
  if (isMinor(profile, day))
    return `The formulas start at age ${ADULT_AGE_YEARS}, so use a later scan`;
  if (measurement) return undefined;
  return `A scan needs a weigh-in with bare feet within ${MAX_CALIBRATION_DISTANCE_DAYS} days, and this date has none`;
}
