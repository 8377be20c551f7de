import type { Db } from '@/db/database';
import { listTrendDays } from '@/db/trendStateQueries';
import { findArrivalDay } from '@/domain/goal/arrival';
import { type Goal, isStarted, type StartedGoal } from '@/domain/goal/goal';
import { getMilestones, type Milestones } from '@/domain/goal/milestones';
import { listMonthlyChanges, type MonthlyChange } from '@/domain/goal/monthlyChanges';
import type { Member } from '@/domain/members/member';
import { type EpochDay, getLocalDay, type LocalInstant } from '@/domain/time/localTime';
import type { DatedForecast } from '@/domain/trend/forecast';
import { buildTrend, createWeightSeries, type Trend } from '@/domain/trend/trend';
import type { MassUnit } from '@/domain/units/units';

import { loadGoal } from './loadGoal';
import { loadForecast, loadTrendSummary } from '../trend/loadTrendSummary';

export interface StartedGoalOverview {
  goal: StartedGoal;
  /** From the start to today. */
  trend: Trend;
  milestones: Milestones;
  monthlyChanges: MonthlyChange[];
  forecast: DatedForecast | null;
  arrivalDay: EpochDay | null;
}

export type GoalOverview = StartedGoalOverview | { goal: Goal; trend: null };

/** Loads what Goal shows. Returns null for a member without a target weight. */
export async function loadGoalOverview(
  db: Db,
  member: Member,
  now: LocalInstant,
  massUnit: MassUnit,
): Promise<GoalOverview | null> {
  const goal = await loadGoal(db, member, now.takenAt, massUnit);
  if (!goal) return null;
  const summary = await loadTrendSummary(db, member, now);
  if (!isStarted(goal) || !summary) return { goal, trend: null };

  const { today, state } = summary;
  const period = { range: 'all', min: getLocalDay(goal.startReading), max: today } as const;
  const days = await listTrendDays(db, member.id, period);
  const forecast = await loadForecast(db, summary);
  const hasArrival = forecast !== null && goal.progressPercent < 100;
  return {
    goal,
    trend: buildTrend({ metricKey: 'weightKg', period, today, series: [createWeightSeries(days)] }),
    milestones: getMilestones(goal, days, massUnit),
    monthlyChanges: listMonthlyChanges(days),
    forecast,
    arrivalDay: hasArrival ? findArrivalDay(goal, state, today, massUnit) : null,
  };
}
