import { createReadingService } from '@/services/readings/readingService';
import { addManualReading, addMember, createTestContext } from '@testing/testContext';

import { countReadings, purgeReading } from './readingQueries';
import { members } from './schema/members';
import { getHouseholdSize } from './sync/householdQueries';
import { upsertReadings } from './upsertReadings';

async function createMemberWithTwoReadings() {
  const context = await createTestContext();
  const member = await addMember(context);
  await addManualReading(context, member);
  return {
    context,
    member,
    reading: await addManualReading(context, member),
    readCount: () => context.database.read((db) => countReadings(db, member.id)),
  };
}

it('counts only the readings of that member', async () => {
  const { context, readCount } = await createMemberWithTwoReadings();
  await addManualReading(context, await addMember(context, { name: 'Maya' }));
  expect(await readCount()).toBe(2);
});

it('counts a reading once when a download replaces it', async () => {
  const { context, reading, readCount } = await createMemberWithTwoReadings();
  await context.database.write('sync', (db) => upsertReadings(db, [reading]));
  expect(await readCount()).toBe(2);
});

it('subtracts a soft-deleted reading', async () => {
  const { context, reading, readCount } = await createMemberWithTwoReadings();
  await createReadingService(context).deleteReading(reading.id);
  expect(await readCount()).toBe(1);
});

it('does not subtract a soft-deleted reading again when it is purged', async () => {
  const { context, reading, readCount } = await createMemberWithTwoReadings();
  await createReadingService(context).deleteReading(reading.id);
  await context.database.write('sync', (db) => purgeReading(db, reading.id));
  expect(await readCount()).toBe(1);
});

it('subtracts a reading that another phone deleted', async () => {
  const { context, reading, readCount } = await createMemberWithTwoReadings();
  await context.database.write('sync', (db) => purgeReading(db, reading.id));
  expect(await readCount()).toBe(1);
});

it('drops the readings of a purged member from the household size', async () => {
  const { context } = await createMemberWithTwoReadings();
  await context.database.write('sync', (db) => db.delete(members));
  expect(await context.database.read(getHouseholdSize)).toEqual({
    memberCount: 0,
    readingCount: 0,
  });
});
