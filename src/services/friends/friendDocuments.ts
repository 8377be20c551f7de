import type { DocumentSnapshot, QuerySnapshot } from 'firebase/firestore';
import { z } from 'zod';

import type { FriendProfile, Friendship, SharedMember } from '@/domain/friends/friendship';
import { memberSummarySchema } from '@/domain/friends/memberSummary';

/** An account has an empty name until its first member is uploaded. */
const nameSchema = z.string().transform((name) => name || 'Barefoot user');

const accountSchema = z.object({ friendCode: z.string(), displayName: nameSchema });

const friendshipSchema = z.object({
  requesterId: z.string(),
  addresseeId: z.string(),
  requesterName: nameSchema,
  addresseeName: nameSchema,
  status: z.enum(['pending', 'accepted', 'declined']),
});

export function parseAccount(snapshot: DocumentSnapshot): FriendProfile | null {
  return snapshot.exists() ? accountSchema.parse(snapshot.data()) : null;
}

export function parseFriendCodeEntry(snapshot: DocumentSnapshot): FriendProfile | null {
  if (!snapshot.exists()) return null;
  return { friendCode: snapshot.id, displayName: nameSchema.parse(snapshot.get('displayName')) };
}

/** Returns the friendships as `accountId` sees them. Neither side sees a declined request. */
export function parseFriendships({ docs }: QuerySnapshot, accountId: string): Friendship[] {
  return docs
    .map((snapshot) => friendshipSchema.parse(snapshot.data()))
    .filter(({ status }) => status !== 'declined')
    .map(({ requesterId, requesterName, addresseeId, addresseeName, status }) => {
      const request: Friendship =
        requesterId === accountId
          ? { friendId: addresseeId, displayName: addresseeName, status: 'outgoing' }
          : { friendId: requesterId, displayName: requesterName, status: 'incoming' };
      return status === 'accepted' ? { ...request, status } : request;
    });
}

/** Skips an invalid summary, so that one friend's data cannot break the whole list. */
export function parseSharedMembers(
  { docs }: QuerySnapshot,
  onInvalid: (error: Error) => void,
): SharedMember[] {
  return docs.flatMap((snapshot) => {
    const result = memberSummarySchema.safeParse(snapshot.data());
    if (result.success) return [{ id: snapshot.id, ...result.data }];
    onInvalid(result.error);
    return [];
  });
}
