/** The values along a chart's trend line and forecast band, in the storage unit. */
import type { DatedForecast } from './forecast';
import { addSmoothedValues, type DayValue } from './smoothing';
import type { TrendPoint } from './trend';

/** The standard deviation of the smoothing in days, divided by the root of the period's length. */
const READING_SMOOTHING = 0.5;
const TREND_WEIGHT_SMOOTHING = 0.25;
const FORECAST_SEGMENT_COUNT = 12;

/**
 * Returns the line's value at each of `points`. For weight it is the trend weight, without the
 * jitter that the plot is too narrow to show, and ends exactly on the last one.
 */
export function listLineValues(points: TrendPoint[], dayCount: number): DayValue[] {
  const lastTrendKg = points.at(-1)?.trendKg;
  const smoothing = lastTrendKg === undefined ? READING_SMOOTHING : TREND_WEIGHT_SMOOTHING;
  const values = points.map(({ day, value, trendKg }) => ({ day, value: trendKg ?? value }));
  return addSmoothedValues(values, smoothing * Math.sqrt(dayCount)).map(
    ({ day, smoothedValue }, index) => ({
      day,
      value: index === points.length - 1 ? (lastTrendKg ?? smoothedValue) : smoothedValue,
    }),
  );
}

/** Returns the band from `start` towards `forecast`, up to `endDay`. It widens with the root of time. */
export function listForecastValues(
  start: DayValue,
  forecast: DatedForecast,
  endDay: number,
): DatedForecast[] {
  return Array.from({ length: FORECAST_SEGMENT_COUNT + 1 }, (_, index) => {
    // The segments are shortest at the start, where the band curves most.
    const dayCount = (endDay - start.day) * (index / FORECAST_SEGMENT_COUNT) ** 2;
    const ratio = dayCount / (forecast.day - start.day);
    const weightKg = start.value + ratio * (forecast.weightKg - start.value);
    const marginKg = Math.sqrt(ratio) * (forecast.highKg - forecast.weightKg);
    const day = start.day + dayCount;
    return { day, weightKg, lowKg: weightKg - marginKg, highKg: weightKg + marginKg };
  });
}
