/** What the owner may write. access.emulator.test.ts covers who may use each path. */
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc, Timestamp, updateDoc, writeBatch } from 'firebase/firestore';

import { SUMMARY_DAY_COUNT } from '@/domain/friends/memberSummary';
import { HEIGHT_RANGE_CM, MAX_NAME_LENGTH, MEMBER_COLORS } from '@/domain/members/member';
import { getValidRange, METRIC_KEYS } from '@/domain/metrics/metrics';

import {
  ACCOUNT_DOCUMENT,
  createRulesEnvironment,
  MEMBER_DOCUMENT,
  READING_DOCUMENT,
  seedDocuments,
  SUMMARY_DOCUMENT,
  TOMBSTONE_DOCUMENT,
} from './fixtures';

const MEMBER_PATH = 'members/sam';
const READING_PATH = 'members/sam/readings/first';
const SUMMARY_PATH = 'memberSummaries/sam';
const UNSHARED_MEMBER_DOCUMENT = { ...MEMBER_DOCUMENT, sharedWithFriends: false };

let environment;
let firestore;

beforeAll(async () => {
  environment = await createRulesEnvironment('demo-rules-validation');
  firestore = environment.authenticatedContext('owner').firestore();
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seedDocuments(environment, {
    'accounts/owner': ACCOUNT_DOCUMENT,
    [`accounts/owner/${MEMBER_PATH}`]: MEMBER_DOCUMENT,
  });
});

afterAll(() => environment.cleanup());

function getReference(path) {
  return doc(firestore, 'accounts/owner', path);
}

function writeDocument(path, data) {
  return setDoc(getReference(path), data);
}

function createDailyWeights(length) {
  return Array.from({ length }, (_, day) => ({ day, weightKg: 70 }));
}

describe('an account', () => {
  it.each([
    { role: 'admin' },
    { isPremium: true },
    { friendCode: 'ZZZZ9999' },
    { email: 'other@example.com' },
    { displayName: '' },
    { displayName: 'x'.repeat(MAX_NAME_LENGTH + 1) },
  ])('refuses %j', async (fields) => {
    await assertFails(updateDoc(doc(firestore, 'accounts/owner'), fields));
  });

  it.each([
    [MEMBER_PATH, MEMBER_DOCUMENT],
    [READING_PATH, READING_DOCUMENT],
    [SUMMARY_PATH, SUMMARY_DOCUMENT],
  ])('refuses a write to %s once it is deleted', async (path, data) => {
    await environment.clearFirestore();
    await seedDocuments(environment, { [`accounts/owner/${MEMBER_PATH}`]: MEMBER_DOCUMENT });
    await assertFails(writeDocument(path, data));
  });
});

describe.each([
  ['a member', MEMBER_PATH, MEMBER_DOCUMENT],
  ['a reading', READING_PATH, READING_DOCUMENT],
])('%s', (_name, path, data) => {
  it.each([{ role: 'admin' }, { createdAt: 'today' }, { updatedAt: null }, { deleted: 0 }])(
    'refuses %j',
    async (fields) => {
      await assertFails(writeDocument(path, { ...data, ...fields }));
    },
  );

  it('refuses a missing field', async () => {
    const { heightCm, ...otherFields } = data;
    await assertFails(writeDocument(path, otherFields));
  });

  it('refuses a serverUpdatedAt that the client chose', async () => {
    await assertFails(writeDocument(path, { ...data, serverUpdatedAt: Timestamp.fromMillis(1) }));
  });

  it('accepts a repeated tombstone', async () => {
    await writeDocument(path, TOMBSTONE_DOCUMENT);
    await assertSucceeds(writeDocument(path, TOMBSTONE_DOCUMENT));
  });

  it('refuses a tombstone that keeps its values', async () => {
    await assertFails(writeDocument(path, { ...data, deleted: true }));
  });

  it('refuses to reverse a tombstone', async () => {
    await writeDocument(path, TOMBSTONE_DOCUMENT);
    await assertFails(writeDocument(path, data));
  });
});

