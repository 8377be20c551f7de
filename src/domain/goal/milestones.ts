import type { StartedGoal } from './goal';
import { calculateDelta } from '../metrics/delta';
import type { EpochDay } from '../time/localTime';
import type { DailyWeight } from '../trend/dailyWeights';
import type { MassUnit } from '../units/units';

/** In the display unit, which is pounds for stones. */
const STEPS: Record<MassUnit, number[]> = {
  kg: [1, 2, 5, 10, 20],
  lb: [2, 5, 10, 25, 50],
  st: [2, 7, 14, 28],
};
const MAX_STEP_COUNT = 8;

/** Amounts are changes since the start, towards the target, in the display unit. */
export interface Milestones {
  /** The day on which each milestone that still holds was first reached. */
  reachedDays: EpochDay[];
  /** Null when only the target remains. */
  next: { amount: number; remainder: number } | null;
}

/** Divides the way from the start to the target into round steps. `weights` begin at the start. */
export function getMilestones(
  goal: StartedGoal,
  weights: DailyWeight[],
  massUnit: MassUnit,
): Milestones {
  function getAmount(weightKg: number): number {
    const change = { from: goal.startReading.weightKg, to: weightKg };
    const delta = calculateDelta('weightKg', change, massUnit) ?? 0;
    return goal.direction === 'lose' ? -delta : delta;
  }

  const totalAmount = getAmount(goal.targetWeightKg);
  const currentAmount = getAmount(goal.latestReading.weightKg);
  const step = STEPS[massUnit].find((size) => totalAmount / size <= MAX_STEP_COUNT) ?? totalAmount;
  const reachedDays: EpochDay[] = [];
  for (let amount = step; amount < totalAmount; amount += step) {
    if (amount > currentAmount) {
      return { reachedDays, next: { amount, remainder: amount - currentAmount } };
    }
    const weight = weights.find(({ weightKg }) => getAmount(weightKg) >= amount);
    if (weight) reachedDays.push(weight.day);
  }
  return { reachedDays, next: null };
}
