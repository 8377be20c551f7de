import type { MetricKey, MetricValues } from './metrics';
import { ADULT_AGE_YEARS } from '../members/member';
import { formatCount, formatNumber, formatQuantity, getMassQuantity } from '../units/quantity';
import type { MassUnit } from '../units/units';

/** Returns the line of context for a metric without reference ranges. A friend's age is null. */
export function getMetricContext(
  key: MetricKey,
  values: MetricValues,
  ageYears: number | null,
  massUnit: MassUnit,
): string | null {
  const value = values[key];
  if (value === null) return null;
  switch (key) {
    case 'skeletalMusclePct':
      return formatQuantity(getMassQuantity((values.weightKg * value) / 100, massUnit));
    case 'boneMassKg':
      return `${formatNumber((100 * value) / values.weightKg, 1)}% of weight`;
    case 'bmrKcal':
      return 'A day, at rest';
    case 'bodyAge':
      return ageYears === null || ageYears < ADULT_AGE_YEARS
        ? null
        : describeAgeDifference(value - ageYears);
    default:
      return null;
  }
}

function describeAgeDifference(yearCount: number): string {
  if (yearCount === 0) return 'Same as real age';
  return `${formatCount(Math.abs(yearCount), 'year')} ${yearCount < 0 ? 'younger' : 'older'}`;
}
