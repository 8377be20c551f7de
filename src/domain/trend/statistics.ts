import type { Interval } from '../interval';

/** `values` must not be empty. */
export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** `values` must not be empty. */
export function getExtent(values: number[]): Interval {
  return { min: Math.min(...values), max: Math.max(...values) };
}
