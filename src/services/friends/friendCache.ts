import pLimit from 'p-limit';

import type { Database, Db } from '@/db/database';
import {
  deleteFriendship,
  findFriend,
  findFriendProfile,
  listFriendships,
  replaceFriendProfile,
  replaceFriendships,
  updateSharedMembers,
} from '@/db/friendQueries';
import type { FriendProfile, Friendship, SharedMember } from '@/domain/friends/friendship';

/** Writes the offline copy. Changes apply in call order. */
export interface FriendCache {
  saveProfile(profile: FriendProfile | null): Promise<void>;
  saveFriendships(friendships: Friendship[]): Promise<void>;
  /** Ignored unless `friendId` is an accepted friend. */
  saveSharedMembers(friendId: string, sharedMembers: SharedMember[]): Promise<void>;
  eraseFriendship(friendId: string): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function createFriendCache(database: Database): FriendCache {
  const runExclusively = pLimit(1);

  /** Every commit reloads the visible screen, so unchanged data is not written. */
  function writeIfChanged(
    hasChanged: (db: Db) => Promise<boolean>,
    writeChange: (db: Db) => Promise<void>,
  ): Promise<void> {
    return runExclusively(async () => {
      if (await database.read(hasChanged)) await database.write('local', writeChange);
    });
  }

  return {
    saveProfile: (profile) =>
      writeIfChanged(
        async (db) => !isSameJson(await findFriendProfile(db), profile),
        (db) => replaceFriendProfile(db, profile),
      ),
    saveFriendships: (friendships) =>
      writeIfChanged(
        async (db) =>
          !isSameJson(getComparisonKeys(await listFriendships(db)), getComparisonKeys(friendships)),
        (db) => replaceFriendships(db, friendships),
      ),
    saveSharedMembers: (friendId, sharedMembers) =>
      writeIfChanged(
        async (db) => {
          const friend = await findFriend(db, friendId);
          return friend !== null && !isSameJson(friend.sharedMembers, sharedMembers);
        },
        (db) => updateSharedMembers(db, friendId, sharedMembers),
      ),
    eraseFriendship: (friendId) =>
      writeIfChanged(
        async (db) => (await listFriendships(db)).some((cached) => cached.friendId === friendId),
        (db) => deleteFriendship(db, friendId),
      ),
    waitUntilIdle: () => runExclusively(() => undefined),
  };
}

function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function getComparisonKeys(friendships: Friendship[]): string[] {
  return friendships
    .map(({ friendId, status, displayName }) => `${friendId} ${status} ${displayName}`)
    .sort();
}
