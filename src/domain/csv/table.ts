/** Finds the table of readings among the titles, comments and other sections of a file. */
import { type CsvField, type CsvUnit, findColumnMeaning, findUnit } from './columns';
import { createLayout, type Layout, listMissingColumns, type RequiredColumn } from './layout';
import { type CsvRecord, readRecords, splitCells, splitLines } from './records';
import { POUNDS_PER_STONE } from '../units/units';

export interface Table {
  lines: string[];
  delimiter: string;
  headerLineIndex: number;
  /** Empty when the header is usable. */
  missingColumns: RequiredColumn[];
}

export interface DataRecord extends CsvRecord {
  layout: Layout;
  /** The date and the time, joined when they have separate columns. */
  dateTimeText: string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_COUNT = 100;
const MAX_HEADER_LENGTH = 2000;
/** Libra writes "#Units:kg" above its header. */
const UNIT_DECLARATION = /^\W*units?\W+(\w+)/im;
const DIGIT = /\d/;

/** Returns the first line and delimiter that give the most required columns. */
export function findTable(text: string): Table {
  const lines = splitLines(text);
  const candidates = lines.slice(0, MAX_HEADER_LINE_COUNT).flatMap((line, headerLineIndex) =>
    DELIMITERS.map((delimiter): Table => {
      const layout = createLayout(splitCells(line.slice(0, MAX_HEADER_LENGTH), delimiter));
      return { lines, delimiter, headerLineIndex, missingColumns: listMissingColumns(layout) };
    }),
  );
  return candidates.reduce((best, candidate) =>
    candidate.missingColumns.length < best.missingColumns.length ? candidate : best,
  );
}

/**
 * Yields the records that should be readings. Each header starts a section, and a section without a
 * weight column, such as Fitbit's activities, is ignored. So is a record without a digit.
 */
export function* readDataRecords(table: Table): Generator<DataRecord> {
  const { lines, delimiter, headerLineIndex } = table;
  const declaredUnit = findDeclaredUnit(table);
  let layout = createLayout([]);

  for (const { cells, lineNumber } of readRecords(lines, delimiter, headerLineIndex)) {
    const record = { cells, lineNumber, layout, dateTimeText: getDateTimeText({ cells, layout }) };
    const hasDate = DIGIT.test(record.dateTimeText);
    if (!hasDate && isHeader(cells)) {
      layout = createLayout(cells, declaredUnit);
    } else if (!hasDate && findUnit(getCell(record, 'weightKg'))) {
      layout = createLayout(appendUnits(layout.headerCells, cells), declaredUnit);
    } else if (layout.columns.weightKg && (hasDate || DIGIT.test(cells.join('')))) {
      yield record;
    }
  }
}

/** Returns the trimmed cell of `field`, or an empty string when the file has no such column. */
export function getCell(record: Pick<DataRecord, 'cells' | 'layout'>, field: CsvField): string {
  const column = record.layout.columns[field];
  return column ? (record.cells[column.index] ?? '').trim() : '';
}

/** Returns the weight cell, joined with a separate cell for its unit or its stones. */
export function getWeightText(record: DataRecord): string {
  const weightText = getCell(record, 'weightKg');
  const stonesText = getCell(record, 'weightStones');
  // From 14 up, the pounds are the whole weight and not the remainder after the stones.
  if (stonesText !== '' && parseFloat(weightText || '0') < POUNDS_PER_STONE) {
    return `${stonesText} st ${weightText}`.trim();
  }
  return /\d$/.test(weightText) ? weightText + getCell(record, 'weightUnit') : weightText;
}

function getDateTimeText(record: Pick<DataRecord, 'cells' | 'layout'>): string {
  if (record.layout.columns.dateTime) return getCell(record, 'dateTime');
  return `${getCell(record, 'date')} ${getCell(record, 'time')}`.trim();
}

function isHeader(cells: string[]): boolean {
  return !listMissingColumns(createLayout(cells)).includes('date');
}

/** Merges a row of units into the header above it. A unit in the header itself stays. */
function appendUnits(headerCells: string[], unitCells: string[]): string[] {
  return headerCells.map((headerCell, index) => {
    const mergedCell = `${headerCell} ${unitCells[index] ?? ''}`;
    return findColumnMeaning(mergedCell) ? mergedCell : headerCell;
  });
}

function findDeclaredUnit({ lines, headerLineIndex }: Table): CsvUnit | null {
  const [, unitText = ''] = UNIT_DECLARATION.exec(lines.slice(0, headerLineIndex).join('\n')) ?? [];
  return findUnit(unitText) ?? null;
}
