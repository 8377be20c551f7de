import pTimeout from 'p-timeout';

import type { Database, Db } from '@/db/database';

import type { AccountContext, Dependencies } from '../accountContext';
import type { SyncServer } from './syncServer';

/** Firestore never rejects a write for lack of a connection, so each request has its own timeout. */
export const REQUEST_TIMEOUT_MS = 15_000;

/** The only access that a sync pass has to the server and the database. */
export interface PassContext extends Pick<Database, 'read'>, Pick<AccountContext, 'logError'> {
  request<Result>(sendRequest: (server: SyncServer) => Promise<Result>): Promise<Result>;
  write<Result>(runQueries: (db: Db) => Promise<Result>): Promise<Result>;
}

export function isSignedIn({ firebase, account }: Dependencies<'firebase' | 'account'>): boolean {
  return firebase.auth.currentUser?.uid === account.id;
}

/** Every call rejects once `signal` is aborted or the user has signed out, which ends the pass. */
export function createPassContext(
  context: AccountContext,
  server: SyncServer,
  signal: AbortSignal,
): PassContext {
  const { account, database, logError, network } = context;

  function assertActive(): void {
    if (signal.aborted || !isSignedIn(context)) {
      throw new Error(`Sync has stopped for account id=${account.id}`);
    }
  }

  return {
    logError,
    async request(sendRequest) {
      assertActive();
      if (!network.getState().isOnline)
        throw new Error('The phone went offline during a sync pass');
      return pTimeout(sendRequest(server), REQUEST_TIMEOUT_MS);
    },
    async read(runQueries) {
      assertActive();
      return database.read(runQueries);
    },
    write: (runQueries) =>
      database.write('sync', async (db) => {
        // Checked inside the transaction, which may have waited behind the one of sign-out.
        assertActive();
        return runQueries(db);
      }),
  };
}
