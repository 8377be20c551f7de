import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { millisecondsInDay } from 'date-fns/constants';

import { TEST_TIME } from '@testing/FakeClock';
import { addMember, createTestContext } from '@testing/testContext';

import { LATER_TIME, OPTIONAL_MEMBER_FIELDS, READING_DOCUMENT } from './fixtures';
import { MEMBER_PATH, READING_PATH, setUpOwnerClient } from './ownerClient';

const MEMBER_EDIT = {
  name: 'Samuel',
  sex: 'female',
  birthDate: '1988-05-14',
  heightCm: 179,
  colour: 'green',
  targetWeightKg: 70,
  sharedWithFriends: false,
  goalSetAt: TEST_TIME,
  goalReachedAt: TEST_TIME,
  ...OPTIONAL_MEMBER_FIELDS,
};

const { editMember, mergeFields, writeDocument } = setUpOwnerClient('demo-rules-edit-times');

it('covers every field that a member uploads', async () => {
  const { changedFields } = await addMember(await createTestContext());
  expect(Object.keys(MEMBER_EDIT).sort()).toEqual(changedFields.sort());
});

describe.each(Object.entries(MEMBER_EDIT))('the member field %s', (name, value) => {
  it('refuses an earlier edit time', async () => {
    await editMember({ [name]: value }, LATER_TIME);
    await assertFails(editMember({ [name]: value }, LATER_TIME - 1));
  });

  it('refuses a new value without a new edit time', async () => {
    await assertFails(mergeFields(MEMBER_PATH, { [name]: value }));
  });
});

describe('a member', () => {
  it('accepts a repeated edit', async () => {
    await editMember(MEMBER_EDIT, LATER_TIME);
    await assertSucceeds(editMember(MEMBER_EDIT, LATER_TIME));
  });

  it('accepts an earlier edit of another field', async () => {
    await editMember({ name: 'Samuel' }, LATER_TIME);
    await assertSucceeds(editMember({ heightCm: 179 }, LATER_TIME - 1));
  });

  it('accepts a later goal from release 1.0, which resets goalReachedAt with an earlier time', async () => {
    await editMember({ goalReachedAt: TEST_TIME }, LATER_TIME);
    await assertSucceeds(editMember({ goalSetAt: TEST_TIME, goalReachedAt: null }, LATER_TIME - 1));
  });
});

describe('sharing from a clock that is a year ahead', () => {
  function shareMember(seenSharingUpdatedAt) {
    return mergeFields(MEMBER_PATH, {
      sharedWithFriends: true,
      fieldUpdatedAt: {
        sharedWithFriends: Math.max(Date.now(), LATER_TIME) + 365 * millisecondsInDay,
      },
      seenSharingUpdatedAt,
    });
  }

  beforeEach(() => editMember({ sharedWithFriends: false }, LATER_TIME));

  it('is accepted from a phone that had downloaded the unshare', async () => {
    await assertSucceeds(shareMember(LATER_TIME));
  });

  it('is refused from a phone that had not', async () => {
    await assertFails(shareMember(TEST_TIME));
  });
});

describe('a reading', () => {
  beforeEach(() =>
    writeDocument(READING_PATH, { ...READING_DOCUMENT, note: 'Tired', noteUpdatedAt: TEST_TIME }),
  );

  it.each([
    ['a repeated write', {}],
    ['later values', { weightKg: 70, updatedAt: LATER_TIME }],
    ['a later note', { note: 'Rested', noteUpdatedAt: LATER_TIME }],
    ['a later removal of the note', { note: null, noteUpdatedAt: LATER_TIME }],
  ])('accepts %s', async (_name, fields) => {
    await assertSucceeds(mergeFields(READING_PATH, fields));
  });

  it.each([
    ['earlier values', { weightKg: 70, updatedAt: TEST_TIME - 1 }],
    ['other values with the same edit time', { weightKg: 70 }],
    ['an earlier note', { note: 'Rested', noteUpdatedAt: TEST_TIME - 1 }],
    ['another note with the same edit time', { note: 'Rested' }],
    [
      'later values from a phone that lacks the note',
      { updatedAt: LATER_TIME, note: null, noteUpdatedAt: null },
    ],
  ])('refuses %s', async (_name, fields) => {
    await assertFails(mergeFields(READING_PATH, fields));
  });

  it('accepts later values from release 1.0, which has no note fields', async () => {
    await assertSucceeds(
      writeDocument(READING_PATH, { ...READING_DOCUMENT, updatedAt: LATER_TIME }),
    );
  });
});
