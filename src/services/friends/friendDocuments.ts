import type { DocumentSnapshot, QuerySnapshot } from 'firebase/firestore';
import { z } from 'zod/v3';

import {
  type FriendProfile,
  type Friendship,
  parseSharedMembers,
  type SharedMember,
} from '@/domain/friends/friendship';
import { sharedNameSchema } from '@/domain/friends/memberSummary';
import type { ServerSharedMember } from '@/domain/friends/sharing';

/** An account has an empty name until its first member is uploaded. */
const nameSchema = sharedNameSchema.catch('Barefoot user');

const accountSchema = z.object({ friendCode: z.string(), displayName: nameSchema });

const friendshipSchema = z.object({
  requesterId: z.string(),
  addresseeId: z.string(),
  requesterName: nameSchema,
  addresseeName: nameSchema,
  status: z.enum(['pending', 'accepted', 'declined']),
  isDismissed: z.boolean().default(false),
});

export function parseAccount(snapshot: DocumentSnapshot): FriendProfile | null {
  return snapshot.exists() ? accountSchema.parse(snapshot.data()) : null;
}

export function parseFriendCodeEntry(snapshot: DocumentSnapshot): FriendProfile | null {
  if (!snapshot.exists()) return null;
  return { friendCode: snapshot.id, displayName: nameSchema.parse(snapshot.get('displayName')) };
}

/** Returns the friendships as `accountId` sees them. Only its sender sees a declined request. */
export function parseFriendships({ docs }: QuerySnapshot, accountId: string): Friendship[] {
  return docs
    .map((snapshot) => friendshipSchema.parse(snapshot.data()))
    .filter(({ isDismissed }) => !isDismissed)
    .filter(({ requesterId, status }) => status !== 'declined' || requesterId === accountId)
    .map(({ requesterId, requesterName, addresseeId, addresseeName, status }) => {
      const request: Friendship =
        requesterId === accountId
          ? { friendId: addresseeId, displayName: addresseeName, status: 'outgoing' }
          : { friendId: requesterId, displayName: requesterName, status: 'incoming' };
      return status === 'pending' ? request : { ...request, status };
    });
}

export function parseSummaries({ docs }: QuerySnapshot): SharedMember[] {
  return parseSharedMembers(docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id })));
}

/** Returns the shared ones among the account's own member documents. */
export function parseServerSharedMembers({ docs }: QuerySnapshot): ServerSharedMember[] {
  return docs
    .filter((snapshot) => snapshot.get('sharedWithFriends') === true)
    .map((snapshot) => ({ id: snapshot.id, name: nameSchema.parse(snapshot.get('name')) }));
}
