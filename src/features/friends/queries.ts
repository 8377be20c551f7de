import type { UseQueryResult } from '@tanstack/react-query';

import {
  countIncomingRequests,
  findFriend,
  findFriendProfile,
  listFriendships,
  listServerSharedMembers,
} from '@/db/friendQueries';
import { friendProfile, friendships, serverSharedMembers } from '@/db/schema/friends';
import type { Friend, FriendProfile } from '@/domain/friends/friendship';
import type { ServerSharedMember } from '@/domain/friends/sharing';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export interface FriendsOverview {
  profile: FriendProfile | null;
  friendships: Friend[];
  serverMembers: ServerSharedMember[];
}

export function useFriendsOverview(): UseQueryResult<FriendsOverview> {
  return useDatabaseQuery(
    ['friends'],
    [friendProfile, friendships, serverSharedMembers],
    async (db) => ({
      profile: await findFriendProfile(db),
      friendships: await listFriendships(db),
      serverMembers: await listServerSharedMembers(db),
    }),
  );
}

export function useFriend(friendId: string): UseQueryResult<Friend | null> {
  return useDatabaseQuery(['friend', friendId], [friendships], (db) => findFriend(db, friendId));
}

export function useIncomingRequestCount(): number {
  return useDatabaseQuery(['incomingRequestCount'], [friendships], countIncomingRequests).data ?? 0;
}
