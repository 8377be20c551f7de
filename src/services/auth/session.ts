import { onAuthStateChanged } from 'firebase/auth';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Platform } from '@/platform/platform';
import type { ReadonlyStore } from '@/platform/readonlyStore';

import { openAccountContext, type SignedInAccount } from '../accountContext';
import { type AccountServices, startAccountServices } from '../accountServices';

const CACHED_ACCOUNT_KEY = 'session.account';

export type SessionState =
  { status: 'loading' | 'signedOut' | 'failed' } | { status: 'open'; services: AccountServices };

export interface Session extends ReadonlyStore<SessionState> {
  /** Follows the auth state and returns the function that stops following it. */
  start(): () => void;
  /** Opens the account again after the `failed` status. */
  retry(): void;
}

/** Keeps the services of the signed-in account open, and closes them when the account changes. */
export function createSession(platform: Platform): Session {
  const { keyValueStore } = platform;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const runExclusively = pLimit(1);
  let account: SignedInAccount | null = null;

  function queueTransition(runTransition: () => Promise<void>): void {
    runExclusively(runTransition).catch((error: unknown) => {
      platform.logError(error);
      store.setState({ status: 'failed' }, true);
    });
  }

  async function closeAccount(status: 'loading' | 'signedOut'): Promise<void> {
    const state = store.getState();
    store.setState({ status }, true);
    if (state.status === 'open') await state.services.close();
  }

  async function openAccount(): Promise<void> {
    if (!account) return closeAccount('signedOut');
    const state = store.getState();
    if (state.status === 'open' && state.services.account.id === account.id) return;
    await closeAccount('loading');
    const services = await startAccountServices(await openAccountContext(platform, account));
    store.setState({ status: 'open', services }, true);
  }

  /** Firebase can take a minute to report a stored user on a poor network, so the cache goes first. */
  async function openCachedAccount(): Promise<void> {
    account = JSON.parse((await keyValueStore.getItem(CACHED_ACCOUNT_KEY)) ?? 'null');
    if (account) await openAccount();
  }

  async function switchAccount(signedInAccount: SignedInAccount | null): Promise<void> {
    account = signedInAccount;
    await keyValueStore
      .setItem(CACHED_ACCOUNT_KEY, JSON.stringify(account))
      .catch(platform.logError);
    await openAccount();
  }

  return {
    ...store,
    start() {
      queueTransition(openCachedAccount);
      const unsubscribe = onAuthStateChanged(platform.firebase.auth, (user) => {
        queueTransition(() => switchAccount(user && { id: user.uid, email: user.email ?? '' }));
      });
      return () => {
        unsubscribe();
        queueTransition(() => closeAccount('loading'));
      };
    },
    retry: () => queueTransition(openAccount),
  };
}
