/**
 * Body-composition estimates for the ESF-551; docs/scale.md lists the equations and their errors.
 * `jebb` is from Jebb et al. 2000. The rest is the community's reconstruction of the maker's app,
 * from etekcity_esf551_ble (MIT). After changing an equation, increment `FORMULA_VERSION`.
 */
import { calculateExactBmi } from './bmi';
import type { Formula } from './formula';
import { clampTo, type Interval, isWithin } from '../math/interval';
import { floorTo, roundTo } from '../math/rounding';
import { ADULT_AGE_YEARS, type Sex } from '../members/member';
import {
  type Composition,
  type CompositionKey,
  isValidMetricValue,
  mapCompositionKeys,
} from '../metrics/metrics';

/** Stored with each estimated reading. */
export const FORMULA_VERSION = 1;

export interface Body {
  sex: Sex;
  ageYears: number;
  heightCm: number;
  weightKg: number;
}

export interface CompositionInput extends Body {
  impedanceOhm: number | null;
  /** Defaults to `standard`. */
  formula?: Formula | null;
  /** Points that are added to the formula's body fat. */
  calibrationOffsetPct?: number | null;
}

const IMPEDANCE_RANGE_OHM: Interval = { min: 1, max: 1499 };

const COEFFICIENTS = {
  male: {
    fat: { perAgeYear: 0.103, perBmi: 1.524, offset: -22 },
    athleteFat: { standardDivisor: 3.5, bmiDivisor: 3 },
    jebbFatPerLogHeight: -89.1,
    visceral: { perBmi: 0.8666, perFatPct: 0.0082, perFatKg: 0.026, offset: -14.2692 },
    boneShareOfLeanMass: 0.05,
    waterShareOfMuscle: 0.76,
    skeletalShareOfMuscle: 0.68,
    proteinFatFactor: 1,
    idealFatPct: 16,
    idealWeight: { factor: 0.7, perHeightCm: 1, offset: -80 },
  },
  female: {
    fat: { perAgeYear: 0.097, perBmi: 1.545, offset: -12.7 },
    athleteFat: { standardDivisor: 3, bmiDivisor: 2.4 },
    jebbFatPerLogHeight: -89.1 + 19.6,
    visceral: { perBmi: 0.8895, perFatPct: 0.0943, perFatKg: -0.0534, offset: -16.215 },
    boneShareOfLeanMass: 0.06,
    waterShareOfMuscle: 0.73,
    skeletalShareOfMuscle: 0.62,
    proteinFatFactor: 1.05,
    idealFatPct: 26,
    idealWeight: { factor: 0.45, perHeightCm: 1.37, offset: -110 },
  },
};

/** The formulas' own limits, which differ from the valid ranges of the metrics. */
const LIMITS = {
  fatPct: { min: 5, max: 75 },
  waterPct: { min: 10, max: 80 },
  visceralLevel: { min: 1, max: 30 },
  bmrKcal: { min: 900, max: 2500 },
  minBoneMassKg: 1,
  minProteinPct: 5,
};

const REFERENCE_IMPEDANCE_OHM = 500;
const JEBB_FAT = { perLogWeight: 45.6, perAgeYear: 0.12, perOhm: 0.0494, offset: -156.1 };
const KATCH_MCARDLE = { baseKcal: 370, kcalPerLeanKg: 21.6 };
const IDEAL_BMI = 22;
const MAX_BODY_AGE_PENALTY_YEARS = 8;
/** Each threshold that the average score reaches takes one year off the body age. */
const SCORE_THRESHOLDS = [50, 60, 65, 68, 70, 73, 75, 80, 85, 88, 90, 93, 95, 97, 98, 99];

const FAT_EQUATIONS: Record<Formula, (body: Body, impedanceOhm: number) => number> = {
  standard: calculateStandardFatPct,
  athlete: calculateAthleteFatPct,
  jebb: calculateJebbFatPct,
};

export function isValidImpedance(impedanceOhm: number | null): impedanceOhm is number {
  return impedanceOhm !== null && isWithin(impedanceOhm, IMPEDANCE_RANGE_OHM);
}

/**
 * Returns the nine estimates, or null for a minor or without a valid impedance.
 * An estimate outside its metric's valid range is null.
 */
export function estimateComposition(input: CompositionInput): Composition | null {
  const fatPct = estimateCalibratedFatPct(input);
  if (fatPct === null) return null;
  const estimates = deriveEstimates(input, fatPct);
  return mapCompositionKeys((key) =>
    isValidMetricValue(key, estimates[key], input.weightKg) ? estimates[key] : null,
  );
}

/** Returns only the body fat of `estimateComposition`. */
export function estimateCalibratedFatPct(input: CompositionInput): number | null {
  if (input.ageYears < ADULT_AGE_YEARS || !isValidImpedance(input.impedanceOhm)) return null;
  const fatPct = estimateFatPct(input.formula ?? 'standard', input, input.impedanceOhm);
  return clampTo(roundTo(fatPct + (input.calibrationOffsetPct ?? 0), 1), LIMITS.fatPct);
}

/** Returns the body fat of `formula` without a calibration. */
export function estimateFatPct(formula: Formula, body: Body, impedanceOhm: number): number {
  return clampTo(floorTo(FAT_EQUATIONS[formula](body, impedanceOhm), 1), LIMITS.fatPct);
}

