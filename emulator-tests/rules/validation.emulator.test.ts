/** Which values the owner may write. access.emulator.test.ts covers who may use each path. */
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Timestamp, updateDoc } from 'firebase/firestore';

import { FORMULAS } from '@/domain/composition/formula';
import {
  GOAL_DIRECTIONS,
  HEIGHT_RANGE_CM,
  MAX_NAME_LENGTH,
  MEMBER_COLORS,
} from '@/domain/members/member';
import { getValidRange, METRIC_KEYS } from '@/domain/metrics/metrics';
import { IMPORT_SOURCES, MAX_NOTE_LENGTH } from '@/domain/readings/reading';

import {
  LATER_TIME,
  MEMBER_DOCUMENT,
  OPTIONAL_MEMBER_FIELDS,
  OPTIONAL_READING_FIELDS,
  READING_DOCUMENT,
  SUMMARY_DOCUMENT,
  TOMBSTONE_DOCUMENT,
} from './fixtures';
import { MEMBER_PATH, READING_PATH, setUpOwnerClient, SUMMARY_PATH } from './ownerClient';

const INVALID_NAMES = [
  '',
  '  ',
  '\u00a0\t',
  'Sam\nParker',
  'Sam\r',
  'Sam\u2028Parker',
  'x'.repeat(MAX_NAME_LENGTH + 1),
];
const { calibration } = OPTIONAL_MEMBER_FIELDS;
const { originalWeighIn } = OPTIONAL_READING_FIELDS;

const { clearDocuments, editMember, getReference, mergeFields, seedDocument, writeDocument } =
  setUpOwnerClient('demo-rules-validation');

