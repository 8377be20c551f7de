import { onAuthStateChanged, type User } from 'firebase/auth';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Platform } from '@/platform/platform';
import type { ReadonlyStore } from '@/platform/readonlyStore';
import { isCorruptionError, observeCorruption } from '@/platform/sqliteCorruption';

import { cleanUpAfterSignOut, eraseAccount } from '../account/accountCleanup';
import { setDatabaseAside } from '../account/accountDatabase';
import { watchForDeletion } from '../account/watchForDeletion';
import { openAccountContext, type SignedInAccount } from '../accountContext';
import { type AccountServices, startAccountServices } from '../accountServices';
import {
  expireDeletionRequest,
  getStoredAccount,
  getStoredDeletion,
  getStoredSignOut,
  type SignOutStatus,
} from './sessionStorage';

/** What the sign-in screen has to say about the account that was open before. */
export interface SignOutOutcome {
  type: 'forced' | 'unsynced' | 'deleted' | 'cleanupFailed';
  email: string;
}

export type SessionState =
  | { status: 'loading' | 'failed' | 'damaged' }
  | { status: 'signedOut'; outcome: SignOutOutcome | null }
  | { status: 'open'; services: AccountServices };

export interface Session extends ReadonlyStore<SessionState> {
  /** Opens the stored account and follows the auth state. */
  start(): void;
  /** Stops following the auth state and closes the account. */
  stop(): Promise<void>;
  /** Opens the account again after the `failed` or `damaged` status. */
  retry(): Promise<void>;
  /** Sets a `damaged` database aside and opens an empty one, which sync fills from the server. */
  restoreDatabase(): Promise<void>;
}

/** Keeps the services of the signed-in account open, and cleans up after a sign-out or deletion. */
export function createSession(platform: Platform): Session {
  const { keyValueStore, logError } = platform;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const storedAccount = getStoredAccount(keyValueStore);
  const storedSignOut = getStoredSignOut(keyValueStore);
  const runExclusively = pLimit(1);
  let account: SignedInAccount | null = null;
  /** Null while `account` is signed in. */
  let signOutStatus: SignOutStatus | null = null;
  let stopWatchingAuth: (() => void) | undefined;
  let stopWatchingDeletion: (() => void) | undefined;

  function queueTransition(runTransition: () => Promise<void>): Promise<void> {
    return runExclusively(() => runTransition().catch(showFailure)).catch(logError);
  }

  function queueUpdate(): Promise<void> {
    return queueTransition(updateState);
  }

  /** Replaces the state, then closes the services of the previous one. */
  async function enterState(state: SessionState): Promise<void> {
    const previous = store.getState();
    stopWatchingDeletion?.();
    store.setState(state, true);
    if (previous.status === 'open') await previous.services.close();
  }

  function showFailure(error: unknown): Promise<void> {
    logError(error);
    return enterState({ status: isCorruptionError(error) ? 'damaged' : 'failed' });
  }

  /** Enters the state that follows from `account`, `signOutStatus` and the stored deletion status. */
  async function updateState(): Promise<void> {
    if (!account) {
      if (store.getState().status !== 'signedOut') await showSignIn(null);
      return;
    }
    const deletionStatus = await getStoredDeletion(keyValueStore, account.id).load();
    if (deletionStatus === 'confirmed') return runCleanup(account, finishDeletion);
    if (signOutStatus === 'requested') return runCleanup(account, finishSignOut);
    if (signOutStatus === null || deletionStatus === 'reported') return openAccount(account);
    await showSignIn({ type: signOutStatus, email: account.email });
    stopWatchingDeletion = watchForDeletion(platform, account.id, queueUpdate);
  }

  function showSignIn(outcome: SignOutOutcome | null): Promise<void> {
    return enterState({ status: 'signedOut', outcome });
  }

  async function openAccount(accountToOpen: SignedInAccount): Promise<void> {
    const state = store.getState();
    if (state.status === 'open' && state.services.account.id === accountToOpen.id) return;
    await enterState({ status: 'loading' });
    const sqlite = observeCorruption(platform.sqlite, handleCorruption);
    const context = await openAccountContext({ ...platform, sqlite }, accountToOpen);
    const services = await startAccountServices(context);
    await enterState({ status: 'open', services });
    stopWatchingDeletion = services.deletion.subscribe(queueUpdate);
  }

  /** While the account is opening, the error rejects that transition instead. */
  function handleCorruption(error: unknown): void {
    if (store.getState().status === 'open') void queueTransition(() => showFailure(error));
  }

  /** A cleanup that fails runs again at the next launch, and does not block a new sign-in. */
  async function runCleanup(
    closedAccount: SignedInAccount,
    cleanUp: typeof finishSignOut,
  ): Promise<void> {
    try {
      await enterState({ status: 'loading' });
      await cleanUp(closedAccount);
    } catch (error) {
      logError(error);
      await showSignIn({ type: 'cleanupFailed', email: closedAccount.email });
    }
  }

  async function finishSignOut(closedAccount: SignedInAccount): Promise<void> {
    const { hasUnsyncedChanges } = await cleanUpAfterSignOut(platform, closedAccount);
    if (!hasUnsyncedChanges) await saveAccount(null);
    await saveSignOutStatus(hasUnsyncedChanges ? 'unsynced' : null);
    await updateState();
  }

  async function finishDeletion(closedAccount: SignedInAccount): Promise<void> {
    await eraseAccount(platform, closedAccount);
    await saveAccount(null);
    await saveSignOutStatus(null);
    await getStoredDeletion(keyValueStore, closedAccount.id).save(null);
    await showSignIn({ type: 'deleted', email: closedAccount.email });
  }

  // The two writes below only log a failure, so that a full disk does not block a sign-in.
  async function saveAccount(value: SignedInAccount | null): Promise<void> {
    account = value;
    await storedAccount.save(value).catch(logError);
  }

  async function saveSignOutStatus(value: SignOutStatus | null): Promise<void> {
    if (value === signOutStatus) return;
    signOutStatus = value;
    await storedSignOut.save(value).catch(logError);
  }

  /** Firebase can take a minute to report a stored user on a poor network, so storage goes first. */
  async function openStoredAccount(): Promise<void> {
    [account, signOutStatus] = await Promise.all([storedAccount.load(), storedSignOut.load()]);
    if (account && signOutStatus === null) await updateState();
  }

  async function handleUser(user: User | null): Promise<void> {
    if (user) {
      const isNewSignIn = user.uid !== account?.id || signOutStatus !== null;
      if (isNewSignIn) await expireDeletionRequest(keyValueStore, user.uid).catch(logError);
      await saveAccount({ id: user.uid, email: user.email ?? '' });
      await saveSignOutStatus(null);
    } else {
      await saveSignOutStatus((await storedSignOut.load()) ?? (account ? 'forced' : null));
    }
    await updateState();
  }

  return {
    ...store,
    start() {
      void queueTransition(openStoredAccount);
      stopWatchingAuth = onAuthStateChanged(platform.firebase.auth, (user) => {
        void queueTransition(() => handleUser(user));
      });
    },
    stop() {
      stopWatchingAuth?.();
      return queueTransition(() => enterState({ status: 'loading' }));
    },
    retry: queueUpdate,
    restoreDatabase: () =>
      queueTransition(async () => {
        if (!account || store.getState().status !== 'damaged') return;
        await setDatabaseAside(keyValueStore, account.id);
        await updateState();
      }),
  };
}
