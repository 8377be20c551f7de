import { millisecondsInMinute } from 'date-fns/constants';

import { calculateBmi } from './bmi';
import { isMinor, type Member } from '../members/member';
import { COMPOSITION_KEYS } from '../metrics/metrics';
import { calculateScaleValues, type Reading } from '../readings/reading';
import { getLocalDay } from '../time/localTime';

/** The only fields that a recalculation changes. */
export const CALCULATED_FIELDS = [
  'bmi',
  ...COMPOSITION_KEYS,
  'heightCm',
  'formula',
  'formulaVersion',
  'calibrationOffsetPct',
] as const satisfies (keyof Reading)[];

/**
 * Returns those `readings` that the member's current details change, with their new values.
 * A child grows, so a reading taken under 18 keeps its height unless that is `previousHeightCm`.
 */
export function listCorrectedReadings(
  member: Member,
  readings: Reading[],
  previousHeightCm?: number,
): Reading[] {
  const correctedReadings: Reading[] = [];
  for (const reading of readings) {
    const keepsHeight =
      reading.heightCm !== previousHeightCm && isMinor(member, getLocalDay(reading));
    const corrected = correctReading(
      member,
      reading,
      keepsHeight ? reading.heightCm : member.heightCm,
    );
    if (CALCULATED_FIELDS.some((name) => corrected[name] !== reading[name])) {
      correctedReadings.push(corrected);
    }
  }
  return correctedReadings;
}

/**
 * Returns a reading's `updatedAt` after a recalculation at `now`. In a sync conflict the later
 * `updatedAt` wins, so `now` itself would overwrite another phone's edit that is not downloaded yet.
 * Adding 1 ms for each elapsed minute loses to that edit, and wins over an earlier recalculation.
 */
export function getRecalculationUpdateTime(updatedAt: number, now: number): number {
  const elapsedMinutes = Math.ceil((now - updatedAt) / millisecondsInMinute);
  return updatedAt + Math.max(elapsedMinutes, 1);
}

/** Only estimates that have a stored impedance are replaced; entered and imported items stay. */
function correctReading(member: Member, reading: Reading, heightCm: number): Reading {
  if (reading.source === 'scale' && reading.impedanceOhm !== null) {
    return { ...reading, ...calculateScaleValues({ ...member, heightCm }, reading) };
  }
  return { ...reading, heightCm, bmi: calculateBmi(reading.weightKg, heightCm) };
}
