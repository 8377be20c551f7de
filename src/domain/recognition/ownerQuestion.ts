/** The options and the explanation of "Is this {name}?". */
import { getLastWeight, isPossibleOwner, type MemberCandidate, rankCandidates } from './candidates';
import { calculateDelta } from '../metrics/delta';
import type { Reading } from '../readings/reading';
import { formatQuantity, getMagnitudeQuantity } from '../units/quantity';
import type { MassUnit } from '../units/units';

const SHORTLIST_SIZE = 4;

export interface OwnerOptions {
  /** The members who can receive the reading, the likeliest first. */
  all: MemberCandidate[];
  /** The part of `all` that is offered first. */
  shortlist: MemberCandidate[];
  /** The likeliest member, unless the weight fits no one. */
  suggestion: MemberCandidate | undefined;
}

/** The member who has `reading` is an option only while it is unconfirmed. */
export function getOwnerOptions(candidates: MemberCandidate[], reading: Reading): OwnerOptions {
  const isOwner = ({ id }: MemberCandidate): boolean => id === reading.memberId;
  // Members without readings rank equally, and the ranking keeps the order of equal candidates.
  const ownerFirst = [
    ...candidates.filter(isOwner),
    ...candidates.filter((other) => !isOwner(other)),
  ];
  const all = rankCandidates(ownerFirst, reading).filter(
    (candidate) => reading.needsConfirmation || !isOwner(candidate),
  );
  const possibleOwners = all.filter((candidate) => isPossibleOwner(candidate, reading));
  const likeliestOwners = possibleOwners.slice(0, SHORTLIST_SIZE - 1);
  const shortlist = reading.needsConfirmation
    ? all.filter((candidate) => isOwner(candidate) || likeliestOwners.includes(candidate))
    : all.slice(0, SHORTLIST_SIZE);
  return { all, shortlist, suggestion: possibleOwners[0] };
}

/** Says why the unconfirmed `reading` is in doubt. With a null `massUnit`, it states no number. */
export function explainQuestion(
  candidates: MemberCandidate[],
  reading: Reading,
  massUnit: MassUnit | null,
): string {
  const { shortlist, suggestion } = getOwnerOptions(candidates, reading);
  const owner = candidates.find(({ id }) => id === reading.memberId);
  if (suggestion && suggestion !== owner) {
    return getLastWeight(suggestion) === null
      ? `This could be ${suggestion.name}’s first reading. Tap who it was.`
      : `This looks more like ${suggestion.name}. Tap who it was.`;
  }
  if (owner && !suggestion) return describeDifference(owner, reading, massUnit);
  return shortlist.length > 1
    ? 'This fits more than one of you. Tap who it was.'
    : 'Tap who it was.';
}

function describeDifference(
  owner: MemberCandidate,
  reading: Reading,
  massUnit: MassUnit | null,
): string {
  const change = { from: getLastWeight(owner), to: reading.weightKg };
  const delta = massUnit && calculateDelta('weightKg', change, massUnit);
  if (massUnit === null || delta === null) return `This weight is unusual for ${owner.name}.`;
  const difference = formatQuantity(getMagnitudeQuantity('weightKg', delta, massUnit));
  return `That is ${difference} ${delta < 0 ? 'less' : 'more'} than ${owner.name}’s last reading.`;
}
