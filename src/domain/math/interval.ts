/** A numeric interval that includes both bounds. */
export interface Interval {
  min: number;
  max: number;
}

export function isWithin(value: number, { min, max }: Interval): boolean {
  return value >= min && value <= max;
}

export function clampTo(value: number, { min, max }: Interval): number {
  return Math.min(Math.max(value, min), max);
}
