/** Reads and writes the Firestore data that the emulated functions use, without the rules. */
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  type DocumentData,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@dev/emulators';

import type { TestFirestore } from '../rules/fixtures';

async function runWithoutRules<Result>(
  runRequest: (firestore: TestFirestore) => Promise<Result>,
): Promise<Result | undefined> {
  const environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
  });
  let result: Result | undefined;
  await environment.withSecurityRulesDisabled(async (context) => {
    result = await runRequest(context.firestore());
  });
  await environment.cleanup();
  return result;
}

export function readDocument(path: string): Promise<DocumentData | undefined> {
  return runWithoutRules(async (firestore) => (await getDoc(doc(firestore, path))).data());
}

export function countDocuments(path: string): Promise<number | undefined> {
  return runWithoutRules(async (firestore) => (await getDocs(collection(firestore, path))).size);
}

export async function mergeDocument(path: string, data: DocumentData): Promise<void> {
  await runWithoutRules((firestore) => setDoc(doc(firestore, path), data, { merge: true }));
}

export async function deleteDocument(path: string): Promise<void> {
  await runWithoutRules((firestore) => deleteDoc(doc(firestore, path)));
}
