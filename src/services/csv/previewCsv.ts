import { MAX_PERSON_COUNT } from '@/domain/csv/limits';
import type { NotationQuestion } from '@/domain/csv/notation';
import {
  type ColumnQuestion,
  type FileAnswers,
  parseReadingsCsvInSteps,
  type UnsupportedFile,
} from '@/domain/csv/parseReadingsCsv';
import type { ImportReport } from '@/domain/csv/problems';
import { groupByPerson } from '@/domain/import/people';
import type { PersonPreview } from '@/domain/import/personPreview';

import type { Dependencies } from '../accountContext';
import { loadPreview } from '../import/loadPreview';
import { narrowProgress, type ProgressOptions, reportProgress, runSteps } from '../progress';

export interface CsvPreview {
  status: 'preview';
  /** Empty when the file has no valid row. */
  people: PersonPreview[];
  report: ImportReport;
}

const PARSING_PROGRESS = { min: 0, max: 0.85 };
const COMPARISON_PROGRESS = { min: 0.85, max: 1 };

/** Parses `text` without blocking the screen. It saves nothing. */
export async function previewCsv(
  dependencies: Dependencies<'clock' | 'database'>,
  text: string,
  answers: FileAnswers = {},
  options: ProgressOptions = {},
): Promise<CsvPreview | ColumnQuestion | NotationQuestion | UnsupportedFile> {
  await reportProgress(options, 0);
  const steps = parseReadingsCsvInSteps(text, { ...answers, now: dependencies.clock.getTime() });
  const result = await runSteps(steps, narrowProgress(options, PARSING_PROGRESS));
  if (result.status !== 'parsed') return result;

  const comparisonOptions = narrowProgress(options, COMPARISON_PROGRESS);
  await reportProgress(comparisonOptions, 0);
  const people = groupByPerson(result.rows);
  if (people.length > MAX_PERSON_COUNT) return { status: 'unsupported', reason: 'tooManyPeople' };
  return {
    status: 'preview',
    people: await loadPreview(dependencies, people, comparisonOptions),
    report: result,
  };
}
