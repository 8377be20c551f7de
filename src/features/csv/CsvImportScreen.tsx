import type { ReactElement } from 'react';

import { EmptyFileStep } from './EmptyFileStep';
import { ImportPage } from './ImportPage';
import { type PreviewProps, PreviewStep } from './PreviewStep';
import { ProgressCard } from './ProgressCard';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';
import { StartStep } from './StartStep';
import { useCsvImport } from './useCsvImport';

export function CsvImportScreen(): ReactElement {
  const { state, chooseFile, parseFile, showResult } = useCsvImport();

  if (parseFile.percent !== null) {
    return (
      <ImportPage>
        <ProgressCard
          title="Reading your file"
          message="You’ll see a preview before anything is added."
          percent={parseFile.percent}
          onCancel={parseFile.cancel}
        />
      </ImportPage>
    );
  }
  switch (state.status) {
    case 'idle':
      return <StartStep onChooseFile={chooseFile} />;
    case 'needsMassUnit':
    case 'needsDateOrder':
      return (
        <QuestionStep
          key={state.status}
          question={state}
          onAnswer={(answer) => parseFile.run(state.file, { ...state.answers, ...answer })}
        />
      );
    case 'preview': {
      const props: PreviewProps = {
        preview: state,
        onChooseFile: chooseFile,
        onChangeAnswers: () => parseFile.run(state.file, {}),
      };
      if (state.people.length === 0) return <EmptyFileStep {...props} />;
      return <PreviewStep key={state.file.name} {...props} onImported={showResult} />;
    }
    case 'imported':
      return (
        <ResultStep result={state.result} memberIds={state.memberIds} onChooseFile={chooseFile} />
      );
    default:
      return <StartStep problem={state} onChooseFile={chooseFile} />;
  }
}
