import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { accountIdSchema } from '../accountIdSchema';
import { defineCallable } from '../callable';
import { getFriendshipReference } from '../documents';

/**
 * Ends the friendship with `friendId`, or withdraws the caller's request. A declined request is
 * only marked as dismissed, because deleting it would end its cooldown.
 */
export const removeFriend = defineCallable(
  z.strictObject({ friendId: accountIdSchema }),
  (callerId, { friendId }) =>
    getFirestore().runTransaction(async (transaction) => {
      const reference = getFriendshipReference(callerId, friendId);
      const friendship = (await transaction.get(reference)).data();
      if (!friendship) return;
      const { status, requesterId } = friendship;
      if (status !== 'accepted' && requesterId !== callerId) return;
      if (status === 'declined') transaction.update(reference, { isDismissed: true });
      else transaction.delete(reference);
    }),
);
