import { toMemberPatch } from './memberPatch';

const GOAL = { targetWeightKg: 70, goalSetAt: 0, goalDirection: 'lose', goalReachedAt: null };
const RECORD = { createdAt: 0, updatedAt: 100, deleted: false };

function createPatch(changedField) {
  const edit = { changedFields: [changedField], fieldUpdatedAt: { [changedField]: 100 } };
  return toMemberPatch({ name: 'Sam', sharedWithFriends: true, ...GOAL, ...RECORD, ...edit });
}

it('holds only the changed field and its edit time', () => {
  expect(createPatch('name')).toEqual({ ...RECORD, name: 'Sam', fieldUpdatedAt: { name: 100 } });
});

it('holds the whole goal when one of its fields changed', () => {
  expect(createPatch('goalReachedAt')).toMatchObject(GOAL);
});

it('gives the direction the edit time of a later target', () => {
  expect(createPatch('targetWeightKg').fieldUpdatedAt).toMatchObject({
    goalDirection: 100,
    goalSetAt: 0,
  });
});
