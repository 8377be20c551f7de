import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';

import type { Database, Db } from '@/db/database';
import {
  deleteFriendship,
  findFriend,
  findFriendProfile,
  listFriendships,
  listServerSharedMembers,
  replaceFriendProfile,
  replaceFriendships,
  replaceServerSharedMembers,
  updateSharedMembers,
} from '@/db/friendQueries';
import type { FriendProfile, Friendship, SharedMember } from '@/domain/friends/friendship';
import type { ServerSharedMember } from '@/domain/friends/sharing';

/** Writes the offline copy. Changes apply in call order. */
export interface FriendCache {
  saveProfile(profile: FriendProfile | null): Promise<void>;
  saveFriendships(friendships: Friendship[]): Promise<void>;
  /** Ignored unless `friendId` is an accepted friend. */
  saveSharedMembers(friendId: string, sharedMembers: SharedMember[]): Promise<void>;
  /** `members` are ordered by id. */
  saveServerSharedMembers(members: ServerSharedMember[]): Promise<void>;
  eraseFriendship(friendId: string): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function createFriendCache(database: Database): FriendCache {
  const runExclusively = pLimit(1);

  /** A commit reloads the Friends screens, so unchanged data is not written. */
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
        async (db) => !isEqual(await findFriendProfile(db), profile),
        (db) => replaceFriendProfile(db, profile),
      ),
    saveFriendships: (friendships) =>
      writeIfChanged(
        async (db) =>
          !isEqual(getComparisonKeys(await listFriendships(db)), getComparisonKeys(friendships)),
        (db) => replaceFriendships(db, friendships),
      ),
    saveSharedMembers: (friendId, sharedMembers) =>
      writeIfChanged(
        async (db) => {
          const friend = await findFriend(db, friendId);
          return friend !== null && !isEqual(friend.sharedMembers, sharedMembers);
        },
        (db) => updateSharedMembers(db, friendId, sharedMembers),
      ),
    saveServerSharedMembers: (members) =>
      writeIfChanged(
        async (db) => !isEqual(await listServerSharedMembers(db), members),
        (db) => replaceServerSharedMembers(db, members),
      ),
    eraseFriendship: (friendId) =>
      writeIfChanged(
        async (db) => (await listFriendships(db)).some((cached) => cached.friendId === friendId),
        (db) => deleteFriendship(db, friendId),
      ),
    waitUntilIdle: () => runExclusively(() => undefined),
  };
}

function getComparisonKeys(friendships: Friendship[]): string[] {
  return friendships
    .map(({ friendId, status, displayName }) => `${friendId} ${status} ${displayName}`)
    .sort();
}
