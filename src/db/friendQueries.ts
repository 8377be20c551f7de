import { and, eq, notInArray } from 'drizzle-orm';

import {
  findOwnMember,
  type Friend,
  type FriendProfile,
  type Friendship,
  parseSharedMembers,
  type SharedMember,
} from '@/domain/friends/friendship';
import type { ServerSharedMember } from '@/domain/friends/sharing';

import type { Db } from './database';
import { friendProfile, friendships, serverSharedMembers } from './schema/friends';

export async function findFriendProfile(db: Db): Promise<FriendProfile | null> {
  return (await db.select().from(friendProfile).get()) ?? null;
}

export async function replaceFriendProfile(db: Db, profile: FriendProfile | null): Promise<void> {
  await db.delete(friendProfile);
  if (profile) await db.insert(friendProfile).values(profile);
}

/** Returns the friends and the requests, ordered by name. */
export async function listFriendships(db: Db): Promise<Friend[]> {
  const rows = await db.select().from(friendships).orderBy(friendships.friendId);
  // SQLite has no collation for the phone's language.
  return rows
    .map(parseFriend)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

/** Returns null unless the friendship with `friendId` is accepted. */
export async function findFriend(db: Db, friendId: string): Promise<Friend | null> {
  const isFriend = and(eq(friendships.friendId, friendId), eq(friendships.status, 'accepted'));
  const row = await db.select().from(friendships).where(isFriend).get();
  return row ? parseFriend(row) : null;
}

export async function countIncomingRequests(db: Db): Promise<number> {
  return db.$count(friendships, eq(friendships.status, 'incoming'));
}

/** Stores exactly `current`. Only a friendship that is still accepted keeps its shared members. */
export async function replaceFriendships(db: Db, current: Friendship[]): Promise<void> {
  const friendIds = current.map(({ friendId }) => friendId);
  await db.delete(friendships).where(notInArray(friendships.friendId, friendIds));
  for (const friendship of current) {
    const members =
      friendship.status === 'accepted'
        ? { ownMemberId: await findOwnMemberId(db, friendship.friendId) }
        : { ownMemberId: null, sharedMembers: null };
    await db
      .insert(friendships)
      .values(friendship)
      .onConflictDoUpdate({ target: friendships.friendId, set: { ...friendship, ...members } });
  }
}

export async function updateSharedMembers(
  db: Db,
  friendId: string,
  sharedMembers: SharedMember[],
): Promise<void> {
  const ownMemberId = await findOwnMemberId(db, friendId);
  await db
    .update(friendships)
    .set({ sharedMembers, ownMemberId })
    .where(eq(friendships.friendId, friendId));
}

export async function deleteFriendship(db: Db, friendId: string): Promise<void> {
  await db.delete(friendships).where(eq(friendships.friendId, friendId));
}

/** Returns the rows ordered by id. */
export function listServerSharedMembers(db: Db): Promise<ServerSharedMember[]> {
  return db.select().from(serverSharedMembers).orderBy(serverSharedMembers.id);
}

export async function replaceServerSharedMembers(
  db: Db,
  members: ServerSharedMember[],
): Promise<void> {
  await db.delete(serverSharedMembers);
  if (members.length > 0) await db.insert(serverSharedMembers).values(members);
}

/** Called before a write that can change a name, while the two names still match. */
async function findOwnMemberId(db: Db, friendId: string): Promise<string | null> {
  const friend = await findFriend(db, friendId);
  return (friend && findOwnMember(friend)?.id) ?? null;
}

/** An earlier release may have cached summaries with other fields or without bounds. */
function parseFriend(row: Friend): Friend {
  return { ...row, sharedMembers: row.sharedMembers && parseSharedMembers(row.sharedMembers) };
}
