import type { GoalForecast } from './goalForecast';
import type { DirectedTarget, GoalTarget } from './goalProgress';
import type { Reading } from '../readings/reading';

/** A member's goal, derived from the target and the confirmed readings. */
export interface Goal extends GoalTarget, DirectedTarget {
  /** The earliest reading since the target was set; null until there is one. */
  startReading: Reading | null;
  latestReading: Reading | null;
  progressPercent: number;
  /** Null for a minor and while the weight is at the target. */
  forecast: GoalForecast | null;
}
