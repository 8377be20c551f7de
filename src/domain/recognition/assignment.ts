/** Decides which member gets a scale reading, and whether to ask "Is this {name}?". */
import {
  getLastWeight,
  isNearLastWeight,
  isPossibleOwner,
  type MemberCandidate,
} from './candidates';
import { type BodyMeasurement, recognizeMember } from './recognizeMember';
import type { Reading, ScaleMeasurement } from '../readings/reading';

export interface Household {
  /** Every member, `selected` included. */
  candidates: MemberCandidate[];
  selected: MemberCandidate;
  /** Whether the user selected that member for this weigh-in. */
  isSelectedManually: boolean;
  /** "Recognise us automatically". */
  recognizesMembers: boolean;
  /** False while a restore has not delivered the readings that the decision depends on. */
  isRestored: boolean;
}

export interface Assignment {
  owner: MemberCandidate;
  needsConfirmation: boolean;
}

export function assignMeasurement(household: Household, measurement: ScaleMeasurement): Assignment {
  const { candidates, selected } = household;
  if (!household.isRestored) return { owner: selected, needsConfirmation: true };
  if (candidates.length === 1) {
    const isFirstReading = getLastWeight(selected) === null;
    const needsConfirmation = !isFirstReading && !isNearLastWeight(selected, measurement.weightKg);
    return { owner: selected, needsConfirmation };
  }
  return household.recognizesMembers
    ? assignToRecognized(household, measurement)
    : { owner: selected, needsConfirmation: !isSelectionTrusted(household, measurement) };
}

/** Returns whether `reading` belongs to another member than the one that recognition returns. */
export function isRecognitionOverridden(candidates: MemberCandidate[], reading: Reading): boolean {
  const recognizedId = recognizeMember(candidates, reading);
  return recognizedId !== null && recognizedId !== reading.memberId;
}

function assignToRecognized(household: Household, measurement: ScaleMeasurement): Assignment {
  const { candidates, selected, isSelectedManually } = household;
  const recognized = findRecognized(candidates, measurement);
  // Recognition cannot rule out a member who has no readings.
  const isExpectedFirstReading = isSelectedManually && getLastWeight(selected) === null;
  return recognized && !isExpectedFirstReading
    ? { owner: recognized, needsConfirmation: false }
    : { owner: selected, needsConfirmation: true };
}

function isSelectionTrusted(household: Household, measurement: ScaleMeasurement): boolean {
  const { candidates, selected, isSelectedManually } = household;
  if (!isPossibleOwner(selected, measurement)) return false;
  const recognized = findRecognized(candidates, measurement);
  if (recognized === selected) return true;
  if (recognized && getLastWeight(selected) === null) return false;

  const isAmbiguous = candidates.some(
    (candidate) => candidate !== selected && isPossibleOwner(candidate, measurement),
  );
  return !isAmbiguous || (isSelectedManually && !recognized);
}

function findRecognized(
  candidates: MemberCandidate[],
  measurement: BodyMeasurement,
): MemberCandidate | undefined {
  const recognizedId = recognizeMember(candidates, measurement);
  return candidates.find(({ id }) => id === recognizedId);
}
