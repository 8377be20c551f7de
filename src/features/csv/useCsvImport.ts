import { useState } from 'react';

import type { NotationAnswers, NotationQuestion } from '@/domain/csv/notation';
import type { UnsupportedFile } from '@/domain/csv/parseReadingsCsv';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { TextFile } from '@/platform/files';
import type { ImportResult } from '@/services/csv/importCsvRows';
import type { RefusedFile } from '@/services/csv/pickCsvFile';
import type { CsvPreview } from '@/services/csv/previewCsv';

import { type CancellableAction, useCancellableAction } from './useCancellableAction';

export interface ImportSource {
  file: TextFile;
  answers: NotationAnswers;
}

type ImportState =
  | { status: 'idle' }
  | { status: 'imported'; result: ImportResult; memberIds: string[] }
  | RefusedFile
  | ((CsvPreview | NotationQuestion | UnsupportedFile) & ImportSource);

interface CsvImport {
  state: ImportState;
  chooseFile(): void;
  parseFile: CancellableAction<[file: TextFile, answers: NotationAnswers]>;
  showResult(result: ImportResult, memberIds: string[]): void;
}

/** Leads from the file picker, through any questions and the preview, to the result. */
export function useCsvImport(): CsvImport {
  const { csv } = useServices();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  const parseFile = useCancellableAction(
    async (options, file: TextFile, answers: NotationAnswers) => {
      setState({ ...(await csv.previewFile(file.text, answers, options)), file, answers });
    },
    'Couldn’t read the file. Try again.',
  );

  const chooseFile = useAction(async () => {
    const result = await csv.pickFile();
    if (result.status === 'picked') parseFile.run(result.file, {});
    else if (result.status !== 'cancelled') setState(result);
  }, 'Couldn’t open your files. Try again.');

  return {
    state,
    chooseFile: chooseFile.run,
    parseFile,
    showResult: (result, memberIds) => setState({ status: 'imported', result, memberIds }),
  };
}
