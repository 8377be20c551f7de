/** The duplicate rule and its exceptions. */
import type { ScaleFrame } from './frameDecoder';
import { isValidImpedance } from '../composition/composition';
import { isWithin } from '../math/interval';
import type { Member, MemberFields } from '../members/member';
import type { Reading } from '../readings/reading';
import { getDifferenceGrams } from '../units/units';

const DUPLICATE_INTERVAL_MS = 60_000;
const DUPLICATE_TOLERANCE_GRAMS = 200;

const PROFILE_FIELD_NAMES: (keyof MemberFields)[] = [
  'name',
  'sex',
  'birthDate',
  'heightCm',
  'formula',
  'calibration',
];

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
 * Returns whether a duplicate is saved as a further reading for `owner`: it is a new weigh-in, and
 * `earlierReading` was deleted, belongs to another member or predates an edit of the profile.
 */
export function isSeparateWeighIn(
  frame: StableFrame,
  owner: Member,
  earlierReading: Reading | null,
): boolean {
  if (!frame.isNewWeighIn) return false;
  if (earlierReading?.memberId !== owner.id) return true;
  // Completing the earlier reading already recalculates it with the edited profile.
  return (
    isProfileEdited(owner, earlierReading, frame) && !addsMissingImpedance(frame, earlierReading)
  );
}

export function addsMissingImpedance(frame: ScaleFrame, earlierReading: Reading): boolean {
  return earlierReading.impedanceOhm === null && isValidImpedance(frame.impedanceOhm);
}

/** Returns whether the profile of `member` was edited between `earlierReading` and `frame`. */
function isProfileEdited(member: Member, earlierReading: Reading, frame: ScaleFrame): boolean {
  const interval = { min: earlierReading.createdAt, max: frame.receivedAt };
  return PROFILE_FIELD_NAMES.some((name) => {
    const updatedAt = member.fieldUpdatedAt[name] ?? member.createdAt;
    return updatedAt > member.createdAt && isWithin(updatedAt, interval);
  });
}
