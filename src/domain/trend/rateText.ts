import type { TrendDirection, WeeklyRate } from './weeklyRate';
import { formatShortDay } from '../time/dateFormat';
import type { EpochDay } from '../time/localTime';
import { formatQuantity, getMassQuantity } from '../units/quantity';
import type { MassUnit } from '../units/units';

/** A shorter steady period gets no start date. */
const MIN_DATED_STEADY_DAYS = 14;

const DIRECTION_SENTENCES: Record<TrendDirection, string> = {
  down: 'Your trend is heading down.',
  up: 'Your trend is heading up.',
  steady: 'Your trend is holding steady.',
};

/** Returns the direction without any number, for a member who hides them. */
export function describeDirection(direction: TrendDirection): string {
  return DIRECTION_SENTENCES[direction];
}

/** Returns "Down 0.4 kg a week", "Up 0.2 kg a week" or "Steady since Nov 12". */
export function describeRate(rate: WeeklyRate, massUnit: MassUnit, today: EpochDay): string {
  if (rate.direction === 'steady') {
    return today - rate.sinceDay < MIN_DATED_STEADY_DAYS
      ? 'Holding steady'
      : `Steady since ${formatShortDay(rate.sinceDay, today)}`;
  }
  const change = formatQuantity(getMassQuantity(Math.abs(rate.changeKg), massUnit));
  return `${rate.direction === 'down' ? 'Down' : 'Up'} ${change} a week`;
}
