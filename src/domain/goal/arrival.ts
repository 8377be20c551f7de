import type { DirectedTarget } from './goal';
import { isAtTarget } from './goalProgress';
import type { EpochDay } from '../time/localTime';
import { projectWeight, type TrendState } from '../trend/trendModel';
import type { MassUnit } from '../units/units';

/** Twelve weeks. On real histories, most later dates were wrong. */
const MAX_ARRIVAL_DAYS = 84;

/** Returns the first day on which the forecast is at the target, or null if that is too far ahead. */
export function findArrivalDay(
  target: DirectedTarget,
  state: TrendState,
  today: EpochDay,
  massUnit: MassUnit,
): EpochDay | null {
  for (let day = today; day <= today + MAX_ARRIVAL_DAYS; day++) {
    if (isAtTarget(target, projectWeight(state, day - state.day), massUnit)) return day;
  }
  return null;
}
