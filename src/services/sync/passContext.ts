import pTimeout from 'p-timeout';

import type { Database, Db } from '@/db/database';

import type { Dependencies } from '../accountContext';
import type { SyncServer } from './syncServer';

/** Firestore never rejects a write for lack of a connection, so each request has its own timeout. */
export const REQUEST_TIMEOUT_MS = 15_000;

export type PassDependencies = Dependencies<
  'account' | 'clock' | 'database' | 'firebase' | 'logError' | 'network'
>;

/** The only access that a sync pass has to the server and the database. */
export interface PassContext extends Pick<Database, 'read'>, Dependencies<'clock' | 'logError'> {
  /** Makes a download check the range behind its cursor even when nothing follows the cursor. */
  alwaysChecksOverlap?: boolean;
  request<Result>(sendRequest: (server: SyncServer) => Promise<Result>): Promise<Result>;
  write<Result>(runQueries: (db: Db) => Promise<Result>): Promise<Result>;
}

export function isSignedIn({ firebase, account }: Dependencies<'firebase' | 'account'>): boolean {
  return firebase.auth.currentUser?.uid === account.id;
}

/** Every call rejects once `signal` is aborted or the user has signed out, which ends the pass. */
export function createPassContext(
  dependencies: PassDependencies,
  server: SyncServer,
  signal: AbortSignal,
): PassContext {
  const { account, clock, database, logError, network } = dependencies;

  function assertActive(): void {
    if (signal.aborted || !isSignedIn(dependencies)) {
      throw new Error(`Sync has stopped for account id=${account.id}`);
    }
  }

  return {
    clock,
    logError,
    async request(sendRequest) {
      assertActive();
      if (!network.getState().isOnline) {
        throw new Error('The phone went offline during a sync pass');
      }
      return waitForResponse(sendRequest(server), signal);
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

/** Rejects on the request timeout or when `signal` is aborted, and leaves no timer running. */
function waitForResponse<Result>(request: Promise<Result>, signal: AbortSignal): Promise<Result> {
  const response = pTimeout(request, REQUEST_TIMEOUT_MS);
  return new Promise((resolve, reject) => {
    function handleAbort(): void {
      response.clear();
      reject(new Error('Sync stopped during a request'));
    }
    signal.addEventListener('abort', handleAbort);
    response.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}
