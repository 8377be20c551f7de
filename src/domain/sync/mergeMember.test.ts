import { millisecondsInDay } from 'date-fns/constants';

import { TEST_PROFILE } from '@testing/testContext';

import { mergeMember, toSyncedMember } from './mergeMember';

const ORIGINAL = {
  ...TEST_PROFILE,
  targetWeightKg: 70,
  goalSetAt: 0,
  goalDirection: 'lose',
  goalReachedAt: null,
  fieldUpdatedAt: {},
  createdAt: 0,
  updatedAt: 0,
  deleted: false,
};
const SHARING_HISTORY = { serverTime: 1000, seenSharingUpdatedAt: 0 };

/** Returns `ORIGINAL` after an edit of `fields` at `updatedAt`. */
function editFields(updatedAt, fields) {
  const times = Object.keys(fields).map((name) => [name, updatedAt]);
  return { ...ORIGINAL, ...fields, updatedAt, fieldUpdatedAt: Object.fromEntries(times) };
}

/** Merges `document` into a row whose edits are all pending. */
function mergeEdits(localRecord, document) {
  const changedFields = Object.keys(localRecord.fieldUpdatedAt);
  const member = { ...toSyncedMember('sam', localRecord), changedFields, syncState: 'local' };
  return mergeMember(member, document, SHARING_HISTORY);
}

it('combines edits of different fields', () => {
  expect(
    mergeEdits(editFields(100, { name: 'Samuel' }), editFields(200, { heightCm: 180 })),
  ).toMatchObject({
    name: 'Samuel',
    heightCm: 180,
    changedFields: ['name'],
  });
});

it.each([
  [100, { name: 'Sammy', syncState: 'synced' }],
  [200, { name: 'Sammy', syncState: 'synced' }],
  [300, { name: 'Samuel', syncState: 'local' }],
])('resolves a local edit at %i against the document’s at 200 to %j', (editTime, expected) => {
  const document = editFields(200, { name: 'Sammy' });
  expect(mergeEdits(editFields(editTime, { name: 'Samuel' }), document)).toMatchObject(expected);
});

it('keeps a pending deletion', () => {
  const member = mergeEdits({ ...ORIGINAL, deleted: true }, editFields(200, { name: 'Sammy' }));
  expect(member).toMatchObject({ deleted: true, syncState: 'local' });
});

describe.each([
  ['this phone', (first, second) => mergeEdits(first, second)],
  ['the other phone', (first, second) => mergeEdits(second, first)],
])('an edit from %s', (_name, mergeWith) => {
  const unshare = editFields(200, { sharedWithFriends: false });

  it('turns sharing on after an earlier unshare', () => {
    const share = editFields(300, { sharedWithFriends: true });
    expect(mergeWith(share, unshare).sharedWithFriends).toBe(true);
  });

  it('does not turn sharing on with a clock that is a year ahead', () => {
    const share = editFields(365 * millisecondsInDay, { sharedWithFriends: true });
    expect(mergeWith(share, unshare).sharedWithFriends).toBe(false);
  });

  it('sets a target that the old goal’s success does not mark as reached', () => {
    const newTarget = editFields(100, { targetWeightKg: 65 });
    expect(mergeWith(newTarget, editFields(200, { goalReachedAt: 200 }))).toMatchObject({
      targetWeightKg: 65,
      goalReachedAt: null,
    });
  });

  it('sets a target that keeps its own direction and start', () => {
    const earlierGoal = editFields(100, {
      targetWeightKg: 90,
      goalDirection: 'gain',
      goalSetAt: 100,
    });
    expect(mergeWith(editFields(200, { targetWeightKg: 65 }), earlierGoal)).toMatchObject({
      targetWeightKg: 65,
      goalDirection: 'lose',
      goalSetAt: 0,
    });
  });
});
