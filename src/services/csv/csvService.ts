import type { NotationAnswers } from '@/domain/csv/notation';

import type { Dependencies } from '../accountContext';
import { createCsvExport } from './createCsvExport';
import { importCsvRows, type ImportResult, type RowAssignment } from './importCsvRows';
import { pickCsvFile } from './pickCsvFile';
import { previewCsv } from './previewCsv';
import type { ProgressOptions } from './progress';

export interface CsvService {
  pickFile(): ReturnType<typeof pickCsvFile>;
  previewFile(
    text: string,
    answers: NotationAnswers,
    options: ProgressOptions,
  ): ReturnType<typeof previewCsv>;
  importRows(assignments: RowAssignment[], options: ProgressOptions): Promise<ImportResult>;
  shareExport(memberId: string | null, options: ProgressOptions): Promise<void>;
}

export function createCsvService(
  dependencies: Dependencies<'clock' | 'crypto' | 'database' | 'files' | 'logError'>,
): CsvService {
  return {
    pickFile: () => pickCsvFile(dependencies),
    previewFile: (text, answers, options) => previewCsv(dependencies, text, answers, options),
    importRows: (assignments, options) => importCsvRows(dependencies, assignments, options),
    shareExport: async (memberId, options) =>
      dependencies.files.shareCsvFile(await createCsvExport(dependencies, memberId, options)),
  };
}
