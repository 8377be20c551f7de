import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '../callable';
import { getAccountReference, getFriendCodeReference, queryFriendships } from '../documents';
import { deleteAuthUser, findAuthUser, hasDeletionStarted, markDeletionStarted } from './authUser';
import { requireRecentSignIn } from './requireRecentSignIn';

/**
 * Removes the caller's data and Auth user. The user goes last, so that the caller can repeat a
 * call that failed part of the way. Only the first call needs a recent sign-in.
 */
export const deleteAccount = defineCallable(
  z.strictObject({}),
  async (callerId, _input, idToken) => {
    const user = await findAuthUser(callerId);
    if (!user) return;
    if (!hasDeletionStarted(user)) {
      requireRecentSignIn(idToken.auth_time);
      await markDeletionStarted(callerId);
    }
    // Without the account document, uploads and friend requests are refused from here on.
    await deleteAccountAndCode(callerId);
    await deleteFriendships(callerId);
    await getFirestore().recursiveDelete(getAccountReference(callerId));
    await deleteAuthUser(callerId);
  },
  { timeoutSeconds: 540 },
);

async function deleteAccountAndCode(accountId: string): Promise<void> {
  const accountReference = getAccountReference(accountId);
  const account = (await accountReference.get()).data();
  if (!account) return;
  await getFirestore()
    .batch()
    .delete(accountReference)
    .delete(getFriendCodeReference(account.friendCode))
    .commit();
}

async function deleteFriendships(accountId: string): Promise<void> {
  const { docs } = await queryFriendships(accountId).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
