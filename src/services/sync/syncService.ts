import { onAuthStateChanged } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import type { Commit } from '@/db/database';
import {
  getAccountSync,
  needsRestore,
  rewindCursorsOfUnreadableDocuments,
} from '@/db/sync/progressQueries';
import { getBackupCounts, requeueFailedRows } from '@/db/sync/queueQueries';
import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { BackgroundService, Dependencies } from '../accountContext';
import { createRetryingTask } from '../retryingTask';
import { forwardConnectivity, restartNetwork } from './firestoreNetwork';
import { createPassContext, isSignedIn, type PassDependencies } from './passContext';
import { AccountDeletedError, isConnectionError } from './syncErrors';
import { runSyncPass } from './syncPass';
import { createSyncServer, type SyncServer } from './syncServer';

/** Lets the screen query and render first, and debounces triggers into one pass. */
export const PASS_DELAY_MS = 300;

interface SyncActivity {
  /** True from a failed pass until a later one stores something or completes. */
  hasLastPassFailed: boolean;
  /** True until the phone holds the household, or the server has confirmed that there is none. */
  isRestorePending: boolean;
  /** The number of readings that the restore brings; 0 until the server has counted them. */
  restoreReadingCount: number;
  /** True once the server has confirmed that the account no longer exists. No pass runs after that. */
  isAccountDeleted: boolean;
}

export interface SyncService extends BackgroundService, ReadonlyStore<SyncActivity> {
  /** Runs a pass now. Resolves when it has ended, whether or not it succeeded. */
  synchronize(): Promise<void>;
  /** Queues the refused rows and the unreadable documents again, then runs a pass. */
  retry(): Promise<void>;
}

export function createSyncService(
  dependencies: PassDependencies & Dependencies<'appState'>,
  server: SyncServer = createSyncServer(dependencies),
): SyncService {
  const { appState, database, firebase, logError, network } = dependencies;
  const store = createStore<SyncActivity>(() => ({
    hasLastPassFailed: false,
    isRestorePending: true,
    restoreReadingCount: 0,
    isAccountDeleted: false,
  }));
  const task = createRetryingTask(runPass, handleFailure);
  let passTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribers: (() => void)[] = [];
  let needsNetworkRestart = false;

  function canSync(): boolean {
    return (
      network.getState().isOnline && isSignedIn(dependencies) && !store.getState().isAccountDeleted
    );
  }

  async function runPass(signal: AbortSignal): Promise<void> {
    if (!canSync()) return;
    const pass = createPassContext(dependencies, server, signal);
    // Not at the failure itself: on a slow connection, a timed-out write completes during the backoff.
    if (needsNetworkRestart) await pass.request(() => restartNetwork(firebase.firestore));
    needsNetworkRestart = false;
    await runSyncPass(pass, (restoreReadingCount) => store.setState({ restoreReadingCount }));
    store.setState({ hasLastPassFailed: false });
  }

  function handleFailure(error: unknown): void {
    if (error instanceof AccountDeletedError) store.setState({ isAccountDeleted: true });
    if (!canSync()) return;
    store.setState({ hasLastPassFailed: true });
    if (isConnectionError(error)) needsNetworkRestart = true;
    else logError(error);
  }

  function schedulePass(): void {
    clearTimeout(passTimer);
    if (canSync()) passTimer = setTimeout(synchronize, PASS_DELAY_MS);
  }

  function synchronize(): Promise<void> {
    clearTimeout(passTimer);
    return task.run();
  }

  async function loadRestoreState(): Promise<void> {
    store.setState({ isRestorePending: await database.read(needsRestore) });
  }

  function handleCommit({ origin }: Commit): void {
    if (origin === 'user') schedulePass();
    if (origin === 'sync') store.setState({ hasLastPassFailed: false });
    if (store.getState().isRestorePending) loadRestoreState().catch(logError);
  }

  return {
    ...store,
    synchronize,
    async retry() {
      const { failedCount, unreadableCount } = await database.read(getBackupCounts);
      if (failedCount > 0) await database.write('sync', requeueFailedRows);
      if (unreadableCount > 0) await database.write('local', rewindCursorsOfUnreadableDocuments);
      await synchronize();
    },
    async start() {
      unsubscribers = [
        database.subscribe(handleCommit),
        forwardConnectivity(dependencies),
        network.subscribe((state, previous) => {
          if (state.isOnline && !previous.isOnline) schedulePass();
        }),
        appState.subscribe(({ status }) => {
          if (status === 'active') schedulePass();
        }),
        onAuthStateChanged(firebase.auth, schedulePass),
      ];
      const { isAccountDeleted } = await database.read(getAccountSync);
      store.setState({ isAccountDeleted });
      await loadRestoreState();
    },
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearTimeout(passTimer);
      task.stop();
    },
  };
}
