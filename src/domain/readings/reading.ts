import { millisecondsInDay } from 'date-fns/constants';

import { calculateBmi } from '../composition/bmi';
import { type EstimateProfile, getCalibrationOffset } from '../composition/calibration';
import { estimateComposition, FORMULA_VERSION, isValidImpedance } from '../composition/composition';
import type { Formula } from '../composition/formula';
import { getAgeYears, type Member } from '../members/member';
import {
  type Composition,
  EMPTY_COMPOSITION,
  isValidMetricValue,
  METRIC_KEYS,
  type MetricValues,
  pickComposition,
} from '../metrics/metrics';
import type { SyncedRecord } from '../sync/syncState';
import { getLocalDay, type LocalInstant } from '../time/localTime';

export const READING_SOURCES = ['scale', 'manual'] as const;
export type ReadingSource = (typeof READING_SOURCES)[number];

export const IMPORT_SOURCES = ['file', 'appleHealth', 'healthConnect'] as const;
export type ImportSource = (typeof IMPORT_SOURCES)[number];

export const MAX_NOTE_LENGTH = 200;

/** What was measured, for whom and when. */
export interface ReadingValues extends MetricValues, LocalInstant {
  memberId: string;
  source: ReadingSource;
  /** The member's height when the reading was calculated. */
  heightCm: number;
  impedanceOhm: number | null;
  /** The `FORMULA_VERSION` of the estimates; null when the reading has none. */
  formulaVersion: number | null;
  /** The body-fat formula of the estimates; null when the reading has none. */
  formula: Formula | null;
  /** The points that a calibration added to the body fat; null without one. */
  calibrationOffsetPct: number | null;
}

export interface WeighIn extends LocalInstant {
  weightKg: number;
}

/** The fields that a recalculation, an edit of the values or a move keeps. */
export interface ReadingAnnotations {
  note: string | null;
  /** The edit time of `note`, which merges separately from the values; null if it never had one. */
  noteUpdatedAt: number | null;
  /** Null unless the reading was imported. */
  importSource: ImportSource | null;
  /** The time and weight before their first correction, by which an import recognizes the reading. */
  originalWeighIn: WeighIn | null;
}

export const EMPTY_ANNOTATIONS: ReadingAnnotations = {
  note: null,
  noteUpdatedAt: null,
  importSource: null,
  originalWeighIn: null,
};

export interface Reading extends ReadingValues, ReadingAnnotations, SyncedRecord {
  /** True until "Is this {name}?" is answered. Such a reading appears only in History. */
  needsConfirmation: boolean;
}

export interface ScaleMeasurement extends WeighIn {
  impedanceOhm: number | null;
}

export interface ManualMeasurement extends LocalInstant, Composition {
  weightKg: number;
}

export function calculateScaleValues(
  member: EstimateProfile & Pick<Member, 'id'>,
  measurement: ScaleMeasurement,
): ReadingValues {
  const { weightKg, impedanceOhm } = measurement;
  const { sex, heightCm, formula = 'standard' } = member;
  const ageYears = getAgeYears(member.birthDate, getLocalDay(measurement));
  const calibrationOffsetPct = getCalibrationOffset(member);
  const body = { sex, ageYears, heightCm, weightKg };
  const composition = estimateComposition({ ...body, impedanceOhm, formula, calibrationOffsetPct });
  return {
    ...calculateManualValues(member, { ...measurement, ...(composition ?? EMPTY_COMPOSITION) }),
    source: 'scale',
    impedanceOhm: isValidImpedance(impedanceOhm) ? impedanceOhm : null,
    formulaVersion: composition ? FORMULA_VERSION : null,
    formula: composition ? formula : null,
    calibrationOffsetPct: composition ? calibrationOffsetPct : null,
  };
}

export function calculateManualValues(
  member: Pick<Member, 'id' | 'heightCm'>,
  measurement: ManualMeasurement,
): ReadingValues {
  return {
    memberId: member.id,
    source: 'manual',
    takenAt: measurement.takenAt,
    utcOffsetMinutes: measurement.utcOffsetMinutes,
    weightKg: measurement.weightKg,
    bmi: calculateBmi(measurement.weightKg, member.heightCm),
    ...pickComposition(measurement),
    heightCm: member.heightCm,
    impedanceOhm: null,
    formulaVersion: null,
    formula: null,
    calibrationOffsetPct: null,
  };
}

/** Recalculates `reading` for `member`. Time, weight, impedance and hand-entered values stay. */
export function recalculateValues(member: Member, reading: ReadingValues): ReadingValues {
  return reading.source === 'scale'
    ? calculateScaleValues(member, reading)
    : calculateManualValues(member, reading);
}

/** Returns the last `takenAt` that is plausible at `now`. A later one came from a wrong clock. */
export function getMaxPlausibleTime(now: number): number {
  return now + millisecondsInDay;
}

/** Throws if a metric of `values` is outside its valid range. */
export function assertValidMetrics(values: MetricValues): void {
  for (const key of METRIC_KEYS) {
    const value = values[key];
    if (value !== null && !isValidMetricValue(key, value, values.weightKg)) {
      throw new RangeError(`${key}=${value} is outside its valid range`);
    }
  }
}

/** A change to a confirmed reading. `before` is null for a new one, `after` for a removed one. */
export interface ReadingChange {
  before: Reading | null;
  after: Reading | null;
}
