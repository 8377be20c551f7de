import Papa from 'papaparse';

export interface CsvRecord {
  cells: string[];
  /** The 1-based line on which the record starts. A quoted cell can span several lines. */
  lineNumber: number;
}

/** Papa Parse receives this many lines at a time, so that the cells of a large file never coexist. */
const BATCH_LINE_COUNT = 200;

export function splitLines(text: string): string[] {
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
}

export function splitCells(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data[0] ?? [];
}

/** Yields the records of `lines` from `firstLineIndex` on. */
export function* readRecords(
  lines: string[],
  delimiter: string,
  firstLineIndex: number,
): Generator<CsvRecord> {
  let lineIndex = firstLineIndex;
  while (lineIndex < lines.length) {
    const batch = lines.slice(lineIndex, lineIndex + BATCH_LINE_COUNT);
    for (const cells of parseLeadingRecords(batch, delimiter)) {
      yield { cells, lineNumber: lineIndex + 1 };
      lineIndex += cells.join('').split('\n').length;
    }
  }
}

/**
 * Returns the records before the first quoting error, such as a cell that continues in the next
 * batch. An error in the first record ends that record at its line break, so that a stray quotation
 * mark cannot hide the rows below it.
 */
function parseLeadingRecords(lines: string[], delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  const records = data.slice(0, errors[0]?.row);
  return records.length > 0 ? records : [splitCells(lines[0] ?? '', delimiter)];
}