function calculateStandardFatPct(body: Body, impedanceOhm: number): number {
  const { perAgeYear, perBmi, offset } = COEFFICIENTS[body.sex].fat;
  const impedanceTerm = REFERENCE_IMPEDANCE_OHM / impedanceOhm;
  return perAgeYear * body.ageYears + perBmi * calculateFormulaBmi(body) - impedanceTerm + offset;
}

function calculateAthleteFatPct(body: Body, impedanceOhm: number): number {
  const { standardDivisor, bmiDivisor } = COEFFICIENTS[body.sex].athleteFat;
  const standardFatPct = calculateStandardFatPct(body, impedanceOhm);
  return standardFatPct / standardDivisor + calculateFormulaBmi(body) / bmiDivisor;
}

function calculateJebbFatPct(body: Body, impedanceOhm: number): number {
  return (
    COEFFICIENTS[body.sex].jebbFatPerLogHeight * Math.log(body.heightCm / 100) +
    JEBB_FAT.perLogWeight * Math.log(body.weightKg) +
    JEBB_FAT.perAgeYear * body.ageYears +
    JEBB_FAT.perOhm * impedanceOhm +
    JEBB_FAT.offset
  );
}

/** Returns the BMI that the equations use, which has one more decimal than the displayed BMI. */
function calculateFormulaBmi({ weightKg, heightCm }: Body): number {
  return floorTo(calculateExactBmi(weightKg, heightCm), 2);
}

/** Each step uses the rounded and clamped results of the steps before it. */
function deriveEstimates(body: Body, fatPct: number): Record<CompositionKey, number> {
  const { weightKg } = body;
  const coefficients = COEFFICIENTS[body.sex];
  const toPercent = (massKg: number): number => (100 * massKg) / weightKg;

  const bmi = calculateFormulaBmi(body);
  const leanMassKg = roundTo(weightKg * (1 - fatPct / 100), 2);
  const exactBoneKg = Math.max(coefficients.boneShareOfLeanMass * leanMassKg, LIMITS.minBoneMassKg);
  const exactMuscleKg = leanMassKg - exactBoneKg;
  const boneMassKg = roundTo(exactBoneKg, 2);
  const waterKg = coefficients.waterShareOfMuscle * exactMuscleKg;
  const waterPct = clampTo(roundTo(toPercent(waterKg), 1), LIMITS.waterPct);
  const remainingPct =
    100 - coefficients.proteinFatFactor * fatPct - toPercent(boneMassKg) - waterPct;
  const bmrKcal = KATCH_MCARDLE.baseKcal + KATCH_MCARDLE.kcalPerLeanKg * leanMassKg;

  return {
    fatPct,
    visceralLevel: estimateVisceralLevel(body.sex, bmi, fatPct, weightKg - leanMassKg),
    waterPct,
    skeletalMusclePct: roundTo(toPercent(coefficients.skeletalShareOfMuscle * exactMuscleKg), 1),
    muscleMassKg: roundTo(exactMuscleKg, 2),
    boneMassKg,
    proteinPct: Math.max(roundTo(remainingPct, 1), LIMITS.minProteinPct),
    bmrKcal: clampTo(floorTo(bmrKcal, 0), LIMITS.bmrKcal),
    bodyAge: estimateBodyAge(body, bmi, fatPct),
  };
}

function estimateVisceralLevel(sex: Sex, bmi: number, fatPct: number, fatKg: number): number {
  const { perBmi, perFatPct, perFatKg, offset } = COEFFICIENTS[sex].visceral;
  const level = perBmi * bmi + perFatPct * fatPct + perFatKg * fatKg + offset;
  return clampTo(Math.trunc(level), LIMITS.visceralLevel);
}

function estimateBodyAge(body: Body, bmi: number, fatPct: number): number {
  const totalScore = scoreWeight(body) + scoreFat(body.sex, fatPct) + scoreBmi(bmi);
  const averageScore = Math.floor(totalScore / 3);
  const creditYears = SCORE_THRESHOLDS.filter((threshold) => threshold <= averageScore).length;
  return Math.max(body.ageYears + MAX_BODY_AGE_PENALTY_YEARS - creditYears, ADULT_AGE_YEARS);
}

/** Returns 100 at the ideal value and 50 where `deviation` equals `tolerance`. */
function scoreDeviation(deviation: number, tolerance: number): number {
  return Math.trunc(100 - (50 * Math.abs(deviation)) / tolerance);
}

function scoreWeight({ sex, heightCm, weightKg }: Body): number {
  const { factor, perHeightCm, offset } = COEFFICIENTS[sex].idealWeight;
  const idealKg = factor * (perHeightCm * heightCm + offset);
  if (weightKg > 1.3 * idealKg) return 50;
  if (weightKg > 0.7 * idealKg) return scoreDeviation(weightKg - idealKg, 0.3 * idealKg);
  // The reference implementation scores this interval below the next lower one.
  if (weightKg >= 0.5 * idealKg) return 0;
  return 10 * (Math.floor((10 * weightKg) / idealKg) + 1);
}

function scoreFat(sex: Sex, fatPct: number): number {
  const { idealFatPct } = COEFFICIENTS[sex];
  if (fatPct >= 45) return 50;
  const tolerance = fatPct > idealFatPct ? 45 - idealFatPct : idealFatPct - LIMITS.fatPct.min;
  return scoreDeviation(fatPct - idealFatPct, tolerance);
}

function scoreBmi(bmi: number): number {
  if (bmi >= 35) return 50;
  if (bmi >= 15) return Math.trunc(100 - 3.85 * Math.abs(bmi - IDEAL_BMI));
  if (bmi >= 10) return 40;
  return bmi >= 5 ? 30 : 20;
}
