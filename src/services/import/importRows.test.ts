import { listReadingsAfter } from '@/db/csvQueries';
import { getMember } from '@/db/memberQueries';
import { exportJobs } from '@/db/schema/exportJobs';
import { parseReadingsCsv } from '@/domain/csv/parseReadingsCsv';
import { getStatusCounts } from '@/domain/import/personPreview';
import { exportCsvText, importCsvText } from '@testing/csvTransfer';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { importRows } from './importRows';
import { previewCsv } from '../csv/previewCsv';
import { BATCH_ROW_COUNT } from '../progress';
import { createReadingService } from '../readings/readingService';

function createFile(...lines) {
  return ['Date,Weight (kg),BMI', ...lines].join('\n');
}

const FILE = createFile('2025-03-17 06:45,65,99');
const TWO_BATCHES = createFile(
  ...Array.from({ length: 2 * BATCH_ROW_COUNT }, (_, index) => `${1_700_000_000 + 60 * index},80`),
);

let context;
let member;

beforeEach(async () => {
  context = await createTestContext();
  member = await addMember(context, { heightCm: 170, targetWeightKg: 70 });
});

function importFile(text, options?) {
  return importCsvText(context, member, text, options);
}

function listReadings() {
  return context.database.read((db) => listReadingsAfter(db, member.id, undefined, 20));
}

it('saves an imported manual reading with the BMI for the member’s height', async () => {
  await importFile(FILE);
  expect(await listReadings()).toMatchObject([
    { source: 'manual', importSource: 'file', weightKg: 65, heightCm: 170, bmi: 22.5 },
  ]);
});

it('drops the estimates of an exported reading that goes to a minor', async () => {
  await addScaleReading(context, member);
  const text = await exportCsvText(context, null);
  member = await addMember(context, { name: 'Leo', birthDate: '2019-06-21' });
  await importFile(text, { includesPossibleDuplicates: true });
  expect(await listReadings()).toMatchObject([
    { source: 'scale', weightKg: 76.4, fatPct: null, formula: null },
  ]);
});

it('queues the readings for sync', async () => {
  await importFile(FILE);
  expect(await listReadings()).toMatchObject([{ syncState: 'local', isUploaded: false }]);
});

describe('a second import', () => {
  it('of several batches adds nothing', async () => {
    await importFile(TWO_BATCHES);
    expect(await importFile(TWO_BATCHES)).toMatchObject({
      addedCount: 0,
      statusCounts: { saved: 2 * BATCH_ROW_COUNT },
    });
  });

  it.each([
    ['the same local time in Tokyo', '2025-03-17 06:45+09:00,65', 'saved'],
    ['the same instant in Tokyo', '2025-03-17 19:45+09:00,65', 'saved'],
    ['the weight in pounds', '2025-03-17 06:45,143.4 lb', 'saved'],
    ['the time with seconds', '2025-03-17 06:45:59,65', 'saved'],
    ['60 g more', '2025-03-17 06:45,65.06', 'saved'],
    ['61 g more', '2025-03-17 06:45,65.061', 'possibleDuplicate'],
    ['the next minute', '2025-03-17 06:46,65', 'new'],
  ])('counts %s (%s) as %s', async (_, line, status) => {
    await importFile(FILE);
    expect(await importFile(createFile(line))).toMatchObject({
      addedCount: status === 'new' ? 1 : 0,
      statusCounts: { [status]: 1 },
    });
  });

  it('adds a possible duplicate that the user includes', async () => {
    await importFile(FILE);
    await importFile(`${FILE}\n2025-03-17 06:45,66`, { includesPossibleDuplicates: true });
    expect(await listReadings()).toMatchObject([{ weightKg: 65 }, { weightKg: 66 }]);
  });

  it('is counted by its preview', async () => {
    await importFile(FILE);
    const { people } = await previewCsv(context, `${FILE}\n2025-03-17 06:45,66\n2025-03-18,66`);
    expect(getStatusCounts(people[0], member.id)).toEqual({
      new: 1,
      saved: 1,
      possibleDuplicate: 1,
    });
  });

  describe.each([
    ['weight', { weightKg: 56 }],
    ['date', { takenAt: Date.parse('2024-03-17T06:45') }],
  ])('after a correction of the %s', (_, change) => {
    let readingService;
    let reading;

    beforeEach(async () => {
      await importFile(FILE);
      readingService = createReadingService(context);
      reading = await readingService.editManualReading((await listReadings())[0].id, change);
    });

    it('adds nothing', async () => {
      expect((await importFile(FILE, { includesPossibleDuplicates: true })).addedCount).toBe(0);
    });

    it('and a move adds nothing', async () => {
      await readingService.moveReading(reading.id, (await addMember(context, { name: 'Maya' })).id);
      expect(await importFile(FILE)).toMatchObject({
        addedCount: 0,
        statusCounts: { possibleDuplicate: 1 },
      });
    });
  });
});

describe('today’s date without a time, before noon,', () => {
  const TODAY_FILE = createFile('2027-01-08,65');

  it('is saved at the time of the import', async () => {
    await importFile(TODAY_FILE);
    expect(await listReadings()).toMatchObject([{ takenAt: context.clock.getTime() }]);
  });

  it('is not added again on a later day', async () => {
    await importFile(TODAY_FILE);
    context.clock.advanceTime(86_400_000);
    expect((await importFile(TODAY_FILE)).statusCounts.saved).toBe(1);
  });
});

it('adds a reading once when two people go to one member', async () => {
  const assignment = { memberId: member.id, rows: parseReadingsCsv(FILE).rows };
  await importRows(context, {
    importSource: 'file',
    sourceName: 'a.csv',
    assignments: [assignment, assignment],
  });
  expect(await listReadings()).toHaveLength(1);
});

it('keeps the file order of readings with the same time', async () => {
  const weights = [66, 65, 67, 61, 62, 69, 68, 60, 63, 64, 59];
  await importFile(createFile(...weights.map((weightKg) => `2025-03-17,${weightKg}`)));
  expect((await listReadings()).map(({ weightKg }) => weightKg)).toEqual(weights);
});

it('reports progress after each batch', async () => {
  const fractions = new Set();
  await importFile(TWO_BATCHES, { onProgress: (fraction) => fractions.add(fraction) });
  expect([...fractions]).toEqual([0, 0.5, 1]);
});

it('saves nothing when a later batch fails', async () => {
  let insertCount = 0;
  context.sqlite.onStatement = (sql) => {
    if (sql.includes('insert into') && ++insertCount === 2) throw new Error('Disk full');
  };
  await expect(importFile(TWO_BATCHES)).rejects.toThrow();
  expect(await listReadings()).toEqual([]);
});

it('saves nothing when it is aborted after a batch', async () => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0 && controller.abort();
  await expect(importFile(TWO_BATCHES, { signal: controller.signal, onProgress })).rejects.toThrow(
    'Aborted',
  );
  expect(await listReadings()).toEqual([]);
});

it('does not mark the goal as reached', async () => {
  await addScaleReading(context, member, { weightKg: 72 });
  context.clock.advanceTime(60_000);
  await importFile(createFile(`${context.clock.getTime()},69`));
  const { goalReachedAt } = await context.database.read((db) => getMember(db, member.id));
  expect(goalReachedAt).toBeNull();
});

it('queues no health export', async () => {
  await context.settings.update({ healthStoreOn: true, exportMemberId: member.id });
  await importFile(FILE);
  expect(await context.database.read((db) => db.select().from(exportJobs))).toEqual([]);
});
