import { type Goal, isStarted, type StartedGoal } from './goal';
import { calculateDelta } from '../metrics/delta';
import { getLocalDay } from '../time/localTime';
import { formatDuration } from '../trend/trendPeriod';
import { formatMetric, formatQuantity, getMagnitudeQuantity } from '../units/quantity';
import type { MassUnit } from '../units/units';

/** Returns the difference of two displayed weights without its sign: "3.4 kg". */
export function formatDistance(from: number, to: number, massUnit: MassUnit): string {
  const delta = calculateDelta('weightKg', { from, to }, massUnit) ?? 0;
  return formatQuantity(getMagnitudeQuantity('weightKg', delta, massUnit));
}

/** Returns "3.4 kg to {destination}", or the goal's state when it has no distance to display. */
export function describeRemainder(goal: Goal, destination: string, massUnit: MassUnit): string {
  if (!isStarted(goal)) return 'Starts with your next weigh-in';
  if (goal.progressPercent === 100) return 'At your target';
  const distance = formatDistance(goal.latestReading.weightKg, goal.targetWeightKg, massUnit);
  return `${distance} to ${destination}`;
}

/** Returns "You made it to 73.0 kg: 8.1 kg down in 100 days." */
export function describeAchievement(goal: Goal, massUnit: MassUnit): string {
  const arrival = `You made it to ${formatMetric('weightKg', goal.targetWeightKg, massUnit)}`;
  // After a back-dated reading reaches the target, the latest weight can be away from it.
  const isComplete = isStarted(goal) && goal.progressPercent === 100;
  const change = isComplete ? describeChangeSinceStart(goal, massUnit) : null;
  return change === null ? `${arrival}.` : `${arrival}: ${change}.`;
}

/** Returns "4.7 kg down in 101 days", or null if the weight is unchanged. */
function describeChangeSinceStart(
  { startReading, latestReading }: StartedGoal,
  massUnit: MassUnit,
): string | null {
  const change = { from: startReading.weightKg, to: latestReading.weightKg };
  const delta = calculateDelta('weightKg', change, massUnit);
  if (!delta) return null;
  const days = { min: getLocalDay(startReading), max: getLocalDay(latestReading) };
  const duration = days.max > days.min ? `in ${formatDuration(days)}` : 'from the start';
  const distance = formatDistance(change.from, change.to, massUnit);
  return `${distance} ${delta < 0 ? 'down' : 'up'} ${duration}`;
}
