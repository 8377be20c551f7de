import type { Interval } from './interval';

export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function calculateMean(values: number[]): number {
  return calculateSum(values) / values.length;
}

/** `values` must not be empty. They may be too many to spread into `Math.min`. */
export function getExtent(values: number[]): Interval {
  return {
    min: values.reduce((min, value) => Math.min(min, value)),
    max: values.reduce((max, value) => Math.max(max, value)),
  };
}
