import type { Db } from '@/db/database';
import { findRecentReadingBeforeGoal, findStartReading } from '@/db/goalQueries';
import { listDailyWeights } from '@/db/metricSampleQueries';
import { findLatestReading } from '@/db/readingQueries';
import type { Goal } from '@/domain/goal/goal';
import { calculateForecast, type GoalForecast, PACE_DAY_COUNT } from '@/domain/goal/goalForecast';
import {
  calculateProgressPercent,
  getGoalDirection,
  getGoalTarget,
  type GoalTarget,
} from '@/domain/goal/goalProgress';
import { isMinor, type Member } from '@/domain/members/member';
import type { EpochDay } from '@/domain/time/localTime';

/** Returns null for a member without a target weight. */
export async function loadGoal(db: Db, member: Member, today: EpochDay): Promise<Goal | null> {
  const target = getGoalTarget(member);
  if (!target) return null;

  const start = await loadGoalStart(db, target);
  const latestReading = await findLatestReading(db, member.id);
  const progressPercent =
    start.startReading && latestReading
      ? calculateProgressPercent(start, start.startReading.weightKg, latestReading.weightKg)
      : 0;
  const hasForecast = progressPercent < 100 && !isMinor(member, today);
  const forecast = hasForecast ? await loadForecast(db, target, today) : null;
  return { ...target, ...start, latestReading, progressPercent, forecast };
}

export async function loadGoalStart(
  db: Db,
  target: GoalTarget,
): Promise<Pick<Goal, 'targetWeightKg' | 'direction' | 'startReading'>> {
  const { targetWeightKg } = target;
  const previousReading = await findRecentReadingBeforeGoal(db, target);
  const startReading = await findStartReading(db, target);
  const weightsKg = [previousReading, startReading].flatMap((reading) => reading?.weightKg ?? []);
  return { targetWeightKg, direction: getGoalDirection(targetWeightKg, weightsKg), startReading };
}

async function loadForecast(db: Db, target: GoalTarget, today: EpochDay): Promise<GoalForecast> {
  const days = { min: today - PACE_DAY_COUNT + 1, max: today };
  const weights = await listDailyWeights(db, target.memberId, days);
  return calculateForecast(weights, target.targetWeightKg, today);
}
