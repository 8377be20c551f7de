import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { accountIdSchema } from '../accountIdSchema';
import { defineCallable } from '../callable';
import { getFriendshipReference } from '../documents';
import { createRefusal } from './refusals';

/** Answers the request that `requesterId` sent to the caller. Repeating an answer changes nothing. */
export const respondFriendRequest = defineCallable(
  z.strictObject({ requesterId: accountIdSchema, status: z.enum(['accepted', 'declined']) }),
  (callerId, { requesterId, status }) =>
    getFirestore().runTransaction(async (transaction) => {
      const reference = getFriendshipReference(callerId, requesterId);
      const friendship = (await transaction.get(reference)).data();
      if (friendship?.addresseeId !== callerId) throw createRefusal('requestNotFound');
      if (friendship.status === status) return;
      if (friendship.status !== 'pending') throw createRefusal('requestNotFound');
      transaction.update(reference, { status, respondedAt: Timestamp.now() });
    }),
);
