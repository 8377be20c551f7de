import type { Goal } from './goal';
import { calculateDelta } from '../metrics/delta';
import { getLocalDay } from '../time/localTime';
import {
  formatCount,
  formatMetric,
  formatQuantity,
  getDeltaQuantity,
  getMagnitudeQuantity,
  type Quantity,
} from '../units/quantity';
import { type MassUnit, toDisplayValue } from '../units/units';

/** Returns "3.4 kg to {destination}", or the goal's state when it has no distance to display. */
export function describeRemainder(goal: Goal, destination: string, massUnit: MassUnit): string {
  const { startReading, latestReading, targetWeightKg, progressPercent } = goal;
  if (!startReading || !latestReading) return 'Starts with your next weigh-in';
  if (progressPercent === 100) return 'At your target';
  const change = { from: latestReading.weightKg, to: targetWeightKg };
  const delta = calculateDelta('weightKg', change, massUnit);
  if (!delta) return 'Almost there';
  return `${formatMagnitude(delta, massUnit)} to ${destination}`;
}

export function getPaceQuantity(weeklyChangeKg: number, massUnit: MassUnit): Quantity {
  const displayValue = toDisplayValue('weightKg', weeklyChangeKg, massUnit);
  return getDeltaQuantity('weightKg', displayValue, massUnit);
}

/** Returns "4.7 kg down in 101 days", counting both end days, or null if the weight is unchanged. */
export function describeChangeSinceStart(goal: Goal, massUnit: MassUnit): string | null {
  const { startReading, latestReading } = goal;
  if (!startReading || !latestReading) return null;
  const change = { from: startReading.weightKg, to: latestReading.weightKg };
  const delta = calculateDelta('weightKg', change, massUnit);
  if (!delta) return null;
  const dayCount = getLocalDay(latestReading) - getLocalDay(startReading) + 1;
  const duration = dayCount > 1 ? `in ${formatCount(dayCount, 'day')}` : 'from the start';
  return `${formatMagnitude(delta, massUnit)} ${delta < 0 ? 'down' : 'up'} ${duration}`;
}

/** Returns "You made it to 73.0 kg: 8.1 kg down in 100 days." */
export function describeAchievement(goal: Goal, massUnit: MassUnit): string {
  const arrival = `You made it to ${formatMetric('weightKg', goal.targetWeightKg, massUnit)}`;
  // After a back-dated reading reaches the target, the latest weight can be away from it.
  const change = goal.progressPercent === 100 ? describeChangeSinceStart(goal, massUnit) : null;
  return change === null ? `${arrival}.` : `${arrival}: ${change}.`;
}

function formatMagnitude(delta: number, massUnit: MassUnit): string {
  return formatQuantity(getMagnitudeQuantity('weightKg', delta, massUnit));
}
