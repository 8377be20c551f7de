import { signOut, updateCurrentUser } from 'firebase/auth';

import type { Db } from '@/db/database';
import { listMembers } from '@/db/memberQueries';
import { isHouseholdBackedUp } from '@/db/sync/queueQueries';

import type { DeletionService } from './deletionService';
import type { Dependencies } from '../accountContext';
import { getStoredSignOut } from '../auth/sessionStorage';

/** Signs out of Firebase. Only then does the session clean up the phone, so a failure removes nothing. */
export async function signOutAccount({
  firebase: { auth },
  keyValueStore,
  logError,
}: Dependencies<'firebase' | 'keyValueStore' | 'logError'>): Promise<void> {
  const storedSignOut = getStoredSignOut(keyValueStore);
  const user = auth.currentUser;
  await storedSignOut.save('requested');
  try {
    await signOut(auth);
  } catch (error) {
    // Firebase clears `currentUser` before the storage write that failed, which would stop sync.
    await updateCurrentUser(auth, user).catch(logError);
    await storedSignOut.save(null);
    throw error;
  }
}

/**
 * Before a sign-out that erases the household, an online phone checks that the account still exists.
 * It stays signed in if `deletion` then reports the account as deleted, and rejects without an answer.
 */
export async function signOutUnlessDeleted(
  dependencies: Dependencies<'database' | 'firebase' | 'keyValueStore' | 'logError' | 'network'>,
  deletion: DeletionService,
): Promise<void> {
  const { database, network } = dependencies;
  if (network.getState().isOnline && (await database.read(hasHouseholdToErase))) {
    await deletion.checkAccount();
    if (deletion.getState().status === 'reported') return;
  }
  await signOutAccount(dependencies);
}

async function hasHouseholdToErase(db: Db): Promise<boolean> {
  return (await listMembers(db)).length > 0 && isHouseholdBackedUp(db);
}
