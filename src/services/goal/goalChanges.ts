import type { Db } from '@/db/database';
import { deleteGoalBanner, insertGoalBanner, listGoalReadingsAt } from '@/db/goalQueries';
import { getMember, updateMemberFields } from '@/db/memberQueries';
import { getGoalTarget, isAtTarget } from '@/domain/goal/goalProgress';
import type { ReadingChange } from '@/domain/readings/reading';

import type { Dependencies } from '../accountContext';
import { loadGoalStart } from './loadGoal';

/** Sets or clears the member's `goalReachedAt`, and its banner, after `change` was written. */
export async function updateGoalReached(
  db: Db,
  { clock }: Dependencies<'clock'>,
  change: ReadingChange,
): Promise<void> {
  const reading = change.after ?? change.before;
  const member = reading && (await getMember(db, reading.memberId));
  const target = member && getGoalTarget(member);
  if (!target) return;
  const isNewReading = change.before === null;
  if (isNewReading && member.goalReachedAt !== null) return;

  // Only the reading that reached the target earlier and the changed reading are candidates.
  const instants = [member.goalReachedAt, change.after?.takenAt].flatMap((value) => value ?? []);
  const candidates = await listGoalReadingsAt(db, target, instants);
  const start = await loadGoalStart(db, target);
  const goalReachedAt =
    candidates.find(({ weightKg }) => isAtTarget(start, weightKg))?.takenAt ?? null;
  if (goalReachedAt === member.goalReachedAt) return;

  await updateMemberFields(db, member, { goalReachedAt }, clock.getTime());
  if (member.goalReachedAt === null) await insertGoalBanner(db, target);
  if (goalReachedAt === null) await deleteGoalBanner(db, member.id);
}
