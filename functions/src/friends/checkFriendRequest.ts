import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '../callable';
import {
  type Friendship,
  getAccountReference,
  getFriendshipReference,
  queryAccountByCode,
} from '../documents';
import { friendCodeSchema } from '../friendCode';
import { createRefusal } from './refusals';
import { findConflict } from './requestRules';

/** Refuses as `sendFriendRequest` would for this pair of accounts, but writes nothing. */
export const checkFriendRequest = defineCallable(
  z.strictObject({ friendCode: friendCodeSchema }),
  async (callerId, { friendCode }) => {
    await getFirestore().runTransaction(
      (transaction) => prepareRequest(transaction, callerId, friendCode),
      { readOnly: true },
    );
  },
);

/** Returns the pending friendship from `requesterId` to the owner of `friendCode`, or throws a refusal. */
export async function prepareRequest(
  transaction: Transaction,
  requesterId: string,
  friendCode: string,
): Promise<Friendship> {
  const now = Timestamp.now();

  const requester = (await transaction.get(getAccountReference(requesterId))).data();
  if (!requester) throw createRefusal('accountMissing');

  const [addressee] = (await transaction.get(queryAccountByCode(friendCode))).docs;
  if (!addressee) throw createRefusal('codeNotFound');
  if (addressee.id === requesterId) throw createRefusal('ownCode');

  const reference = getFriendshipReference(requesterId, addressee.id);
  const friendship = (await transaction.get(reference)).data();
  const conflict = friendship && findConflict(friendship, requesterId, now);
  if (conflict) throw createRefusal(conflict);

  return {
    requesterId,
    addresseeId: addressee.id,
    requesterName: requester.displayName,
    addresseeName: addressee.data().displayName,
    status: 'pending',
    createdAt: now,
    respondedAt: null,
  };
}
