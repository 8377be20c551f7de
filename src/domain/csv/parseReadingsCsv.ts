import { createDateTimeParser } from './dateTimeCell';
import type { RequiredColumn } from './layout';
import {
  detectNotation,
  findAmbiguity,
  inferDateOrder,
  type NotationAnswers,
  type NotationEvidence,
  type NotationQuestion,
} from './notation';
import { getPersonKey } from './people';
import { type CsvRow, getDuplicateKey, parseRow, type RowOptions, type RowProblem } from './row';
import { runWithoutPausing, type Steps } from './steps';
import { type DataRecord, findTable, readDataRecords, type Table } from './table';
import type { Interval } from '../math/interval';

interface ParseOptions extends NotationAnswers {
  /** Rows after this instant are skipped. */
  now?: number;
}

export type SkippedRow = RowProblem & { lineNumber: number };

interface ParsedFile {
  status: 'parsed';
  /** In file order. */
  rows: CsvRow[];
  skippedRows: SkippedRow[];
}

export interface UnsupportedFile {
  status: 'unsupported';
  missingColumns: RequiredColumn[];
}

type ParseResult = ParsedFile | UnsupportedFile | NotationQuestion;

interface Pass {
  /** The part of the overall progress that the pass covers. */
  progress: Interval;
  recordsPerStep: number;
}

/** Any row can settle the date order, so one pass looks at every row before the next reads them. */
const EVIDENCE_PASS: Pass = { progress: { min: 0, max: 0.2 }, recordsPerStep: 2000 };
const ROW_PASS: Pass = { progress: { min: 0.2, max: 1 }, recordsPerStep: 500 };

export function parseReadingsCsv(text: string, options: ParseOptions = {}): ParseResult {
  return runWithoutPausing(parseReadingsCsvInSteps(text, options));
}

export function* parseReadingsCsvInSteps(text: string, options: ParseOptions): Steps<ParseResult> {
  const table = findTable(text);
  const { missingColumns } = table;
  if (missingColumns.length > 0) return { status: 'unsupported', missingColumns };

  const evidence: NotationEvidence = { dates: {} };
  yield* visitRecords(table, EVIDENCE_PASS, (record) => detectNotation(evidence, record));
  const question = findAmbiguity(evidence, options);
  if (question) return question;

  // Without proof, an answer or a question, both orders give the same dates.
  const dateOrder = inferDateOrder(evidence) ?? options.dateOrder ?? 'dayFirst';
  return yield* parseRows(table, {
    parseDateTime: createDateTimeParser(dateOrder),
    massUnit: options.massUnit ?? null,
    now: options.now ?? Infinity,
  });
}

function* parseRows(table: Table, options: RowOptions): Steps<ParsedFile> {
  const rowByKey = new Map<string, CsvRow>();
  const skippedRows: SkippedRow[] = [];

  yield* visitRecords(table, ROW_PASS, (record) => {
    const { lineNumber } = record;
    const result = parseRow(record, options);
    if ('reason' in result) {
      skippedRows.push({ ...result, lineNumber });
      return;
    }
    const key = `${getDuplicateKey(result)} ${getPersonKey(result)}`;
    if (rowByKey.has(key)) skippedRows.push({ reason: 'duplicate', lineNumber });
    else rowByKey.set(key, result);
  });
  return { status: 'parsed', rows: [...rowByKey.values()], skippedRows };
}

function* visitRecords(
  table: Table,
  { progress, recordsPerStep }: Pass,
  visitRecord: (record: DataRecord) => void,
): Steps<void> {
  let recordCount = 0;
  for (const record of readDataRecords(table)) {
    visitRecord(record);
    recordCount += 1;
    if (recordCount % recordsPerStep === 0) {
      yield progress.min + ((progress.max - progress.min) * record.lineNumber) / table.lines.length;
    }
  }
}
