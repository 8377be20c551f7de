import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { getAccountReference, getFriendCodeReference, queryFriendships } from '../documents';

/** Copies a changed display name to the account's friend code and friendships. */
export const copyDisplayName = onDocumentUpdated(
  { document: 'accounts/{accountId}', retry: true },
  ({ params: { accountId } }) =>
    getFirestore().runTransaction(async (transaction) => {
      // Events can arrive out of order, so the name comes from the document and not the event.
      const account = (await transaction.get(getAccountReference(accountId))).data();
      if (!account) return;
      const { friendCode, displayName } = account;
      const friendships = await transaction.get(queryFriendships(accountId));

      transaction.set(getFriendCodeReference(friendCode), { displayName });
      for (const friendship of friendships.docs) {
        const isRequester = friendship.data().requesterId === accountId;
        transaction.update(friendship.ref, {
          [isRequester ? 'requesterName' : 'addresseeName']: displayName,
        });
      }
    }),
);
