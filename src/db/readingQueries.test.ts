import { millisecondsInDay } from 'date-fns/constants';

import { TEST_TIME } from '@testing/FakeClock';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { findLatestReading } from './readingQueries';

it('never returns a reading more than a day in the future as the latest', async () => {
  const context = await createTestContext();
  const sam = await addMember(context);
  const expected = await addScaleReading(context, sam, { takenAt: TEST_TIME + millisecondsInDay });
  await addScaleReading(context, sam, { takenAt: expected.takenAt + 1 });
  const latest = await context.database.read((db) => findLatestReading(db, sam.id, TEST_TIME));
  expect(latest).toEqual(expected);
});
