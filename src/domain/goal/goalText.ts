import { calculateDelta } from '../delta';
import { getLocalDay } from '../localTime';
import {
  formatCount,
  formatMetric,
  formatQuantity,
  getDeltaQuantity,
  getMagnitudeQuantity,
  type Quantity,
} from '../quantity';
import { type MassUnit, toDisplayValue } from '../units';
import type { Goal } from './goal';

/** Returns "3.4 kg to {destination}", or the goal's state when it has no distance to display. */
export function describeRemainder(goal: Goal, destination: string, massUnit: MassUnit): string {
  const { startReading, latestReading, targetWeightKg, progressPercent } = goal;
  if (!startReading || !latestReading) return 'Starts with your next weigh-in';
  if (progressPercent === 100) return 'At your target';
  const change = { from: latestReading.weightKg, to: targetWeightKg };
  const delta = calculateDelta('weightKg', change, massUnit);
  if (!delta) return 'Almost there';
  return `${formatQuantity(getMagnitudeQuantity('weightKg', delta, massUnit))} to ${destination}`;
}

export function getPaceQuantity(weeklyChangeKg: number, massUnit: MassUnit): Quantity {
  const displayValue = toDisplayValue('weightKg', weeklyChangeKg, massUnit);
  return getDeltaQuantity('weightKg', displayValue, massUnit);
}

/** Returns "You made it to 73.0 kg", followed by the change since the start if there is one. */
export function describeAchievement(goal: Goal, massUnit: MassUnit): string {
  const { startReading, latestReading } = goal;
  const arrival = `You made it to ${formatMetric('weightKg', goal.targetWeightKg, massUnit)}`;
  if (!startReading || !latestReading || goal.progressPercent < 100) return `${arrival}.`;

  const change = { from: startReading.weightKg, to: latestReading.weightKg };
  const delta = calculateDelta('weightKg', change, massUnit);
  const dayCount = getLocalDay(latestReading) - getLocalDay(startReading);
  if (!delta || dayCount < 1) return `${arrival}.`;
  const amount = formatQuantity(getMagnitudeQuantity('weightKg', delta, massUnit));
  return `${arrival}: ${amount} ${delta < 0 ? 'down' : 'up'} in ${formatCount(dayCount, 'day')}.`;
}
