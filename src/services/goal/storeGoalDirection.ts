import type { Db } from '@/db/database';
import { findWeighInBeforeGoal } from '@/db/goalQueries';
import { getMember, updateMemberFields } from '@/db/memberQueries';
import { isMemberRestored } from '@/db/sync/progressQueries';
import { type GoalDirection, isStarted, type StartedGoal } from '@/domain/goal/goal';
import { getDirectionFrom, suggestDirection } from '@/domain/goal/goalDirection';
import type { Member } from '@/domain/members/member';
import type { WeighIn } from '@/domain/readings/reading';
import { getFieldUpdatedAt } from '@/domain/sync/memberPatch';
import type { MassUnit } from '@/domain/units/units';

import type { Dependencies } from '../accountContext';
import { loadGoal } from './loadGoal';

/**
 * Returns the derived direction of the member's goal if it has yet to be stored. `savedReading` is
 * the reading that this phone has just written, if any.
 */
export async function findUnstoredDirection(
  db: Db,
  { clock, settings }: Dependencies<'clock' | 'settings'>,
  member: Member,
  savedReading: WeighIn | null,
): Promise<GoalDirection | null> {
  if (member.goalDirection === 'lose' || member.goalDirection === 'gain') return null;
  const { massUnit } = settings.getState();
  const goal = await loadGoal(db, member, clock.getTime(), massUnit);
  // Sync downloads a goal before its readings, so those that decide the direction may be missing
  // until the goal has started and the member is restored.
  if (!goal || !isStarted(goal) || !(await isMemberRestored(db, member.id))) return null;

  // Release 1.0 never showed a direction for a goal that `savedReading` starts.
  const startsLegacyGoal =
    member.goalDirection === null && goal.startReading.takenAt === savedReading?.takenAt;
  const direction = startsLegacyGoal ? await loadNewDirection(db, goal, massUnit) : goal.direction;
  return direction === member.goalDirection ? null : direction;
}

/** Stores the result of `findUnstoredDirection`, so that no later reading changes it. */
export async function storeGoalDirection(
  db: Db,
  dependencies: Dependencies<'clock' | 'settings'>,
  member: Member,
  savedReading: WeighIn | null,
): Promise<Member> {
  const goalDirection = await findUnstoredDirection(db, dependencies, member, savedReading);
  if (goalDirection === null) return member;
  // With the goal's own edit time, this loses to any later change of the goal on another phone.
  await updateMemberFields(db, member, { goalDirection }, getFieldUpdatedAt(member, 'goalSetAt'));
  return getMember(db, member.id);
}

/** Returns the direction that `goal` would have if this release had saved its target. */
async function loadNewDirection(
  db: Db,
  goal: StartedGoal,
  massUnit: MassUnit,
): Promise<GoalDirection> {
  const { targetWeightKg, goalSetAt, startReading } = goal;
  return (
    suggestDirection(await findWeighInBeforeGoal(db, goal), targetWeightKg, goalSetAt) ??
    getDirectionFrom(startReading.weightKg, targetWeightKg, massUnit)
  );
}
