import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  doc,
  type DocumentData,
  type DocumentReference,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import {
  ACCOUNT_DOCUMENT,
  createRulesEnvironment,
  MEMBER_DOCUMENT,
  seedDocuments,
  type TestFirestore,
} from './fixtures';

export const MEMBER_PATH = 'accounts/owner/members/sam';
export const READING_PATH = `${MEMBER_PATH}/readings/first`;
export const SUMMARY_PATH = 'accounts/owner/memberSummaries/sam';

interface OwnerClient {
  getReference(path: string): DocumentReference;
  writeDocument(path: string, data: DocumentData): Promise<void>;
  /** Merges `fields` into a member or a reading, as the app does. */
  mergeFields(path: string, fields: DocumentData): Promise<void>;
  /** Merges `fields` into the member, each with `editTime`. */
  editMember(fields: DocumentData, editTime: number): Promise<void>;
  /** Writes without the rules. */
  seedDocument(path: string, data: DocumentData): Promise<void>;
  clearDocuments(): Promise<void>;
}

/** Registers the hooks that give each test an account with one shared member. */
export function setUpOwnerClient(projectId: string): OwnerClient {
  let environment: RulesTestEnvironment;
  let firestore: TestFirestore;

  beforeAll(async () => {
    environment = await createRulesEnvironment(projectId);
    firestore = environment.authenticatedContext('owner').firestore();
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments(environment, {
      'accounts/owner': ACCOUNT_DOCUMENT,
      [MEMBER_PATH]: MEMBER_DOCUMENT,
    });
  });
  afterAll(() => environment.cleanup());

  function mergeFields(path: string, fields: DocumentData): Promise<void> {
    return setDoc(
      doc(firestore, path),
      { ...fields, serverUpdatedAt: serverTimestamp() },
      { merge: true },
    );
  }

  return {
    getReference: (path) => doc(firestore, path),
    writeDocument: (path, data) => setDoc(doc(firestore, path), data),
    mergeFields,
    editMember(fields, editTime) {
      const times = Object.keys(fields).map((name) => [name, editTime]);
      return mergeFields(MEMBER_PATH, { ...fields, fieldUpdatedAt: Object.fromEntries(times) });
    },
    seedDocument: (path, data) => seedDocuments(environment, { [path]: data }),
    clearDocuments: () => environment.clearFirestore(),
  };
}
