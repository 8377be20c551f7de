import { getAxisPosition } from './axis';
import { buildValueAxis } from './valueAxis';
import { type Interval, isWithin } from '../math/interval';
import type { MetricKey } from '../metrics/metrics';
import { type MassUnit, toDisplayValue, toStoredValue } from '../units/units';

/** The share of the axis that the readings must still fill when it includes the goal. */
const MIN_READINGS_SHARE = 0.4;
/** The distances of the axis break, and of the axis, from a goal line beyond the break, in points. */
const BREAK_OFFSET = 27;
const AXIS_OFFSET = 36;

/** Values are in the storage unit. */
interface ScaledValues {
  metricKey: MetricKey;
  readingExtent: Interval;
  /** The other values that the axis must enclose. */
  otherValues: number[];
  targetWeightKg: number | null;
}

/** Coordinates are in points from the top of the plot. */
export interface ValueScale {
  getY(storedValue: number): number;
  gridLines: { y: number; label: string }[];
  goalY: number | null;
  /** Null unless the goal is too far from the readings to share their axis. */
  axisBreakY: number | null;
}

/** Maps values to `yRange`, with the highest at the top. */
export function buildValueScale(
  { metricKey, readingExtent, otherValues, targetWeightKg }: ScaledValues,
  yRange: Interval,
  massUnit: MassUnit,
): ValueScale {
  const convertValue = (value: number): number => toDisplayValue(metricKey, value, massUnit);
  const values = [readingExtent.min, readingExtent.max, ...otherValues];

  function createScale(storedValues: number[], { min: top, max: bottom }: Interval): ValueScale {
    const axis = buildValueAxis(metricKey, storedValues.map(convertValue), massUnit);
    // Values are positioned in the storage unit: rounding them would draw steps.
    const storedRange = {
      min: toStoredValue(metricKey, axis.min, massUnit),
      max: toStoredValue(metricKey, axis.max, massUnit),
    };
    const toY = (position: number): number => bottom - position * (bottom - top);
    return {
      getY: (value) => toY(getAxisPosition(storedRange, value)),
      gridLines: axis.ticks.map(({ value, label }) => ({
        y: toY(getAxisPosition(axis, value)),
        label,
      })),
      goalY: null,
      axisBreakY: null,
    };
  }

  const scale = createScale(values, yRange);
  if (targetWeightKg === null) return scale;

  const scaleWithGoal = createScale([...values, targetWeightKg], yRange);
  const { getY } = scaleWithGoal;
  const readingsShare =
    (getY(readingExtent.min) - getY(readingExtent.max)) / (yRange.max - yRange.min);
  if (readingsShare >= MIN_READINGS_SHARE || isWithin(scale.getY(targetWeightKg), yRange)) {
    return { ...scaleWithGoal, goalY: getY(targetWeightKg) };
  }

  const { min: top, max: bottom } = yRange;
  if (targetWeightKg < readingExtent.min) {
    const upperScale = createScale(values, { min: top, max: bottom - AXIS_OFFSET });
    return { ...upperScale, goalY: bottom, axisBreakY: bottom - BREAK_OFFSET };
  }
  const lowerScale = createScale(values, { min: top + AXIS_OFFSET, max: bottom });
  return { ...lowerScale, goalY: top, axisBreakY: top + BREAK_OFFSET };
}
