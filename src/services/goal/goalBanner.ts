import type { Database, Db } from '@/db/database';
import { deleteGoalBanner, hasGoalBanner } from '@/db/goalQueries';
import { getGoalTarget } from '@/domain/goal/goalProgress';
import type { Member } from '@/domain/members/member';

/** Returns whether the member's goal was reached on this phone and its banner is not shown yet. */
export async function isGoalBannerDue(db: Db, member: Member): Promise<boolean> {
  const target = getGoalTarget(member);
  return target !== null && member.goalReachedAt !== null && hasGoalBanner(db, target);
}

/** Marks the banner as shown. Returns whether it was due, so that only one caller shows it. */
export function claimGoalBanner(database: Database, member: Member): Promise<boolean> {
  return database.write('local', async (db) => {
    const isDue = await isGoalBannerDue(db, member);
    await deleteGoalBanner(db, member.id);
    return isDue;
  });
}
