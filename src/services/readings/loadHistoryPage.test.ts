import { TEST_TIME } from '@testing/FakeClock';
import { recordQueryPlans } from '@testing/queryPlans';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { HISTORY_PAGE_SIZE, loadHistoryPage } from './loadHistoryPage';

let context, sam;
const loadPage = (cursor = null) =>
  context.database.read((db) => loadHistoryPage(db, sam.id, cursor));

/** Adds `readings` in order; those without a time share one. */
async function addReadings(readings) {
  for (const fields of readings)
    await addScaleReading(context, sam, { takenAt: TEST_TIME, ...fields });
}

/** Adds one more reading than fits a page, weighing 50 kg, 51 kg and so on. */
function addOverflowingPage() {
  return addReadings(
    Array.from({ length: HISTORY_PAGE_SIZE + 1 }, (_, index) => ({ weightKg: 50 + index })),
  );
}

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
});

it('lists a back-dated reading by its time', async () => {
  await addReadings([{ weightKg: 70 }, { weightKg: 71, takenAt: TEST_TIME - 1 }]);
  expect((await loadPage()).entries).toMatchObject([{ weightKg: 70 }, { weightKg: 71 }]);
});

it('continues on the next page when readings share a time', async () => {
  await addOverflowingPage();
  const { nextCursor } = await loadPage();
  expect(await loadPage(nextCursor)).toMatchObject({
    entries: [{ weightKg: 50 }],
    nextCursor: null,
  });
});

it("compares a page's last entry with the first of the next page", async () => {
  await addOverflowingPage();
  expect((await loadPage()).entries.at(-1)).toMatchObject({ weightKg: 51, previousWeightKg: 50 });
});

it('averages the whole month, beyond the page', async () => {
  await addOverflowingPage();
  expect((await loadPage()).entries[0].monthAverageKg).toBe(50 + HISTORY_PAGE_SIZE / 2);
});

it('assigns a reading to the month of its own UTC offset', async () => {
  const takenAt = Date.parse('2027-01-01T02:00:00Z');
  await addReadings([
    { weightKg: 70, takenAt, utcOffsetMinutes: -300 },
    { weightKg: 72, takenAt, utcOffsetMinutes: 540 },
  ]);
  expect((await loadPage()).entries).toMatchObject([
    { monthAverageKg: 72 },
    { monthAverageKg: 70 },
  ]);
});

it('lists an unconfirmed reading but leaves it out of deltas and averages', async () => {
  await addReadings([
    { weightKg: 70 },
    { weightKg: 30, needsConfirmation: true },
    { weightKg: 72 },
  ]);
  expect((await loadPage()).entries).toMatchObject([
    { weightKg: 72, previousWeightKg: 70, monthAverageKg: 71 },
    { weightKg: 30, previousWeightKg: null },
    { weightKg: 70, previousWeightKg: null },
  ]);
});

it('runs three queries that never scan the history', async () => {
  await addOverflowingPage();
  const { nextCursor } = await loadPage();
  const plans = await recordQueryPlans(context, () => loadPage(nextCursor));
  expect(plans).toEqual(
    Array(3).fill(expect.stringMatching(/readings_by_member_time \(member_id=\? AND /)),
  );
});
