import type { Db } from '@/db/database';
import { findCurrentWeighIn } from '@/db/goalQueries';
import { getKeptStart } from '@/domain/goal/goal';
import { getDirectionFrom, suggestDirection } from '@/domain/goal/goalDirection';
import type { Member, MemberFields } from '@/domain/members/member';

import { loadGoal } from './loadGoal';

type GoalFields = Pick<MemberFields, 'goalSetAt' | 'goalReachedAt' | 'goalDirection'>;

/** Returns the goal of `member`, which is null for a new one, for a target saved without a direction. */
export async function getGoalFields(
  db: Db,
  member: Member | null,
  targetWeightKg: number | null,
  now: number,
): Promise<GoalFields> {
  if (targetWeightKg === null) return { goalSetAt: null, goalReachedAt: null, goalDirection: null };

  // The unit decides only whether a start weight counts as equal to the target.
  const goal = member && (await loadGoal(db, member, now, 'kg'));
  const latestReading = member && (await findCurrentWeighIn(db, member.id, now));
  const startDirection = goal?.startReading
    ? getDirectionFrom(goal.startReading.weightKg, targetWeightKg, 'kg')
    : 'pending';
  // A change of direction resets the start, so the previous start weight cannot decide it.
  const fallbackDirection = startDirection === goal?.direction ? startDirection : 'pending';
  const goalDirection = suggestDirection(latestReading, targetWeightKg, now) ?? fallbackDirection;
  return {
    goalSetAt: getKeptStart(goal, goalDirection) ?? now,
    goalReachedAt: null,
    goalDirection,
  };
}
