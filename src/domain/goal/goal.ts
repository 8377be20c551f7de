import type { Member } from '../members/member';
import type { WeighIn } from '../readings/reading';

/** `pending`: there is no start weight yet, or it equals the target. */
export type GoalDirection = NonNullable<Member['goalDirection']>;
export type SettledDirection = Exclude<GoalDirection, 'pending'>;

export interface GoalTarget {
  memberId: string;
  targetWeightKg: number;
  goalSetAt: number;
}

export interface DirectedTarget {
  targetWeightKg: number;
  direction: GoalDirection;
}

/** A member's goal, derived from the target and the confirmed readings. */
export interface Goal extends GoalTarget, DirectedTarget {
  /** The earliest reading since `goalSetAt`; null until there is one. */
  startReading: WeighIn | null;
  latestReading: WeighIn | null;
  progressPercent: number;
}

export interface StartedGoal extends Goal {
  startReading: WeighIn;
  latestReading: WeighIn;
}

export function isStarted(goal: Goal): goal is StartedGoal {
  return goal.startReading !== null && goal.latestReading !== null;
}

/** Returns the `goalSetAt` that a new target in `direction` keeps, or null if it starts again. */
export function getKeptStart(goal: Goal | null, direction: GoalDirection | null): number | null {
  return goal?.direction === direction && direction !== 'pending' ? goal.goalSetAt : null;
}
