import type { NotationAnswers, NotationQuestion } from '@/domain/csv/notation';
import {
  parseReadingsCsvInSteps,
  type SkippedRow,
  type UnsupportedFile,
} from '@/domain/csv/parseReadingsCsv';
import { groupByPerson, type Person } from '@/domain/csv/people';
import { type RowSummary, summarizeRows } from '@/domain/csv/rowSummary';

import type { Dependencies } from '../accountContext';
import { type ProgressOptions, reportProgress } from './progress';

export type PersonPreview = Person & RowSummary;

export interface CsvPreview {
  status: 'preview';
  /** Empty when the file has no valid row. */
  people: PersonPreview[];
  skippedRows: SkippedRow[];
}

/** Parses `text` without blocking the screen. It saves nothing. */
export async function previewCsv(
  { clock }: Dependencies<'clock'>,
  text: string,
  answers: NotationAnswers = {},
  options: ProgressOptions = {},
): Promise<CsvPreview | NotationQuestion | UnsupportedFile> {
  await reportProgress(options, 0);
  const steps = parseReadingsCsvInSteps(text, { ...answers, now: clock.getTime() });
  let step = steps.next();
  while (!step.done) {
    await reportProgress(options, step.value);
    step = steps.next();
  }
  const result = step.value;
  if (result.status !== 'parsed') return result;

  const people = groupByPerson(result.rows);
  await reportProgress(options, 1);
  return {
    status: 'preview',
    people: people.map((person) => ({ ...person, ...summarizeRows(person.rows) })),
    skippedRows: result.skippedRows,
  };
}
