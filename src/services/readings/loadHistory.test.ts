import { millisecondsInDay } from 'date-fns/constants';

import { formatIsoDate, parseIsoDate } from '@/domain/time/localTime';
import { TEST_TIME } from '@testing/FakeClock';
import { recordQueryPlans } from '@testing/queryPlans';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { loadHistory, MARGIN_READING_COUNT } from './loadHistory';

let context, sam, cache;

function loadAround(isoMonth = '2027-01-01') {
  const months = { min: parseIsoDate(isoMonth), max: parseIsoDate(isoMonth) };
  return context.database.read((db) =>
    loadHistory(db, { memberId: sam.id, months, now: TEST_TIME }, cache),
  );
}

const loadItems = async (type) => (await loadAround()).items.filter((item) => item.type === type);
const getNoon = (isoDate) => Date.parse(`${isoDate}T12:00:00-05:00`);

/** Adds `readings` in order; those without a time share one. */
async function addReadings(readings) {
  for (const fields of readings) await addScaleReading(context, sam, fields);
}

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
  cache = new Map();
});

it('lists a back-dated reading by its time', async () => {
  await addReadings([{ weightKg: 70 }, { weightKg: 71, takenAt: TEST_TIME - 1 }]);
  expect(await loadItems('reading')).toMatchObject([
    { reading: { weightKg: 70 } },
    { reading: { weightKg: 71 } },
  ]);
});

it('loads a margin of readings on both sides of the requested month', async () => {
  for (const month of ['01', '02', '03', '04', '05']) {
    await addReadings(Array(MARGIN_READING_COUNT).fill({ takenAt: getNoon(`2021-${month}-10`) }));
  }
  expect((await loadAround('2021-03-01')).loadedMonths).toEqual({
    min: parseIsoDate('2021-02-01'),
    max: parseIsoDate('2021-04-01'),
  });
});

it('compares the last loaded month with one that is not loaded', async () => {
  await addReadings([{ weightKg: 80, takenAt: getNoon('2026-11-10') }]);
  await addReadings(Array(MARGIN_READING_COUNT).fill({ takenAt: getNoon('2026-12-10') }));
  expect(await loadItems('month')).toMatchObject([{ averageKg: 76.4, previousAverageKg: 80 }]);
});

it('lists an unconfirmed reading but leaves it out of deltas and averages', async () => {
  await addReadings([
    { weightKg: 70 },
    { weightKg: 30, needsConfirmation: true },
    { weightKg: 72 },
  ]);
  expect((await loadAround()).items).toMatchObject([
    { averageKg: 71 },
    { previousWeightKg: 70 },
    { previousWeightKg: null },
    { previousWeightKg: null },
  ]);
});

it('marks a future reading and gives it no average or delta', async () => {
  await addReadings([{}, { takenAt: TEST_TIME + 365 * millisecondsInDay }]);
  expect((await loadAround()).items.slice(0, 2)).toMatchObject([
    { averageKg: null },
    { isInFuture: true, previousWeightKg: null },
  ]);
});

it("leaves a future reading out of the current month's average", async () => {
  await addReadings([
    { weightKg: 70 },
    { weightKg: 80, takenAt: TEST_TIME + 2 * millisecondsInDay },
  ]);
  expect(await loadItems('month')).toMatchObject([{ averageKg: 70 }]);
});

describe('after a flight west across the turn of a month', () => {
  beforeEach(() =>
    addReadings([
      { weightKg: 70, takenAt: Date.parse('2026-12-31T07:00:00+09:00'), utcOffsetMinutes: 540 },
      { weightKg: 71, takenAt: Date.parse('2027-01-01T05:00:00+09:00'), utcOffsetMinutes: 540 },
      { weightKg: 72, takenAt: Date.parse('2026-12-31T20:00:00-10:00'), utcOffsetMinutes: -600 },
      { weightKg: 73, takenAt: Date.parse('2027-01-01T07:00:00-10:00'), utcOffsetMinutes: -600 },
    ]),
  );

  it('gives each month one header', async () => {
    const headers = await loadItems('month');
    expect(headers.map(({ month }) => formatIsoDate(month))).toEqual(['2027-01-01', '2026-12-01']);
  });

  it('compares each reading with the one that was taken before it', async () => {
    const rows = await loadItems('reading');
    expect(rows.map((row) => [row.reading.weightKg, row.previousWeightKg])).toEqual([
      [73, 72],
      [71, 70],
      [72, 71],
      [70, null],
    ]);
  });
});

it('reads a cached month again after it changed', async () => {
  await addReadings([{}]);
  await loadAround();
  await addReadings([{}]);
  expect(await loadItems('reading')).toHaveLength(2);
});

it('runs only range searches on an index', async () => {
  await addReadings([{}]);
  expect(await recordQueryPlans(context, loadAround)).toEqual(
    Array(4).fill(expect.stringMatching(/^SEARCH .* \(member_id=\? AND [^\n]*$/)),
  );
});
