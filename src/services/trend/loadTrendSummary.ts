import { daysInWeek } from 'date-fns/constants';

import type { Db } from '@/db/database';
import {
  countReadingDays,
  findSteadyStartDay,
  listTrendDays,
  type StoredTrendState,
} from '@/db/trendStateQueries';
import { isMinor, type Member } from '@/domain/members/member';
import { type EpochDay, getLocalDay, type LocalInstant } from '@/domain/time/localTime';
import {
  type DatedForecast,
  FORECAST_HISTORY_DAYS,
  FORECAST_WEEK_COUNT,
  forecastWeight,
} from '@/domain/trend/forecast';
import {
  calculateWeeklyChangeKg,
  getTrendDirection,
  hasEnoughReadingDays,
  RATE_WINDOW_DAYS,
  STEADY_TOLERANCE_KG,
  type WeeklyRate,
} from '@/domain/trend/weeklyRate';

import { loadLatestTrendState } from './trendStates';

export interface TrendSummary {
  /** The phone's day or, after westward travel, the later day of the latest reading. */
  today: EpochDay;
  /** The model after the latest reading. */
  state: StoredTrendState;
  /** Null for a minor, and without enough recent readings. */
  rate: WeeklyRate | null;
}

/** Returns null for a member without a reading. */
export async function loadTrendSummary(
  db: Db,
  member: Pick<Member, 'id' | 'birthDate'>,
  now: LocalInstant,
): Promise<TrendSummary | null> {
  const state = await loadLatestTrendState(db, member.id, now.takenAt);
  if (!state) return null;
  const today = Math.max(getLocalDay(now), state.day);
  return { today, state, rate: isMinor(member, today) ? null : await loadRate(db, state, today) };
}

/** Forecasts four weeks after today. Returns null where `summary` has no rate. */
export async function loadForecast(
  db: Db,
  { today, state, rate }: TrendSummary,
): Promise<DatedForecast | null> {
  if (!rate) return null;
  const historyDays = { min: state.day - FORECAST_HISTORY_DAYS + 1, max: state.day };
  const weights = await listTrendDays(db, state.memberId, historyDays);
  const day = today + FORECAST_WEEK_COUNT * daysInWeek;
  return { day, ...forecastWeight(weights, day - state.day) };
}

async function loadRate(
  db: Db,
  state: StoredTrendState,
  today: EpochDay,
): Promise<WeeklyRate | null> {
  const recentDays = { min: today - RATE_WINDOW_DAYS + 1, max: state.day };
  const readingDays = await countReadingDays(db, state.memberId, recentDays);
  if (!readingDays || !hasEnoughReadingDays(readingDays, today)) return null;

  const changeKg = calculateWeeklyChangeKg(state);
  const direction = getTrendDirection(changeKg);
  if (direction !== 'steady') return { direction, changeKg };
  return { direction, sinceDay: await findSteadyStartDay(db, state, STEADY_TOLERANCE_KG) };
}
