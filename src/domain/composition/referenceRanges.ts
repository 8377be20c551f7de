/** Adult reference ranges. docs/scale.md names their sources. */
import { calculateWeightAtBmi } from './bmi';
import { estimateFatPct } from './composition';
import type { Formula } from './formula';
import { clampTo } from '../math/interval';
import { roundTo } from '../math/rounding';
import { ADULT_AGE_YEARS, getAgeYears, type Member, type Sex } from '../members/member';
import { type MetricKey, METRICS } from '../metrics/metrics';
import type { ReadingValues } from '../readings/reading';
import { getLocalDay, type LocalInstant } from '../time/localTime';

export interface BodyProfile {
  sex: Sex;
  ageYears: number;
  heightCm: number;
  /** Set only when the body fat is an uncalibrated scale estimate. */
  formula?: Formula | null;
}

export type RangeLevel = 'low' | 'normal' | 'high' | 'veryHigh';

/** Includes `min` and excludes `max`. The outer bounds of a metric's ranges serve only for drawing. */
export interface ReferenceRange {
  label: string;
  level: RangeLevel;
  min: number;
  max: number;
}

export interface RangeMatch {
  ranges: ReferenceRange[];
  range: ReferenceRange;
  /** The value's position inside `range`, from 0 to 1. */
  position: number;
}

type RangeName = Pick<ReferenceRange, 'label' | 'level'>;

const LOW: RangeName = { label: 'Low', level: 'low' };
const NORMAL: RangeName = { label: 'Normal', level: 'normal' };
const HEALTHY: RangeName = { label: 'Healthy', level: 'normal' };
const HIGH: RangeName = { label: 'High', level: 'high' };
const VERY_HIGH: RangeName = { label: 'Very high', level: 'veryHigh' };
/** High muscle, protein or water is not a warning. */
const HARMLESS_HIGH: RangeName = { label: 'High', level: 'normal' };

const MIN_HEALTHY_BMI = 18.5;
const TYPICAL_IMPEDANCE_OHM = 500;

const BMI_BOUNDS = [13, MIN_HEALTHY_BMI, 25, 30, 40];
const VISCERAL_BOUNDS = [1, 10, 15, 30];
const PROTEIN_BOUNDS = [10, 16, 20.1, 26];
const WATER_BOUNDS = { male: [35, 50, 65.1, 80], female: [30, 45, 60.1, 75] };

const FAT_BOUNDS = [
  { minAgeYears: 60, male: [3, 13, 25, 30, 45], female: [12, 24, 36, 42, 57] },
  { minAgeYears: 40, male: [3, 11, 22, 28, 43], female: [11, 23, 34, 40, 55] },
  { minAgeYears: 18, male: [3, 8, 20, 25, 40], female: [10, 21, 33, 39, 54] },
];

const MUSCLE_BOUNDS = {
  male: [
    { minHeightCm: 170, bounds: [39, 49.4, 59.6, 72] },
    { minHeightCm: 160, bounds: [34, 44, 52.6, 64] },
    { minHeightCm: 0, bounds: [29, 38.5, 46.7, 57] },
  ],
  female: [
    { minHeightCm: 160, bounds: [28, 36.5, 42.7, 53] },
    { minHeightCm: 150, bounds: [25, 32.9, 37.7, 47] },
    { minHeightCm: 0, bounds: [21, 29.1, 34.9, 44] },
  ],
};

/** Returns the member's age, height and formula at the time of `reading`. */
export function getBodyProfile(
  member: Member,
  reading: LocalInstant & Pick<ReadingValues, 'heightCm' | 'formula' | 'calibrationOffsetPct'>,
): BodyProfile {
  const ageYears = getAgeYears(member.birthDate, getLocalDay(reading));
  const formula = reading.calibrationOffsetPct === null ? reading.formula : null;
  return { sex: member.sex, ageYears, heightCm: reading.heightCm, formula };
}

/** Returns the ranges in ascending order; none for a minor or for a metric without a guideline. */
export function getReferenceRanges(key: MetricKey, profile: BodyProfile): ReferenceRange[] {
  const { sex, ageYears, heightCm } = profile;
  if (ageYears < ADULT_AGE_YEARS) return [];
  switch (key) {
    case 'bmi':
      return buildRanges([LOW, HEALTHY, HIGH, VERY_HIGH], BMI_BOUNDS);
    case 'fatPct':
      return buildRanges([LOW, NORMAL, HIGH, VERY_HIGH], getFatBounds(profile));
    case 'visceralLevel':
      return buildRanges([NORMAL, HIGH, VERY_HIGH], VISCERAL_BOUNDS);
    case 'waterPct':
      return buildRanges([LOW, NORMAL, HARMLESS_HIGH], WATER_BOUNDS[sex]);
    case 'muscleMassKg': {
      const heightGroup = MUSCLE_BOUNDS[sex].find(({ minHeightCm }) => heightCm >= minHeightCm);
      return heightGroup ? buildRanges([LOW, NORMAL, HARMLESS_HIGH], heightGroup.bounds) : [];
    }
    case 'proteinPct':
      return buildRanges([LOW, NORMAL, HARMLESS_HIGH], PROTEIN_BOUNDS);
    default:
      return [];
  }
}

/** Finds the range of `value`, rounded as it is displayed. Returns null if the metric has none. */
export function matchReferenceRange(
  key: MetricKey,
  value: number | null,
  profile: BodyProfile | null,
): RangeMatch | null {
  if (value === null || profile === null) return null;
  const ranges = getReferenceRanges(key, profile);
  const roundedValue = roundTo(value, METRICS[key].precision);
  const range = ranges.find(({ max }) => roundedValue < max) ?? ranges.at(-1);
  if (!range) return null;
  const position = (roundedValue - range.min) / (range.max - range.min);
  return { ranges, range, position: clampTo(position, { min: 0, max: 1 }) };
}

/**
 * The formulas read lower than the methods behind the published bounds, so Normal begins no higher
 * than the formula's own result at the lowest healthy BMI.
 */
function getFatBounds({ sex, ageYears, heightCm, formula }: BodyProfile): number[] {
  const bounds = FAT_BOUNDS.find(({ minAgeYears }) => ageYears >= minAgeYears)?.[sex] ?? [];
  if (!formula) return bounds;
  const body = {
    sex,
    ageYears,
    heightCm,
    weightKg: calculateWeightAtBmi(MIN_HEALTHY_BMI, heightCm),
  };
  const formulaMin = estimateFatPct(formula, body, TYPICAL_IMPEDANCE_OHM);
  const [drawnMin = 0, normalMin = 0, ...upperBounds] = bounds;
  return [Math.min(drawnMin, formulaMin - 1), Math.min(normalMin, formulaMin), ...upperBounds];
}

/** `bounds` has one more entry than `names`. */
function buildRanges(names: RangeName[], bounds: number[]): ReferenceRange[] {
  return names.map((name, index) => {
    const [min = 0, max = 0] = bounds.slice(index);
    return { ...name, min, max };
  });
}
