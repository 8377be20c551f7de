import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '../callable';
import {
  getAccountReference,
  getFriendshipReference,
  getRequestLogReference,
  queryAccountByCode,
} from '../documents';
import { friendCodeSchema } from '../friendCode';
import { createRefusal } from './refusals';
import { filterLastDay, findConflict, MAX_REQUESTS_PER_DAY } from './requestRules';

/** Creates a pending friendship from the caller to the owner of `friendCode`. */
export const sendFriendRequest = defineCallable(
  z.strictObject({ friendCode: friendCodeSchema }),
  (callerId, { friendCode }) =>
    getFirestore().runTransaction(async (transaction) => {
      const now = Timestamp.now();

      const requester = (await transaction.get(getAccountReference(callerId))).data();
      if (!requester) throw createRefusal('accountMissing');

      const [addressee] = (await transaction.get(queryAccountByCode(friendCode))).docs;
      if (!addressee) throw createRefusal('codeNotFound');
      if (addressee.id === callerId) throw createRefusal('ownCode');

      const friendshipReference = getFriendshipReference(callerId, addressee.id);
      const friendship = (await transaction.get(friendshipReference)).data();
      const conflict = friendship && findConflict(friendship, callerId, now);
      if (conflict) throw createRefusal(conflict);

      // The log is separate from the friendships, so a withdrawn request still counts.
      const logReference = getRequestLogReference(callerId);
      const log = (await transaction.get(logReference)).data();
      const sentAt = filterLastDay(log?.sentAt ?? [], now);
      if (sentAt.length >= MAX_REQUESTS_PER_DAY) throw createRefusal('tooManyRequests');

      transaction.set(logReference, { sentAt: [...sentAt, now] });
      transaction.set(friendshipReference, {
        requesterId: callerId,
        addresseeId: addressee.id,
        requesterName: requester.displayName,
        addresseeName: addressee.data().displayName,
        status: 'pending',
        createdAt: now,
        respondedAt: null,
      });
    }),
);
