import type { DirectedTarget, GoalTarget } from './goal';
import { getDirectionFrom } from './goalDirection';
import { clampTo } from '../math/interval';
import type { Member } from '../members/member';
import type { MassUnit } from '../units/units';

/** Returns null for a member without a target weight. */
export function getGoalTarget({ id, targetWeightKg, goalSetAt }: Member): GoalTarget | null {
  if (targetWeightKg === null || goalSetAt === null) return null;
  return { memberId: id, targetWeightKg, goalSetAt };
}

/** Returns whether `weightKg`, as displayed, equals the target or is past it. */
export function isAtTarget(
  { targetWeightKg, direction }: DirectedTarget,
  weightKg: number,
  massUnit: MassUnit,
): boolean {
  const remainingDirection = getDirectionFrom(weightKg, targetWeightKg, massUnit);
  if (remainingDirection === 'pending') return true;
  return direction !== 'pending' && direction !== remainingDirection;
}

/** Returns a whole number from 0 to 100. Only a weight at the target gives 100. */
export function calculateProgressPercent(
  target: DirectedTarget,
  startWeightKg: number,
  currentWeightKg: number,
  massUnit: MassUnit,
): number {
  if (isAtTarget(target, currentWeightKg, massUnit)) return 100;
  // For such a start, the ratio would divide by zero or change its sign.
  if (isAtTarget(target, startWeightKg, massUnit)) return 0;
  const ratio = (startWeightKg - currentWeightKg) / (startWeightKg - target.targetWeightKg);
  return clampTo(Math.round(100 * ratio), { min: 0, max: 99 });
}
