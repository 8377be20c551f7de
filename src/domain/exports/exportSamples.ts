import { roundTo } from '../math/rounding';
import type { ReadingSource, ReadingValues } from '../readings/reading';
import type { LocalInstant } from '../time/localTime';

export const SAMPLE_LABELS = {
  weight: 'Weight',
  bmi: 'BMI',
  bodyFat: 'Body fat',
  leanMass: 'Lean mass',
  boneMass: 'Bone mass',
  waterMass: 'Body water',
  bmr: 'BMR',
};

export type SampleType = keyof typeof SAMPLE_LABELS;

/** One value of a reading, as a health record takes it. */
export interface ExportSample extends LocalInstant {
  type: SampleType;
  /** Masses are in kilograms, `bodyFat` is from 0 to 100 and `bmr` is in kcal per day. */
  value: number;
  source: ReadingSource;
}

/** Returns null if `reading` has no value for `type`. */
export function findExportSample(reading: ReadingValues, type: SampleType): ExportSample | null {
  const { takenAt, utcOffsetMinutes, source } = reading;
  const value = getSampleValues(reading)[type];
  return value === null ? null : { type, value, takenAt, utcOffsetMinutes, source };
}

function getSampleValues(reading: ReadingValues): Record<SampleType, number | null> {
  const { weightKg, fatPct, waterPct } = reading;
  const toMassKg = (percentage: number): number => roundTo((weightKg * percentage) / 100, 2);
  return {
    weight: weightKg,
    bmi: reading.bmi,
    bodyFat: fatPct,
    // Lean mass includes bone, so it is not `muscleMassKg`.
    leanMass: fatPct === null ? null : toMassKg(100 - fatPct),
    boneMass: reading.boneMassKg,
    waterMass: waterPct === null ? null : toMassKg(waterPct),
    bmr: reading.bmrKcal,
  };
}
