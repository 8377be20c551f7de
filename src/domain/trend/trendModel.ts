/** A Kalman filter over daily weights, with a level and a damped slope. The level is the trend weight. */
import type { DailyWeight } from './dailyWeights';
import { clampTo } from '../math/interval';

/** In kg². */
const MEASUREMENT_VARIANCE = 0.25;
const LEVEL_VARIANCE_PER_DAY = 0.08;
/** In (kg a day)². */
const SLOPE_VARIANCE_PER_DAY = 0.00002;
const INITIAL_SLOPE_VARIANCE = 0.0025;
const SLOPE_DECAY_DAYS = 150;
/** Limits the effect of a typing error. */
const MAX_INNOVATION_DEVIATIONS = 2;
const FAST_SMOOTHING_PER_DAY = 0.1;
const SLOW_SMOOTHING_PER_DAY = 0.05;

interface FilterState {
  trendKg: number;
  slopeKgPerDay: number;
  trendVariance: number;
  slopeVariance: number;
  covariance: number;
}

/** Two exponential means of the trend weight, each with the mean age of its values. */
interface MovingMeans {
  fastMeanKg: number;
  fastLagDays: number;
  slowMeanKg: number;
  slowLagDays: number;
}

/** The model after the weight of `day`. It depends on no later weight. */
export interface TrendState extends DailyWeight, FilterState, MovingMeans {}

/** Adds the state after each of `weights`, which are in calendar order and after `initialState`. */
export function addTrendStates<Weight extends DailyWeight>(
  weights: Weight[],
  initialState: TrendState | null = null,
): (Weight & TrendState)[] {
  const states: (Weight & TrendState)[] = [];
  for (const weight of weights) {
    const previous = states.at(-1) ?? initialState;
    const state = previous ? updateState(previous, weight) : createState(weight);
    states.push(Object.assign({}, weight, state));
  }
  return states;
}

/** Returns the expected trend weight `dayCount` days after the day of `state`. */
export function projectWeight({ trendKg, slopeKgPerDay }: TrendState, dayCount: number): number {
  return trendKg + slopeKgPerDay * getDampedDayCount(dayCount);
}

function getDampedDayCount(dayCount: number): number {
  return SLOPE_DECAY_DAYS * (1 - Math.exp(-dayCount / SLOPE_DECAY_DAYS));
}

function createState({ weightKg }: DailyWeight): FilterState & MovingMeans {
  return {
    trendKg: weightKg,
    slopeKgPerDay: 0,
    trendVariance: MEASUREMENT_VARIANCE,
    slopeVariance: INITIAL_SLOPE_VARIANCE,
    covariance: 0,
    fastMeanKg: weightKg,
    fastLagDays: 0,
    slowMeanKg: weightKg,
    slowLagDays: 0,
  };
}

function updateState(state: TrendState, weight: DailyWeight): FilterState & MovingMeans {
  const dayCount = weight.day - state.day;
  const filter = correctFilter(predictFilter(state, dayCount), weight.weightKg);
  return Object.assign(filter, updateMeans(state, filter.trendKg, dayCount));
}

function predictFilter(state: TrendState, dayCount: number): FilterState {
  const { slopeKgPerDay, trendVariance, slopeVariance, covariance } = state;
  const decay = Math.exp(-dayCount / SLOPE_DECAY_DAYS);
  const dampedDayCount = getDampedDayCount(dayCount);
  return {
    trendKg: projectWeight(state, dayCount),
    slopeKgPerDay: decay * slopeKgPerDay,
    trendVariance:
      trendVariance +
      2 * dampedDayCount * covariance +
      dampedDayCount ** 2 * slopeVariance +
      LEVEL_VARIANCE_PER_DAY * dayCount,
    slopeVariance: decay ** 2 * slopeVariance + SLOPE_VARIANCE_PER_DAY * dayCount,
    covariance: decay * (covariance + dampedDayCount * slopeVariance),
  };
}

function correctFilter(prediction: FilterState, weightKg: number): FilterState {
  const { trendKg, slopeKgPerDay, trendVariance, slopeVariance, covariance } = prediction;
  const innovationVariance = trendVariance + MEASUREMENT_VARIANCE;
  const limitKg = MAX_INNOVATION_DEVIATIONS * Math.sqrt(innovationVariance);
  const innovationKg = clampTo(weightKg - trendKg, { min: -limitKg, max: limitKg });
  const trendGain = trendVariance / innovationVariance;
  const slopeGain = covariance / innovationVariance;
  return {
    trendKg: trendKg + trendGain * innovationKg,
    slopeKgPerDay: slopeKgPerDay + slopeGain * innovationKg,
    trendVariance: (1 - trendGain) * trendVariance,
    slopeVariance: slopeVariance - slopeGain * covariance,
    covariance: (1 - trendGain) * covariance,
  };
}

function updateMeans(means: MovingMeans, trendKg: number, dayCount: number): MovingMeans {
  const fastDecay = (1 - FAST_SMOOTHING_PER_DAY) ** dayCount;
  const slowDecay = (1 - SLOW_SMOOTHING_PER_DAY) ** dayCount;
  return {
    fastMeanKg: trendKg + fastDecay * (means.fastMeanKg - trendKg),
    fastLagDays: fastDecay * (means.fastLagDays + dayCount),
    slowMeanKg: trendKg + slowDecay * (means.slowMeanKg - trendKg),
    slowLagDays: slowDecay * (means.slowLagDays + dayCount),
  };
}
