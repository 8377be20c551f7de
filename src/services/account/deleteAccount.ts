import { signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { type Dependencies, getDatabaseFileName } from '../accountContext';
import type { AccountServices } from '../accountServices';
import { verifyPassword } from '../auth/authentication';

/** The server needs minutes for a history of 100,000 readings. */
const DELETE_TIMEOUT_MS = 540_000;

/** Deletes the account on the server, then on this phone. If the server fails, the phone keeps its data. */
export async function deleteAccount(
  { firebase, logError, sqlite }: Dependencies<'firebase' | 'logError' | 'sqlite'>,
  services: AccountServices,
  password: string,
): Promise<void> {
  const { auth, functions } = firebase;
  await verifyPassword(auth, password);
  await services.exports.unlinkFitness();
  await httpsCallable(functions, 'deleteAccount', { timeout: DELETE_TIMEOUT_MS })({});

  // The user cannot try again without an account, so a failure here must not stop the erasure.
  await services.clearSessionData().catch(logError);
  await signOut(auth);
  await services.close();
  await sqlite.deleteDatabase(getDatabaseFileName(services.account.id));
  await services.settings.erase();
}
