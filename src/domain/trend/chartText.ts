import { findPoint, SERIES_LABELS, type Trend, type TrendPoint, type TrendSeries } from './trend';
import { formatPeriod } from './trendPeriod';
import { METRICS } from '../metrics/metrics';
import { formatShortDay } from '../time/dateFormat';
import type { EpochDay } from '../time/localTime';
import { formatCount, formatMetric } from '../units/quantity';
import type { MassUnit } from '../units/units';

/** Returns the chart as text for screen readers: each series' point count and its two ends. */
export function describeTrend(trend: Trend, massUnit: MassUnit): string {
  const { today } = trend;

  function describePoint({ day, value }: TrendPoint): string {
    return `${formatMetric(trend.metricKey, value, massUnit)} on ${formatShortDay(day, today)}`;
  }

  function describeSeries({ id, points }: TrendSeries): string {
    const heading = `${SERIES_LABELS[id]}: ${formatCount(points.length, 'point')}`;
    const [first, last] = [points[0], points.at(-1)];
    if (!first || !last) return `${heading}.`;
    if (first === last) return `${heading}, ${describePoint(first)}.`;
    return `${heading}, from ${describePoint(first)} to ${describePoint(last)}.`;
  }

  const title = `${METRICS[trend.metricKey].label}, ${formatPeriod(trend.period, today)}.`;
  return [title, ...trend.series.map(describeSeries)].join(' ');
}

/** Returns "Jan 7, AM 76.4 kg, PM 77.0 kg". */
export function describeDay(
  { metricKey, series, today }: Trend,
  day: EpochDay,
  massUnit: MassUnit,
): string {
  const parts = [formatShortDay(day, today)];
  for (const { id, points } of series) {
    const point = findPoint(points, day);
    if (!point) continue;
    const value = formatMetric(metricKey, point.value, massUnit);
    parts.push(id === 'daily' ? value : `${SERIES_LABELS[id]} ${value}`);
  }
  return parts.join(', ');
}
