import { getMember, listMembers, updateMemberFields } from '@/db/memberQueries';
import { getKeptStart, type SettledDirection } from '@/domain/goal/goal';

import type { BackgroundService, Dependencies } from '../accountContext';
import { createRetryingTask } from '../retryingTask';
import { hasReadingAtTarget, loadGoal } from './loadGoal';
import { findUnstoredDirection, storeGoalDirection } from './storeGoalDirection';

/** An instant, or the time of saving. */
export type GoalStart = number | 'now';

export interface GoalInput {
  targetWeightKg: number;
  direction: SettledDirection;
  /** Null keeps the start of a goal in the same direction, and starts any other goal now. */
  start: GoalStart | null;
}

/** In the background, it stores the direction of a goal after an upgrade, a download or an import. */
export interface GoalService extends BackgroundService {
  saveGoal(memberId: string, input: GoalInput): Promise<void>;
}

export function createGoalService(
  dependencies: Dependencies<'clock' | 'database' | 'logError' | 'settings'>,
): GoalService {
  const { clock, database, logError, settings } = dependencies;
  const directionTask = createRetryingTask(storeDirections, logError);
  let unsubscribe: (() => void) | undefined;

  async function storeDirections(): Promise<void> {
    // A write would run this task again, so a read first finds the members that need one.
    for (const member of await database.read(listMembers)) {
      if (await database.read((db) => findUnstoredDirection(db, dependencies, member, null))) {
        await database.write('user', async (db) =>
          storeGoalDirection(db, dependencies, await getMember(db, member.id), null),
        );
      }
    }
  }

  return {
    start() {
      unsubscribe = database.subscribe(() => void directionTask.run());
      return directionTask.run();
    },

    async stop() {
      unsubscribe?.();
      directionTask.stop();
    },

    saveGoal: (memberId, { targetWeightKg, direction, start }) =>
      database.write('user', async (db) => {
        const now = clock.getTime();
        const { massUnit } = settings.getState();
        const member = await getMember(db, memberId);
        const goal = await loadGoal(db, member, now, massUnit);
        const goalSetAt = start === 'now' ? now : (start ?? getKeptStart(goal, direction) ?? now);
        const target = { memberId, targetWeightKg, direction, goalSetAt };
        const isStillReached =
          goal?.targetWeightKg === targetWeightKg &&
          goal.direction === direction &&
          (await hasReadingAtTarget(db, target, now, massUnit));
        const goalReachedAt = isStillReached ? member.goalReachedAt : null;
        const fields = { targetWeightKg, goalDirection: direction, goalSetAt, goalReachedAt };
        await updateMemberFields(db, member, fields, now);
      }),
  };
}
