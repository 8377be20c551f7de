import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { accountIdSchema } from '../accountIdSchema';
import { defineCallable } from '../callable';
import { getFriendshipReference } from '../documents';
import { createRefusal } from './refusals';

/**
 * Ends the friendship with `friendId`, or withdraws the caller's request. A declined request is
 * only marked as dismissed, because deleting it would end its cooldown. With `isRequestOnly`, it
 * refuses if a friendship or a request from `friendId` has replaced the caller's request.
 */
export const removeFriend = defineCallable(
  z.strictObject({ friendId: accountIdSchema, isRequestOnly: z.boolean().default(false) }),
  (callerId, { friendId, isRequestOnly }) =>
    getFirestore().runTransaction(async (transaction) => {
      const reference = getFriendshipReference(callerId, friendId);
      const friendship = (await transaction.get(reference)).data();
      if (!friendship) return;
      const { status, requesterId } = friendship;
      if (status === 'accepted') {
        if (isRequestOnly) throw createRefusal('alreadyFriends');
        transaction.delete(reference);
      } else if (requesterId !== callerId) {
        if (isRequestOnly && status === 'pending') throw createRefusal('requestAlreadyReceived');
      } else if (status === 'declined') {
        transaction.update(reference, { isDismissed: true });
      } else {
        transaction.delete(reference);
      }
    }),
);
