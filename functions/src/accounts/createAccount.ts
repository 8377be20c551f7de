import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { defineCallable } from '../callable';
import { type Account, getAccountReference, getFriendCodeReference } from '../documents';
import { generateFriendCode } from '../friendCode';
import { findAuthUser, hasDeletionStarted } from './authUser';

/** Creates the caller's account and friend code. A repeated call returns the existing ones. */
export const createAccount = defineCallable(z.strictObject({}), (callerId) =>
  getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getAccountReference(callerId));
    const { friendCode, displayName } =
      snapshot.data() ?? (await insertAccount(transaction, callerId));
    return { friendCode, displayName };
  }),
);

async function insertAccount(transaction: Transaction, accountId: string): Promise<Account> {
  // The user is read after the account, so a deletion that removed the account is always seen.
  const user = await findAuthUser(accountId);
  if (!user || hasDeletionStarted(user)) {
    throw new HttpsError('unauthenticated', `User uid=${accountId} has been deleted`);
  }
  const account: Account = {
    email: user.email ?? '',
    friendCode: await findUnusedCode(transaction),
    displayName: '',
    createdAt: Timestamp.now(),
  };
  transaction.create(getAccountReference(accountId), account);
  transaction.create(getFriendCodeReference(account.friendCode), { displayName: '' });
  return account;
}

async function findUnusedCode(transaction: Transaction): Promise<string> {
  const friendCode = generateFriendCode();
  const { exists } = await transaction.get(getFriendCodeReference(friendCode));
  return exists ? findUnusedCode(transaction) : friendCode;
}
