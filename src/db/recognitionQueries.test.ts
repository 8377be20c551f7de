import { TEST_TIME } from '@testing/FakeClock';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { listMemberCandidates } from './recognitionQueries';

let context, sam;

async function listRecentWeights(excludedReadingId?: string) {
  const candidates = await context.database.read((db) =>
    listMemberCandidates(db, TEST_TIME, excludedReadingId),
  );
  return candidates.map(({ recentReadings }) => recentReadings.map(({ weightKg }) => weightKg));
}

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
});

it("returns each member's last 20 readings, oldest first", async () => {
  const weights = Array.from({ length: 25 }, (_, index) => 60 + index);
  for (const weightKg of weights) {
    await addScaleReading(context, sam, { weightKg, takenAt: TEST_TIME - 1000 + weightKg });
  }
  await addScaleReading(context, await addMember(context), {
    weightKg: 50,
    takenAt: TEST_TIME - 2000,
  });
  expect(await listRecentWeights()).toEqual([weights.slice(-20), [50]]);
});

it('leaves out an unconfirmed reading', async () => {
  await addScaleReading(context, sam, { needsConfirmation: true });
  expect(await listRecentWeights()).toEqual([[]]);
});

it('leaves out the excluded reading', async () => {
  const { id } = await addScaleReading(context, sam);
  expect(await listRecentWeights(id)).toEqual([[]]);
});
