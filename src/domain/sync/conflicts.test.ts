import { TEST_PROFILE } from '@testing/testContext';

import { mergeMember, shouldReplaceReading, toSyncedMember } from './conflicts';

describe('shouldReplaceReading', () => {
  const document = { weightKg: 70, updatedAt: 200, deleted: false };

  it.each([
    [
      'replaces a synced row that differs',
      { syncState: 'synced', weightKg: 71, updatedAt: 300 },
      true,
    ],
    ['leaves a synced row that is equal', { syncState: 'synced' }, false],
    [
      'replaces an earlier pending edit',
      { syncState: 'local', weightKg: 71, updatedAt: 100 },
      true,
    ],
    ['leaves a later pending edit', { syncState: 'local', weightKg: 71, updatedAt: 300 }, false],
    ['replaces a pending row that the server already has', { syncState: 'local' }, true],
    [
      'leaves an earlier pending deletion',
      { syncState: 'local', deleted: true, updatedAt: 100 },
      false,
    ],
  ])('%s', (_title, rowFields, expected) => {
    expect(shouldReplaceReading({ ...document, ...rowFields }, document)).toBe(expected);
  });
});

describe('mergeMember', () => {
  const original = {
    ...TEST_PROFILE,
    targetWeightKg: 70,
    goalSetAt: 0,
    goalReachedAt: null,
    fieldUpdatedAt: {},
    createdAt: 0,
    updatedAt: 0,
    deleted: false,
  };

  /** Returns `record` after an edit of `fields` at `updatedAt`. */
  function editFields(record, updatedAt, fields) {
    const times = Object.fromEntries(Object.keys(fields).map((name) => [name, updatedAt]));
    return {
      ...record,
      ...fields,
      updatedAt,
      fieldUpdatedAt: { ...record.fieldUpdatedAt, ...times },
    };
  }

  function toPendingMember(record) {
    const changedFields = Object.keys(record.fieldUpdatedAt);
    return { ...toSyncedMember('sam', record), changedFields, syncState: 'local' };
  }

  it('combines edits of different fields', () => {
    const member = toPendingMember(editFields(original, 100, { name: 'Samuel' }));
    expect(mergeMember(member, editFields(original, 200, { heightCm: 180 }))).toMatchObject({
      name: 'Samuel',
      heightCm: 180,
      changedFields: ['name'],
    });
  });

  it('takes the later edit of one field', () => {
    const member = toPendingMember(editFields(original, 100, { name: 'Samuel' }));
    expect(mergeMember(member, editFields(original, 200, { name: 'Sammy' }))).toMatchObject({
      name: 'Sammy',
      syncState: 'synced',
    });
  });

  it('does not turn sharing back on because another field was edited later', () => {
    const shared = editFields(original, 100, { sharedWithFriends: true });
    const member = toPendingMember(editFields(shared, 300, { name: 'Samuel' }));
    expect(
      mergeMember(member, editFields(shared, 200, { sharedWithFriends: false })),
    ).toMatchObject({ sharedWithFriends: false, changedFields: ['name'] });
  });

  it('keeps a pending deletion', () => {
    const member = { ...toPendingMember(original), deleted: true };
    expect(mergeMember(member, editFields(original, 200, { name: 'Sammy' }))).toBe(member);
  });

  const newGoal = editFields(original, 100, { targetWeightKg: 65, goalSetAt: 100 });
  const reachedOldGoal = editFields(original, 200, { goalReachedAt: 200 });

  it.each([
    ['this phone', newGoal, reachedOldGoal],
    ['the other phone', reachedOldGoal, newGoal],
  ])('does not mark a new goal from %s as reached by the old goal', (_name, local, document) => {
    expect(mergeMember(toPendingMember(local), document)).toMatchObject({
      targetWeightKg: 65,
      goalReachedAt: null,
    });
  });
});
