import { type Functions, httpsCallable } from 'firebase/functions';
import { z } from 'zod/v3';

/** The server keeps deleting after this timeout, and the next call continues with what is left. */
const CALL_OPTIONS = { timeout: 60_000 };

const accountStatusSchema = z.enum(['active', 'deleting', 'deleted']);
export type AccountStatus = z.infer<typeof accountStatusSchema>;

const staleSignInSchema = z.object({
  details: z.object({ reason: z.literal('recentSignInRequired') }),
});

/** Also works while signed out, but then reports a `deleting` account as `active`. */
export async function fetchAccountStatus(
  functions: Functions,
  accountId: string,
): Promise<AccountStatus> {
  const { data } = await httpsCallable(functions, 'getAccountStatus', CALL_OPTIONS)({ accountId });
  return accountStatusSchema.parse(data);
}

/** Starts or continues the deletion. It is `refused` if it has not started and the sign-in is too old. */
export async function deleteAccountOnServer(functions: Functions): Promise<'deleted' | 'refused'> {
  try {
    await httpsCallable(functions, 'deleteAccount', CALL_OPTIONS)({});
    return 'deleted';
  } catch (error) {
    if (staleSignInSchema.safeParse(error).success) return 'refused';
    throw error;
  }
}
