import { type MetricKey, METRICS } from './metrics';
import { roundTo } from '../math/rounding';
import { type MassUnit, toDisplayValue, toGrams } from '../units/units';

/** Two stored values of one metric. */
export interface ValueChange {
  from: number | null;
  to: number | null;
}

/** Returns the difference of the two displayed values, or null if either value is missing. */
export function calculateDelta(
  key: MetricKey,
  { from, to }: ValueChange,
  massUnit: MassUnit,
): number | null {
  if (from === null || to === null) return null;
  const delta = toDisplayValue(key, to, massUnit) - toDisplayValue(key, from, massUnit);
  return roundTo(delta, METRICS[key].precision);
}

/** Returns whether a weight change ends nearer to `targetWeightKg` than it began. */
export function isTowardsTarget({ from, to }: ValueChange, targetWeightKg: number | null): boolean {
  if (from === null || to === null || targetWeightKg === null) return false;
  return Math.abs(toGrams(to - targetWeightKg)) < Math.abs(toGrams(from - targetWeightKg));
}
