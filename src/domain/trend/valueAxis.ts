import type { Axis } from './axis';
import type { Interval } from '../math/interval';
import { floorTo, roundTo } from '../math/rounding';
import { getExtent } from '../math/statistics';
import { type MetricKey, METRICS } from '../metrics/metrics';
import { formatNumber, splitPounds } from '../units/quantity';
import type { MassUnit } from '../units/units';

/** Ticks are `step` apart, and the first is a multiple of `alignment`. */
interface TickSpacing {
  step: number;
  alignment: number;
}

function createSpacings(alignment: number, steps: number[] = [alignment]): TickSpacing[] {
  return steps.map((step) => ({ step, alignment }));
}

const INTEGER_SPACINGS = [1, 10, 100].flatMap((power) => [
  ...createSpacings(power, [power, 2 * power, 3 * power]),
  ...createSpacings(5 * power),
]);
const DECIMAL_SPACINGS = [...createSpacings(0.2), ...createSpacings(0.5), ...INTEGER_SPACINGS];
/** In pounds. */
const STONE_SPACINGS = [
  ...createSpacings(1, [1, 2, 3, 4]),
  ...createSpacings(7),
  ...createSpacings(14, [14, 28, 70, 140]),
];
/** Covers the widest valid range, that of BMR. */
const WIDEST_SPACING: TickSpacing = { step: 1000, alignment: 1000 };

const MAX_TICK_COUNT = 6;
/** These keep a tiny change from filling the whole height: by precision, and relative to the value. */
const MIN_SPANS = { 0: 2, 1: 0.8 };
const MIN_RELATIVE_SPAN = 0.02;

/** Returns an axis in the display unit, with round ticks that enclose `displayValues`. */
export function buildValueAxis(key: MetricKey, displayValues: number[], massUnit: MassUnit): Axis {
  const { precision } = METRICS[key];
  const isInStones = key === 'weightKg' && massUnit === 'st';
  const numberSpacings = precision === 0 ? INTEGER_SPACINGS : DECIMAL_SPACINGS;
  const extent = widenExtent(getExtent(displayValues), MIN_SPANS[precision]);
  const spacing =
    (isInStones ? STONE_SPACINGS : numberSpacings).find(
      (candidate) => countTicks(extent, candidate) <= MAX_TICK_COUNT,
    ) ?? WIDEST_SPACING;

  const values = Array.from({ length: countTicks(extent, spacing) }, (_, index) =>
    roundTo(getFirstTick(extent, spacing) + index * spacing.step, 1),
  );
  const ticks = values.map((value) => ({
    value,
    label: isInStones ? formatStones(value) : formatNumber(value, spacing.step < 1 ? 1 : 0),
  }));
  return { ...getExtent(values), ticks };
}

function widenExtent({ min, max }: Interval, minSpan: number): Interval {
  const span = max - min;
  const margin = (Math.max(span, minSpan, MIN_RELATIVE_SPAN * max) - span) / 2;
  return { min: Math.max(min - margin, 0), max: max + margin };
}

function getFirstTick({ min }: Interval, { alignment }: TickSpacing): number {
  return floorTo(min / alignment, 0) * alignment;
}

function countTicks(extent: Interval, spacing: TickSpacing): number {
  const stepCount = (extent.max - getFirstTick(extent, spacing)) / spacing.step;
  // Rounding first keeps floating-point error from adding a tick.
  return Math.ceil(roundTo(stepCount, 3)) + 1;
}

/** Returns "12 st" or "12 st 7". */
function formatStones(totalPounds: number): string {
  const { stones, pounds } = splitPounds(totalPounds);
  const label = `${formatNumber(stones)} st`;
  return pounds === 0 ? label : `${label} ${formatNumber(pounds)}`;
}
