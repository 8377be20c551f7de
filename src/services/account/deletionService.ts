import { onAuthStateChanged } from 'firebase/auth';
import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { BackgroundService, Dependencies } from '../accountContext';
import { type DeletionStatus, getStoredDeletion, getStoredSignOut } from '../auth/sessionStorage';
import { createRetryingTask } from '../retryingTask';
import { type AccountStatus, deleteAccountOnServer, fetchAccountStatus } from './accountFunctions';
import { isSignedIn, REQUEST_TIMEOUT_MS } from '../sync/passContext';
import { isConnectionError } from '../sync/syncErrors';

interface DeletionState {
  status: DeletionStatus | null;
  hasLastAttemptFailed: boolean;
  /** False if the user had signed out, after which neither password nor passcode guards the copy. */
  canExportCopy: boolean;
}

interface DeletionDependencies extends Dependencies<
  'account' | 'firebase' | 'keyValueStore' | 'logError' | 'network'
> {
  sync: ReadonlyStore<{ isAccountDeleted: boolean }>;
  unlinkFitness(): Promise<void>;
}

/** Deletes the account on the server. The session erases the phone once `status` is `confirmed`. */
export interface DeletionService extends BackgroundService, ReadonlyStore<DeletionState> {
  /**
   * Resolves when the request is stored. It is then sent until the server answers, across restarts.
   * The caller has verified the password.
   */
  requestDeletion(): Promise<void>;
  /** Sends the request now. Resolves when the attempt has ended, whether or not it succeeded. */
  retry(): Promise<void>;
  /** Asks the server now, and sets `reported` if the account is deleted. Rejects without an answer. */
  checkAccount(): Promise<void>;
  /** Agrees to erase this phone's copy of an account whose deletion was `reported`. */
  confirmErasure(): Promise<void>;
  dismissExpiredRequest(): Promise<void>;
}

export function createDeletionService(dependencies: DeletionDependencies): DeletionService {
  const { account, firebase, keyValueStore, logError, network, sync, unlinkFitness } = dependencies;
  const storedDeletion = getStoredDeletion(keyValueStore, account.id);
  const store = createStore<DeletionState>(() => ({
    status: null,
    hasLastAttemptFailed: false,
    canExportCopy: false,
  }));
  const task = createRetryingTask(advanceDeletion, handleFailure);
  let unsubscribers: (() => void)[] = [];

  async function saveStatus(status: DeletionStatus | null): Promise<void> {
    await storedDeletion.save(status);
    store.setState({ status, hasLastAttemptFailed: false });
  }

  async function advanceDeletion(signal: AbortSignal): Promise<void> {
    if (!network.getState().isOnline || !isSignedIn(dependencies)) return;
    if (store.getState().status === 'requested') await sendRequest(signal);
    else if (sync.getState().isAccountDeleted) await verifyDeletion(signal);
  }

  async function sendRequest(signal: AbortSignal): Promise<void> {
    const result = await deleteAccountOnServer(firebase.functions);
    if (signal.aborted) return;
    await saveStatus(result === 'deleted' ? 'confirmed' : 'expired');
  }

  async function verifyDeletion(signal: AbortSignal): Promise<void> {
    const accountStatus = await fetchAccountStatus(firebase.functions, account.id);
    if (signal.aborted) return;
    await applyAccountStatus(accountStatus);
    // The phone that started the deletion may never connect again.
    if (accountStatus === 'deleting') await deleteAccountOnServer(firebase.functions);
  }

  async function applyAccountStatus(accountStatus: AccountStatus): Promise<void> {
    if (accountStatus === 'active') return;
    const { status } = store.getState();
    if (status === null || status === 'expired') await saveStatus('reported');
  }

  function handleFailure(error: unknown): void {
    store.setState({ hasLastAttemptFailed: true });
    if (!isConnectionError(error)) logError(error);
  }

  return {
    ...store,
    async requestDeletion() {
      await saveStatus('requested');
      // Not awaited: the deletion must not depend on an answer from Google.
      unlinkFitness().catch(logError);
      void task.run();
    },
    retry: task.run,
    async checkAccount() {
      const request = fetchAccountStatus(firebase.functions, account.id);
      await applyAccountStatus(await pTimeout(request, REQUEST_TIMEOUT_MS));
    },
    confirmErasure: () => saveStatus('confirmed'),
    async dismissExpiredRequest() {
      // The state changes first, so that a failed write cannot keep the dialog open.
      store.setState({ status: null });
      await storedDeletion.save(null).catch(logError);
    },
    async start() {
      const signOutStatus = await getStoredSignOut(keyValueStore).load();
      store.setState({
        status: await storedDeletion.load(),
        canExportCopy: signOutStatus === null || signOutStatus === 'forced',
      });
      unsubscribers = [
        onAuthStateChanged(firebase.auth, () => void task.run()),
        network.subscribe((state, previous) => {
          if (state.isOnline && !previous.isOnline) void task.run();
        }),
        sync.subscribe((state, previous) => {
          if (state.isAccountDeleted && !previous.isAccountDeleted) void task.run();
        }),
      ];
    },
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      task.stop();
    },
  };
}
