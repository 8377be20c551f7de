import type { FileAnswers } from '@/domain/csv/parseReadingsCsv';

import type { Dependencies } from '../accountContext';
import { type ImportRequest, type ImportResult, importRows } from '../import/importRows';
import { previewHealthStore } from '../import/previewHealthStore';
import { undoImport } from '../import/undoImport';
import type { ProgressOptions } from '../progress';
import { type ArchivedFile, pickCsvFile, type PickResult, readArchivedFile } from './pickCsvFile';
import { previewCsv } from './previewCsv';
import { writeCsvExport } from './writeCsvExport';

export interface CsvService {
  pickFile(options: ProgressOptions): Promise<PickResult>;
  readArchivedFile(
    file: ArchivedFile,
    password: string | null,
    options: ProgressOptions,
  ): Promise<PickResult>;
  previewFile(
    text: string,
    answers: FileAnswers,
    options: ProgressOptions,
  ): ReturnType<typeof previewCsv>;
  previewHealthStore(options: ProgressOptions): ReturnType<typeof previewHealthStore>;
  importRows(request: ImportRequest, options: ProgressOptions): Promise<ImportResult>;
  undoImport(importedAt: number, options: ProgressOptions): Promise<number>;
  /** Exports what this phone holds, also during a restore. */
  shareExport(memberId: string | null, options: ProgressOptions): Promise<void>;
}

export function createCsvService(
  dependencies: Dependencies<
    'clock' | 'crypto' | 'database' | 'files' | 'healthStore' | 'logError' | 'settings'
  >,
): CsvService {
  return {
    pickFile: (options) => pickCsvFile(dependencies, options),
    readArchivedFile: (file, password, options) =>
      readArchivedFile(dependencies, file, password, options),
    previewFile: (text, answers, options) => previewCsv(dependencies, text, answers, options),
    previewHealthStore: (options) => previewHealthStore(dependencies, options),
    importRows: (request, options) => importRows(dependencies, request, options),
    undoImport: (importedAt, options) => undoImport(dependencies, importedAt, options),
    async shareExport(memberId, options) {
      const file = await writeCsvExport(dependencies, memberId, options);
      await file.openShareSheet();
    },
  };
}
