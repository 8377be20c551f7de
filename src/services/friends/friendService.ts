import { onAuthStateChanged } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { AccountContext, BackgroundService } from '../accountContext';
import { getBackoffDelayMs } from '../backoff';
import { isSignedIn } from '../sync/passContext';
import { createFriendActions, type FriendActions } from './friendActions';
import { createFriendCache } from './friendCache';
import { listenToFriends } from './friendListeners';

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
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(retryTimer);
    stopListening?.();
    stopListening = undefined;
  }

  function reconnect(): void {
    disconnect();
    const { isOnline } = network.getState();
    store.setState({ connection: isOnline ? 'connecting' : 'offline' });
    if (!isOnline || !isSignedIn(context)) return;
    stopListening = listenToFriends({
      context,
      cache,
      onConnectionChange: (isConnected) =>
        store.setState({ connection: isConnected ? 'live' : 'offline' }),
      onError: scheduleRetry,
    });
  }

  function scheduleRetry(error: unknown): void {
    logError(error);
    // A cache write can fail after its listener has stopped.
    if (!stopListening) return;
    disconnect();
    store.setState({ connection: 'failed' });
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
      if (!network.getState().isOnline) store.setState({ connection: 'offline' });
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
