import type { DateOrder } from './calendarDate';
import { type ColumnMeanings, findColumnMeaning, findMissingColumn } from './columns';
import { sampleColumns, type TableSample } from './columnSamples';
import { isStonesUnit } from './csvUnits';
import { type DataRecord, listFirstRecords } from './dataRecords';
import { createDateTimeParser, isDate } from './dateTimeCell';
import { isPoundsHeader } from './headerHints';
import { readHeader } from './layout';
import { MAX_COLUMN_COUNT, MAX_LINE_LENGTH, MAX_ROW_COUNT } from './limits';
import {
  addEvidence,
  createEvidence,
  findAmbiguity,
  inferDateOrder,
  type NotationAnswers,
  type NotationQuestion,
} from './notation';
import { type ParsedFile, parseRows } from './parseRows';
import { splitCells, splitLines } from './records';
import { runWithoutPausing, type Steps } from './steps';
import { suggestColumns } from './suggestColumns';
import { findTable, type Table } from './table';

export interface FileAnswers extends NotationAnswers {
  columns?: ColumnMeanings;
  /** Asks for the columns even when the header or `columns` settles them. */
  reviewsColumns?: boolean;
}

interface ParseOptions extends FileAnswers {
  /** Rows after this instant are skipped. */
  now?: number;
}

export interface ColumnQuestion extends TableSample {
  status: 'needsColumns';
  suggestedColumns: ColumnMeanings;
}

export interface UnsupportedFile {
  status: 'unsupported';
  reason: 'noDate' | 'noWeight' | 'encoding' | 'tooManyRows' | 'tooManyColumns' | 'tooManyPeople';
}

type ParseResult = ParsedFile | UnsupportedFile | ColumnQuestion | NotationQuestion;

/** A header and the empty line after the last line break are not rows. */
const MAX_LINE_COUNT = MAX_ROW_COUNT + 2;

export function parseReadingsCsv(text: string, options: ParseOptions = {}): ParseResult {
  return runWithoutPausing(parseReadingsCsvInSteps(text, options));
}

export function* parseReadingsCsvInSteps(text: string, options: ParseOptions): Steps<ParseResult> {
  const table = yield* openTable(text);
  if ('status' in table) return table;
  const meanings = yield* decideColumns(table, options);
  if ('status' in meanings) return meanings;

  return yield* parseWithNotation(table, meanings, options);
}

/** Any row can settle the date order, so the rows are read again if the first ones misled. */
function* parseWithNotation(
  table: Table,
  meanings: ColumnMeanings,
  options: ParseOptions,
): Steps<ParsedFile | NotationQuestion> {
  const evidence = createEvidence();
  const onRecord = (record: DataRecord): void => addEvidence(evidence, record);
  // Without proof, an answer or a question, every order gives the same dates.
  const getDateOrder = (): DateOrder => inferDateOrder(evidence) ?? options.dateOrder ?? 'dayFirst';
  const parseInOrder = (dateOrder: DateOrder): Steps<ParsedFile> =>
    parseRows(table, meanings, onRecord, {
      parseDateTime: createDateTimeParser(dateOrder),
      massUnit: options.massUnit ?? null,
      now: options.now ?? Infinity,
    });

  listFirstRecords(table, meanings).forEach(onRecord);
  const assumedOrder = getDateOrder();
  const parsedFile = yield* parseInOrder(assumedOrder);
  const question = findAmbiguity(evidence, options);
  if (question) return question;
  return getDateOrder() === assumedOrder ? parsedFile : yield* parseInOrder(getDateOrder());
}

/** Checks each limit before the work that it bounds. */
function* openTable(text: string): Steps<Table | UnsupportedFile> {
  // UTF-16 that is read as UTF-8 has a null character beside every digit.
  if (text.slice(0, MAX_LINE_LENGTH).includes('\0')) return refuseFile('encoding');
  if (['\n', '\r'].some((lineEnd) => hasMoreParts(text, lineEnd, MAX_LINE_COUNT))) {
    return refuseFile('tooManyRows');
  }
  yield 0;
  const lines = splitLines(text);
  if (lines.some((line) => line.length > MAX_LINE_LENGTH)) return refuseFile('tooManyColumns');
  yield 0;
  const table = yield* findTable(lines);
  return (yield* hasTooManyColumns(table)) ? refuseFile('tooManyColumns') : table;
}

function* hasTooManyColumns({ lines, delimiter }: Table): Steps<boolean> {
  for (const line of lines) {
    if (line.length < MAX_COLUMN_COUNT) continue;
    // Counting delimiters is faster than parsing, but includes those inside quoted cells.
    const isCandidate = hasMoreParts(line, delimiter, MAX_COLUMN_COUNT);
    if (isCandidate && splitCells(line, delimiter).length > MAX_COLUMN_COUNT) return true;
    yield 0;
  }
  return false;
}

function* decideColumns(
  table: Table,
  { columns, reviewsColumns }: FileAnswers,
): Steps<ColumnMeanings | ColumnQuestion | UnsupportedFile> {
  const namedColumns = readHeader(table.headerCells, table.declaredUnit);
  const settledColumns = columns ?? (isSettled(table, namedColumns) ? namedColumns : undefined);
  if (settledColumns && !reviewsColumns) return settledColumns;

  const sample = yield* sampleColumns(table);
  const suggestedColumns = settledColumns
    ? sample.samples.map((_, index) => settledColumns[index] ?? null)
    : suggestColumns(sample.samples, table.declaredUnit);
  const missingColumn = findMissingColumn(suggestedColumns);
  if (!missingColumn || reviewsColumns) {
    return { status: 'needsColumns', suggestedColumns, ...sample };
  }
  // With the named columns, the result says for each row why it cannot be read.
  if (!findMissingColumn(namedColumns)) return namedColumns;
  return refuseFile(missingColumn === 'date' ? 'noDate' : 'noWeight');
}

/** Returns whether the header names one weight, and a date that the first rows really have. */
function isSettled(table: Table, meanings: ColumnMeanings): boolean {
  if (findMissingColumn(meanings)) return false;
  const weights = table.headerCells
    .map(findColumnMeaning)
    .filter((meaning) => meaning?.field === 'weightKg');
  if (new Set(weights.map((meaning) => meaning?.unit)).size < weights.length) return false;
  if (hasUnnamedPounds(table, meanings)) return false;

  return listFirstRecords(table, meanings).some(
    ({ dateText, timeText }) => isDate(dateText) || isDate(timeText),
  );
}

/** In "Weight (st),lb" and "Weight (st),", the column after the stones can hold the pounds. */
function hasUnnamedPounds({ headerCells }: Table, meanings: ColumnMeanings): boolean {
  const weightIndex = meanings.findIndex((meaning) => meaning?.field === 'weightKg');
  const nextHeader = headerCells[weightIndex + 1];
  const isInStones = isStonesUnit(meanings[weightIndex]?.unit ?? null);
  return isInStones && nextHeader !== undefined && isPoundsHeader(nextHeader);
}

function hasMoreParts(text: string, separator: string, maxPartCount: number): boolean {
  let index = -1;
  for (let partCount = 1; partCount <= maxPartCount; partCount++) {
    index = text.indexOf(separator, index + 1);
    if (index === -1) return false;
  }
  return true;
}

function refuseFile(reason: UnsupportedFile['reason']): UnsupportedFile {
  return { status: 'unsupported', reason };
}
