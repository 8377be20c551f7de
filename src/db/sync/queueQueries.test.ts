import { createReadingService } from '@/services/readings/readingService';
import { recordQueryPlans } from '@testing/queryPlans';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { upsertMemberSync } from './progressQueries';
import {
  countUnsyncedChanges,
  getBackupCounts,
  listPendingReadings,
  markRowsFailed,
  markRowsUploaded,
} from './queueQueries';

/** Returns a context whose only member is on the server. */
async function createHousehold() {
  const context = await createTestContext();
  const member = await addMember(context);
  await context.database.write('sync', async (db) => {
    await markRowsUploaded(db, 'members', [member]);
    await upsertMemberSync(db, { memberId: member.id, isSummaryStale: false });
  });
  return { context, member };
}

function listQueue({ database }) {
  return database.read((db) => listPendingReadings(db, 10));
}

it('lists the latest change first', async () => {
  const { context, member } = await createHousehold();
  const earlierReading = await addManualReading(context, member);
  context.clock.advanceTime(1000);
  const laterReading = await addManualReading(context, member);
  expect(await listQueue(context)).toEqual([laterReading, earlierReading]);
});

it.each([
  ['accepted', markRowsUploaded],
  ['refused', markRowsFailed],
])('keeps a deletion pending when an older revision is %s', async (_outcome, markRows) => {
  const { context, member } = await createHousehold();
  const reading = await addManualReading(context, member);
  await createReadingService(context).deleteReading(reading.id);
  await context.database.write('sync', (db) => markRows(db, 'readings', [reading]));
  expect(await listQueue(context)).toMatchObject([{ id: reading.id, deleted: true }]);
});

it('does not count an unconfirmed reading as pending', async () => {
  const { context, member } = await createHousehold();
  await addScaleReading(context, member, { needsConfirmation: true });
  expect(await context.database.read(getBackupCounts)).toMatchObject({ pendingCount: 0 });
});

it('reads the next batch from the queue index without sorting', async () => {
  const { context } = await createHousehold();
  const [plan] = await recordQueryPlans(context, () => listQueue(context));
  expect(plan).toContain('INDEX readings_sync_queue');
  expect(plan).not.toContain('TEMP B-TREE');
});

it('counts the unsynced changes from partial indexes only', async () => {
  const { context } = await createHousehold();
  const plans = await recordQueryPlans(context, () => context.database.read(countUnsyncedChanges));
  expect(plans.filter((plan) => plan.includes(' readings'))).toEqual([
    expect.stringContaining('INDEX readings_sync_queue'),
    expect.stringContaining('INDEX readings_sync_queue'),
    expect.stringContaining('INDEX readings_unconfirmed'),
  ]);
});
