import {
  type CollectionReference,
  type DocumentReference,
  Filter,
  getFirestore,
  type Query,
  type Timestamp,
} from 'firebase-admin/firestore';

export interface Account {
  email: string;
  friendCode: string;
  /** Empty until the app uploads the first member's name. */
  displayName: string;
  createdAt: Timestamp;
}

/** Any signed-in user who knows the code can read this, so it holds no id and no e-mail address. */
interface FriendCodeEntry {
  displayName: string;
}

export interface Friendship {
  requesterId: string;
  addresseeId: string;
  /** The names are copies, because neither side may read the other's account. */
  requesterName: string;
  addresseeName: string;
  status: 'pending' | 'accepted' | 'declined';
  createdAt: Timestamp;
  respondedAt: Timestamp | null;
  /** Present once the requester has dismissed the message that the request was declined. */
  isDismissed?: true;
}

interface RequestLog {
  sentAt: Timestamp[];
}

function getCollection<Data>(path: string): CollectionReference<Data> {
  return getFirestore().collection(path) as CollectionReference<Data>;
}

export function getAccountReference(accountId: string): DocumentReference<Account> {
  return getCollection<Account>('accounts').doc(accountId);
}

export function getFriendCodeReference(friendCode: string): DocumentReference<FriendCodeEntry> {
  return getCollection<FriendCodeEntry>('friendCodes').doc(friendCode);
}

/** The id is the same in both directions, so a pair of accounts has at most one friendship. */
export function getFriendshipReference(
  accountId: string,
  otherAccountId: string,
): DocumentReference<Friendship> {
  return getCollection<Friendship>('friendships').doc([accountId, otherAccountId].sort().join('_'));
}

export function getRequestLogReference(accountId: string): DocumentReference<RequestLog> {
  return getCollection<RequestLog>(`accounts/${accountId}/rateLimits`).doc('friendRequests');
}

export function queryAccountByCode(friendCode: string): Query<Account> {
  return getCollection<Account>('accounts').where('friendCode', '==', friendCode).limit(1);
}

export function queryFriendships(accountId: string): Query<Friendship> {
  return getCollection<Friendship>('friendships').where(
    Filter.or(
      Filter.where('requesterId', '==', accountId),
      Filter.where('addresseeId', '==', accountId),
    ),
  );
}
