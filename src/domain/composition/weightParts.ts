import type { MetricValues } from '../metrics/metrics';

/** Percentages have one decimal, so complete parts can miss the weight by this fraction. */
const ROUNDING_TOLERANCE = 0.002;

export interface WeightPart {
  name: 'water' | 'fat' | 'protein' | 'bone' | 'other';
  massKg: number;
}

export interface WeightBreakdown {
  /** Ends with an `other` part when the known parts fall short of the weight. */
  parts: WeightPart[];
  /** True when the known parts add up to more than the weight. */
  exceedsWeight: boolean;
}

/** Splits a weight into its known parts. Returns null if no part is known. */
export function getWeightBreakdown(values: MetricValues): WeightBreakdown | null {
  const { weightKg } = values;
  const toMassKg = (percent: number | null): number => (weightKg * (percent ?? 0)) / 100;
  const allParts: WeightPart[] = [
    { name: 'water', massKg: toMassKg(values.waterPct) },
    { name: 'fat', massKg: toMassKg(values.fatPct) },
    { name: 'protein', massKg: toMassKg(values.proteinPct) },
    { name: 'bone', massKg: values.boneMassKg ?? 0 },
  ];
  const parts = allParts.filter(({ massKg }) => massKg > 0);
  if (parts.length === 0) return null;

  const remainderKg = weightKg - parts.reduce((sum, { massKg }) => sum + massKg, 0);
  const toleranceKg = weightKg * ROUNDING_TOLERANCE;
  if (remainderKg > toleranceKg) parts.push({ name: 'other', massKg: remainderKg });
  return { parts, exceedsWeight: remainderKg < -toleranceKg };
}
