import {
  collection,
  doc,
  type DocumentSnapshot,
  type FirestoreError,
  onSnapshot,
  or,
  query,
  type QuerySnapshot,
  type SnapshotMetadata,
  type Unsubscribe,
  where,
} from 'firebase/firestore';

import type { AccountContext } from '../accountContext';
import type { FriendCache } from './friendCache';
import { parseAccount, parseFriendships, parseSharedMembers } from './friendDocuments';
import { isPermissionDenied } from '../sync/syncErrors';

// Without this, Firestore reports neither a lost connection nor its return.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

interface ListenerOptions {
  context: AccountContext;
  cache: FriendCache;
  /** Receives the metadata of each snapshot of the friendships. */
  onMetadata(metadata: SnapshotMetadata): void;
  onError(error: unknown): void;
}

/**
 * Copies the account's code, its friendships and its friends' summaries into `cache`. Snapshots
 * from Firestore's own cache are never stored: offline, they are empty or out of date.
 */
export function listenToFriends(options: ListenerOptions): Unsubscribe {
  const subscriptions = [listenToProfile(options), listenToFriendships(options)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function listenToProfile({ context, cache, onError }: ListenerOptions): Unsubscribe {
  async function storeSnapshot(snapshot: DocumentSnapshot): Promise<void> {
    if (!snapshot.metadata.fromCache) await cache.saveProfile(parseAccount(snapshot));
  }

  return onSnapshot(
    doc(context.firebase.firestore, 'accounts', context.account.id),
    LISTEN_OPTIONS,
    (snapshot) => void storeSnapshot(snapshot).catch(onError),
    onError,
  );
}

function listenToFriendships(options: ListenerOptions): Unsubscribe {
  const { context, cache, onMetadata, onError } = options;
  const accountId = context.account.id;
  const summaryListeners = new Map<string, Unsubscribe>();

  /** A summary listener gets no event when its friendship ends, so it is stopped from here. */
  function updateSummaryListeners(friendIds: string[]): void {
    for (const [friendId, unsubscribe] of summaryListeners) {
      if (friendIds.includes(friendId)) continue;
      unsubscribe();
      summaryListeners.delete(friendId);
    }
    for (const friendId of friendIds) {
      if (summaryListeners.has(friendId)) continue;
      const onDenied = (): void => void summaryListeners.delete(friendId);
      summaryListeners.set(friendId, listenToSummaries(options, friendId, onDenied));
    }
  }

  async function storeSnapshot(snapshot: QuerySnapshot): Promise<void> {
    onMetadata(snapshot.metadata);
    if (snapshot.metadata.fromCache) return;
    const friendships = parseFriendships(snapshot, accountId);
    const friends = friendships.filter(({ status }) => status === 'accepted');
    updateSummaryListeners(friends.map(({ friendId }) => friendId));
    await cache.saveFriendships(friendships);
  }

  function handleError(error: FirestoreError): void {
    if (isPermissionDenied(error)) cache.saveFriendships([]).catch(context.logError);
    onError(error);
  }

  const unsubscribe = onSnapshot(
    query(
      collection(context.firebase.firestore, 'friendships'),
      or(where('requesterId', '==', accountId), where('addresseeId', '==', accountId)),
    ),
    LISTEN_OPTIONS,
    (snapshot) => void storeSnapshot(snapshot).catch(onError),
    handleError,
  );
  return () => {
    unsubscribe();
    updateSummaryListeners([]);
  };
}

function listenToSummaries(
  { context, cache, onError }: ListenerOptions,
  friendId: string,
  onDenied: () => void,
): Unsubscribe {
  async function storeSnapshot(snapshot: QuerySnapshot): Promise<void> {
    if (snapshot.metadata.fromCache) return;
    await cache.saveSharedMembers(friendId, parseSharedMembers(snapshot, context.logError));
  }

  /** A denial is no failure: it can arrive before the snapshot that removes the friendship. */
  function handleError(error: FirestoreError): void {
    if (!isPermissionDenied(error)) return onError(error);
    onDenied();
    cache.saveSharedMembers(friendId, []).catch(onError);
  }

  return onSnapshot(
    collection(context.firebase.firestore, 'accounts', friendId, 'memberSummaries'),
    LISTEN_OPTIONS,
    (snapshot) => void storeSnapshot(snapshot).catch(onError),
    handleError,
  );
}
