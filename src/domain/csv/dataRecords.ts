import type { ColumnMeanings, CsvField } from './columns';
import { isDate } from './dateTimeCell';
import { getHeaderHint } from './headerHints';
import { createLayout, type Layout, readHeader } from './layout';
import { type CsvRecord, listFirstLines, readRecordBatches } from './records';
import type { Table } from './table';
import { isTimeOfDay } from './timeOfDay';
import { POUNDS_PER_STONE } from '../units/units';

export interface DataRecord extends CsvRecord {
  layout: Layout;
  /** It can include the time. */
  dateText: string;
  timeText: string;
}

type Cells = Pick<DataRecord, 'cells' | 'layout'>;

const DIGIT = /[\d\uff10-\uff19]/;
/** The header of a later section has its date among this many cells. */
const SEARCHED_CELL_COUNT = 3;

/**
 * Returns a function that takes the table's records in order, and returns null for one that holds
 * no data. A further header starts a section with its own layout, such as Fitbit's activities. A
 * time without a date takes the date that stands alone in a row above it, as in Garmin's export.
 */
export function createDataReader(
  table: Table,
  meanings: ColumnMeanings,
): (record: CsvRecord) => DataRecord | null {
  const firstLayout = createLayout(table.headerCells, meanings);
  let layout = firstLayout;
  let headingDate = '';

  return ({ cells, lineNumber }) => {
    const row = { cells, layout };
    const dateText = getDateText(row);
    if (headingDate !== '' && isTimeOfDay(dateText)) {
      return { cells, lineNumber, layout, dateText: headingDate, timeText: dateText };
    }
    // Unreadable text also replaces the heading, so that the rows below it are reported.
    if (dateText !== '') headingDate = getCell(row, 'weightKg') === '' ? dateText : '';

    if (!DIGIT.test(dateText)) {
      if (isHeader(cells, dateText)) {
        const isRepeated = cells.join().trim() === table.rawHeaderCells.join().trim();
        layout = isRepeated
          ? firstLayout
          : createLayout(cells, readHeader(cells, table.declaredUnit));
        return null;
      }
      if (!cells.some((cell) => DIGIT.test(cell))) return null;
    }
    if (isDateHeading(row, dateText)) return null;
    return { cells, lineNumber, layout, dateText, timeText: getCell(row, 'time') };
  };
}

export function listFirstRecords(table: Table, meanings: ColumnMeanings): DataRecord[] {
  const { lines, delimiter, firstRowIndex } = table;
  const endIndex = firstRowIndex + listFirstLines(lines, firstRowIndex).length;
  return [...readRecordBatches(lines.slice(0, endIndex), delimiter, firstRowIndex)]
    .flat()
    .map(createDataReader(table, meanings))
    .filter((record) => record !== null);
}

/** Returns the trimmed cell of `field`, or an empty string when the file has no such column. */
export function getCell({ cells, layout }: Cells, field: CsvField): string {
  const column = layout.columns.get(field);
  return column ? (cells[column.index] ?? '').trim() : '';
}

/** Returns the weight cell, joined with a separate cell for its unit or its stones. */
export function getWeightText(record: Cells): string {
  const weightText = getCell(record, 'weightKg');
  const stonesText = getCell(record, 'weightStones');
  // From 14 up, the pounds are the whole weight and not the remainder after the stones.
  if (stonesText !== '' && parseFloat(weightText || '0') < POUNDS_PER_STONE) {
    return `${stonesText} st ${weightText}`.trim();
  }
  const unitText = getCell(record, 'weightUnit');
  return unitText !== '' && /\d$/.test(weightText) ? weightText + unitText : weightText;
}

/** Returns whether a trimmed cell is empty or one of the markers that apps write for "no value". */
export function isBlankCell(cell: string): boolean {
  return /^(-*|0([.,]0+)?|null|none|nan|n\/?a)$/i.test(cell);
}

function getDateText(record: Cells): string {
  if (record.layout.columns.has('date')) return getCell(record, 'date');
  // Four digits mark the first number as the year, whatever the date order.
  const year = getCell(record, 'year').replace(/^\d\d$/, '20$&');
  return `${year} ${getCell(record, 'month')} ${getCell(record, 'day')}`.trim();
}

function isHeader(cells: string[], dateText: string): boolean {
  const names = cells.filter((cell) => cell !== '');
  const namesDate = (cell: string): boolean => {
    const field = getHeaderHint(cell).meaning?.field;
    return field === 'date' || field === 'time';
  };
  return names.length > 1 && [dateText, ...names.slice(0, SEARCHED_CELL_COUNT)].some(namesDate);
}

/** A row with all its delimiters is a day without a weight instead. */
function isDateHeading({ cells, layout }: Cells, dateText: string): boolean {
  return (
    cells.length < layout.meanings.length && cells.join('').trim() === dateText && isDate(dateText)
  );
}