describe('a member', () => {
  it.each([
    { name: '語'.repeat(MAX_NAME_LENGTH) },
    { name: '🙂'.repeat(MAX_NAME_LENGTH / 2) },
    { heightCm: HEIGHT_RANGE_CM.min },
    { heightCm: HEIGHT_RANGE_CM.max },
    ...MEMBER_COLORS.map((colour) => ({ colour })),
  ])('accepts %j', async (fields) => {
    await assertSucceeds(writeDocument(MEMBER_PATH, { ...MEMBER_DOCUMENT, ...fields }));
  });

  it.each([
    { name: '' },
    { name: 'x'.repeat(MAX_NAME_LENGTH + 1) },
    { sex: 'unknown' },
    { birthDate: '1987-13-01' },
    { birthDate: '1987-05-14 and more' },
    { heightCm: HEIGHT_RANGE_CM.min - 1 },
    { heightCm: HEIGHT_RANGE_CM.max + 1 },
    { colour: 'gold' },
    { targetWeightKg: 251 },
    { sharedWithFriends: 'yes' },
    { goalSetAt: 'today' },
    { goalReachedAt: 'today' },
    { fieldUpdatedAt: { role: 1 } },
    { fieldUpdatedAt: { name: 'today' } },
  ])('refuses %j', async (fields) => {
    const { serverUpdatedAt } = MEMBER_DOCUMENT;
    await assertFails(
      setDoc(getReference(MEMBER_PATH), { serverUpdatedAt, ...fields }, { merge: true }),
    );
  });
});

describe('a reading', () => {
  function writeReading(fields) {
    return writeDocument(READING_PATH, { ...READING_DOCUMENT, ...fields });
  }

  describe.each(METRIC_KEYS)('with %s', (key) => {
    const { min, max } = getValidRange(key, READING_DOCUMENT.weightKg);

    it('accepts the bounds that the app accepts', async () => {
      await assertSucceeds(writeReading({ [key]: min }));
      await assertSucceeds(writeReading({ [key]: max }));
    });

    it('refuses a value beyond either bound', async () => {
      await assertFails(writeReading({ [key]: min - 0.01 }));
      await assertFails(writeReading({ [key]: max + 0.01 }));
    });
  });

  it.each([
    { weightKg: null },
    { weightKg: '76.4' },
    { weightKg: NaN },
    { takenAt: 'today' },
    { utcOffsetMinutes: 1441 },
    { source: 'watch' },
    { heightCm: 89 },
    { impedanceOhm: 1500 },
    { formulaVersion: 'one' },
    { syncState: 'failed' },
  ])('refuses %p', async (fields) => {
    await assertFails(writeReading(fields));
  });

  it('is refused under a member that does not exist', async () => {
    await assertFails(writeDocument('members/unknown/readings/first', READING_DOCUMENT));
  });

  it('is refused under a deleted member', async () => {
    await writeDocument(MEMBER_PATH, TOMBSTONE_DOCUMENT);
    await assertFails(writeReading({}));
  });
});

describe('a summary', () => {
  it.each([
    ['no reading', { latestReading: null, dailyWeights: [] }],
    ['a full year', { dailyWeights: createDailyWeights(SUMMARY_DAY_COUNT) }],
  ])('accepts %s', async (_name, fields) => {
    await assertSucceeds(writeDocument(SUMMARY_PATH, { ...SUMMARY_DOCUMENT, ...fields }));
  });

  it.each([
    ['a birth date', { birthDate: '1987-05-14' }],
    [
      'a height in the reading',
      { latestReading: { ...SUMMARY_DOCUMENT.latestReading, heightCm: 178 } },
    ],
    [
      'a weight out of range',
      { latestReading: { ...SUMMARY_DOCUMENT.latestReading, weightKg: 251 } },
    ],
    ['more than a year', { dailyWeights: createDailyWeights(SUMMARY_DAY_COUNT + 1) }],
  ])('refuses %s', async (_name, fields) => {
    await assertFails(writeDocument(SUMMARY_PATH, { ...SUMMARY_DOCUMENT, ...fields }));
  });

  it('is refused for a member that does not exist', async () => {
    await assertFails(writeDocument('memberSummaries/unknown', SUMMARY_DOCUMENT));
  });
});

describe.each([
  ['unsharing', UNSHARED_MEMBER_DOCUMENT],
  ['deleting', TOMBSTONE_DOCUMENT],
])('%s a member', (_name, memberData) => {
  it('is refused while the summary stays', async () => {
    await writeDocument(SUMMARY_PATH, SUMMARY_DOCUMENT);
    await assertFails(writeDocument(MEMBER_PATH, memberData));
  });

  it('is accepted when the same batch removes the summary', async () => {
    await writeDocument(SUMMARY_PATH, SUMMARY_DOCUMENT);
    const batch = writeBatch(firestore).set(getReference(MEMBER_PATH), memberData);
    await assertSucceeds(batch.delete(getReference(SUMMARY_PATH)).commit());
  });

  it('makes the rules refuse a later summary', async () => {
    await writeDocument(MEMBER_PATH, memberData);
    await assertFails(writeDocument(SUMMARY_PATH, SUMMARY_DOCUMENT));
  });
});
