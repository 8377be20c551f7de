import { type MemberSummary, memberSummarySchema } from './memberSummary';
import { type Member, MEMBER_COLORS } from '../members/member';

/** The most summaries that the phone downloads of one friend. */
export const MAX_SHARED_MEMBER_COUNT = 20;

/** How other people find and see an account. */
export interface FriendProfile {
  friendCode: string;
  displayName: string;
}

export interface SharedMember extends MemberSummary {
  id: string;
}

/**
 * Seen from the signed-in account: `incoming` and `outgoing` are pending requests, and `declined`
 * is its own request until it dismisses that answer.
 */
export const FRIENDSHIP_STATUSES = ['incoming', 'outgoing', 'declined', 'accepted'] as const;

export interface Friendship {
  /** The other account's uid. */
  friendId: string;
  displayName: string;
  status: (typeof FRIENDSHIP_STATUSES)[number];
}

export interface Friend extends Friendship {
  /** Null until they have been downloaded. */
  sharedMembers: SharedMember[] | null;
  /** The shared member who had the friend's display name before either was renamed. */
  ownMemberId: string | null;
}

export type RequestResponse = 'accepted' | 'declined';

/** Skips a summary without a valid name, so that it cannot break the others. */
export function parseSharedMembers(summaries: { id: string }[]): SharedMember[] {
  const sharedMembers: SharedMember[] = [];
  for (const summary of summaries) {
    const { data } = memberSummarySchema.safeParse(summary);
    if (data) sharedMembers.push({ id: summary.id, ...data });
  }
  return sharedMembers;
}

/** Returns the shared member who is the friend themselves. */
export function findOwnMember({
  displayName,
  ownMemberId,
  sharedMembers,
}: Friend): SharedMember | undefined {
  return (
    sharedMembers?.find(({ id }) => id === ownMemberId) ??
    sharedMembers?.find(({ name }) => name === displayName)
  );
}

/** Returns the friend's own member, else the first with a reading, else the first. */
export function findPrimaryMember(friend: Friend): SharedMember | undefined {
  const members = friend.sharedMembers ?? [];
  return (
    findOwnMember(friend) ??
    members.find(({ latestReading }) => latestReading !== null) ??
    members[0]
  );
}

/** Returns an avatar for an account without a visible member. A name always gets the same color. */
export function createAccountAvatar(displayName: string): Pick<Member, 'name' | 'colour'> {
  const hash = [...displayName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return { name: displayName, colour: MEMBER_COLORS[hash % MEMBER_COLORS.length] ?? 'slate' };
}
