import { millisecondsInDay } from 'date-fns/constants';

import { type BmiForAge, MAX_EXACT_PERCENTILE } from './bmiForAge';
import type { GrowthSample } from './growthChart';
import { calculateDelta } from '../metrics/delta';
import { findNearestReading } from '../readings/comparison';
import { formatDay } from '../time/dateFormat';
import { type EpochDay, getLocalDay } from '../time/localTime';
import { formatQuantity, getDeltaQuantity } from '../units/quantity';
import type { MassUnit } from '../units/units';

const HALF_YEAR_MS = 183 * millisecondsInDay;
/** An older month is ambiguous without its year. */
const MAX_DAYS_WITHOUT_YEAR = 330;
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** Returns "1st" to "99th". */
export function formatOrdinal(rank: number): string {
  const isTeen = rank >= 11 && rank <= 13;
  return `${rank}${isTeen ? 'th' : (ORDINAL_SUFFIXES[rank % 10] ?? 'th')}`;
}

/** Returns "56th", or only the side for a percentile beyond the drawn curves. */
export function formatPercentile({ percentile, level }: BmiForAge): string {
  if (level === 'below') return 'Below 5th';
  if (percentile > MAX_EXACT_PERCENTILE) return `Above ${formatOrdinal(MAX_EXACT_PERCENTILE)}`;
  return formatOrdinal(Math.round(percentile));
}

/** Returns "July", with the year for a distant month. */
export function formatPastMonth(day: EpochDay, today: EpochDay): string {
  return formatDay(day, today - day > MAX_DAYS_WITHOUT_YEAR ? 'monthYear' : 'longMonth');
}

/**
 * Returns "+1.2 kg since July" for the last of the monthly `samples` and the one nearest to half a
 * year before it. Returns null without an earlier month.
 */
export function describeWeightGrowth(
  samples: GrowthSample[],
  massUnit: MassUnit,
  today: EpochDay,
): string | null {
  const latest = samples.at(-1);
  if (!latest || samples.length === 1) return null;
  const earlier = findNearestReading(samples.slice(0, -1), latest.takenAt - HALF_YEAR_MS);
  const delta = calculateDelta(
    'weightKg',
    { from: earlier.weightKg, to: latest.weightKg },
    massUnit,
  );
  const deltaText = formatQuantity(getDeltaQuantity('weightKg', delta, massUnit));
  return `${deltaText} since ${formatPastMonth(getLocalDay(earlier), today)}`;
}
