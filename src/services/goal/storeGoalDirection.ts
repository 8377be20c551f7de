import type { Db } from '@/db/database';
import { getMember, updateMemberFields } from '@/db/memberQueries';
import { isMemberRestored } from '@/db/sync/progressQueries';
import type { GoalDirection } from '@/domain/goal/goal';
import type { Member } from '@/domain/members/member';

import type { Dependencies } from '../accountContext';
import { loadGoal } from './loadGoal';

/** Returns the derived direction of the member's goal if it has yet to be stored. */
export async function findUnstoredDirection(
  db: Db,
  { clock, settings }: Dependencies<'clock' | 'settings'>,
  member: Member,
): Promise<GoalDirection | null> {
  if (member.goalDirection === 'lose' || member.goalDirection === 'gain') return null;
  const goal = await loadGoal(db, member, clock.getTime(), settings.getState().massUnit);
  if (!goal || goal.direction === member.goalDirection) return null;
  // An unfinished restore may still bring the readings that decide the direction.
  return (await isMemberRestored(db, member.id)) ? goal.direction : null;
}

/** Stores the derived direction of the member's goal, so that no later reading changes it. */
export async function storeGoalDirection(
  db: Db,
  dependencies: Dependencies<'clock' | 'settings'>,
  member: Member,
): Promise<Member> {
  const goalDirection = await findUnstoredDirection(db, dependencies, member);
  if (goalDirection === null) return member;
  // With the goal's own edit time, this loses to any later change of the goal on another phone.
  const editTime = member.fieldUpdatedAt.goalSetAt ?? member.createdAt;
  await updateMemberFields(db, member, { goalDirection }, editTime);
  return getMember(db, member.id);
}
