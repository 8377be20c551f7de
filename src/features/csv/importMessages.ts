import type { SkippedRow, UnsupportedFile } from '@/domain/csv/parseReadingsCsv';
import { formatRange } from '@/domain/metrics/metricInput';
import { METRICS } from '@/domain/metrics/metrics';
import type { MassUnit } from '@/domain/units/units';
import { MAX_FILE_SIZE_MB, type RefusedFile } from '@/services/csv/pickCsvFile';

interface Explanation {
  title: string;
  message: string;
}

const REFUSALS: Record<RefusedFile['status'], Explanation> = {
  tooLarge: {
    title: 'This file is too large',
    message: `Barefoot reads files up to ${MAX_FILE_SIZE_MB} MB. Export a shorter period, or one person at a time.`,
  },
  archive: {
    title: 'Unpack this file first',
    message: 'Open it in your phone’s Files app, then choose the CSV file that has your weights.',
  },
  workbook: {
    title: 'Save this file as CSV first',
    message: 'Open it in your spreadsheet app, save a copy as CSV, then choose that copy.',
  },
  unreadable: {
    title: 'Couldn’t open this file',
    message:
      'Check that it’s a CSV file saved on this phone. From a spreadsheet, save it as “CSV UTF-8”.',
  },
};

const COLUMN_LABELS = { date: '“Date”', weight: '“Weight”' };
const MAX_QUOTE_LENGTH = 32;

export function explainFileProblem(problem: RefusedFile | UnsupportedFile): Explanation {
  if (problem.status !== 'unsupported') return REFUSALS[problem.status];
  const labels = problem.missingColumns.map((column) => COLUMN_LABELS[column]);
  return {
    title: `No ${labels.join(' or ')} column`,
    message:
      'Every reading needs a date and a weight. If this file calls them something else, rename the headings in a spreadsheet and try again.',
  };
}

export function explainSkippedRow(row: SkippedRow, massUnit: MassUnit): string {
  switch (row.reason) {
    case 'duplicate':
      return 'Repeats an earlier row';
    case 'extraCells':
      return 'More values than columns';
    case 'missingWeight':
      return 'No weight';
    case 'invalidDate':
      return row.cellText === '' ? 'No date' : `${quoteCell(row.cellText)} isn’t a date`;
    case 'futureDate':
      return `${quoteCell(row.cellText)} is in the future`;
    case 'todayWithoutTime':
      return 'No time, so it counts as noon. Import it again this afternoon.';
    case 'notANumber':
      return `${METRICS[row.metricKey].label} ${quoteCell(row.cellText)} isn’t a number`;
    case 'outOfRange': {
      const { label, validRange } = METRICS[row.metricKey];
      const value = `${label} ${quoteCell(row.cellText)}`;
      if (row.metricKey === 'muscleMassKg') return `${value} doesn’t fit the weight`;
      return `${value} is outside ${formatRange(row.metricKey, validRange, massUnit)}`;
    }
  }
}

function quoteCell(text: string): string {
  return text.length > MAX_QUOTE_LENGTH ? `“${text.slice(0, MAX_QUOTE_LENGTH)}…”` : `“${text}”`;
}
