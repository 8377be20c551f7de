import { isBlankCell } from './dataRecords';
import { MAX_COLUMN_COUNT } from './limits';
import type { Steps } from './steps';
import { type Table, visitRecords } from './table';

export interface ColumnSample {
  /** Empty when the column has none. */
  header: string;
  /** The first distinct cells that are not blank. */
  cells: string[];
  /** The number of rows whose cell is not blank. */
  valueCount: number;
}

export interface TableSample {
  samples: ColumnSample[];
  rowCount: number;
}

const MAX_CELL_COUNT = 30;

/** Reads every row, because a daily summary can have its first weight after years of steps. */
export function* sampleColumns(table: Table): Steps<TableSample> {
  const createSample = (header = ''): ColumnSample => ({
    header: header.trim(),
    cells: [],
    valueCount: 0,
  });
  const samples = table.headerCells.map(createSample);
  let rowCount = 0;

  yield* visitRecords(table, (record) => {
    const cells = record.cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
    if (cells.some((cell) => cell !== '')) rowCount += 1;
    cells.forEach((cell, index) => {
      if (isBlankCell(cell)) return;
      const sample = (samples[index] ??= createSample());
      sample.valueCount += 1;
      if (sample.cells.length < MAX_CELL_COUNT && !sample.cells.includes(cell)) {
        sample.cells.push(cell);
      }
    });
  });
  return { samples: Array.from(samples, (sample) => sample ?? createSample()), rowCount };
}

/** Returns the header, or "Column 3" for a column without one. */
export function getColumnName(header: string | undefined, index: number): string {
  return header?.trim() || `Column ${index + 1}`;
}
