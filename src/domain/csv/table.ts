/** Finds the table of readings among the titles, comments and other sections of a file. */
import { findMissingColumn } from './columns';
import { type CsvUnit, findUnit } from './csvUnits';
import { isDate } from './dateTimeCell';
import { getHeaderHint } from './headerHints';
import { readHeader } from './layout';
import { MAX_COLUMN_COUNT } from './limits';
import { parseQuantityCell } from './quantityCell';
import { type CsvRecord, listFirstLines, readRecordBatches, splitCells } from './records';
import type { Steps } from './steps';
import { isTimeOfDay } from './timeOfDay';

export interface Table {
  lines: string[];
  delimiter: string;
  /** As the file has them. Empty without a header. */
  rawHeaderCells: string[];
  /** With the units from a row of units below the header. */
  headerCells: string[];
  firstRowIndex: number;
  /** The mass unit that the file states above the header. */
  declaredUnit: CsvUnit | null;
}

interface TableStart {
  delimiter: string;
  /** -1 without a header. */
  headerIndex: number;
}

/** On a tie the first wins, because commas also occur inside dates and numbers. */
const DELIMITERS = ['\t', ';', '|', ',', '，'];
/** A date and a number are expected among the first cells of a row. */
const SEARCHED_CELL_COUNT = 40;
/** Libra writes "#Units:kg" above its header. */
const UNIT_DECLARATION = /^\W{0,3}units?\W{1,3}(\w+)/im;
const YEAR = /^(19|20)\d\d$/;

export function* findTable(lines: string[]): Steps<Table> {
  const firstLines = listFirstLines(lines, 0);
  const { delimiter, headerIndex } =
    findKnownHeader(firstLines) ?? (yield* findStartByContent(firstLines));
  const rawHeaderCells = splitCells(lines[headerIndex] ?? '', delimiter);
  const nextCells = splitCells(lines[headerIndex + 1] ?? '', delimiter);
  const hasUnitRow = isUnitRow(nextCells);
  const preamble = lines.slice(0, Math.max(headerIndex, 0)).join('\n');
  return {
    lines,
    delimiter,
    rawHeaderCells,
    headerCells: hasUnitRow ? appendUnits(rawHeaderCells, nextCells) : rawHeaderCells,
    firstRowIndex: headerIndex + (hasUnitRow ? 2 : 1),
    declaredUnit: findUnit(UNIT_DECLARATION.exec(preamble)?.[1] ?? '') ?? null,
  };
}

/** Visits every record below the header. */
export function* visitRecords(
  { lines, delimiter, firstRowIndex }: Table,
  visitRecord: (record: CsvRecord) => void,
): Steps<void> {
  for (const records of readRecordBatches(lines, delimiter, firstRowIndex)) {
    records.forEach(visitRecord);
    yield (records.at(-1)?.lineNumber ?? 0) / lines.length;
  }
}

/** Returns the first line that names a date and a weight as a supported app does. */
function findKnownHeader(lines: string[]): TableStart | null {
  for (const [headerIndex, line] of lines.entries()) {
    if (!/weight/i.test(line)) continue;
    const delimiter = DELIMITERS.find((candidate) => {
      const cells = splitCells(line, candidate).slice(0, MAX_COLUMN_COUNT);
      return findMissingColumn(readHeader(cells, null)) === null;
    });
    if (delimiter) return { delimiter, headerIndex };
  }
  return null;
}

/** Chooses the delimiter that gives the most rows with a date or time beside a number. */
function* findStartByContent(lines: string[]): Steps<TableStart> {
  const firstDelimiter = DELIMITERS.find((delimiter) => lines[0]?.includes(delimiter)) ?? ',';
  let best = { delimiter: firstDelimiter, headerIndex: 0, dataRowCount: 0 };
  for (const delimiter of [...DELIMITERS, ' ']) {
    // Spaces also separate a date from its time and the words of a note, so they are a last resort.
    if (delimiter === ' ' && best.dataRowCount > 0) break;
    const rows = lines.map((line) => splitCells(line, delimiter).slice(0, SEARCHED_CELL_COUNT));
    const dataRows = rows.filter(isDataRow);
    const firstDataRow = dataRows.find((row) => !isSummaryRow(row)) ?? dataRows[0];
    if (firstDataRow && dataRows.length > best.dataRowCount) {
      const headerIndex = findHeaderIndex(rows.slice(0, rows.indexOf(firstDataRow)));
      best = { delimiter, headerIndex, dataRowCount: dataRows.length };
    }
    yield 0;
  }
  return best;
}

function isDataRow(row: string[]): boolean {
  const cells = row.map((cell) => cell.trim());
  const dateIndex = cells.findIndex((cell) => isDate(cell) || isTimeOfDay(cell));
  const numberCount = cells.filter((cell, index) => index !== dateIndex && isNumber(cell)).length;
  if (dateIndex !== -1) return numberCount > 0;
  // A date in three columns has at least its year and its day beside the weight.
  return numberCount >= 3 && cells.some((cell) => YEAR.test(cell));
}

/** Returns whether labels and values alternate, as in "Start date,2026-01-01,Height,180". */
function isSummaryRow(row: string[]): boolean {
  const labels = row.filter((cell) => cell.trim() !== '').filter((_, index) => index % 2 === 0);
  return countNames(labels) === labels.length && !labels.some((cell) => isDate(cell.trim()));
}

function isNumber(cell: string): boolean {
  return (parseQuantityCell(cell, null)?.amount ?? 0) > 0;
}

/** Returns the last of the rows above the data that has the most names, or -1. */
function findHeaderIndex(rows: string[][]): number {
  const nameCounts = rows.map((cells, index) => {
    const isBelowHeader = isUnitRow(cells) && countNames(rows[index - 1] ?? []) > 1;
    const isCandidate = cells.length > 1 && !cells.some((cell) => isDate(cell.trim()));
    return isCandidate && !isBelowHeader ? countNames(cells) : 0;
  });
  return nameCounts.lastIndexOf(Math.max(1, ...nameCounts));
}

function countNames(cells: string[]): number {
  return cells.filter((cell) => /^[^\d]*[a-z\u00c0-\ufffd]/i.test(cell)).length;
}

/** "date,kg" is a header and not a row of units, because it names a column. */
function isUnitRow(cells: string[]): boolean {
  return (
    cells.some((cell) => findUnit(cell)) &&
    !cells.some((cell) => /^\s*\d/.test(cell) || isDate(cell) || getHeaderHint(cell).meaning)
  );
}

/** A unit in the header itself stays. */
function appendUnits(headerCells: string[], unitCells: string[]): string[] {
  return headerCells.map((headerCell, index) => {
    const unitCell = unitCells[index] ?? '';
    const isMissingUnit = findUnit(unitCell) && getHeaderHint(headerCell).unit === null;
    return isMissingUnit ? `${headerCell} ${unitCell}` : headerCell;
  });
}
