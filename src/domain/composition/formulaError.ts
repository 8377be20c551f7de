import { getCalibrationOffset, type EstimateProfile } from './calibration';
import type { Formula } from './formula';
import { clampTo, type Interval } from '../math/interval';
import type { Sex } from '../members/member';
import { METRICS } from '../metrics/metrics';

/**
 * DXA body fat minus the estimate, in points, for the middle two thirds of the adults in NHANES
 * 1999–2004. docs/scale.md gives the method. That survey does not represent athletes.
 */
const DXA_DIFFERENCES: Record<Formula, Record<Sex, Interval> | null> = {
  standard: { male: { min: 0, max: 9 }, female: { min: 1, max: 12 } },
  athlete: null,
  jebb: { male: { min: -4, max: 7 }, female: { min: -3, max: 10 } },
};

/** Returns the measured error of the profile's formula; null for `athlete` or after a calibration. */
export function getDxaDifference(profile: EstimateProfile): Interval | null {
  if (getCalibrationOffset(profile) !== null) return null;
  return DXA_DIFFERENCES[profile.formula ?? 'standard']?.[profile.sex] ?? null;
}

/** Returns the whole percentages between which a scan would probably lie for an estimate. */
export function getLikelyDxaRange(fatPct: number, difference: Interval): Interval {
  const addPoints = (points: number): number =>
    clampTo(Math.round(fatPct + points), METRICS.fatPct.validRange);
  return { min: addPoints(difference.min), max: addPoints(difference.max) };
}

export function describeDxaDifference({ min, max }: Interval, sex: Sex): string {
  const points =
    min < 0 ? `from ${-min} points lower to ${max} higher` : `${min} to ${max} points higher`;
  return `In a US survey, a DXA scan read ${points} for two in three ${sex === 'male' ? 'men' : 'women'}.`;
}
