import { and, eq, notInArray } from 'drizzle-orm';

import type { Friend, FriendProfile, Friendship, SharedMember } from '@/domain/friends/friendship';

import type { Db } from './database';
import { friendProfile, friendships } from './schema/friends';

export async function findFriendProfile(db: Db): Promise<FriendProfile | null> {
  return (await db.select().from(friendProfile).get()) ?? null;
}

export async function replaceFriendProfile(db: Db, profile: FriendProfile | null): Promise<void> {
  await db.delete(friendProfile);
  if (profile) await db.insert(friendProfile).values(profile);
}

/** Returns the friends and the pending requests, ordered by name. */
export async function listFriendships(db: Db): Promise<Friend[]> {
  const rows = await db.select().from(friendships).orderBy(friendships.friendId);
  // SQLite has no collation for the phone's language.
  return rows.sort((first, second) => first.displayName.localeCompare(second.displayName));
}

/** Returns null unless the friendship with `friendId` is accepted. */
export async function findFriend(db: Db, friendId: string): Promise<Friend | null> {
  const isFriend = and(eq(friendships.friendId, friendId), eq(friendships.status, 'accepted'));
  return (await db.select().from(friendships).where(isFriend).get()) ?? null;
}

export async function countIncomingRequests(db: Db): Promise<number> {
  return db.$count(friendships, eq(friendships.status, 'incoming'));
}

/** Stores exactly `current`. Only a friendship that is still accepted keeps its shared members. */
export async function replaceFriendships(db: Db, current: Friendship[]): Promise<void> {
  const friendIds = current.map(({ friendId }) => friendId);
  await db.delete(friendships).where(notInArray(friendships.friendId, friendIds));
  for (const friendship of current) {
    const change =
      friendship.status === 'accepted' ? friendship : { ...friendship, sharedMembers: null };
    await db
      .insert(friendships)
      .values(friendship)
      .onConflictDoUpdate({ target: friendships.friendId, set: change });
  }
}

export async function updateSharedMembers(
  db: Db,
  friendId: string,
  sharedMembers: SharedMember[],
): Promise<void> {
  await db.update(friendships).set({ sharedMembers }).where(eq(friendships.friendId, friendId));
}

export async function deleteFriendship(db: Db, friendId: string): Promise<void> {
  await db.delete(friendships).where(eq(friendships.friendId, friendId));
}
