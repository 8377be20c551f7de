import { type Axis, getAxisPosition } from './axis';
import { buildDayAxis } from './dayAxis';
import { listPlottedDays, listPoints, type SeriesId, type Trend } from './trend';
import { buildValueAxis } from './valueAxis';
import type { EpochDay } from '../time/localTime';
import { type MassUnit, toDisplayValue, toStoredValue } from '../units/units';

const MIN_SMOOTHED_DAY_COUNT = 5;
/** More markers than this would overlap on the width of a phone. */
const MAX_MARKER_COUNT = 40;

/**
 * `line`: markers joined by a line. `lineWithBand`: the same, over a band for the smoothed values.
 * `scatter`: small dots along a line for the smoothed values.
 */
export type PlotStyle = 'line' | 'lineWithBand' | 'scatter';

/** Coordinates run from 0 to 1, starting at the bottom left of the plot. */
export interface PlotPoint {
  day: EpochDay;
  x: number;
  y: number;
  smoothedY: number;
}

export interface ChartLayout {
  dayAxis: Axis;
  valueAxis: Axis;
  plottedDays: EpochDay[];
  plotStyle: PlotStyle;
  series: { id: SeriesId; points: PlotPoint[] }[];
  /** Null when the chart has no goal line. */
  goalY: number | null;
}

/** `trend` must have a point. The weight axis includes `targetWeightKg`; other metrics ignore it. */
export function buildChartLayout(
  trend: Trend,
  targetWeightKg: number | null,
  massUnit: MassUnit,
): ChartLayout {
  const { metricKey } = trend;
  const convertValue = (value: number): number => toDisplayValue(metricKey, value, massUnit);
  const hasGoal = metricKey === 'weightKg' && targetWeightKg !== null;
  const values = listPoints(trend).map(({ value }) => value);
  const axisValues = hasGoal ? [...values, targetWeightKg] : values;
  const valueAxis = buildValueAxis(metricKey, axisValues.map(convertValue), massUnit);
  // Smoothed values are positioned in the storage unit: rounding them would draw steps.
  const storedRange = {
    min: toStoredValue(metricKey, valueAxis.min, massUnit),
    max: toStoredValue(metricKey, valueAxis.max, massUnit),
  };
  const dayAxis = buildDayAxis(trend.period);
  const plottedDays = listPlottedDays(trend);

  const series = trend.series.map(({ id, points }) => ({
    id,
    points: points.map(({ day, value, smoothedValue }) => ({
      day,
      x: getAxisPosition(dayAxis, day),
      y: getAxisPosition(valueAxis, convertValue(value)),
      smoothedY: getAxisPosition(storedRange, smoothedValue),
    })),
  }));
  const goalY = hasGoal ? getAxisPosition(valueAxis, convertValue(targetWeightKg)) : null;
  const plotStyle = choosePlotStyle(trend, plottedDays);
  return { dayAxis, valueAxis, plottedDays, plotStyle, series, goalY };
}

function choosePlotStyle({ mode, period }: Trend, plottedDays: EpochDay[]): PlotStyle {
  if (plottedDays.length < MIN_SMOOTHED_DAY_COUNT) return 'line';
  const minSpacingDays = period.dayCount / MAX_MARKER_COUNT;
  const overlappingDays = plottedDays.filter(
    (day, index) => day - (plottedDays[index - 1] ?? -Infinity) < minSpacingDays,
  );
  if (overlappingDays.length > plottedDays.length / 2) return 'scatter';
  return mode === 'daily' ? 'lineWithBand' : 'line';
}
