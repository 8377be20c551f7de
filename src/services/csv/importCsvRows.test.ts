import { listReadingsAfter } from '@/db/csvQueries';
import { getMember } from '@/db/memberQueries';
import { parseReadingsCsv } from '@/domain/csv/parseReadingsCsv';
import { recordQueryPlans } from '@testing/queryPlans';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { createCsvExport } from './createCsvExport';
import { importCsvRows } from './importCsvRows';
import { BATCH_ROW_COUNT } from './progress';

function parseRows(...lines) {
  return parseReadingsCsv(['Date,Weight (kg),BMI', ...lines].join('\n')).rows;
}

const ROWS = parseRows('2025-03-17 06:45:10,65,99');
const TWO_BATCHES = parseRows(
  ...Array.from({ length: 2 * BATCH_ROW_COUNT }, (_, index) => `${1_700_000_000 + index},80`),
);

let context;
let member;

beforeEach(async () => {
  context = await createTestContext();
  member = await addMember(context, { heightCm: 170, targetWeightKg: 70 });
});

function importRows(rows, options?) {
  return importCsvRows(context, [{ memberId: member.id, rows }], options);
}

function listReadings() {
  return context.database.read((db) => listReadingsAfter(db, member.id, undefined, 10));
}

it('saves a manual reading with the BMI for the member’s height', async () => {
  await importRows(ROWS);
  expect(await listReadings()).toMatchObject([
    { source: 'manual', weightKg: 65, heightCm: 170, bmi: 22.5 },
  ]);
});

it('drops the estimates of an exported reading that goes to a minor', async () => {
  await addScaleReading(context, member);
  const { text } = await createCsvExport(context, null);
  member = await addMember(context, { birthDate: '2019-06-21' });
  await importRows(parseReadingsCsv(text).rows);
  expect(await listReadings()).toMatchObject([{ source: 'scale', weightKg: 76.4, fatPct: null }]);
});

it('queues the readings for sync', async () => {
  await importRows(ROWS);
  expect(await listReadings()).toMatchObject([{ syncState: 'local' }]);
});

it('adds nothing the second time', async () => {
  await importRows(TWO_BATCHES);
  expect(await importRows(TWO_BATCHES)).toEqual({
    addedCount: 0,
    duplicateCount: TWO_BATCHES.length,
  });
});

it('treats only the same second and weight as a duplicate', async () => {
  await addScaleReading(context, member, { takenAt: ROWS[0].takenAt + 999, weightKg: 65 });
  const otherRows = parseRows('2025-03-17 06:45:11,65', '2025-03-17 06:45:10,65.01');
  expect(await importRows([...ROWS, ...otherRows])).toEqual({ addedCount: 2, duplicateCount: 1 });
});

it('adds a reading that only another member has', async () => {
  const otherMember = await addMember(context, { name: 'Maya' });
  await importCsvRows(context, [{ memberId: otherMember.id, rows: ROWS }]);
  expect(await importRows(ROWS)).toEqual({ addedCount: 1, duplicateCount: 0 });
});

it('adds a reading once when two people go to one member', async () => {
  const assignment = { memberId: member.id, rows: ROWS };
  expect(await importCsvRows(context, [assignment, assignment])).toEqual({
    addedCount: 1,
    duplicateCount: 1,
  });
});

it('keeps the file order of readings with the same time', async () => {
  const descendingIds = ['c', 'b', 'a'];
  context.crypto.createUuid = () => descendingIds.shift();
  await importRows(parseRows('2025-03-17,66', '2025-03-17,65', '2025-03-17,67'));
  expect((await listReadings()).map(({ weightKg }) => weightKg)).toEqual([66, 65, 67]);
});

it('reports progress after each batch', async () => {
  const onProgress = jest.fn();
  await importRows(TWO_BATCHES, { onProgress });
  expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
});

it('saves nothing when a later batch fails', async () => {
  let insertCount = 0;
  context.sqlite.onStatement = (sql) => {
    if (sql.startsWith('insert') && ++insertCount === 2) throw new Error('Disk full');
  };
  await expect(importRows(TWO_BATCHES)).rejects.toThrow();
  expect(await listReadings()).toEqual([]);
});

it('saves nothing when it is aborted', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(importRows(TWO_BATCHES, options)).rejects.toThrow('Aborted');
  expect(await listReadings()).toEqual([]);
});

it('does not mark the goal as reached', async () => {
  await addScaleReading(context, member, { weightKg: 72 });
  context.clock.advanceTime(60_000);
  await importRows(parseRows(`${context.clock.getTime()},69`));
  const { goalReachedAt } = await context.database.read((db) => getMember(db, member.id));
  expect(goalReachedAt).toBeNull();
});

it('queues no health export', async () => {
  await context.settings.update({ healthStoreOn: true, exportMemberId: member.id });
  const insertedTables = [];
  context.sqlite.onStatement = (sql) => insertedTables.push(...(sql.match(/(?<=into ")\w+/) ?? []));
  await importRows(ROWS);
  expect(insertedTables).toEqual(['readings']);
});

it('looks up duplicates by an index range', async () => {
  const plans = await recordQueryPlans(context, () => importRows(ROWS));
  expect(plans.at(-1)).toContain('(member_id=? AND taken_at>? AND taken_at<?)');
});
