import { useState } from 'react';

import type { NotationQuestion } from '@/domain/csv/notation';
import type { ColumnQuestion, FileAnswers, UnsupportedFile } from '@/domain/csv/parseReadingsCsv';
import { formatCount } from '@/domain/units/quantity';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { TextFile } from '@/platform/files';
import type {
  ArchivedFile,
  EntryQuestion,
  PasswordQuestion,
  PickResult,
  RefusedFile,
} from '@/services/csv/pickCsvFile';
import type { CsvPreview } from '@/services/csv/previewCsv';
import type { HealthPreview, HealthProblem } from '@/services/import/previewHealthStore';
import type { ProgressOptions } from '@/services/progress';

import type { ImportOutcome } from './resultMessages';
import { type CancellableAction, useCancellableAction } from './useCancellableAction';

export interface FileSource {
  file: TextFile;
  answers: FileAnswers;
}

type ImportState =
  | { status: 'idle' }
  | ({ status: 'imported' } & ImportOutcome)
  | RefusedFile
  | EntryQuestion
  | PasswordQuestion
  | HealthPreview
  | HealthProblem
  | ((CsvPreview | ColumnQuestion | NotationQuestion | UnsupportedFile) & FileSource);

/** Resolves to null to keep the current state. */
type StateLoader = (options: ProgressOptions) => Promise<ImportState | null>;

export interface CsvImport {
  state: ImportState;
  /** The progress of whichever of the next four functions is running. */
  loading: Pick<CancellableAction<[]>, 'percent' | 'isPending' | 'cancel'>;
  chooseFile(): void;
  openArchivedFile(file: ArchivedFile, password: string | null): void;
  parseFile(file: TextFile, answers: FileAnswers): void;
  readHealthStore(): void;
  undoImport: CancellableAction<[importedAt: number]>;
  showResult(outcome: ImportOutcome): void;
  showStart(): void;
}

/** Leads from the source, through any questions and the preview, to the result. */
export function useCsvImport(): CsvImport {
  const { csv } = useServices();
  const showToast = useToast();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  const loading = useCancellableAction(async (options, loadState: StateLoader) => {
    const nextState = await loadState(options);
    if (nextState) setState(nextState);
  }, 'Couldn’t read your readings. Try again.');

  const undoImport = useCancellableAction(async (options, importedAt: number) => {
    const removedCount = await csv.undoImport(importedAt, options);
    setState({ status: 'idle' });
    if (removedCount > 0) showToast(`${formatCount(removedCount, 'reading')} removed`);
  }, 'Couldn’t undo the import. Nothing was removed.');

  async function previewFile(source: FileSource, options: ProgressOptions): Promise<ImportState> {
    return { ...(await csv.previewFile(source.file.text, source.answers, options)), ...source };
  }

  async function previewPick(
    result: PickResult,
    options: ProgressOptions,
  ): ReturnType<StateLoader> {
    if (result.status === 'picked') return previewFile({ file: result.file, answers: {} }, options);
    return result.status === 'cancelled' ? null : result;
  }

  return {
    state,
    loading,
    chooseFile: () =>
      loading.run(async (options) => previewPick(await csv.pickFile(options), options)),
    openArchivedFile: (file, password) =>
      loading.run(async (options) =>
        previewPick(await csv.readArchivedFile(file, password, options), options),
      ),
    parseFile: (file, answers) => loading.run((options) => previewFile({ file, answers }, options)),
    readHealthStore: () => loading.run((options) => csv.previewHealthStore(options)),
    undoImport,
    showResult: (outcome) => setState({ status: 'imported', ...outcome }),
    showStart: () => setState({ status: 'idle' }),
  };
}
