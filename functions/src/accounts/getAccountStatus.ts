import { onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { accountIdSchema } from '../accountIdSchema';
import { parseInput } from '../callable';
import { findAuthUser, hasDeletionStarted } from './authUser';

const inputSchema = z.strictObject({ accountId: accountIdSchema });

/**
 * Returns `active`, `deleting` or `deleted`. It requires no sign-in: Firebase signs out the phones
 * of a deleted user with the same error as after a password change. It reveals only whether a uid,
 * which is 28 random characters, is in use.
 */
export const getAccountStatus = onCall(async ({ data }) => {
  const user = await findAuthUser(parseInput(inputSchema, data).accountId);
  if (!user) return 'deleted';
  return hasDeletionStarted(user) ? 'deleting' : 'active';
});
