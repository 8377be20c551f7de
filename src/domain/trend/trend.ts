import type { DailyWeight } from './dailyWeights';
import { getLastSamplePerDay, type MetricSample } from './metricSamples';
import { addSmoothedValues, type DayValue } from './smoothing';
import type { RangeDayCount, TrendPeriod } from './trendPeriod';
import { isWithin } from '../math/interval';
import { calculateMean } from '../math/statistics';
import type { MetricKey } from '../metrics/metrics';
import { type EpochDay, isMorning, type LocalInstant } from '../time/localTime';

export type TrendMode = 'daily' | 'halfDay';
export type SeriesId = 'daily' | 'am' | 'pm';

export const SERIES_LABELS: Record<SeriesId, string> = { daily: 'Daily', am: 'AM', pm: 'PM' };

const MIN_POINT_COUNT = 2;
const SMOOTHING_DEVIATION_DAYS: Record<RangeDayCount, number> = { 7: 1.5, 30: 3, 90: 4, 365: 7 };

/** Values are in the storage unit. */
export interface TrendPoint extends DayValue {
  smoothedValue: number;
  /** Null for a friend's weights, which are shared without their time. */
  instant: LocalInstant | null;
}

export interface TrendSeries {
  id: SeriesId;
  /** At most one a day, in calendar order. */
  points: TrendPoint[];
}

/** One metric's samples in one period, oldest first. */
export interface TrendSamples {
  metricKey: MetricKey;
  period: TrendPeriod;
  samples: MetricSample[];
}

export interface Trend extends Omit<TrendSamples, 'samples'> {
  mode: TrendMode;
  series: TrendSeries[];
}

/** Plots the last sample of each day, or of each half-day. */
export function buildTrend({ metricKey, period, samples }: TrendSamples, mode: TrendMode): Trend {
  const seriesIds: SeriesId[] = mode === 'daily' ? ['daily'] : ['am', 'pm'];
  const series = seriesIds.map((id) => {
    const lastSamples = getLastSamplePerDay(samples.filter((sample) => isInSeries(sample, id)));
    const points = lastSamples.map(({ day, value, ...instant }) => ({ day, value, instant }));
    return buildSeries(id, points, period);
  });
  return { metricKey, period, mode, series };
}

export function buildWeightTrend(weights: DailyWeight[], period: TrendPeriod): Trend {
  const points = weights
    .filter(({ day }) => isWithin(day, period))
    .map(({ day, weightKg }) => ({ day, value: weightKg, instant: null }));
  const series = [buildSeries('daily', points, period)];
  return { metricKey: 'weightKg', period, mode: 'daily', series };
}

/** Returns the points of all series together. */
export function listPoints({ series }: Trend): TrendPoint[] {
  return series.flatMap(({ points }) => points);
}

export function hasEnoughPoints(trend: Trend): boolean {
  return listPoints(trend).length >= MIN_POINT_COUNT;
}

/** Returns the days that have a point in any series, in calendar order. */
export function listPlottedDays(trend: Trend): EpochDay[] {
  return [...new Set(listPoints(trend).map(({ day }) => day))].sort((a, b) => a - b);
}

export function findPoint(points: TrendPoint[], day: EpochDay | null): TrendPoint | undefined {
  return points.find((point) => point.day === day);
}

export function calculateAverage(points: TrendPoint[]): number | null {
  return points.length === 0 ? null : calculateMean(points.map(({ value }) => value));
}

function isInSeries(sample: MetricSample, id: SeriesId): boolean {
  return id === 'daily' || id === (isMorning(sample) ? 'am' : 'pm');
}

function buildSeries(
  id: SeriesId,
  points: Omit<TrendPoint, 'smoothedValue'>[],
  { dayCount }: TrendPeriod,
): TrendSeries {
  return { id, points: addSmoothedValues(points, SMOOTHING_DEVIATION_DAYS[dayCount]) };
}
