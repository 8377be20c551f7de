import type { Db } from '@/db/database';
import {
  findCurrentWeighIn,
  findFurthestWeighIn,
  findStartWeighIn,
  findWeighInBeforeGoal,
} from '@/db/goalQueries';
import type { DirectedTarget, Goal, GoalDirection, GoalTarget } from '@/domain/goal/goal';
import {
  getDirectionFrom,
  getLegacyDirection,
  suggestDirection,
} from '@/domain/goal/goalDirection';
import { calculateProgressPercent, getGoalTarget, isAtTarget } from '@/domain/goal/goalProgress';
import type { Member } from '@/domain/members/member';
import type { WeighIn } from '@/domain/readings/reading';
import type { MassUnit } from '@/domain/units/units';

/** Returns null for a member without a target weight. */
export async function loadGoal(
  db: Db,
  member: Member,
  now: number,
  massUnit: MassUnit,
): Promise<Goal | null> {
  const target = getGoalTarget(member);
  if (!target) return null;

  const startReading = await findStartWeighIn(db, target, now);
  const latestReading = await findCurrentWeighIn(db, member.id, now);
  let direction = member.goalDirection ?? (await loadLegacyDirection(db, target, startReading));
  if (direction === 'pending' && startReading) {
    direction = getDirectionFrom(startReading.weightKg, target.targetWeightKg, massUnit);
  }
  const goal = { ...target, direction, startReading, latestReading };
  const progressPercent =
    startReading && latestReading
      ? calculateProgressPercent(goal, startReading.weightKg, latestReading.weightKg, massUnit)
      : 0;
  return { ...goal, progressPercent };
}

/** Returns whether any reading since the start of the goal is at its target. */
export async function hasReadingAtTarget(
  db: Db,
  target: GoalTarget & DirectedTarget,
  now: number,
  massUnit: MassUnit,
): Promise<boolean> {
  const reading = await findFurthestWeighIn(db, target, now);
  return reading !== null && isAtTarget(target, reading.weightKg, massUnit);
}

/** Returns the direction of a goal of release 1.0, which showed one only after the goal had started. */
async function loadLegacyDirection(
  db: Db,
  target: GoalTarget,
  startReading: WeighIn | null,
): Promise<GoalDirection> {
  const { targetWeightKg, goalSetAt } = target;
  const previousReading = await findWeighInBeforeGoal(db, target);
  const direction = startReading
    ? (getLegacyDirection(previousReading, targetWeightKg) ??
      getLegacyDirection(startReading, targetWeightKg))
    : suggestDirection(previousReading, targetWeightKg, goalSetAt);
  return direction ?? 'pending';
}
