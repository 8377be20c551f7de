import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import type { Db } from '@/db/database';
import { hasReadingSince, insertGoalBanner } from '@/db/goalQueries';
import { getMember, updateMemberFields } from '@/db/memberQueries';
import type { Goal } from '@/domain/goal/goal';
import { isAtTarget } from '@/domain/goal/goalProgress';
import { clampTo, isWithin } from '@/domain/math/interval';
import type { Member } from '@/domain/members/member';
import { getMaxPlausibleTime, type Reading, type ReadingChange } from '@/domain/readings/reading';

import type { Dependencies } from '../accountContext';
import { hasReadingAtTarget, loadGoal } from './loadGoal';
import { storeGoalDirection } from './storeGoalDirection';

type GoalDependencies = Dependencies<'clock' | 'settings'>;

/** Updates the member's goal after `change` was written, and queues the banner if it reached the target. */
export async function updateGoalReached(
  db: Db,
  dependencies: GoalDependencies,
  change: ReadingChange,
): Promise<void> {
  const reachedGoal = await updateGoal(db, dependencies, change);
  if (reachedGoal) await insertGoalBanner(db, reachedGoal);
}

/** Like `updateGoalReached`, without the banner. Returns the goal if `change` reached its target. */
export async function updateGoal(
  db: Db,
  dependencies: GoalDependencies,
  { before, after }: ReadingChange,
): Promise<Goal | null> {
  const reading = after ?? before;
  const isSameWeighIn = before?.weightKg === after?.weightKg && before?.takenAt === after?.takenAt;
  if (!reading || isSameWeighIn) return null;

  const now = dependencies.clock.getTime();
  const { massUnit } = dependencies.settings.getState();
  let member = await getMember(db, reading.memberId);
  if (after) member = await correctFutureStart(db, member, after, now);
  member = await storeGoalDirection(db, dependencies, member, after);
  const goal = await loadGoal(db, member, now, massUnit);
  if (!goal) return null;

  if (member.goalReachedAt !== null) {
    if (before && !(await hasReadingAtTarget(db, goal, now, massUnit))) {
      await updateMemberFields(db, member, { goalReachedAt: null }, now);
    }
    return null;
  }

  if (!after || !goal.startReading) return null;
  const goalTimes = { min: goal.startReading.takenAt, max: getMaxPlausibleTime(now) };
  if (!isWithin(after.takenAt, goalTimes)) return null;
  if (!isAtTarget(goal, after.weightKg, massUnit)) return null;
  await updateMemberFields(db, member, { goalReachedAt: after.takenAt }, now);
  return goal;
}

/** Moves the start of a goal to `reading` if a wrong clock had put it in the future. */
async function correctFutureStart(
  db: Db,
  member: Member,
  reading: Reading,
  now: number,
): Promise<Member> {
  if (member.goalSetAt === null || member.goalSetAt <= getMaxPlausibleTime(now)) return member;
  // With a week of readings after `goalSetAt`, it is `now` that comes from a wrong clock.
  if (await hasReadingSince(db, member.id, member.goalSetAt + millisecondsInWeek)) return member;

  const goalSetAt = clampTo(reading.takenAt, { min: now - millisecondsInDay, max: now });
  await updateMemberFields(db, member, { goalSetAt, goalReachedAt: null }, now);
  return getMember(db, member.id);
}
