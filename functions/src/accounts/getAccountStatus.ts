import { onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { accountIdSchema } from '../accountIdSchema';
import { parseInput } from '../callable';
import { findAuthUser, hasDeletionStarted } from './authUser';

const inputSchema = z.strictObject({ accountId: accountIdSchema });

/**
 * Returns `deleted` if no user has `accountId`, and otherwise `active`. It requires no sign-in:
 * Firebase signs out the phones of a deleted user with the same error as after a password change.
 * Only the signed-in owner gets `deleting` for an unfinished deletion.
 */
export const getAccountStatus = onCall(async ({ auth, data }) => {
  const { accountId } = parseInput(inputSchema, data);
  const user = await findAuthUser(accountId);
  if (!user) return 'deleted';
  return auth?.uid === accountId && hasDeletionStarted(user) ? 'deleting' : 'active';
});
