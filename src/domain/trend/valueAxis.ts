import type { Interval } from '../interval';
import { type MetricKey, METRICS } from '../metrics';
import { formatNumber, splitPounds } from '../quantity';
import { floorTo, roundTo } from '../rounding';
import type { MassUnit } from '../units';
import type { Axis } from './axis';
import { getExtent } from './statistics';

const MAX_TICK_COUNT = 6;
const DECIMAL_STEPS = [0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
/** In pounds. Each divides a stone or is a whole number of stones. */
const STONE_STEPS = [1, 2, 7, 14, 28, 70, 140];
/** Covers the widest valid range, that of BMR. */
const LARGEST_STEP = 1000;
/** By precision. It keeps a change in the last digit from filling the whole height. */
const MIN_SPANS = { 0: 2, 1: 0.8 };

/** Returns an axis in the display unit, with round ticks that enclose `displayValues`. */
export function buildValueAxis(key: MetricKey, displayValues: number[], massUnit: MassUnit): Axis {
  const { precision } = METRICS[key];
  const isInStones = key === 'weightKg' && massUnit === 'st';
  const extent = widenInterval(getExtent(displayValues), MIN_SPANS[precision]);
  const step =
    (isInStones ? STONE_STEPS : DECIMAL_STEPS)
      .filter((candidate) => precision > 0 || Number.isInteger(candidate))
      .find((candidate) => countTicks(extent, candidate) <= MAX_TICK_COUNT) ?? LARGEST_STEP;

  const values = Array.from({ length: countTicks(extent, step) }, (_, index) =>
    roundTo((getStepIndexes(extent, step).min + index) * step, 1),
  );
  const ticks = values.map((value) => ({
    value,
    label: isInStones ? formatStones(value) : formatNumber(value, step < 1 ? 1 : 0),
  }));
  return { ...getExtent(values), ticks };
}

function widenInterval({ min, max }: Interval, minSpan: number): Interval {
  const margin = Math.max(minSpan - (max - min), 0) / 2;
  return { min: Math.max(min - margin, 0), max: max + margin };
}

/** Returns the multipliers of `step` that enclose `extent`. */
function getStepIndexes({ min, max }: Interval, step: number): Interval {
  return { min: floorTo(min / step, 0), max: -floorTo(-max / step, 0) };
}

function countTicks(extent: Interval, step: number): number {
  const { min, max } = getStepIndexes(extent, step);
  return max - min + 1;
}

/** Returns "12 st" or "12 st 7". */
function formatStones(totalPounds: number): string {
  const { stones, pounds } = splitPounds(totalPounds);
  const label = `${formatNumber(stones)} st`;
  return pounds === 0 ? label : `${label} ${formatNumber(pounds)}`;
}
