import {
  collection,
  doc,
  type DocumentSnapshot,
  type FirestoreError,
  limit,
  onSnapshot,
  or,
  query,
  type QuerySnapshot,
  type SnapshotMetadata,
  type Unsubscribe,
  where,
} from 'firebase/firestore';

import { MAX_SHARED_MEMBER_COUNT } from '@/domain/friends/friendship';

import type { Dependencies } from '../accountContext';
import type { FriendCache } from './friendCache';
import {
  parseAccount,
  parseFriendships,
  parseServerSharedMembers,
  parseSummaries,
} from './friendDocuments';
import { isPermissionDenied } from '../sync/syncErrors';

// Without this, Firestore reports neither a lost connection nor its return.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

interface ListenerOptions extends Dependencies<'account' | 'firebase' | 'logError'> {
  cache: FriendCache;
  /** Receives the metadata of each snapshot of the friendships. */
  onMetadata(metadata: SnapshotMetadata): void;
  /** Called when the account document existed and no longer does. */
  onAccountRemoved(): void;
  onError(error: unknown): void;
}

/**
 * Copies the account's code, its shared members, its friendships and its friends' summaries into
 * `cache`. Snapshots from Firestore's own cache are never stored: offline, they are empty or stale.
 */
export function listenToFriends(options: ListenerOptions): Unsubscribe {
  const subscriptions = [
    listenToProfile(options),
    listenToOwnMembers(options),
    listenToFriendships(options),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function listenToProfile({
  account,
  cache,
  firebase,
  onAccountRemoved,
  onError,
}: ListenerOptions): Unsubscribe {
  let didExist = false;

  async function storeSnapshot(snapshot: DocumentSnapshot): Promise<void> {
    if (snapshot.metadata.fromCache) return;
    const profile = parseAccount(snapshot);
    if (didExist && !profile) onAccountRemoved();
    didExist = profile !== null;
    await cache.saveProfile(profile);
  }

  return onSnapshot(
    doc(firebase.firestore, 'accounts', account.id),
    LISTEN_OPTIONS,
    (snapshot) => void storeSnapshot(snapshot).catch(onError),
    onError,
  );
}

/** The query has no filter, because a filter would drop a member at an unacknowledged unshare. */
function listenToOwnMembers({ account, cache, firebase, onError }: ListenerOptions): Unsubscribe {
  async function storeSnapshot(snapshot: QuerySnapshot): Promise<void> {
    if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
    await cache.saveServerSharedMembers(parseServerSharedMembers(snapshot));
  }

  return onSnapshot(
    collection(firebase.firestore, 'accounts', account.id, 'members'),
    LISTEN_OPTIONS,
    (snapshot) => void storeSnapshot(snapshot).catch(onError),
    onError,
  );
}

function listenToFriendships(options: ListenerOptions): Unsubscribe {
  const { account, cache, firebase, logError, onMetadata, onError } = options;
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
    const friendships = parseFriendships(snapshot, account.id);
    const friends = friendships.filter(({ status }) => status === 'accepted');
    updateSummaryListeners(friends.map(({ friendId }) => friendId));
    await cache.saveFriendships(friendships);
  }

  function handleError(error: FirestoreError): void {
    if (isPermissionDenied(error)) cache.saveFriendships([]).catch(logError);
    onError(error);
  }

  const unsubscribe = onSnapshot(
    query(
      collection(firebase.firestore, 'friendships'),
      or(where('requesterId', '==', account.id), where('addresseeId', '==', account.id)),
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
  { cache, firebase, onError }: ListenerOptions,
  friendId: string,
  onDenied: () => void,
): Unsubscribe {
  async function storeSnapshot(snapshot: QuerySnapshot): Promise<void> {
    if (snapshot.metadata.fromCache) return;
    await cache.saveSharedMembers(friendId, parseSummaries(snapshot));
  }

  /** A denial is no failure: it can arrive before the snapshot that removes the friendship. */
  function handleError(error: FirestoreError): void {
    if (!isPermissionDenied(error)) return onError(error);
    onDenied();
    cache.saveSharedMembers(friendId, []).catch(onError);
  }

  return onSnapshot(
    query(
      collection(firebase.firestore, 'accounts', friendId, 'memberSummaries'),
      limit(MAX_SHARED_MEMBER_COUNT),
    ),
    LISTEN_OPTIONS,
    (snapshot) => void storeSnapshot(snapshot).catch(onError),
    handleError,
  );
}
