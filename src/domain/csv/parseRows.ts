import { millisecondsInSecond } from 'date-fns/constants';

import type { ColumnMeanings } from './columns';
import { getColumnName } from './columnSamples';
import { type DataRecord, createDataReader, isBlankCell } from './dataRecords';
import { MAX_COLUMN_COUNT } from './limits';
import { type ImportReport, ProblemList } from './problems';
import { parseRow, type RowOptions } from './row';
import type { Steps } from './steps';
import { type Table, visitRecords } from './table';
import type { ImportRow } from '../import/importRow';
import { getPersonKey } from '../import/people';
import { toGrams } from '../units/units';

export interface ParsedFile extends ImportReport {
  status: 'parsed';
  /** In file order. */
  rows: ImportRow[];
}

export function* parseRows(
  table: Table,
  meanings: ColumnMeanings,
  onRecord: (record: DataRecord) => void,
  options: Pick<RowOptions, 'parseDateTime' | 'massUnit' | 'now'>,
): Steps<ParsedFile> {
  const rows: ImportRow[] = [];
  const isRepeat = createRepeatDetector();
  const skippedRows = new ProblemList();
  const omittedValues = new ProblemList();
  const unusedColumnNames = new Set<string>();
  const rowOptions: RowOptions = {
    ...options,
    delimiter: table.delimiter,
    onOmitValue: (problem, lineNumber) => omittedValues.addProblem(problem, lineNumber),
  };

  const readData = createDataReader(table, meanings);
  yield* visitRecords(table, (csvRecord) => {
    const record = readData(csvRecord);
    if (!record) return;
    onRecord(record);
    addUnusedColumnNames(unusedColumnNames, record);
    if (!record.layout.columns.has('weightKg')) return;
    const result = parseRow(record, rowOptions);
    if ('reason' in result) skippedRows.addProblem(result, record.lineNumber);
    else if (isRepeat(result)) skippedRows.addProblem({ reason: 'duplicate' }, record.lineNumber);
    else rows.push(result);
  });
  return {
    status: 'parsed',
    rows,
    skippedRows: skippedRows.listedProblems,
    skippedRowCount: skippedRows.totalCount,
    omittedValues: omittedValues.listedProblems,
    omittedValueCount: omittedValues.totalCount,
    unusedColumnNames: [...unusedColumnNames],
  };
}

/** Returns a function that tells whether it has received the same person, second and weight before. */
function createRepeatDetector(): (row: ImportRow) => boolean {
  const firstRowBySecond = new Map<number, ImportRow>();
  const keys = new Set<string>();
  return (row) => {
    const second = Math.floor(row.takenAt / millisecondsInSecond);
    const firstRow = firstRowBySecond.get(second);
    // Most rows are alone in their second and need no key.
    if (!firstRow) {
      firstRowBySecond.set(second, row);
      return false;
    }
    const key = getRepeatKey(second, row);
    const isRepeat = keys.add(getRepeatKey(second, firstRow)).has(key);
    keys.add(key);
    return isRepeat;
  };
}

function getRepeatKey(second: number, row: ImportRow): string {
  return `${second} ${toGrams(row.weightKg)} ${getPersonKey(row)}`;
}

function addUnusedColumnNames(names: Set<string>, { cells, layout }: DataRecord): void {
  layout.meanings.forEach((meaning, index) => {
    if (meaning || names.size >= MAX_COLUMN_COUNT || isBlankCell(cells[index]?.trim() ?? ''))
      return;
    names.add(getColumnName(layout.headerCells[index], index));
  });
}
