import Papa from 'papaparse';

export interface CsvRecord {
  cells: string[];
  /** The 1-based line on which the record starts. A quoted cell can span several lines. */
  lineNumber: number;
}

interface LineLimit {
  maxLineCount: number;
  maxCharacterCount: number;
}

/** Papa Parse receives a batch at a time, so that the cells of a large file never coexist. */
const BATCH_LIMIT: LineLimit = { maxLineCount: 200, maxCharacterCount: 20_000 };
/** The first lines are parsed several times without a pause. */
const FIRST_LINES_LIMIT: LineLimit = { maxLineCount: 100, maxCharacterCount: 50_000 };
/** Reading these lines singly bounds the batches that a file full of stray quotation marks needs. */
const RECOVERY_LINE_COUNT = 20;

export function splitLines(text: string): string[] {
  return text.split(/\r\n|\r|\n/);
}

export function splitCells(line: string, delimiter: string): string[] {
  return normalizeCells(parseLine(line, delimiter), delimiter);
}

/** Returns the lines from `firstLineIndex` on that are inspected to detect a file's layout. */
export function listFirstLines(lines: string[], firstLineIndex: number): string[] {
  return takeLines(lines, firstLineIndex, FIRST_LINES_LIMIT);
}

/** Yields the records of `lines` from `firstLineIndex` on, in batches that are never empty. */
export function* readRecordBatches(
  lines: string[],
  delimiter: string,
  firstLineIndex: number,
): Generator<CsvRecord[]> {
  let lineIndex = firstLineIndex;
  while (lineIndex < lines.length) {
    const batchLines = takeLines(lines, lineIndex, BATCH_LIMIT);
    const rows = parseLeadingRecords(batchLines, delimiter);
    const records: CsvRecord[] = [];
    for (const cells of rows) {
      records.push({ cells: normalizeCells(cells, delimiter), lineNumber: lineIndex + 1 });
      lineIndex += rows.length === batchLines.length ? 1 : cells.join('').split('\n').length;
    }
    yield records;
  }
}

function takeLines(lines: string[], firstLineIndex: number, limit: LineLimit): string[] {
  const takenLines: string[] = [];
  let characterCount = 0;
  for (const line of lines.slice(firstLineIndex, firstLineIndex + limit.maxLineCount)) {
    takenLines.push(line);
    characterCount += line.length;
    if (characterCount >= limit.maxCharacterCount) break;
  }
  return takenLines;
}

/**
 * Returns the records before the first quoting error, such as a cell that continues in the next
 * batch. After an error in the first record, each line is a record, so that a stray quotation mark
 * cannot hide the rows below it.
 */
function parseLeadingRecords(lines: string[], delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  const records = data.slice(0, errors[0]?.row);
  if (records.length > 0) return records;
  return lines.slice(0, RECOVERY_LINE_COUNT).map((line) => parseLine(line, delimiter));
}

function parseLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data[0] ?? [];
}

function normalizeCells(cells: string[], delimiter: string): string[] {
  // Columns that are aligned with spaces have a varying number of them in between.
  if (delimiter === ' ') return cells.filter((cell) => cell !== '');
  // A spreadsheet that expected another delimiter saves the whole line as one quoted cell.
  const onlyCell = cells.length === 1 ? cells[0] : undefined;
  return onlyCell?.includes(delimiter) ? parseLine(onlyCell, delimiter) : cells;
}
