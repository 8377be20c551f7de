import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { countRows } from '@/domain/csv/row';
import { formatCount } from '@/domain/units/quantity';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import type { ImportResult } from '@/services/csv/importCsvRows';
import type { CsvPreview } from '@/services/csv/previewCsv';

import { AnswersNotice } from './AnswersNotice';
import { FileSummaryCard } from './FileSummaryCard';
import { ImportPage } from './ImportPage';
import { PeopleList } from './PeopleList';
import { ProgressCard } from './ProgressCard';
import { SkippedRows } from './SkippedRows';
import { useCancellableAction } from './useCancellableAction';
import type { ImportSource } from './useCsvImport';
import { useMemberMapping } from './useMemberMapping';

export interface PreviewProps {
  preview: CsvPreview & ImportSource;
  onChooseFile(): void;
  onChangeAnswers(): void;
}

interface PreviewStepProps extends PreviewProps {
  onImported(result: ImportResult, memberIds: string[]): void;
}

export function PreviewStep({
  preview,
  onChooseFile,
  onChangeAnswers,
  onImported,
}: PreviewStepProps): ReactElement {
  const { answers, file, people, skippedRows } = preview;
  const { haptics } = usePlatform();
  const { csv } = useServices();
  const mapping = useMemberMapping(people);
  const { assignments } = mapping;
  const readingCountText = formatCount(countRows(assignments), 'reading');

  const importRows = useCancellableAction(async (options) => {
    const result = await csv.importRows(assignments, options);
    const memberIds = assignments.map(({ memberId }) => memberId);
    haptics.playSuccess();
    onImported(result, memberIds);
  }, 'Couldn’t import. Nothing was added, so you can try again.');

  if (importRows.percent !== null) {
    return (
      <ImportPage>
        <ProgressCard
          title={`Importing ${readingCountText}`}
          message="Stay on this screen until it finishes. If you cancel, nothing is added."
          percent={importRows.percent}
          onCancel={importRows.cancel}
        />
      </ImportPage>
    );
  }
  const isEveryoneSkipped = assignments.length === 0;
  return (
    <ImportPage
      footer={
        <Button
          label={isEveryoneSkipped ? 'Choose a member first' : `Import ${readingCountText}`}
          disabled={isEveryoneSkipped}
          isBusy={importRows.isPending}
          onPress={importRows.run}
        />
      }
    >
      <FileSummaryCard fileName={file.name} preview={preview} onChooseFile={onChooseFile} />
      <AnswersNotice answers={answers} onChange={onChangeAnswers} />
      <PeopleList people={people} mapping={mapping} />
      <SkippedRows rows={skippedRows} />
    </ImportPage>
  );
}
