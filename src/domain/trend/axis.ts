import type { Interval } from '../math/interval';

export interface AxisTick {
  value: number;
  label: string;
}

export interface Axis extends Interval {
  /** In ascending order. */
  ticks: AxisTick[];
}

/** Returns 0 for the start of the axis and 1 for its end. */
export function getAxisPosition({ min, max }: Interval, value: number): number {
  return (value - min) / (max - min);
}
