import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { findReading } from './readingQueries';
import { upsertReadings } from './upsertReadings';

async function upsertChangedReading(change) {
  const context = await createTestContext();
  const expected = { ...(await addScaleReading(context, await addMember(context))), ...change };
  await context.database.write('sync', (db) => upsertReadings(db, [expected]));
  return { expected, actual: await context.database.read((db) => findReading(db, expected.id)) };
}

it('stores every field of a new row', async () => {
  const { expected, actual } = await upsertChangedReading({ id: `'); --"`, bodyAge: null });
  expect(actual).toEqual(expected);
});

it('replaces a row whose id exists', async () => {
  const { expected, actual } = await upsertChangedReading({ weightKg: 70.25 });
  expect(actual).toEqual(expected);
});
