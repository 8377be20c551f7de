import type { Member } from '../members/member';

/** A member of the signed-in account that is shared according to the server. */
export type ServerSharedMember = Pick<Member, 'id' | 'name'>;

type LocalMember = Pick<
  Member,
  'id' | 'name' | 'sharedWithFriends' | 'changedFields' | 'fieldUpdatedAt' | 'syncState'
>;

export interface Sharing {
  /** The members that friends can see now, or will see after the next upload. */
  visibleNames: string[];
  /** The members that are private on this phone and may be visible until that change is uploaded. */
  pendingUnshareNames: string[];
  /** Whether another phone has changed the sharing since this one last downloaded. */
  isPhoneOutdated: boolean;
}

/** A member counts as visible if the phone or the server says so, so it never understates. */
export function getSharing(members: LocalMember[], serverMembers: ServerSharedMember[]): Sharing {
  const isSharedOnServer = ({ id }: LocalMember): boolean =>
    serverMembers.some((other) => other.id === id);
  const visibleMembers = members.filter(
    (member) => member.sharedWithFriends || isSharedOnServer(member) || hasPendingUnshare(member),
  );
  const serverOnlyMembers = serverMembers.filter(
    ({ id }) => !members.some((member) => member.id === id),
  );
  return {
    visibleNames: [...visibleMembers, ...serverOnlyMembers].map(({ name }) => name),
    pendingUnshareNames: members.filter(hasPendingUnshare).map(({ name }) => name),
    isPhoneOutdated: members.some(
      (member) =>
        member.syncState === 'synced' && member.sharedWithFriends !== isSharedOnServer(member),
    ),
  };
}

/** The server may share such a member without this phone knowing, after a lost acknowledgement. */
function hasPendingUnshare({
  sharedWithFriends,
  changedFields,
  fieldUpdatedAt,
}: LocalMember): boolean {
  const wasEdited = fieldUpdatedAt.sharedWithFriends !== undefined;
  return !sharedWithFriends && wasEdited && changedFields.includes('sharedWithFriends');
}

/** Returns "Sam’s and Maya’s readings" or "none of your readings". */
export function describeReadingsOf(names: string[]): string {
  const owners = names.map((name) => `${name}’s`);
  if (owners.length === 0) return 'none of your readings';
  if (owners.length === 1) return `${owners[0]} readings`;
  return `${owners.slice(0, -1).join(', ')} and ${owners.at(-1)} readings`;
}
