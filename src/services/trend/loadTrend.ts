import type { Db } from '@/db/database';
import { findSampleDayBefore, listMetricSamples } from '@/db/metricSampleQueries';
import { listNoteMarkers, listPlottedReadings } from '@/db/trendQueries';
import { findFirstTrendDay, listTrendDays } from '@/db/trendStateQueries';
import type { Member } from '@/domain/members/member';
import type { MetricKey } from '@/domain/metrics/metrics';
import { type EpochDay, getLocalDay, type LocalInstant } from '@/domain/time/localTime';
import { type ChartMarker, listMethodMarkers } from '@/domain/trend/chartMarkers';
import type { DatedForecast } from '@/domain/trend/forecast';
import {
  buildTrend,
  createWeightSeries,
  listPoints,
  type PlottedReading,
  splitIntoSeries,
  type Trend,
  type TrendMode,
} from '@/domain/trend/trend';
import { getTrendPeriod, type PeriodChoice } from '@/domain/trend/trendPeriod';
import type { WeeklyRate } from '@/domain/trend/weeklyRate';

import { loadForecast, loadTrendSummary } from './loadTrendSummary';

export interface TrendChoice extends PeriodChoice {
  metricKey: MetricKey;
  mode: TrendMode;
}

export interface TrendData {
  trend: Trend;
  /** The readings behind the drawn points, oldest first. */
  readings: PlottedReading[];
  markers: ChartMarker[];
  /** The last day with a value of the metric before the period; null if there is none. */
  earlierDay: EpochDay | null;
  /** Only the Daily weight of a period that ends today has a rate and a forecast. */
  rate: WeeklyRate | null;
  forecast: DatedForecast | null;
}

export async function loadTrend(
  db: Db,
  member: Member,
  choice: TrendChoice,
  now: LocalInstant,
): Promise<TrendData> {
  const { metricKey, mode } = choice;
  // This also refreshes the cached trend states, which the queries below read.
  const summary = await loadTrendSummary(db, member, now);
  const today = summary?.today ?? getLocalDay(now);
  const firstDay = (await findFirstTrendDay(db, member.id)) ?? today;
  const period = getTrendPeriod(choice, { min: firstDay, max: today });

  const hasTrendWeight = metricKey === 'weightKg' && mode === 'daily';
  const series = hasTrendWeight
    ? [createWeightSeries(await listTrendDays(db, member.id, period))]
    : splitIntoSeries(await listMetricSamples(db, member.id, metricKey, period), mode);
  const trend = buildTrend({ metricKey, period, today, series });
  const instants = listPoints(trend)
    .map(({ takenAt }) => takenAt)
    .filter((takenAt) => takenAt !== undefined);
  const readings = await listPlottedReadings(db, member.id, metricKey, instants);
  const notes = await listNoteMarkers(db, member.id, period);

  const isCurrent = summary !== null && hasTrendWeight && period.max === today;
  return {
    trend,
    readings,
    markers: [...listMethodMarkers(member, metricKey, readings), ...notes],
    earlierDay: await findSampleDayBefore(db, member.id, metricKey, period.min),
    rate: isCurrent ? summary.rate : null,
    forecast: isCurrent ? await loadForecast(db, summary) : null,
  };
}
