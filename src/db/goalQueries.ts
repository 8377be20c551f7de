import { millisecondsInMinute } from 'date-fns/constants';
import { and, between, eq, gte, inArray, not, or, type SQL, sql } from 'drizzle-orm';

import type { GoalTarget } from '@/domain/goal/goalProgress';
import { MONTH_MS } from '@/domain/readings/comparison';
import type { Reading } from '@/domain/readings/reading';

import type { Db } from './database';
import {
  findEarliestReading,
  findLatestReading,
  isConfirmedReadingOf,
  OLDEST_FIRST,
} from './readingQueries';
import { goalBanners } from './schema/goalBanners';
import { readings } from './schema/readings';

/** A manual reading has no seconds, so one in the minute of `goalSetAt` counts as after it. */
function isSinceGoal({ goalSetAt }: GoalTarget): SQL {
  const minuteStart = goalSetAt - (goalSetAt % millisecondsInMinute);
  const isLaterOrManual = or(gte(readings.takenAt, goalSetAt), eq(readings.source, 'manual'));
  return sql`(${gte(readings.takenAt, minuteStart)} and ${isLaterOrManual})`;
}

export function findStartReading(db: Db, target: GoalTarget): Promise<Reading | null> {
  return findEarliestReading(db, target.memberId, isSinceGoal(target));
}

/** Looks back 30 days. An older weight, such as an imported one, gives no reliable direction. */
export function findRecentReadingBeforeGoal(db: Db, target: GoalTarget): Promise<Reading | null> {
  const isRecent = between(readings.takenAt, target.goalSetAt - MONTH_MS, target.goalSetAt);
  return findLatestReading(db, target.memberId, and(isRecent, not(isSinceGoal(target))));
}

/** Returns the goal's readings whose `takenAt` is one of `instants`, oldest first. */
export function listGoalReadingsAt(
  db: Db,
  target: GoalTarget,
  instants: number[],
): Promise<Pick<Reading, 'takenAt' | 'weightKg'>[]> {
  const isAtInstant = inArray(readings.takenAt, instants);
  return db
    .select({ takenAt: readings.takenAt, weightKg: readings.weightKg })
    .from(readings)
    .where(and(isConfirmedReadingOf(target.memberId), isAtInstant, isSinceGoal(target)))
    .orderBy(...OLDEST_FIRST);
}

export async function insertGoalBanner(db: Db, { memberId, goalSetAt }: GoalTarget): Promise<void> {
  await db
    .insert(goalBanners)
    .values({ memberId, goalSetAt })
    .onConflictDoUpdate({ target: goalBanners.memberId, set: { goalSetAt } });
}

export async function hasGoalBanner(db: Db, { memberId, goalSetAt }: GoalTarget): Promise<boolean> {
  const isOfGoal = and(eq(goalBanners.memberId, memberId), eq(goalBanners.goalSetAt, goalSetAt));
  return (await db.select().from(goalBanners).where(isOfGoal).get()) !== undefined;
}

export async function deleteGoalBanner(db: Db, memberId: string): Promise<void> {
  await db.delete(goalBanners).where(eq(goalBanners.memberId, memberId));
}
