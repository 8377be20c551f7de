import { signOut } from 'firebase/auth';

import { eraseHousehold } from '@/db/sync/householdQueries';
import { countUnsyncedChanges } from '@/db/sync/queueQueries';

import type { Dependencies } from '../accountContext';
import type { AccountServices } from '../accountServices';

/** Signs out. Members and readings are erased only if the server has all of them. */
export async function signOutAccount(
  { firebase }: Dependencies<'firebase'>,
  services: AccountServices,
): Promise<void> {
  await services.clearSessionData();
  await services.database.write('local', async (db) => {
    if ((await countUnsyncedChanges(db)) === 0) await eraseHousehold(db);
    // Inside the transaction, so that a failure keeps the household and no download refills it.
    await signOut(firebase.auth);
  });
}
