import { onAuthStateChanged } from 'firebase/auth';
import type { SnapshotMetadata } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { BackgroundService, Dependencies } from '../accountContext';
import { getBackoffDelayMs } from '../backoff';
import { createFriendActions, type FriendActions } from './friendActions';
import { createFriendCache } from './friendCache';
import { listenToFriends } from './friendListeners';
import { isSignedIn } from '../sync/passContext';

/**
 * How long `connecting` lasts before it becomes `offline`. Firestore also answers from its cache
 * while it confirms that a friendship was removed, and that must not show as offline.
 */
export const CONNECTION_TIMEOUT_MS = 5000;

/**
 * How long the connection must stay `live` to reset the backoff. The first snapshot alone is no
 * success, because a failure that repeats, such as a full disk, follows it.
 */
export const STABLE_CONNECTION_MS = 10_000;

/** The cached friend data is current only while the connection is `live`. */
export type FriendConnection = 'connecting' | 'live' | 'offline' | 'failed';

interface FriendState {
  connection: FriendConnection;
}

/** Keeps the friend tables equal to the server's data. Screens read those tables. */
export interface FriendService
  extends BackgroundService, FriendActions, ReadonlyStore<FriendState> {
  /** Connects again without waiting for the backoff. */
  reconnect(): void;
  /** Stops the service and removes what sign-out must not leave on the phone. */
  clear(): Promise<void>;
}

interface FriendDependencies extends Dependencies<
  'account' | 'database' | 'firebase' | 'logError' | 'network'
> {
  /** Called when the server removes the account document while the connection is open. */
  onAccountRemoved(): void;
}

export function createFriendService(
  dependencies: FriendDependencies,
  startListeners = listenToFriends,
): FriendService {
  const { database, firebase, logError, network } = dependencies;
  const store = createStore<FriendState>(() => ({ connection: 'connecting' }));
  const cache = createFriendCache(database);
  const subscriptions: (() => void)[] = [];
  let stopListening: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let connectionTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setConnection(connection: FriendConnection): void {
    clearTimeout(connectionTimer);
    if (connection === 'connecting') {
      connectionTimer = setTimeout(() => setConnection('offline'), CONNECTION_TIMEOUT_MS);
    }
    if (connection === 'live') {
      connectionTimer = setTimeout(() => (failureCount = 0), STABLE_CONNECTION_MS);
    }
    store.setState({ connection });
  }

  function handleMetadata({ fromCache }: SnapshotMetadata): void {
    if (!fromCache) setConnection('live');
    else if (store.getState().connection === 'live') setConnection('connecting');
  }

  function disconnect(): void {
    clearTimeout(retryTimer);
    clearTimeout(connectionTimer);
    stopListening?.();
    stopListening = undefined;
  }

  function reconnect(): void {
    disconnect();
    const { isOnline } = network.getState();
    setConnection(isOnline ? 'connecting' : 'offline');
    if (!isOnline || !isSignedIn(dependencies)) return;
    stopListening = startListeners({
      ...dependencies,
      cache,
      onMetadata: handleMetadata,
      onError: scheduleRetry,
    });
  }

  function scheduleRetry(error: unknown): void {
    logError(error);
    // A cache write can fail after its listener has stopped.
    if (!stopListening) return;
    disconnect();
    setConnection('failed');
    failureCount += 1;
    retryTimer = setTimeout(reconnect, getBackoffDelayMs(failureCount));
  }

  function resetConnection(): void {
    failureCount = 0;
    reconnect();
  }

  async function stop(): Promise<void> {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    disconnect();
    await cache.waitUntilIdle();
  }

  return {
    ...store,
    ...createFriendActions(dependencies, cache),
    reconnect: resetConnection,
    async start() {
      setConnection(network.getState().isOnline ? 'connecting' : 'offline');
      subscriptions.push(
        network.subscribe(({ isOnline }, previous) => {
          if (isOnline !== previous.isOnline) resetConnection();
        }),
        // Firebase reports the current user first, which opens the connection.
        onAuthStateChanged(firebase.auth, resetConnection),
      );
    },
    stop,
    async clear() {
      await stop();
      await cache.saveFriendships([]);
      await cache.saveServerSharedMembers([]);
      await cache.saveProfile(null);
    },
  };
}
