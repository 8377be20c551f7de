import { type Axis, getAxisPosition } from './axis';
import { listForecastValues, listLineValues } from './chartLines';
import type { ChartMarker } from './chartMarkers';
import { buildDayAxis } from './dayAxis';
import type { DatedForecast } from './forecast';
import {
  LABEL_CHARACTER_WIDTH,
  MARKER_HEIGHT,
  type PlacedMarker,
  placeMarkers,
} from './markerLayout';
import type { DayValue } from './smoothing';
import { listPoints, type SeriesId, type TrendValues } from './trend';
import { countDays } from './trendPeriod';
import { buildValueScale, type ValueScale } from './valueScale';
import type { ReferenceRange } from '../composition/referenceRanges';
import { clampTo, type Interval } from '../math/interval';
import { getExtent } from '../math/statistics';
import { formatDay } from '../time/dateFormat';
import type { EpochDay } from '../time/localTime';
import type { MassUnit } from '../units/units';

/** The forecast band's greatest width, and the least that has room for a date, relative to the period. */
const MAX_FORECAST_RATIO = 0.38;
const MIN_DATED_FORECAST_RATIO = 0.3;
const VALUE_LABEL_MARGIN = 14;
const MIN_DAY_LABEL_SPACING = 29;
const MARKER_MARGIN = 6;

/** What a chart draws besides the readings. Only a weight chart may have a target or a forecast. */
export interface ChartAnnotations {
  targetWeightKg?: number | null;
  forecast?: DatedForecast | null;
  referenceRanges?: ReferenceRange[];
  /** In order of priority. */
  markers?: ChartMarker[];
}

/** In points from the top left of the plot. */
export interface PlotPoint {
  day: EpochDay;
  x: number;
  y: number;
}

export interface PlotSeries {
  id: SeriesId;
  points: PlotPoint[];
  /** One for each of `points`. */
  linePoints: PlotPoint[];
}

interface RangeBand extends Pick<ReferenceRange, 'label' | 'level'> {
  top: number;
  bottom: number;
}

export interface ChartLayout extends Omit<ValueScale, 'getY'> {
  /** The value labels take the rest of the chart's width. */
  plotWidth: number;
  plotHeight: number;
  dayLabels: { x: number; label: string }[];
  series: PlotSeries[];
  /** Empty without a forecast. */
  forecastBand: (PlotPoint & { lowY: number; highY: number })[];
  rangeBands: RangeBand[];
  markers: PlacedMarker[];
}

interface ChartSize {
  width: number;
  height: number;
  /** The factor by which the system text size enlarges the labels. */
  labelScale?: number;
}

/** `trend` must have a point. */
export function buildChartLayout(
  trend: TrendValues,
  { targetWeightKg = null, forecast, referenceRanges = [], markers = [] }: ChartAnnotations,
  { width, height, labelScale = 1 }: ChartSize,
  massUnit: MassUnit,
): ChartLayout {
  const { metricKey, period } = trend;
  const series = trend.series.map(({ id, points }) => ({
    id,
    points,
    line: listLineValues(points, countDays(period)),
  }));
  const lineEnd = series[0]?.line.at(-1);
  const endDay = forecast ? getForecastEndDay(period, forecast) : period.max;
  const forecastValues = forecast && lineEnd ? listForecastValues(lineEnd, forecast, endDay) : [];

  const yRange = { min: markers.length > 0 ? MARKER_HEIGHT + MARKER_MARGIN : 0, max: height };
  const readingExtent = getExtent(listPoints(trend).map(({ value }) => value));
  const otherValues = [
    ...series.flatMap(({ line }) => line.map(({ value }) => value)),
    ...forecastValues.flatMap(({ lowKg, highKg }) => [lowKg, highKg]),
  ];
  const values = { metricKey, readingExtent, otherValues, targetWeightKg };
  const { getY, ...scale } = buildValueScale(values, yRange, massUnit);

  const labelLength = Math.max(0, ...scale.gridLines.map(({ label }) => label.length));
  const plotWidth = width - labelLength * LABEL_CHARACTER_WIDTH - VALUE_LABEL_MARGIN;
  const dayAxis = buildExtendedDayAxis(trend, endDay);
  const getX = (day: EpochDay): number => plotWidth * getAxisPosition(dayAxis, day);
  const placeValue = ({ day, value }: DayValue): PlotPoint => ({
    day,
    x: getX(day),
    y: getY(value),
  });

  return {
    ...scale,
    plotWidth,
    plotHeight: height,
    dayLabels: placeDayLabels(dayAxis, getX, labelScale),
    series: series.map(({ id, points, line }) => ({
      id,
      points: points.map(placeValue),
      linePoints: line.map(placeValue),
    })),
    forecastBand: forecastValues.map(({ day, weightKg, lowKg, highKg }) => ({
      ...placeValue({ day, value: weightKg }),
      lowY: getY(lowKg),
      highY: getY(highKg),
    })),
    rangeBands: placeRanges(referenceRanges, getY, yRange),
    markers: placeMarkers(markers, getX, width, labelScale),
  };
}

function getForecastEndDay(period: Interval, forecast: DatedForecast): EpochDay {
  return Math.min(forecast.day, period.max + Math.floor(MAX_FORECAST_RATIO * countDays(period)));
}

function buildExtendedDayAxis({ period, today }: TrendValues, endDay: EpochDay): Axis {
  const { min, max, ticks } = buildDayAxis(period, today);
  const extraDayCount = endDay - period.max;
  const endTick = { value: endDay, label: formatDay(endDay, 'monthDay') };
  const hasEndTick = extraDayCount >= MIN_DATED_FORECAST_RATIO * countDays(period);
  return { min, max: max + extraDayCount, ticks: hasEndTick ? [...ticks, endTick] : ticks };
}

/** Leaves out every other label where they would touch. */
function placeDayLabels(
  { ticks }: Axis,
  getX: (day: EpochDay) => number,
  labelScale: number,
): ChartLayout['dayLabels'] {
  const labels = ticks.map(({ value, label }) => ({ x: getX(value), label }));
  const [first, second] = labels;
  const isCrowded = first && second && second.x - first.x < MIN_DAY_LABEL_SPACING * labelScale;
  return isCrowded ? labels.filter((_, index) => index % 2 === 0) : labels;
}

/** Returns the visible part of each range. The first and the last have no outer bound. */
function placeRanges(
  ranges: ReferenceRange[],
  getY: ValueScale['getY'],
  yRange: Interval,
): RangeBand[] {
  return ranges
    .map(({ label, level, min, max }, index) => ({
      label,
      level,
      top: index === ranges.length - 1 ? yRange.min : clampTo(getY(max), yRange),
      bottom: index === 0 ? yRange.max : clampTo(getY(min), yRange),
    }))
    .filter(({ top, bottom }) => top < bottom);
}
