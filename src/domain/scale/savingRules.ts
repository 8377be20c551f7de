import type { ScaleFrame } from './frameDecoder';
import { isValidImpedance } from '../composition/composition';
import type { Reading } from '../readings/reading';
import { getDifferenceGrams } from '../units/units';

const DUPLICATE_INTERVAL_MS = 60_000;
const DUPLICATE_TOLERANCE_GRAMS = 200;
const CONFIRMATION_THRESHOLD_GRAMS = 5000;

export type FrameSummary = Pick<ScaleFrame, 'weightKg' | 'receivedAt'>;

export interface StableFrame extends ScaleFrame {
  /** Whether unstable frames arrived since the previous stable frame. */
  isNewWeighIn: boolean;
}

/** Both bounds are inclusive. */
export function isDuplicateFrame(frame: FrameSummary, lastFrame: FrameSummary): boolean {
  return (
    Math.abs(frame.receivedAt - lastFrame.receivedAt) <= DUPLICATE_INTERVAL_MS &&
    getDifferenceGrams(frame.weightKg, lastFrame.weightKg) <= DUPLICATE_TOLERANCE_GRAMS
  );
}

/**
 * Returns whether a duplicate is saved all the same: it is a new weigh-in, and `earlierReading`
 * was deleted or belongs to a member other than `memberId`.
 */
export function isSeparateWeighIn(
  frame: StableFrame,
  memberId: string,
  earlierReading: Reading | null,
): boolean {
  return frame.isNewWeighIn && earlierReading?.memberId !== memberId;
}

export function addsMissingImpedance(frame: ScaleFrame, earlierReading: Reading): boolean {
  return earlierReading.impedanceOhm === null && isValidImpedance(frame.impedanceOhm);
}

/** Returns whether to ask "Is this {name}?". A member's first reading never asks. */
export function requiresConfirmation(weightKg: number, lastWeightKg: number | null): boolean {
  return (
    lastWeightKg !== null &&
    getDifferenceGrams(weightKg, lastWeightKg) > CONFIRMATION_THRESHOLD_GRAMS
  );
}

/** Sorts by the distance of `lastWeightKg` from `weightKg`; candidates without one come last. */
export function sortByNearestWeight<Candidate extends { lastWeightKg: number | null }>(
  candidates: Candidate[],
  weightKg: number,
): Candidate[] {
  const getDistance = ({ lastWeightKg }: Candidate): number =>
    lastWeightKg === null ? Number.MAX_SAFE_INTEGER : getDifferenceGrams(weightKg, lastWeightKg);
  return [...candidates].sort((a, b) => getDistance(a) - getDistance(b));
}
