import type { MemberSummary } from './memberSummary';
import { type Member, MEMBER_COLORS } from '../members/member';

/** How other people find and see an account. */
export interface FriendProfile {
  friendCode: string;
  displayName: string;
}

export interface SharedMember extends MemberSummary {
  id: string;
}

/** `incoming` and `outgoing` are pending requests, seen from the signed-in account. */
export const FRIENDSHIP_STATUSES = ['incoming', 'outgoing', 'accepted'] as const;

export interface Friendship {
  /** The other account's uid. */
  friendId: string;
  displayName: string;
  status: (typeof FRIENDSHIP_STATUSES)[number];
}

export interface Friend extends Friendship {
  /** Null until they have been downloaded. */
  sharedMembers: SharedMember[] | null;
}

export type RequestResponse = 'accepted' | 'declined';

/** Returns the member with the friend's own name, else the first with a reading, else the first. */
export function findPrimaryMember({
  displayName,
  sharedMembers,
}: Friend): SharedMember | undefined {
  const members = sharedMembers ?? [];
  return (
    members.find(({ name }) => name === displayName) ??
    members.find(({ latestReading }) => latestReading !== null) ??
    members[0]
  );
}

/** Returns an avatar for an account without a visible member. A name always gets the same colour. */
export function createAccountAvatar(displayName: string): Pick<Member, 'name' | 'colour'> {
  const hash = [...displayName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return { name: displayName, colour: MEMBER_COLORS[hash % MEMBER_COLORS.length] ?? 'slate' };
}

/** Returns what friends see of `members`: "Sam’s and Maya’s readings" or "none of your readings". */
export function describeSharedReadings(
  members: Pick<Member, 'name' | 'sharedWithFriends'>[],
): string {
  const names = members.filter((member) => member.sharedWithFriends).map(({ name }) => `${name}’s`);
  if (names.length === 0) return 'none of your readings';
  if (names.length === 1) return `${names[0]} readings`;
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)} readings`;
}
