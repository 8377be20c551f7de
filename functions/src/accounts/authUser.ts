import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';

/** Returns null for a deleted user, whose ID token stays valid for up to an hour. */
export async function findAuthUser(accountId: string): Promise<UserRecord | null> {
  try {
    return await getAuth().getUser(accountId);
  } catch (error) {
    if (isUserNotFound(error)) return null;
    throw error;
  }
}

/** Also succeeds if a concurrent call has deleted the user. */
export async function deleteAuthUser(accountId: string): Promise<void> {
  try {
    await getAuth().deleteUser(accountId);
  } catch (error) {
    if (!isUserNotFound(error)) throw error;
  }
}

export async function markDeletionStarted(accountId: string): Promise<void> {
  await getAuth().setCustomUserClaims(accountId, { deletionStarted: true });
}

export function hasDeletionStarted(user: UserRecord): boolean {
  return user.customClaims?.deletionStarted === true;
}

function isUserNotFound(error: unknown): boolean {
  return error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
}
