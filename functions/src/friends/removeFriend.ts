import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '../callable';
import { getFriendshipReference } from '../documents';
import { accountIdSchema } from './accountIdSchema';

/**
 * Ends the friendship with `friendId`, or withdraws the caller's request. Anything else stays:
 * deleting a declined request would end its cooldown.
 */
export const removeFriend = defineCallable(
  z.strictObject({ friendId: accountIdSchema }),
  (callerId, { friendId }) =>
    getFirestore().runTransaction(async (transaction) => {
      const reference = getFriendshipReference(callerId, friendId);
      const friendship = (await transaction.get(reference)).data();
      if (!friendship) return;
      const isOwnRequest = friendship.status === 'pending' && friendship.requesterId === callerId;
      if (friendship.status === 'accepted' || isOwnRequest) transaction.delete(reference);
    }),
);
