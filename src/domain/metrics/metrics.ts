import { type Interval, isWithin } from '../math/interval';

/** The nine metrics that are estimated from impedance or entered by hand. */
export const COMPOSITION_KEYS = [
  'fatPct',
  'visceralLevel',
  'waterPct',
  'skeletalMusclePct',
  'muscleMassKg',
  'boneMassKg',
  'proteinPct',
  'bmrKcal',
  'bodyAge',
] as const;

/** All 11 metrics, in display order. */
export const METRIC_KEYS = ['weightKg', 'bmi', ...COMPOSITION_KEYS] as const;

export type CompositionKey = (typeof COMPOSITION_KEYS)[number];
export type MetricKey = (typeof METRIC_KEYS)[number];
export type Composition = Record<CompositionKey, number | null>;

export interface MetricValues extends Composition {
  weightKg: number;
  bmi: number;
}

export interface Metric {
  label: string;
  /** The storage unit. `kg` values are displayed in the user's mass unit. */
  unit: 'kg' | '%' | 'kcal' | 'yrs' | '';
  /** The number of displayed decimals. */
  precision: 0 | 1;
  validRange: Interval;
}

// prettier-ignore
export const METRICS: Record<MetricKey, Metric> = {
  weightKg:          { label: 'Weight',          unit: 'kg',   precision: 1, validRange: { min: 5,   max: 250 } },
  bmi:               { label: 'BMI',             unit: '',     precision: 1, validRange: { min: 0.9, max: 308.6 } },
  fatPct:            { label: 'Body fat',        unit: '%',    precision: 1, validRange: { min: 3,   max: 75 } },
  visceralLevel:     { label: 'Visceral fat',    unit: '',     precision: 0, validRange: { min: 1,   max: 59 } },
  waterPct:          { label: 'Body water',      unit: '%',    precision: 1, validRange: { min: 20,  max: 80 } },
  skeletalMusclePct: { label: 'Skeletal muscle', unit: '%',    precision: 1, validRange: { min: 5,   max: 80 } },
  muscleMassKg:      { label: 'Muscle mass',     unit: 'kg',   precision: 1, validRange: { min: 1,   max: 250 } },
  boneMassKg:        { label: 'Bone mass',       unit: 'kg',   precision: 1, validRange: { min: 0.1, max: 10 } },
  proteinPct:        { label: 'Protein',         unit: '%',    precision: 1, validRange: { min: 3,   max: 40 } },
  bmrKcal:           { label: 'BMR',             unit: 'kcal', precision: 0, validRange: { min: 300, max: 5000 } },
  bodyAge:           { label: 'Body age',        unit: 'yrs',  precision: 0, validRange: { min: 10,  max: 99 } },
};

/** Returns the valid range of a metric. Muscle mass cannot exceed the reading's `weightKg`. */
export function getValidRange(key: MetricKey, weightKg?: number): Interval {
  const { validRange } = METRICS[key];
  return key === 'muscleMassKg' ? { ...validRange, max: weightKg ?? validRange.max } : validRange;
}

export function isValidMetricValue(key: MetricKey, value: number, weightKg?: number): boolean {
  return isWithin(value, getValidRange(key, weightKg));
}

/** Builds a record that holds `getValue(key)` for each of the nine composition metrics. */
export function mapCompositionKeys<Value>(
  getValue: (key: CompositionKey) => Value,
): Record<CompositionKey, Value> {
  const entries = COMPOSITION_KEYS.map((key) => [key, getValue(key)]);
  return Object.fromEntries(entries) as Record<CompositionKey, Value>;
}

export const EMPTY_COMPOSITION: Composition = mapCompositionKeys(() => null);

export function pickComposition(values: Composition): Composition {
  return mapCompositionKeys((key) => values[key]);
}

export function hasComposition(values: Composition): boolean {
  return COMPOSITION_KEYS.some((key) => values[key] !== null);
}
