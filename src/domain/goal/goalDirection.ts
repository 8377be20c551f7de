import { millisecondsInWeek } from 'date-fns/constants';

import type { Goal, GoalDirection, SettledDirection } from './goal';
import { calculateDelta } from '../metrics/delta';
import type { WeighIn } from '../readings/reading';
import { getDifferenceGrams, type MassUnit } from '../units/units';

/** A reading of any age gives a direction when it is further than this from the target. */
const MIN_CLEAR_DISTANCE_GRAMS = 3000;
/** Release 1.0 took no direction from a weight that is nearer than this to the target. */
const LEGACY_TOLERANCE_GRAMS = 50;

/** Returns the direction from `weightKg` to the target, and `pending` if both are displayed alike. */
export function getDirectionFrom(
  weightKg: number,
  targetWeightKg: number,
  massUnit: MassUnit,
): GoalDirection {
  const delta = calculateDelta('weightKg', { from: weightKg, to: targetWeightKg }, massUnit);
  return delta === 0 ? 'pending' : compareWithTarget(weightKg, targetWeightKg);
}

/** Returns null unless the reading is of the last 7 days or more than 3 kg from the target. */
export function suggestDirection(
  latestReading: WeighIn | null,
  targetWeightKg: number,
  now: number,
): SettledDirection | null {
  if (!latestReading) return null;
  const { takenAt, weightKg } = latestReading;
  const minDistanceGrams = now - takenAt <= millisecondsInWeek ? 0 : MIN_CLEAR_DISTANCE_GRAMS;
  if (getDifferenceGrams(weightKg, targetWeightKg) <= minDistanceGrams) return null;
  return compareWithTarget(weightKg, targetWeightKg);
}

/** Returns the direction that the Goal form shows for the typed target until the user chooses one. */
export function preselectDirection(
  goal: Goal | null,
  latestReading: WeighIn | null,
  targetWeightKg: number | null,
  now: number,
): SettledDirection | null {
  const savedDirection = goal && goal.direction !== 'pending' ? goal.direction : null;
  if (targetWeightKg === null || targetWeightKg === goal?.targetWeightKg) return savedDirection;
  return suggestDirection(latestReading, targetWeightKg, now) ?? savedDirection;
}

/** Returns the direction that release 1.0, which stored none, derived from `reading`. */
export function getLegacyDirection(
  reading: WeighIn | null,
  targetWeightKg: number,
): SettledDirection | null {
  if (!reading || getDifferenceGrams(reading.weightKg, targetWeightKg) < LEGACY_TOLERANCE_GRAMS) {
    return null;
  }
  return compareWithTarget(reading.weightKg, targetWeightKg);
}

function compareWithTarget(weightKg: number, targetWeightKg: number): SettledDirection {
  return weightKg > targetWeightKg ? 'lose' : 'gain';
}
