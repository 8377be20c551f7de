import {
  collection,
  type CollectionReference,
  doc,
  documentId,
  type DocumentReference,
  endAt,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type Query,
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
  type WriteBatch,
  writeBatch,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import type { MemberSummary } from '@/domain/friends/memberSummary';
import type { Member } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';
import { OVERLAP_SECONDS, type Position } from '@/domain/sync/cursor';
import { toReadingDocument, toTombstone } from '@/domain/sync/documents';
import { toMemberPatch } from '@/domain/sync/memberPatch';
import type { SyncedRecord } from '@/domain/sync/syncState';

import type { Dependencies } from '../accountContext';

export interface FetchedDocument {
  position: Position;
  data: unknown;
}

export interface SummaryDocument extends MemberSummary {
  /** The server's time of the last reading change that the summary includes. The rules refuse a decrease. */
  readingsUpdatedAt: number;
}

/** The requests of a sync pass. A `parentMemberId` selects that member's readings; null, the members. */
export interface SyncServer {
  /** Creates the account unless it exists, and returns its display name. */
  createAccount(): Promise<string>;
  hasAccount(): Promise<boolean>;
  writeDisplayName(displayName: string): Promise<void>;
  /** Rejects if the sign-in has expired. */
  refreshIdToken(): Promise<void>;
  /** Resolves when the server has answered every write that the SDK still holds. */
  waitForEarlierWrites(): Promise<void>;
  fetchAfter(
    parentMemberId: string | null,
    cursor: Position,
    maxCount: number,
  ): Promise<FetchedDocument[]>;
  /** Returns the documents from `OVERLAP_SECONDS` before `cursor` up to and including it. */
  fetchOverlap(parentMemberId: string | null, cursor: Position): Promise<FetchedDocument[]>;
  countOverlap(parentMemberId: string | null, cursor: Position): Promise<number>;
  /** Resolves to null if the reading has no document. */
  fetchReading(memberId: string, readingId: string): Promise<FetchedDocument | null>;
  countReadings(memberId: string): Promise<number>;
  /** `seenSharingUpdatedAt` tells the rules which value of `sharedWithFriends` an edit replaces. */
  writeMember(member: Member, seenSharingUpdatedAt: number | null): Promise<void>;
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

  function queryRange(parentMemberId: string | null, ...range: QueryConstraint[]): Query {
    const order = [orderBy('serverUpdatedAt'), orderBy(documentId())];
    return query(getCollection(parentMemberId), ...order, ...range);
  }

  function queryOverlap(parentMemberId: string | null, cursor: Position): Query {
    const start = new Timestamp(cursor.seconds - OVERLAP_SECONDS, 0);
    return queryRange(parentMemberId, startAt(start), endAt(...toOrderValues(cursor)));
  }

  return {
    async createAccount() {
      const callFunction = httpsCallable<object, { displayName: string }>(
        functions,
        'createAccount',
      );
      return (await callFunction({})).data.displayName;
    },
    hasAccount: async () => (await getDocFromServer(accountRef)).exists(),
    writeDisplayName: (displayName) => updateDoc(accountRef, { displayName }),
    async refreshIdToken() {
      await auth.currentUser?.getIdToken(true);
    },
    waitForEarlierWrites: () => waitForPendingWrites(firestore),
    fetchAfter: (parentMemberId, cursor, maxCount) =>
      fetchDocuments(
        queryRange(parentMemberId, startAfter(...toOrderValues(cursor)), limit(maxCount)),
      ),
    fetchOverlap: (parentMemberId, cursor) => fetchDocuments(queryOverlap(parentMemberId, cursor)),
    countOverlap: (parentMemberId, cursor) => countDocuments(queryOverlap(parentMemberId, cursor)),
    async fetchReading(memberId, readingId) {
      const snapshot = await getDocFromServer(doc(getCollection(memberId), readingId));
      return snapshot.exists() ? toFetchedDocument(snapshot) : null;
    },
    countReadings: (memberId) =>
      countDocuments(query(getCollection(memberId), where('deleted', '==', false))),
    writeMember(member, seenSharingUpdatedAt) {
      const batch = writeBatch(firestore);
      const reference = doc(getCollection(null), member.id);
      if (member.deleted) setTombstone(batch, reference, member);
      else mergeFields(batch, reference, { ...toMemberPatch(member), seenSharingUpdatedAt });
      if (endsSharing(member)) batch.delete(getSummaryRef(member.id));
      return batch.commit();
    },
    writeReadings(readings) {
      const batch = writeBatch(firestore);
      for (const reading of readings) {
        const reference = doc(getCollection(reading.memberId), reading.id);
        if (reading.deleted) setTombstone(batch, reference, reading);
        else mergeFields(batch, reference, { ...toReadingDocument(reading), syncState: 'synced' });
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

/** Replaces the whole document, so that none of its values remain. */
function setTombstone(batch: WriteBatch, reference: DocumentReference, record: SyncedRecord): void {
  batch.set(reference, { ...toTombstone(record), serverUpdatedAt: serverTimestamp() });
}

/** Keeps the document's other fields, including those that only a later release knows. */
function mergeFields(batch: WriteBatch, reference: DocumentReference, fields: object): void {
  batch.set(reference, { ...fields, serverUpdatedAt: serverTimestamp() }, { merge: true });
}

async function fetchDocuments(documentQuery: Query): Promise<FetchedDocument[]> {
  // Offline, `getDocs` would resolve empty, which looks like an account without members.
  return (await getDocsFromServer(documentQuery)).docs.map(toFetchedDocument);
}

async function countDocuments(documentQuery: Query): Promise<number> {
  return (await getCountFromServer(documentQuery)).data().count;
}

function toOrderValues(cursor: Position): [Timestamp, string] {
  return [new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.documentId];
}

function toFetchedDocument(snapshot: QueryDocumentSnapshot): FetchedDocument {
  const data = snapshot.data();
  const { seconds, nanoseconds }: Timestamp = data.serverUpdatedAt;
  return { data, position: { seconds, nanoseconds, documentId: snapshot.id } };
}
