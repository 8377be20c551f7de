import type { Db } from '@/db/database';
import type { Member, MemberFields } from '@/domain/members/member';

type GoalFields = Pick<MemberFields, 'goalSetAt' | 'goalReachedAt' | 'goalDirection'>;

/** Returns the goal of `member`, which is null for a new one, after its target changed. */
export async function getGoalFields(
  db: Db,
  member: Member | null,
  targetWeightKg: number | null,
  now: number,
): Promise<GoalFields> {
  return {
    goalSetAt: targetWeightKg === null ? null : now,
    goalReachedAt: null,
    goalDirection: null,
  };
}
