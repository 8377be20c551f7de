import { onAuthStateChanged } from 'firebase/auth';
import type { SnapshotMetadata } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { AccountContext, BackgroundService } from '../accountContext';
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

export function createFriendService(context: AccountContext): FriendService {
  const { database, firebase, logError, network } = context;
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
    if (!isOnline || !isSignedIn(context)) return;
    stopListening = listenToFriends({
      context,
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
    ...createFriendActions(context, cache),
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
      await cache.saveProfile(null);
    },
  };
}
