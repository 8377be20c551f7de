/** Which members a weight could belong to. */
import { calculateLikelihood, type Candidate } from './recognizeMember';
import { calculateBmi } from '../composition/bmi';
import { isWithin } from '../math/interval';
import { isMinor, type Member } from '../members/member';
import type { ScaleMeasurement } from '../readings/reading';
import { type EpochDay, getLocalDay } from '../time/localTime';
import { getDifferenceGrams } from '../units/units';

const MAX_NEAR_DIFFERENCE_GRAMS = 5000;
const PLAUSIBLE_BMI = { adult: { min: 14, max: 60 }, minor: { min: 10, max: 35 } };

export interface MemberCandidate extends Member, Candidate {}

export function getLastWeight({ recentReadings }: Candidate): number | null {
  return recentReadings.at(-1)?.weightKg ?? null;
}

/** Returns whether the candidate has a last weight that is at most 5 kg from `weightKg`. */
export function isNearLastWeight(candidate: Candidate, weightKg: number): boolean {
  const lastWeightKg = getLastWeight(candidate);
  return (
    lastWeightKg !== null && getDifferenceGrams(weightKg, lastWeightKg) <= MAX_NEAR_DIFFERENCE_GRAMS
  );
}

/** Returns whether the weight is near the candidate's last one or, without one, gives a plausible BMI. */
export function isPossibleOwner(
  candidate: MemberCandidate,
  measurement: ScaleMeasurement,
): boolean {
  return isPossibleWeight(candidate, measurement.weightKg, getLocalDay(measurement));
}

/** A weight that is not near any member's last weight could be that of any of them. */
export function listPossibleOwners(
  candidates: MemberCandidate[],
  weightKg: number,
  day: EpochDay,
): MemberCandidate[] {
  if (!candidates.some((candidate) => isNearLastWeight(candidate, weightKg))) return candidates;
  return candidates.filter((candidate) => isPossibleWeight(candidate, weightKg, day));
}

/** Sorts the possible owners before the others, and each group by descending likelihood. */
export function rankCandidates(
  candidates: MemberCandidate[],
  measurement: ScaleMeasurement,
): MemberCandidate[] {
  return candidates
    .map((candidate) => ({
      candidate,
      group: isPossibleOwner(candidate, measurement) ? 0 : 1,
      likelihood: calculateLikelihood(candidate, measurement),
    }))
    .sort((a, b) => a.group - b.group || b.likelihood - a.likelihood)
    .map(({ candidate }) => candidate);
}

function isPossibleWeight(candidate: MemberCandidate, weightKg: number, day: EpochDay): boolean {
  if (getLastWeight(candidate) !== null) return isNearLastWeight(candidate, weightKg);
  const plausibleBmi = PLAUSIBLE_BMI[isMinor(candidate, day) ? 'minor' : 'adult'];
  return isWithin(calculateBmi(weightKg, candidate.heightCm), plausibleBmi);
}
