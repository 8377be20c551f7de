import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, type DocumentData, serverTimestamp, setDoc } from 'firebase/firestore';
import { readFileSync } from 'node:fs';

import { EMPTY_COMPOSITION } from '@/domain/metrics/metrics';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '@dev/emulators';
import { TEST_TIME } from '@testing/FakeClock';

export type TestFirestore = ReturnType<RulesTestContext['firestore']>;

/** An edit time after every time in these documents. */
export const LATER_TIME = TEST_TIME + 1000;

const TIMESTAMPS = {
  createdAt: TEST_TIME,
  updatedAt: TEST_TIME,
  serverUpdatedAt: serverTimestamp(),
};

const MEMBER_FIELDS = {
  name: 'Sam',
  sex: 'male',
  birthDate: '1987-05-14',
  heightCm: 178,
  colour: 'blue',
  sharedWithFriends: true,
  targetWeightKg: null,
  goalSetAt: null,
  goalReachedAt: null,
};

const MEASUREMENT = {
  takenAt: TEST_TIME,
  utcOffsetMinutes: -300,
  weightKg: 76.4,
  bmi: 24.1,
  ...EMPTY_COMPOSITION,
};

export const ACCOUNT_DOCUMENT = {
  email: 'sam@example.com',
  friendCode: 'ABCD2345',
  displayName: 'Sam',
  createdAt: TEST_TIME,
};

/** A member who is shared with friends. */
export const MEMBER_DOCUMENT = {
  ...MEMBER_FIELDS,
  ...TIMESTAMPS,
  deleted: false,
  fieldUpdatedAt: Object.fromEntries(Object.keys(MEMBER_FIELDS).map((name) => [name, TEST_TIME])),
};

export const READING_DOCUMENT = {
  ...MEASUREMENT,
  ...TIMESTAMPS,
  deleted: false,
  source: 'manual',
  heightCm: 178,
  impedanceOhm: null,
  formulaVersion: null,
  syncState: 'synced',
};

/** A valid value for each member field that release 1.0 does not write. */
export const OPTIONAL_MEMBER_FIELDS = {
  goalDirection: 'lose',
  hidesNumbers: true,
  formula: 'athlete',
  calibration: { date: '2027-01-05', fatPct: 21.5, weightKg: 76.4, impedanceOhm: 520 },
  heightSetAt: TEST_TIME,
};

/** A valid value for each reading field that release 1.0 does not write. */
export const OPTIONAL_READING_FIELDS = {
  formula: 'athlete',
  calibrationOffsetPct: -3.5,
  note: 'After the run',
  noteUpdatedAt: TEST_TIME,
  importSource: 'file',
  originalWeighIn: { takenAt: TEST_TIME, utcOffsetMinutes: -300, weightKg: 67.4 },
};

export const TOMBSTONE_DOCUMENT = { ...TIMESTAMPS, deleted: true };

export const SUMMARY_DOCUMENT = {
  name: 'Sam',
  colour: 'blue',
  latestReading: MEASUREMENT,
  dailyWeights: [{ day: 20_826, weightKg: 76.4 }],
};

/** Loads firestore.rules into a project of its own, so that a test file can clear its data. */
export function createRulesEnvironment(projectId: string): Promise<RulesTestEnvironment> {
  const rules = readFileSync('firestore.rules', 'utf8');
  return initializeTestEnvironment({
    projectId,
    firestore: { rules, host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
  });
}

/** Writes documents as the server does, without the rules. */
export function seedDocuments(
  environment: RulesTestEnvironment,
  documentsByPath: Record<string, DocumentData>,
): Promise<void> {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(documentsByPath).map(([path, data]) => setDoc(doc(firestore, path), data)),
    );
  });
}
