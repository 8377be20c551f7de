import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { defineCallable } from '../callable';
import { getAccountReference, getFriendCodeReference, queryFriendships } from '../documents';
import { findAuthUser, markDeletionStarted } from './authUser';

const MAX_SIGN_IN_AGE_SECONDS = 300;

/**
 * Removes the caller's data and Auth user. The user goes last, so that the caller can repeat a
 * call that failed part of the way.
 */
export const deleteAccount = defineCallable(
  z.strictObject({}),
  async (callerId, _input, idToken) => {
    requireRecentSignIn(idToken.auth_time);
    if (!(await findAuthUser(callerId))) return;
    await markDeletionStarted(callerId);
    // Without the account document, uploads and friend requests are refused from here on.
    await deleteAccountAndCode(callerId);
    await deleteFriendships(callerId);
    await getFirestore().recursiveDelete(getAccountReference(callerId));
    await getAuth().deleteUser(callerId);
  },
  { timeoutSeconds: 540 },
);

function requireRecentSignIn(authTimeSeconds: number): void {
  if (Date.now() / 1000 - authTimeSeconds > MAX_SIGN_IN_AGE_SECONDS) {
    throw new HttpsError(
      'failed-precondition',
      `auth_time=${authTimeSeconds} is more than ${MAX_SIGN_IN_AGE_SECONDS} s old`,
      { reason: 'recentSignInRequired' },
    );
  }
}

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
