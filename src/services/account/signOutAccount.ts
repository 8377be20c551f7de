import { signOut } from 'firebase/auth';

import { eraseHousehold } from '@/db/sync/householdQueries';
import { countUnsyncedChanges } from '@/db/sync/queueQueries';

import type { AccountServices } from '../accountServices';

/** Removes the alarms, fitness tokens, friend cache, passcode and scale data from this phone. */
export async function clearSessionData({
  alarms,
  exports,
  friends,
  lock,
  scale,
}: AccountServices): Promise<void> {
  await Promise.all([
    alarms.clear(),
    exports.clear(),
    friends.clear(),
    lock.clear(),
    scale.clear(),
  ]);
}

/** Signs out. Members and readings are erased only if the server has all of them. */
export async function signOutAccount(services: AccountServices): Promise<void> {
  await clearSessionData(services);
  await services.database.write('local', async (db) => {
    if ((await countUnsyncedChanges(db)) === 0) await eraseHousehold(db);
    // Inside the transaction, so that a failure keeps the household and no download refills it.
    await signOut(services.firebase.auth);
  });
}
