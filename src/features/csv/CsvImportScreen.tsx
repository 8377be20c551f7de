import type { ReactElement } from 'react';

import { ArchiveEntryStep } from './ArchiveEntryStep';
import { ColumnStep } from './ColumnStep';
import { FilePreviewStep } from './FilePreviewStep';
import { HealthPreviewStep, HealthProblemStep } from './HealthSteps';
import { ImportPage } from './ImportPage';
import { PasswordStep } from './PasswordStep';
import { ProblemStep } from './ProblemStep';
import { ProgressCard } from './ProgressCard';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';
import { StartStep } from './StartStep';
import { useCsvImport } from './useCsvImport';

export function CsvImportScreen(): ReactElement {
  const flow = useCsvImport();
  const { state, loading, undoImport, chooseFile, openArchivedFile, parseFile } = flow;

  if (undoImport.percent !== null) {
    return (
      <ImportPage unfinishedWork="undo">
        <ProgressCard
          title="Undoing the import"
          message="If you cancel, every reading stays."
          percent={undoImport.percent}
          onCancel={undoImport.cancel}
        />
      </ImportPage>
    );
  }
  if (loading.percent !== null) {
    return (
      <ImportPage unfinishedWork="preview">
        <ProgressCard
          title="Reading your history"
          message="You’ll see a preview before anything is added."
          percent={loading.percent}
          onCancel={loading.cancel}
        />
      </ImportPage>
    );
  }
  switch (state.status) {
    case 'idle':
      return <StartStep flow={flow} />;
    case 'refused':
      return <ProblemStep reason={state.reason} onChooseFile={chooseFile} />;
    case 'unsupported':
      return (
        <ProblemStep
          reason={state.reason}
          onChooseFile={chooseFile}
          onChooseColumns={() => parseFile(state.file, { ...state.answers, reviewsColumns: true })}
        />
      );
    case 'needsEntry':
      return (
        <ArchiveEntryStep question={state} onSelect={(file) => openArchivedFile(file, null)} />
      );
    case 'needsPassword':
      return (
        <PasswordStep question={state} onSubmit={(password) => openArchivedFile(state, password)} />
      );
    case 'needsColumns':
      return (
        <ColumnStep
          fileName={state.file.name}
          question={state}
          onConfirm={(columns) =>
            parseFile(state.file, { ...state.answers, columns, reviewsColumns: false })
          }
        />
      );
    case 'needsMassUnit':
    case 'needsDateOrder':
      return (
        <QuestionStep
          key={state.status}
          question={state}
          onAnswer={(answer) => parseFile(state.file, { ...state.answers, ...answer })}
        />
      );
    case 'preview':
      return <FilePreviewStep preview={state} flow={flow} />;
    case 'healthPreview':
      return <HealthPreviewStep preview={state} flow={flow} />;
    case 'healthProblem':
      return <HealthProblemStep problem={state} flow={flow} />;
    case 'imported':
      return <ResultStep outcome={state} flow={flow} />;
  }
}
