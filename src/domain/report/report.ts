import type { Interval } from '../math/interval';
import type { Member } from '../members/member';
import { calculateDelta } from '../metrics/delta';
import type { Reading } from '../readings/reading';
import type { EpochDay, LocalInstant } from '../time/localTime';
import type { TrendDay } from '../trend/dailyWeights';
import { formatSignedNumber, getDeltaQuantity, type Quantity } from '../units/quantity';
import { type MassUnit, toDisplayValue } from '../units/units';

/** The means of one local month's readings within the period. */
export interface ReportMonth {
  month: EpochDay;
  readingCount: number;
  weightKg: number;
  bmi: number;
  fatPct: number | null;
}

export interface ReportNote extends LocalInstant {
  weightKg: number;
  note: string;
}

/** The number of readings that have the same origin and formula. */
export interface ReportSource extends Pick<Reading, 'source' | 'importSource' | 'formula'> {
  isCalibrated: boolean;
  readingCount: number;
}

export interface Report {
  member: Member;
  /** From the day of `first` to that of `latest`. */
  days: Interval;
  first: Reading;
  latest: Reading;
  trendDays: TrendDay[];
  months: ReportMonth[];
  notes: ReportNote[];
  sources: ReportSource[];
}

/** Returns the change of weight from the first reading to the latest, and as a percentage. */
export function getWeightChange(
  { first, latest }: Report,
  massUnit: MassUnit,
): { quantity: Quantity; percentText: string } {
  const delta =
    calculateDelta('weightKg', { from: first.weightKg, to: latest.weightKg }, massUnit) ?? 0;
  const percent = (100 * delta) / toDisplayValue('weightKg', first.weightKg, massUnit);
  return {
    quantity: getDeltaQuantity('weightKg', delta, massUnit),
    percentText: `${formatSignedNumber(percent, 1)}%`,
  };
}
