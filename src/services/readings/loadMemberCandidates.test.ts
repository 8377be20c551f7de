import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { loadMemberCandidates } from './loadMemberCandidates';

it('sorts members by the distance of their last weight, and those without one last', async () => {
  const context = await createTestContext();
  await addMember(context, { name: 'Leo' });
  await addScaleReading(context, await addMember(context, { name: 'Sam' }), { weightKg: 76 });
  await addScaleReading(context, await addMember(context, { name: 'Maya' }), { weightKg: 62 });
  const candidates = await context.database.read((db) => loadMemberCandidates(db, 61.8));
  expect(candidates.map(({ member }) => member.name)).toEqual(['Maya', 'Sam', 'Leo']);
});
