import { signOut, updateCurrentUser } from 'firebase/auth';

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
