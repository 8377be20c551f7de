import type { Db } from '@/db/database';
import { listMetricSamples } from '@/db/metricSampleQueries';
import {
  findLastTrendState,
  insertTrendStates,
  listTrendDays,
  type StoredTrendState,
} from '@/db/trendStateQueries';
import type { Interval } from '@/domain/math/interval';
import { getMaxPlausibleTime } from '@/domain/readings/reading';
import { ALL_DAYS, type TrendDay } from '@/domain/trend/dailyWeights';
import { getLastSamplePerDay } from '@/domain/trend/metricSamples';
import { addTrendStates } from '@/domain/trend/trendModel';

/** Returns the model after the member's latest reading; null without one. */
export async function loadLatestTrendState(
  db: Db,
  memberId: string,
  now: number,
): Promise<StoredTrendState | null> {
  const lastState = await refreshTrendStates(db, memberId);
  const maxTakenAt = getMaxPlausibleTime(now);
  if (lastState === null || lastState.takenAt <= maxTakenAt) return lastState;
  return findLastTrendState(db, memberId, maxTakenAt);
}

/** Returns the last reading and the trend weight of each of the local `days` that has a reading. */
export async function loadTrendDays(
  db: Db,
  memberId: string,
  days: Interval,
  now: number,
): Promise<TrendDay[]> {
  await refreshTrendStates(db, memberId);
  const maxTakenAt = getMaxPlausibleTime(now);
  return (await listTrendDays(db, memberId, days)).filter(({ takenAt }) => takenAt <= maxTakenAt);
}

/** Caches the states of the days after the last cached one, and returns the last state. */
async function refreshTrendStates(db: Db, memberId: string): Promise<StoredTrendState | null> {
  const lastState = await findLastTrendState(db, memberId);
  const uncachedDays = lastState ? { ...ALL_DAYS, min: lastState.day + 1 } : ALL_DAYS;
  const samples = await listMetricSamples(db, memberId, 'weightKg', uncachedDays);
  const weights = getLastSamplePerDay(samples).map(({ day, takenAt, value }) => ({
    memberId,
    day,
    takenAt,
    weightKg: value,
  }));
  const states = addTrendStates(weights, lastState);
  if (states.length > 0) await insertTrendStates(db, states);
  return states.at(-1) ?? lastState;
}
