import { clampTo } from '../math/interval';
import type { Member } from '../members/member';
import { getDifferenceGrams } from '../units/units';

/** A target that was typed in pounds is a few grams from the weight with the same display. */
const EQUALITY_TOLERANCE_GRAMS = 50;

/** `maintain`: every weight that could give a direction equals the target. */
export type GoalDirection = 'lose' | 'gain' | 'maintain';

export interface GoalTarget {
  memberId: string;
  targetWeightKg: number;
  goalSetAt: number;
}

export interface DirectedTarget {
  targetWeightKg: number;
  direction: GoalDirection;
}

/** Returns null for a member without a target weight. */
export function getGoalTarget({ id, targetWeightKg, goalSetAt }: Member): GoalTarget | null {
  if (targetWeightKg === null || goalSetAt === null) return null;
  return { memberId: id, targetWeightKg, goalSetAt };
}

/** Returns the direction from the first of `referenceWeightsKg` that differs from the target. */
export function getGoalDirection(
  targetWeightKg: number,
  referenceWeightsKg: number[],
): GoalDirection {
  const weightKg = referenceWeightsKg.find((value) => !isEqualWeight(value, targetWeightKg));
  if (weightKg === undefined) return 'maintain';
  return weightKg > targetWeightKg ? 'lose' : 'gain';
}

/** Returns whether `weightKg` equals the target or is past it. */
export function isAtTarget(
  { targetWeightKg, direction }: DirectedTarget,
  weightKg: number,
): boolean {
  if (isEqualWeight(weightKg, targetWeightKg)) return true;
  return direction === (weightKg > targetWeightKg ? 'gain' : 'lose');
}

/** Returns a whole number from 0 to 100. Only a weight at the target gives 100. */
export function calculateProgressPercent(
  target: DirectedTarget,
  startWeightKg: number,
  currentWeightKg: number,
): number {
  if (isAtTarget(target, currentWeightKg)) return 100;
  // For such a start, the ratio would divide by zero or change its sign.
  if (isAtTarget(target, startWeightKg)) return 0;
  const ratio = (startWeightKg - currentWeightKg) / (startWeightKg - target.targetWeightKg);
  return clampTo(Math.round(100 * ratio), { min: 0, max: 99 });
}

function isEqualWeight(firstKg: number, secondKg: number): boolean {
  return getDifferenceGrams(firstKg, secondKg) < EQUALITY_TOLERANCE_GRAMS;
}
