import { estimateFatPct } from './composition';
import type { Calibration } from './formula';
import { roundTo } from '../math/rounding';
import { getAgeYears, type Member } from '../members/member';
import { parseIsoDate } from '../time/localTime';

/** The largest number of days between a scan and the scale reading that it is compared with. */
export const MAX_CALIBRATION_DISTANCE_DAYS = 14;
export const MAX_CALIBRATION_OFFSET_PCT = 15;

/** What a member's estimates depend on. The defaults are `standard` and no calibration. */
export type EstimateProfile = Pick<Member, 'sex' | 'birthDate' | 'heightCm'> &
  Partial<Pick<Member, 'formula' | 'calibration'>>;

/** Returns the uncalibrated result of the profile's formula, with the age on `date`. */
export function estimateFatPctOnDate(
  { sex, birthDate, heightCm, formula = 'standard' }: EstimateProfile,
  { date, weightKg, impedanceOhm }: Omit<Calibration, 'fatPct'>,
): number {
  const ageYears = getAgeYears(birthDate, parseIsoDate(date));
  return estimateFatPct(formula, { sex, ageYears, heightCm, weightKg }, impedanceOhm);
}

/** Returns the scan's body fat minus the result of the profile's formula for the same body. */
export function calculateScanDifference(
  profile: EstimateProfile,
  calibration: Calibration,
): number {
  return roundTo(calibration.fatPct - estimateFatPctOnDate(profile, calibration), 1);
}

export function isValidCalibrationOffset(offsetPct: number): boolean {
  return Math.abs(offsetPct) <= MAX_CALIBRATION_OFFSET_PCT;
}

/**
 * Returns the points to add to the formula's body fat. It is null without a calibration, and when a
 * later change of formula or profile has moved the difference past the limit.
 */
export function getCalibrationOffset(profile: EstimateProfile): number | null {
  if (!profile.calibration) return null;
  const offsetPct = calculateScanDifference(profile, profile.calibration);
  return isValidCalibrationOffset(offsetPct) ? offsetPct : null;
}
