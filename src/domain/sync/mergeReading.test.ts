import { readingDocumentSchema } from './documents';
import { mergeReading, toSyncedReading } from './mergeReading';

const DOCUMENT = readingDocumentSchema.parse({
  takenAt: 0,
  utcOffsetMinutes: 0,
  source: 'manual',
  weightKg: 70,
  bmi: 22.1,
  heightCm: 178,
  note: 'Stored',
  noteUpdatedAt: 200,
  createdAt: 0,
  updatedAt: 200,
  deleted: false,
});

function createRow(fields) {
  return { ...toSyncedReading('reading', 'sam', DOCUMENT), syncState: 'local', ...fields };
}

it.each([
  [
    'replaces earlier values',
    { weightKg: 71, updatedAt: 100 },
    { weightKg: 70, syncState: 'synced' },
  ],
  [
    'replaces values with the same edit time',
    { weightKg: 71 },
    { weightKg: 70, syncState: 'synced' },
  ],
  [
    'keeps later values pending',
    { weightKg: 71, updatedAt: 300 },
    { weightKg: 71, syncState: 'local' },
  ],
  ['marks an unacknowledged upload as synced', {}, { syncState: 'synced' }],
  [
    'keeps an earlier deletion pending',
    { deleted: true, updatedAt: 100 },
    { deleted: true, syncState: 'local' },
  ],
  [
    'combines later values with the document’s later note',
    { weightKg: 71, updatedAt: 300, note: null, noteUpdatedAt: null },
    { weightKg: 71, note: 'Stored', syncState: 'local' },
  ],
  [
    'combines a later removal of the note with the document’s later values',
    { weightKg: 71, updatedAt: 100, note: null, noteUpdatedAt: 300 },
    { weightKg: 70, note: null, syncState: 'local' },
  ],
  [
    'queues an import source that release 1.0 erased',
    { importSource: 'file', syncState: 'synced' },
    { importSource: 'file', syncState: 'local' },
  ],
])('%s', (_title, rowFields, expected) => {
  expect(mergeReading(createRow(rowFields), DOCUMENT)).toMatchObject(expected);
});

it.each([
  ['a synced row that equals the document', { syncState: 'synced' }],
  ['a failed row to which the document adds nothing', { syncState: 'failed', updatedAt: 300 }],
])('returns %s itself', (_title, rowFields) => {
  const row = createRow(rowFields);
  expect(mergeReading(row, DOCUMENT)).toBe(row);
});

it('increments the revision of a row that it changes', () => {
  expect(mergeReading(createRow({ updatedAt: 100, revision: 5 }), DOCUMENT).revision).toBe(6);
});
