import type { Dependencies } from '../accountContext';
import { getStoredDeletion } from '../auth/sessionStorage';
import { createRetryingTask } from '../retryingTask';
import { fetchAccountStatus } from './accountFunctions';
import { isConnectionError } from '../sync/syncErrors';

/**
 * Asks the server whether a signed-out account still exists: now, on reconnect and on resume. If it
 * does not, stores its deletion status and calls `onDeleted`. Returns the function that stops it.
 */
export function watchForDeletion(
  dependencies: Dependencies<'appState' | 'firebase' | 'keyValueStore' | 'logError' | 'network'>,
  accountId: string,
  onDeleted: () => void,
): () => void {
  const { appState, firebase, keyValueStore, logError, network } = dependencies;
  const storedDeletion = getStoredDeletion(keyValueStore, accountId);

  async function checkAccount(signal: AbortSignal): Promise<void> {
    if (!network.getState().isOnline) return;
    const accountStatus = await fetchAccountStatus(firebase.functions, accountId);
    const deletionStatus = await storedDeletion.load();
    if (signal.aborted || accountStatus !== 'deleted') return;
    const hasUserAgreed = deletionStatus === 'requested' || deletionStatus === 'confirmed';
    await storedDeletion.save(hasUserAgreed ? 'confirmed' : 'reported');
    onDeleted();
  }

  const task = createRetryingTask(checkAccount, (error) => {
    if (!isConnectionError(error)) logError(error);
  });
  const unsubscribers = [
    network.subscribe(({ isOnline }) => isOnline && void task.run()),
    appState.subscribe(({ status }) => status === 'active' && void task.run()),
  ];
  void task.run();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    task.stop();
  };
}
