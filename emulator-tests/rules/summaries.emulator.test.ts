import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { millisecondsInDay } from 'date-fns/constants';
import { writeBatch } from 'firebase/firestore';

import { SUMMARY_DAY_COUNT } from '@/domain/friends/memberSummary';

import { LATER_TIME, MEMBER_DOCUMENT, SUMMARY_DOCUMENT, TOMBSTONE_DOCUMENT } from './fixtures';
import { MEMBER_PATH, setUpOwnerClient, SUMMARY_PATH } from './ownerClient';

const UNSHARED_MEMBER_DOCUMENT = {
  ...MEMBER_DOCUMENT,
  sharedWithFriends: false,
  fieldUpdatedAt: { ...MEMBER_DOCUMENT.fieldUpdatedAt, sharedWithFriends: LATER_TIME },
};
const { latestReading, dailyWeights } = SUMMARY_DOCUMENT;

const { getReference, writeDocument } = setUpOwnerClient('demo-rules-summaries');

function writeSummary(fields = {}) {
  return writeDocument(SUMMARY_PATH, { ...SUMMARY_DOCUMENT, ...fields });
}

function createDailyWeights(length) {
  return Array.from({ length }, (_, day) => ({ day, weightKg: 70 }));
}

it.each([
  ['no reading', { latestReading: null, dailyWeights: [] }],
  ['a full year', { dailyWeights: createDailyWeights(SUMMARY_DAY_COUNT) }],
])('accepts %s', async (_name, fields) => {
  await assertSucceeds(writeSummary(fields));
});

it.each([
  ['a birth date', { birthDate: '1987-05-14' }],
  ['a name that the member does not have', { name: 'Samuel' }],
  ['a color that the member does not have', { colour: 'green' }],
  ['a height in the reading', { latestReading: { ...latestReading, heightCm: 178 } }],
  ['a note in the reading', { latestReading: { ...latestReading, note: 'Tired' } }],
  ['a weight out of range', { latestReading: { ...latestReading, weightKg: 251 } }],
  ['a time after 2100', { latestReading: { ...latestReading, takenAt: 1e16 } }],
  ['a time before 1900', { latestReading: { ...latestReading, takenAt: -1e16 } }],
  ['more than a year', { dailyWeights: createDailyWeights(SUMMARY_DAY_COUNT + 1) }],
  [
    'a first daily weight out of range',
    { dailyWeights: [{ day: 1, weightKg: 1 }, ...dailyWeights] },
  ],
  [
    'a last daily weight out of range',
    { dailyWeights: [...dailyWeights, { day: 20_827, weightKg: 1e12 }] },
  ],
  ['a day after 2100', { dailyWeights: [{ day: 1e9, weightKg: 70 }] }],
  [
    'a readingsUpdatedAt in the future',
    { readingsUpdatedAt: Date.now() + 365 * millisecondsInDay },
  ],
])('refuses %s', async (_name, fields) => {
  await assertFails(writeSummary(fields));
});

it('refuses the summary of a member that does not exist', async () => {
  await assertFails(writeDocument('accounts/owner/memberSummaries/unknown', SUMMARY_DOCUMENT));
});

describe('over a stored summary', () => {
  beforeEach(() => writeSummary({ readingsUpdatedAt: 2000 }));

  it('refuses one of earlier readings', async () => {
    await assertFails(writeSummary({ readingsUpdatedAt: 1999 }));
  });

  it('accepts one of the same readings', async () => {
    await assertSucceeds(writeSummary({ readingsUpdatedAt: 2000 }));
  });

  it('accepts one from release 1.0, which has no readingsUpdatedAt', async () => {
    await assertSucceeds(writeSummary());
  });
});

describe.each([
  ['unsharing', UNSHARED_MEMBER_DOCUMENT],
  ['deleting', TOMBSTONE_DOCUMENT],
])('%s a member', (_name, memberData) => {
  it('is refused while the summary stays', async () => {
    await writeSummary();
    await assertFails(writeDocument(MEMBER_PATH, memberData));
  });

  it('is accepted when the same batch removes the summary', async () => {
    await writeSummary();
    const memberReference = getReference(MEMBER_PATH);
    const batch = writeBatch(memberReference.firestore).set(memberReference, memberData);
    await assertSucceeds(batch.delete(getReference(SUMMARY_PATH)).commit());
  });

  it('makes the rules refuse a later summary', async () => {
    await writeDocument(MEMBER_PATH, memberData);
    await assertFails(writeSummary());
  });
});
