import { millisecondsInMinute } from 'date-fns/constants';
import { and, asc, between, desc, eq, gte, not, type SQL, sql } from 'drizzle-orm';

import type { DirectedTarget, GoalTarget } from '@/domain/goal/goal';
import { MONTH_MS } from '@/domain/readings/comparison';
import type { Reading, WeighIn } from '@/domain/readings/reading';

import type { Db } from './database';
import {
  findEarliestReading,
  hasPlausibleTime,
  isConfirmedReadingOf,
  NEWEST_FIRST,
  OLDEST_FIRST,
} from './readingQueries';
import { goalBanners } from './schema/goalBanners';
import { readings } from './schema/readings';

/** A manual reading has no seconds, so one in the minute of `goalSetAt` counts as after it. */
function isSinceGoal({ goalSetAt }: GoalTarget): SQL {
  const { takenAt, source } = readings;
  const minuteStart = goalSetAt - (goalSetAt % millisecondsInMinute);
  return sql`(${takenAt} >= ${minuteStart} and (${takenAt} >= ${goalSetAt} or ${source} = 'manual'))`;
}

async function findFirstWeighIn(
  db: Db,
  memberId: string,
  filters: SQL[],
  order: SQL[],
): Promise<WeighIn | null> {
  const { takenAt, utcOffsetMinutes, weightKg } = readings;
  const weight = await db
    .select({ takenAt, utcOffsetMinutes, weightKg })
    .from(readings)
    .where(and(isConfirmedReadingOf(memberId), ...filters))
    .orderBy(...order)
    .limit(1)
    .get();
  return weight ?? null;
}

export function findCurrentWeighIn(db: Db, memberId: string, now: number): Promise<WeighIn | null> {
  return findFirstWeighIn(db, memberId, [hasPlausibleTime(now)], NEWEST_FIRST);
}

export function findStartWeighIn(db: Db, target: GoalTarget, now: number): Promise<WeighIn | null> {
  const filters = [isSinceGoal(target), hasPlausibleTime(now)];
  return findFirstWeighIn(db, target.memberId, filters, OLDEST_FIRST);
}

/** Returns the whole reading of `findStartWeighIn`. */
export function findStartReading(db: Db, target: GoalTarget, now: number): Promise<Reading | null> {
  return findEarliestReading(db, target.memberId, and(isSinceGoal(target), hasPlausibleTime(now)));
}

/** Returns the last weight of the 30 days before the goal. */
export function findWeighInBeforeGoal(db: Db, target: GoalTarget): Promise<WeighIn | null> {
  const isRecent = between(readings.takenAt, target.goalSetAt - MONTH_MS, target.goalSetAt);
  return findFirstWeighIn(db, target.memberId, [isRecent, not(isSinceGoal(target))], NEWEST_FIRST);
}

/** Returns the goal's weight that is furthest in its direction, or nearest to the target without one. */
export function findFurthestWeighIn(
  db: Db,
  target: GoalTarget & DirectedTarget,
  now: number,
): Promise<WeighIn | null> {
  const orders = {
    lose: asc(readings.weightKg),
    gain: desc(readings.weightKg),
    pending: sql`abs(${readings.weightKg} - ${target.targetWeightKg})`,
  };
  const filters = [isSinceGoal(target), hasPlausibleTime(now)];
  return findFirstWeighIn(db, target.memberId, filters, [orders[target.direction]]);
}

/** Counts a reading in the future too. */
export async function hasReadingSince(db: Db, memberId: string, instant: number): Promise<boolean> {
  return (await findFirstWeighIn(db, memberId, [gte(readings.takenAt, instant)], [])) !== null;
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
