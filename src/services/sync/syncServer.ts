import {
  collection,
  type CollectionReference,
  doc,
  documentId,
  type DocumentReference,
  endBefore,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  serverTimestamp,
  setDoc,
  startAfter,
  startAt,
  Timestamp,
  updateDoc,
  waitForPendingWrites,
  where,
  writeBatch,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import type { MemberSummary } from '@/domain/friends/memberSummary';
import type { Member } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';
import {
  type Cursor,
  toMemberPatch,
  toReadingDocument,
  toTombstone,
} from '@/domain/sync/documents';

import type { Dependencies } from '../accountContext';

export interface FetchedDocument {
  cursor: Cursor;
  data: unknown;
}

/** The requests of a sync pass. A `parentMemberId` selects that member's readings; null, the members. */
export interface SyncServer {
  /** Creates the account unless it exists, and returns its display name. */
  createAccount(): Promise<string>;
  writeDisplayName(displayName: string): Promise<void>;
  /** Rejects if the sign-in has expired. */
  refreshIdToken(): Promise<void>;
  /** Resolves when the server has answered every write that the SDK still holds. */
  waitForEarlierWrites(): Promise<void>;
  fetchAfter(
    parentMemberId: string | null,
    cursor: Cursor | null,
    maxCount: number,
  ): Promise<FetchedDocument[]>;
  fetchBefore(
    parentMemberId: string | null,
    cursor: Cursor,
    durationSeconds: number,
  ): Promise<FetchedDocument[]>;
  countReadings(memberId: string): Promise<number>;
  /** Writes all of `members` or none. */
  writeMembers(members: Member[]): Promise<void>;
  /** Writes all of `readings` or none. */
  writeReadings(readings: Reading[]): Promise<void>;
  fetchSummary(memberId: string): Promise<unknown>;
  writeSummary(memberId: string, summary: MemberSummary): Promise<void>;
}

export function createSyncServer({
  firebase,
  account,
}: Dependencies<'firebase' | 'account'>): SyncServer {
  const { auth, firestore, functions } = firebase;
  const accountRef = doc(firestore, 'accounts', account.id);

  function getCollection(parentMemberId: string | null): CollectionReference {
    const path = parentMemberId === null ? 'members' : `members/${parentMemberId}/readings`;
    return collection(accountRef, path);
  }

  function getSummaryRef(memberId: string): DocumentReference {
    return doc(accountRef, 'memberSummaries', memberId);
  }

  async function fetchRange(
    parentMemberId: string | null,
    range: QueryConstraint[],
  ): Promise<FetchedDocument[]> {
    const order = [orderBy('serverUpdatedAt'), orderBy(documentId())];
    // Offline, `getDocs` would resolve empty, which looks like an account without members.
    const snapshot = await getDocsFromServer(
      query(getCollection(parentMemberId), ...order, ...range),
    );
    return snapshot.docs.map(toFetchedDocument);
  }

  return {
    async createAccount() {
      const callFunction = httpsCallable<object, { displayName: string }>(
        functions,
        'createAccount',
      );
      return (await callFunction({})).data.displayName;
    },
    writeDisplayName: (displayName) => updateDoc(accountRef, { displayName }),
    async refreshIdToken() {
      await auth.currentUser?.getIdToken(true);
    },
    waitForEarlierWrites: () => waitForPendingWrites(firestore),
    fetchAfter(parentMemberId, cursor, maxCount) {
      const start = cursor ? startAfter(...toOrderValues(cursor)) : startAt(new Timestamp(0, 0));
      return fetchRange(parentMemberId, [start, limit(maxCount)]);
    },
    fetchBefore(parentMemberId, cursor, durationSeconds) {
      const start = startAt(new Timestamp(cursor.seconds - durationSeconds, cursor.nanoseconds));
      return fetchRange(parentMemberId, [start, endBefore(...toOrderValues(cursor))]);
    },
    async countReadings(memberId) {
      const liveReadings = query(getCollection(memberId), where('deleted', '==', false));
      return (await getCountFromServer(liveReadings)).data().count;
    },
    writeMembers(members) {
      const batch = writeBatch(firestore);
      for (const member of members) {
        const data = member.deleted ? toTombstone(member) : toMemberPatch(member);
        batch.set(doc(getCollection(null), member.id), addServerTime(data), {
          merge: !member.deleted,
        });
        if (endsSharing(member)) batch.delete(getSummaryRef(member.id));
      }
      return batch.commit();
    },
    writeReadings(readings) {
      const batch = writeBatch(firestore);
      for (const reading of readings) {
        const data = reading.deleted
          ? toTombstone(reading)
          : { ...toReadingDocument(reading), syncState: 'synced' };
        batch.set(doc(getCollection(reading.memberId), reading.id), addServerTime(data));
      }
      return batch.commit();
    },
    fetchSummary: async (memberId) => (await getDocFromServer(getSummaryRef(memberId))).data(),
    writeSummary: (memberId, summary) => setDoc(getSummaryRef(memberId), summary),
  };
}

function endsSharing({ deleted, changedFields, sharedWithFriends }: Member): boolean {
  return deleted || (changedFields.includes('sharedWithFriends') && !sharedWithFriends);
}

function addServerTime(data: object): object {
  return { ...data, serverUpdatedAt: serverTimestamp() };
}

function toOrderValues(cursor: Cursor): [Timestamp, string] {
  return [new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.documentId];
}

function toFetchedDocument(snapshot: QueryDocumentSnapshot): FetchedDocument {
  const data = snapshot.data();
  const { seconds, nanoseconds }: Timestamp = data.serverUpdatedAt;
  return { data, cursor: { seconds, nanoseconds, documentId: snapshot.id } };
}