describe('an account', () => {
  it.each([
    { role: 'admin' },
    { isPremium: true },
    { friendCode: 'ZZZZ9999' },
    { email: 'other@example.com' },
    ...INVALID_NAMES.map((displayName) => ({ displayName })),
  ])('refuses %j', async (fields) => {
    await assertFails(updateDoc(getReference('accounts/owner'), fields));
  });

  it.each([
    [MEMBER_PATH, MEMBER_DOCUMENT],
    [READING_PATH, READING_DOCUMENT],
    [SUMMARY_PATH, SUMMARY_DOCUMENT],
  ])('refuses a write to %s once it is deleted', async (path, data) => {
    await clearDocuments();
    await seedDocument(MEMBER_PATH, MEMBER_DOCUMENT);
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

  it('accepts a write that keeps an unknown stored field', async () => {
    await seedDocument(path, { ...data, role: 'guest' });
    await assertSucceeds(mergeFields(path, { updatedAt: LATER_TIME }));
  });

  it('refuses a change to an unknown stored field', async () => {
    await seedDocument(path, { ...data, role: 'guest' });
    await assertFails(mergeFields(path, { role: 'admin', updatedAt: LATER_TIME }));
  });

  it('refuses a serverUpdatedAt that the client chose', async () => {
    await assertFails(writeDocument(path, { ...data, serverUpdatedAt: Timestamp.fromMillis(1) }));
  });

  it('accepts a repeated tombstone', async () => {
    await writeDocument(path, TOMBSTONE_DOCUMENT);
    await assertSucceeds(writeDocument(path, TOMBSTONE_DOCUMENT));
  });

  it('refuses a tombstone that keeps its values', async () => {
    await writeDocument(path, data);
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
    { name: 'Sam Parker' },
    { heightCm: HEIGHT_RANGE_CM.min },
    { heightCm: HEIGHT_RANGE_CM.max },
    ...MEMBER_COLORS.map((colour) => ({ colour })),
    ...GOAL_DIRECTIONS.map((goalDirection) => ({ goalDirection })),
    ...FORMULAS.map((formula) => ({ formula })),
  ])('accepts %j', async (fields) => {
    await assertSucceeds(editMember(fields, LATER_TIME));
  });

  it('stays within the expression limit of the rules when every field has a value', async () => {
    const goal = { targetWeightKg: 70, goalSetAt: LATER_TIME, goalReachedAt: LATER_TIME };
    await assertSucceeds(
      editMember(
        { ...OPTIONAL_MEMBER_FIELDS, ...goal, name: 'Samuel', sharedWithFriends: false },
        LATER_TIME,
      ),
    );
  });

  it.each([
    ...INVALID_NAMES.map((name) => ({ name })),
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
    { goalDirection: 'sideways' },
    { hidesNumbers: null },
    { formula: 'unknown' },
    { formula: null },
    { calibration: 20 },
    { calibration: { fatPct: 20 } },
    { calibration: { ...calibration, date: 'today' } },
    { calibration: { ...calibration, fatPct: 76 } },
    { calibration: { ...calibration, weightKg: 251 } },
    { calibration: { ...calibration, impedanceOhm: 0 } },
    { heightSetAt: 'today' },
  ])('refuses %j', async (fields) => {
    await assertFails(editMember(fields, LATER_TIME));
  });

  it.each([
    { fieldUpdatedAt: { role: 1 } },
    { fieldUpdatedAt: { name: 'today' } },
    { fieldUpdatedAt: { formula: 'today' } },
    { seenSharingUpdatedAt: 'today' },
  ])('refuses %j', async (fields) => {
    await assertFails(mergeFields(MEMBER_PATH, fields));
  });

  it('can be unshared despite an invalid name that release 1.0 stored', async () => {
    await seedDocument(MEMBER_PATH, { ...MEMBER_DOCUMENT, name: 'Sam\nParker' });
    await assertSucceeds(editMember({ sharedWithFriends: false }, LATER_TIME));
  });
});

describe('a reading', () => {
  function writeReading(fields) {
    return writeDocument(READING_PATH, {
      ...READING_DOCUMENT,
      ...OPTIONAL_READING_FIELDS,
      ...fields,
    });
  }

  describe.each(METRIC_KEYS)('with %s', (key) => {
    const { min, max } = getValidRange(key, READING_DOCUMENT.weightKg);

    it('accepts the bounds that the app accepts', async () => {
      await assertSucceeds(writeReading({ [key]: min }));
      await assertSucceeds(writeReading({ [key]: max, updatedAt: LATER_TIME }));
    });

    it('refuses a value beyond either bound', async () => {
      await assertFails(writeReading({ [key]: min - 0.01 }));
      await assertFails(writeReading({ [key]: max + 0.01 }));
    });
  });

  it.each([
    ...FORMULAS.map((formula) => ({ formula })),
    ...IMPORT_SOURCES.map((importSource) => ({ importSource })),
  ])('accepts %j', async (fields) => {
    await assertSucceeds(writeReading(fields));
  });

  it('stays within the expression limit of the rules when every field has a value', async () => {
    const metrics = Object.fromEntries(METRIC_KEYS.map((key) => [key, getValidRange(key, 5).min]));
    const fields = { ...metrics, impedanceOhm: 520, formulaVersion: 1 };
    await writeReading(fields);
    await assertSucceeds(writeReading(fields));
  });

  it('accepts the longest note', async () => {
    await assertSucceeds(writeReading({ note: '語'.repeat(MAX_NOTE_LENGTH) }));
  });

  it('refuses a longer note', async () => {
    await assertFails(writeReading({ note: 'x'.repeat(MAX_NOTE_LENGTH + 1) }));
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
    { formula: 'unknown' },
    { calibrationOffsetPct: 101 },
    { note: 1 },
    { noteUpdatedAt: 'today' },
    { noteUpdatedAt: null },
    { importSource: 'watch' },
    { originalWeighIn: { weightKg: 70 } },
    { originalWeighIn: { ...originalWeighIn, weightKg: 251 } },
    { syncState: 'failed' },
  ])('refuses %p', async (fields) => {
    await assertFails(writeReading(fields));
  });

  it('is refused under a member that does not exist', async () => {
    await assertFails(
      writeDocument('accounts/owner/members/unknown/readings/first', READING_DOCUMENT),
    );
  });

  it('is refused under a deleted member', async () => {
    await writeDocument(MEMBER_PATH, TOMBSTONE_DOCUMENT);
    await assertFails(writeReading({}));
  });
});
