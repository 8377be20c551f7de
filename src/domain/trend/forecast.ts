import { daysInWeek } from 'date-fns/constants';

import type { DailyWeight } from './dailyWeights';
import { addTrendStates, projectWeight, type TrendState } from './trendModel';
import { calculateMean, calculateSum } from '../math/statistics';
import type { EpochDay } from '../time/localTime';

export const FORECAST_WEEK_COUNT = 4;
export const FORECAST_HISTORY_DAYS = 365;

/** The half-width of an 80% interval, as a multiple of the mean absolute error. */
const INTERVAL_FACTOR = 1.65;
/** The error of a typical person counts as this many of the member's own errors. */
const PRIOR_OBSERVATION_COUNT = 8;
const PRIOR_ERROR_KG_PER_ROOT_DAY = 0.167;
/** A past forecast is compared with the mean trend weight this close to its target day. */
const OUTCOME_RADIUS_DAYS = 3;

/** An expected weight with its 80% interval. */
export interface WeightForecast {
  weightKg: number;
  lowKg: number;
  highKg: number;
}

export interface DatedForecast extends WeightForecast {
  day: EpochDay;
}

/** Forecasts `horizonDays` after the last of `dailyWeights`, which are in calendar order. */
export function forecastWeight(dailyWeights: DailyWeight[], horizonDays: number): WeightForecast {
  const states = addTrendStates(dailyWeights);
  const lastState = states.at(-1);
  if (!lastState) throw new RangeError('dailyWeights must not be empty');

  const errorsKg = listPastErrors(states, horizonDays, lastState.day);
  const priorErrorKg = PRIOR_ERROR_KG_PER_ROOT_DAY * Math.sqrt(horizonDays);
  const meanErrorKg =
    (PRIOR_OBSERVATION_COUNT * priorErrorKg + calculateSum(errorsKg)) /
    (PRIOR_OBSERVATION_COUNT + errorsKg.length);
  const weightKg = projectWeight(lastState, horizonDays);
  const marginKg = INTERVAL_FACTOR * meanErrorKg;
  return { weightKg, lowKg: weightKg - marginKg, highKg: weightKg + marginKg };
}

/** Forecasts once a week from the past `states`, and returns the errors that are known by `lastDay`. */
function listPastErrors(states: TrendState[], horizonDays: number, lastDay: EpochDay): number[] {
  const errorsKg: number[] = [];
  let nextOriginDay = -Infinity;
  for (const origin of states) {
    const targetDay = origin.day + horizonDays;
    if (targetDay > lastDay) break;
    if (origin.day < nextOriginDay) continue;
    nextOriginDay = origin.day + daysInWeek;

    const outcomes = states.filter(({ day }) => Math.abs(day - targetDay) <= OUTCOME_RADIUS_DAYS);
    if (outcomes.length === 0) continue;
    const actualKg = calculateMean(outcomes.map(({ trendKg }) => trendKg));
    errorsKg.push(Math.abs(projectWeight(origin, horizonDays) - actualKg));
  }
  return errorsKg;
}
