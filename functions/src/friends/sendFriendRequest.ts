import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '../callable';
import { getFriendshipReference, getRequestLogReference } from '../documents';
import { friendCodeSchema } from '../friendCode';
import { prepareRequest } from './checkFriendRequest';
import { createRefusal } from './refusals';
import { filterLastDay, MAX_REQUESTS_PER_DAY } from './requestRules';

/** Creates a pending friendship from the caller to the owner of `friendCode`. */
export const sendFriendRequest = defineCallable(
  z.strictObject({ friendCode: friendCodeSchema }),
  (callerId, { friendCode }) =>
    getFirestore().runTransaction(async (transaction) => {
      const request = await prepareRequest(transaction, callerId, friendCode);

      // The log is separate from the friendships, so a withdrawn request still counts.
      const logReference = getRequestLogReference(callerId);
      const log = (await transaction.get(logReference)).data();
      const sentAt = filterLastDay(log?.sentAt ?? [], request.createdAt);
      if (sentAt.length >= MAX_REQUESTS_PER_DAY) throw createRefusal('tooManyRequests');

      transaction.set(logReference, { sentAt: [...sentAt, request.createdAt] });
      transaction.set(getFriendshipReference(callerId, request.addresseeId), request);
    }),
);
