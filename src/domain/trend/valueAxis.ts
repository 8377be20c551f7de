import type { Axis } from './axis';
import type { Interval } from '../math/interval';
import { roundTo } from '../math/rounding';
import { getExtent } from '../math/statistics';
import { type MetricKey, METRICS } from '../metrics/metrics';
import { formatNumber, splitPounds } from '../units/quantity';
import type { MassUnit } from '../units/units';

const INTEGER_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000];
const DECIMAL_STEPS = [0.2, 0.5, ...INTEGER_STEPS];
/** In pounds. */
const STONE_STEPS = [1, 2, 4, 7, 14, 28, 70, 140];

const MAX_TICK_COUNT = 5;
/** These keep a tiny change from filling the whole height: by precision, and relative to the value. */
const MIN_SPANS = { 0: 2, 1: 0.8 };
const MIN_RELATIVE_SPAN = 0.025;
/** The margin at each end, as a share of the span. */
const MARGIN_RATIO = 0.06;

/** Returns an axis in the display unit that encloses `displayValues`, with round ticks inside it. */
export function buildValueAxis(key: MetricKey, displayValues: number[], massUnit: MassUnit): Axis {
  const isInStones = key === 'weightKg' && massUnit === 'st';
  const precision = isInStones ? 0 : METRICS[key].precision;
  const numberSteps = precision === 0 ? INTEGER_STEPS : DECIMAL_STEPS;
  const { min, max } = widenExtent(getExtent(displayValues), MIN_SPANS[precision]);
  const countTicks = (step: number): number => Math.floor(max / step) - Math.ceil(min / step) + 1;
  const steps = isInStones ? STONE_STEPS : numberSteps;
  const step = steps.find((candidate) => countTicks(candidate) <= MAX_TICK_COUNT) ?? max - min;

  const ticks = Array.from({ length: countTicks(step) }, (_, index) => {
    const value = roundTo((Math.ceil(min / step) + index) * step, 1);
    const label = isInStones ? formatStones(value) : formatNumber(value, step < 1 ? 1 : 0);
    return { value, label };
  });
  return { min, max, ticks };
}

function widenExtent({ min, max }: Interval, minSpan: number): Interval {
  const span = Math.max(max - min, minSpan, MIN_RELATIVE_SPAN * max) * (1 + 2 * MARGIN_RATIO);
  const lowerBound = Math.max((min + max - span) / 2, 0);
  return { min: lowerBound, max: lowerBound + span };
}

/** Returns "12 st" or "12 st 7". */
function formatStones(totalPounds: number): string {
  const { stones, pounds } = splitPounds(totalPounds);
  const label = `${formatNumber(stones)} st`;
  return pounds === 0 ? label : `${label} ${formatNumber(pounds)}`;
}
