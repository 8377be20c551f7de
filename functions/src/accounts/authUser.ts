import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';

/** Returns null for a deleted user, whose ID token stays valid for up to an hour. */
export async function findAuthUser(accountId: string): Promise<UserRecord | null> {
  try {
    return await getAuth().getUser(accountId);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}

export async function markDeletionStarted(accountId: string): Promise<void> {
  await getAuth().setCustomUserClaims(accountId, { deletionStarted: true });
}

export function hasDeletionStarted(user: UserRecord): boolean {
  return user.customClaims?.deletionStarted === true;
}
