import {
  MAX_ARCHIVE_SIZE_MB,
  MAX_COLUMN_COUNT,
  MAX_FILE_SIZE_MB,
  MAX_LINE_LENGTH,
  MAX_PERSON_COUNT,
  MAX_ROW_COUNT,
} from '@/domain/csv/limits';
import type { UnsupportedFile } from '@/domain/csv/parseReadingsCsv';
import type { LineProblem } from '@/domain/csv/problems';
import { formatRange } from '@/domain/metrics/metricInput';
import { METRICS } from '@/domain/metrics/metrics';
import { MAX_NOTE_LENGTH } from '@/domain/readings/reading';
import { formatNumber } from '@/domain/units/quantity';
import type { MassUnit } from '@/domain/units/units';
import type { RefusedFile } from '@/services/csv/pickCsvFile';

const UNPACK_ADVICE =
  'Unpack it in your phone’s Files app, then choose the CSV file that has your weights.';
const SPLIT_ADVICE = 'Export a shorter period, or one person at a time.';

export const FILE_PROBLEMS: Record<
  (RefusedFile | UnsupportedFile)['reason'],
  { title: string; message: string }
> = {
  tooLarge: {
    title: 'This file is too large',
    message: `Barefoot reads up to ${MAX_FILE_SIZE_MB} MB of readings. ${SPLIT_ADVICE}`,
  },
  tooManyRows: {
    title: 'This file has too many rows',
    message: `Barefoot reads up to ${formatNumber(MAX_ROW_COUNT)} rows, empty ones included. ${SPLIT_ADVICE}`,
  },
  tooManyColumns: {
    title: 'This file’s rows are too long',
    message: `Barefoot reads up to ${MAX_COLUMN_COUNT} columns and ${formatNumber(MAX_LINE_LENGTH)} characters in a row. Check that it’s a CSV file with one reading in each row.`,
  },
  tooManyPeople: {
    title: 'This file has too many names',
    message: `Barefoot reads up to ${MAX_PERSON_COUNT} people from one file. If the name column holds something else, skip that column.`,
  },
  encoding: {
    title: 'This file isn’t UTF-8 text',
    message:
      'Its encoding looks like UTF-16, also called “Unicode text”. Open it in a spreadsheet, save a copy as “CSV UTF-8”, then choose that copy.',
  },
  noDate: {
    title: 'No dates found',
    message:
      'Every reading needs its own row, with its weight in one column and a full date, including the year, in another.',
  },
  noWeight: {
    title: 'No weights found',
    message: 'This file has dates, but none of its columns looks like a body weight.',
  },
  workbook: {
    title: 'Save this file as CSV first',
    message: 'Open it in your spreadsheet app, save a copy as “CSV UTF-8”, then choose that copy.',
  },
  unreadable: {
    title: 'Couldn’t open this file',
    message:
      'Check that it’s saved on this phone and that its encoding is UTF-8. From a spreadsheet, save it as “CSV UTF-8”.',
  },
  otherArchive: { title: 'Barefoot opens only ZIP archives', message: UNPACK_ADVICE },
  archiveTooLarge: {
    title: 'This ZIP is too large',
    message: `Barefoot opens archives up to ${MAX_ARCHIVE_SIZE_MB} MB. ${UNPACK_ADVICE}`,
  },
  unreadableArchive: {
    title: 'Couldn’t open this ZIP',
    message: `It may be incomplete, or locked in a way that Barefoot can’t open. ${UNPACK_ADVICE}`,
  },
  noWeightEntry: {
    title: 'Couldn’t find the weights in this ZIP',
    message: `Check that the export includes your weight. ${UNPACK_ADVICE}`,
  },
};

const MAX_QUOTE_LENGTH = 32;

/** With `hidesValues`, no cell is quoted: a shifted row can have a weight in any column. */
export function explainProblem(
  problem: LineProblem,
  massUnit: MassUnit,
  hidesValues: boolean,
): string {
  const quote = 'cellText' in problem && !hidesValues ? ` ${quoteCell(problem.cellText)}` : '';
  switch (problem.reason) {
    case 'duplicate':
      return 'Repeats an earlier row';
    case 'extraCells':
      return 'More values than columns';
    case 'missingWeight':
      return 'No weight';
    case 'ambiguousStones':
      return `Weight${quote} could be decimal stones, or stones and pounds. Write “st” after the stones.`;
    case 'otherRecordType':
      return 'Measures something other than weight';
    case 'invalidDate':
      return problem.cellText === '' ? 'No date' : `Date${quote} can’t be read`;
    case 'futureDate':
      return `Date${quote} is in the future`;
    case 'invalidTime':
      return `Time${quote} can’t be read, so it counts as noon`;
    case 'noteTooLong':
      return `The note is cut after ${MAX_NOTE_LENGTH} characters`;
    case 'noteEncoding':
      return 'The note isn’t UTF-8. To keep it, save the file as “CSV UTF-8”.';
    case 'notANumber':
      return `${METRICS[problem.metricKey].label}${quote} isn’t a number`;
    case 'outOfRange': {
      const { label, validRange } = METRICS[problem.metricKey];
      if (problem.metricKey === 'muscleMassKg') return `${label}${quote} doesn’t fit the weight`;
      return `${label}${quote} is outside ${formatRange(problem.metricKey, validRange, massUnit)}`;
    }
  }
}

function quoteCell(text: string): string {
  return text.length > MAX_QUOTE_LENGTH ? `“${text.slice(0, MAX_QUOTE_LENGTH)}…”` : `“${text}”`;
}
