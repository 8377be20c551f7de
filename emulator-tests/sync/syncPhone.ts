import {
  collection,
  connectFirestoreEmulator,
  type DocumentData,
  getDocs,
  getFirestore,
} from 'firebase/firestore/lite';
import { TimeoutError } from 'p-timeout';

import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import { upsertReadings } from '@/db/upsertReadings';
import type { Member, MemberProfile } from '@/domain/members/member';
import { EMPTY_COMPOSITION } from '@/domain/metrics/metrics';
import { calculateManualValues, EMPTY_ANNOTATIONS, type Reading } from '@/domain/readings/reading';
import { createLocalRecord } from '@/domain/sync/syncState';
import { getLocalInstant } from '@/platform/clock';
import { createMemberService, type MemberService } from '@/services/members/memberService';
import { createReadingService, type ReadingService } from '@/services/readings/readingService';
import { isWriteAccepted } from '@/services/sync/syncErrors';
import { createSyncServer, type SyncServer } from '@/services/sync/syncServer';
import { createSyncService, type SyncService } from '@/services/sync/syncService';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '@dev/emulators';
import { closeWithPhones, createSecondPhone, createSignedInPhone } from '@testing/signedInPhone';
import { addManualReading, addMember, type TestContext } from '@testing/testContext';

/** A phone whose sync service is not started, so that a pass runs only when a test asks for it. */
export interface SyncPhone extends TestContext {
  members: MemberService;
  readings: ReadingService;
  /** The requests that `sync` sends. A test spies on them or makes one fail. */
  server: SyncServer;
  sync: SyncService;
}

interface Household {
  phone: SyncPhone;
  member: Member;
  reading: Reading;
}

export function addServices(context: TestContext): SyncPhone {
  const server = createSyncServer(context);
  const sync = createSyncService(context, server);
  closeWithPhones(sync.stop);
  return {
    ...context,
    members: createMemberService(context),
    readings: createReadingService(context),
    server,
    sync,
  };
}

export async function createSyncPhone(): Promise<SyncPhone> {
  return addServices(await createSignedInPhone());
}

/** Returns a phone on the same account that has not downloaded anything. */
export async function createEmptyPhone(phone: SyncPhone): Promise<SyncPhone> {
  return addServices(await createSecondPhone(phone));
}

/** Returns a phone that has uploaded one member with one manual reading. */
export async function createSyncedHousehold(profile?: Partial<MemberProfile>): Promise<Household> {
  const phone = await createSyncPhone();
  const member = await addMember(phone, profile);
  const reading = await addManualReading(phone, member);
  await synchronizeInOrder(phone);
  return { phone, member, reading };
}

/** Like `createSyncedHousehold`, with another phone that has restored it. */
export async function createTwoPhoneHousehold(
  profile?: Partial<MemberProfile>,
): Promise<Household & { otherPhone: SyncPhone }> {
  const household = await createSyncedHousehold(profile);
  const otherPhone = await createEmptyPhone(household.phone);
  await synchronizeInOrder(otherPhone);
  return { ...household, otherPhone };
}

/** Runs one pass on each of `phones`, and throws if one fails. */
export async function synchronizeInOrder(...phones: SyncPhone[]): Promise<void> {
  for (const { sync, loggedErrors } of phones) {
    await sync.synchronize();
    if (sync.getState().hasLastPassFailed) {
      throw new Error(`The sync pass failed with loggedErrors=[${loggedErrors.join(', ')}]`);
    }
  }
}

/** Runs a pass in which the first `requestName` times out unsent. Returns the function that sends it. */
export async function holdWrite(
  phone: SyncPhone,
  requestName: 'writeMember' | 'writeReadings' | 'writeSummary',
): Promise<() => Promise<boolean>> {
  const sendRequest = jest.fn().mockRejectedValue(new TimeoutError());
  const sync = createSyncService(phone, { ...phone.server, [requestName]: sendRequest });
  await sync.synchronize();
  await sync.stop();
  const [parameters] = sendRequest.mock.calls;
  return () => isWriteAccepted(Reflect.apply(phone.server[requestName], null, parameters));
}

/** Queues a reading for each of `weightsKg` in one transaction, without validating them. */
export async function importWeights(
  phone: TestContext,
  member: Member,
  weightsKg: number[],
): Promise<void> {
  const { clock, crypto, database } = phone;
  const rows = weightsKg.map((weightKg) => ({
    ...calculateManualValues(member, { ...EMPTY_COMPOSITION, ...getLocalInstant(clock), weightKg }),
    ...createLocalRecord(crypto.createUuid(), clock.getTime()),
    ...EMPTY_ANNOTATIONS,
    needsConfirmation: false,
  }));
  await database.write('user', (db) => upsertReadings(db, rows));
}

/** Returns all rows by id, soft-deleted ones included. */
export function listLocalMembers({ database }: TestContext): Promise<Member[]> {
  return database.read((db) => db.select().from(members).orderBy(members.id));
}

/** Returns all rows by id, soft-deleted ones included. */
export function listLocalReadings({ database }: TestContext): Promise<Reading[]> {
  return database.read((db) => db.select().from(readings).orderBy(readings.id));
}

/** Returns the documents, by id and with their id, of the collection at `path` under the account. */
export async function listServerDocuments(
  { firebase, account }: TestContext,
  path: string,
): Promise<DocumentData[]> {
  // The lite client has no cache, so the result does not depend on what the phone has read.
  const firestore = getFirestore(firebase.auth.app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore);
  const snapshot = await getDocs(collection(firestore, 'accounts', account.id, path));
  return snapshot.docs.map((document) => ({ id: document.id, ...document.data() }));
}

export function listServerReadings(phone: TestContext, member: Member): Promise<DocumentData[]> {
  return listServerDocuments(phone, `members/${member.id}/readings`);
}
