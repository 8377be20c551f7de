import type { TrendDay } from './dailyWeights';
import { getLastSamplePerDay, type MetricSample } from './metricSamples';
import type { DayValue } from './smoothing';
import { countDays, type TrendPeriod } from './trendPeriod';
import type { Interval } from '../math/interval';
import { calculateMean, getExtent } from '../math/statistics';
import type { MetricKey } from '../metrics/metrics';
import type { ReadingMethod } from '../readings/comparison';
import { type EpochDay, isMorning } from '../time/localTime';

export type TrendMode = 'daily' | 'halfDay';
export type SeriesId = 'daily' | 'am' | 'pm';

export const SERIES_LABELS: Record<SeriesId, string> = { daily: 'Daily', am: 'AM', pm: 'PM' };

const MIN_POINT_COUNT = 2;
/** The limit for the whole history, over all series. */
const MAX_POINT_COUNT = 400;
/** The first, the lowest and the highest point. */
const KEY_POINT_COUNT = 3;

/** Values are in the storage unit. */
export interface TrendPoint extends DayValue {
  /** Absent for a friend's weights, which are shared without their time. */
  takenAt?: number;
  /** Only the Daily series of weight has it. */
  trendKg?: number;
}

export interface TrendSeries {
  id: SeriesId;
  /** At most one a day, in calendar order. */
  points: TrendPoint[];
}

/** The reading behind a point. */
export type PlottedReading = ReadingMethod & { id: string };

/** One metric in one period. */
export interface TrendValues {
  metricKey: MetricKey;
  period: TrendPeriod;
  today: EpochDay;
  /** Daily, or AM and PM. */
  series: TrendSeries[];
}

/** The points to draw. The statistics cover every point of the period, also those not drawn. */
export interface Trend extends TrendValues {
  series: (TrendSeries & { average: number | null })[];
  /** Null without a point. */
  extent: Interval | null;
  /** The mean of PM minus AM on the days that have both; null without such a day. */
  halfDayDelta: number | null;
}

/** Takes the last of `samples`, which are oldest first, on each day or half-day. */
export function splitIntoSeries(samples: MetricSample[], mode: TrendMode): TrendSeries[] {
  if (mode === 'daily') return [{ id: 'daily', points: getLastSamplePerDay(samples) }];
  return [
    { id: 'am', points: getLastSamplePerDay(samples.filter(isMorning)) },
    { id: 'pm', points: getLastSamplePerDay(samples.filter((sample) => !isMorning(sample))) },
  ];
}

export function createWeightSeries(
  days: (Omit<TrendDay, 'takenAt'> & Pick<TrendPoint, 'takenAt'>)[],
): TrendSeries {
  const points = days.map(({ day, weightKg, trendKg, takenAt }) => ({
    day,
    value: weightKg,
    trendKg,
    takenAt,
  }));
  return { id: 'daily', points };
}

export function buildTrend(values: TrendValues): Trend {
  const { period, series } = values;
  const maxPointCount = period.range === 'all' ? MAX_POINT_COUNT / series.length : Infinity;
  const drawnSeries = series.map(({ id, points }) => ({
    id,
    points: downsamplePoints(points, period, maxPointCount),
    average: calculateAverage(listValues(points)),
  }));
  const drawnValues = drawnSeries.flatMap(({ points }) => listValues(points));
  return {
    ...values,
    series: drawnSeries,
    extent: drawnValues.length === 0 ? null : getExtent(drawnValues),
    halfDayDelta: calculateHalfDayDelta(series),
  };
}

/** Returns the points of all series together. */
export function listPoints({ series }: TrendValues): TrendPoint[] {
  return series.flatMap(({ points }) => points);
}

export function hasEnoughPoints(trend: TrendValues): boolean {
  return listPoints(trend).length >= MIN_POINT_COUNT;
}

export function isDaily({ series }: TrendValues): boolean {
  return series.some(({ id }) => id === 'daily');
}

export function findPoint<Point extends { day: EpochDay }>(
  points: Point[],
  day: EpochDay | null,
): Point | undefined {
  return points.find((point) => point.day === day);
}

/** `readings` are oldest first, so the last match is the one that the point shows. */
export function findPlottedReading(
  readings: PlottedReading[],
  point: TrendPoint | undefined,
): PlottedReading | undefined {
  return readings.findLast(({ takenAt }) => takenAt === point?.takenAt);
}

/** Keeps the first, lowest and highest points, and the last point of each equal part of `days`. */
function downsamplePoints(points: TrendPoint[], days: Interval, maxCount: number): TrendPoint[] {
  if (points.length <= maxCount) return points;
  const bucketDayCount = Math.ceil(countDays(days) / (maxCount - KEY_POINT_COUNT));
  const getBucket = ({ day }: TrendPoint): number => Math.floor((days.max - day) / bucketDayCount);
  const values = listValues(points);
  const { min, max } = getExtent(values);
  const keyIndexes = [0, values.indexOf(min), values.indexOf(max)];
  return points.filter((point, index) => {
    const next = points[index + 1];
    return !next || getBucket(next) !== getBucket(point) || keyIndexes.includes(index);
  });
}

function calculateHalfDayDelta([am, pm]: TrendSeries[]): number | null {
  if (!am || !pm) return null;
  const amValueByDay = new Map(am.points.map(({ day, value }) => [day, value]));
  const deltas: number[] = [];
  for (const { day, value } of pm.points) {
    const amValue = amValueByDay.get(day);
    if (amValue !== undefined) deltas.push(value - amValue);
  }
  return calculateAverage(deltas);
}

function listValues(points: TrendPoint[]): number[] {
  return points.map(({ value }) => value);
}

function calculateAverage(values: number[]): number | null {
  return values.length === 0 ? null : calculateMean(values);
}
