import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMembers } from '@/hooks/useMembers';
import type { CsvPreview } from '@/services/csv/previewCsv';

import { FileReport } from './FileReport';
import { ImportPage } from './ImportPage';
import { PreviewStep } from './PreviewStep';
import type { CsvImport, FileSource } from './useCsvImport';
import { useHiddenMember } from './useHiddenMember';

export function FilePreviewStep({
  preview,
  flow,
}: {
  preview: CsvPreview & FileSource;
  flow: CsvImport;
}): ReactElement {
  const { file, answers, people, report } = preview;
  // A skipped row belongs to no person, so it could be any member's.
  const hidesValues = useHiddenMember(useMembers()) !== undefined;
  const fileReport = (
    <FileReport
      report={report}
      answers={answers}
      hidesValues={hidesValues}
      onChangeAnswers={(changedAnswers) => flow.parseFile(file, changedAnswers)}
    />
  );
  if (people.length > 0) {
    const { skippedRowCount, omittedValueCount } = report;
    return (
      <PreviewStep
        source={{
          importSource: 'file',
          name: file.name,
          people,
          skippedRowCount,
          omittedValueCount,
        }}
        onChangeSource={flow.chooseFile}
        onImported={flow.showResult}
      >
        {fileReport}
      </PreviewStep>
    );
  }
  const message =
    report.skippedRowCount === 0
      ? 'This file has headings but nothing below them. Try exporting a longer period.'
      : 'Every row in this file had to be skipped. The reasons are below.';
  return (
    <ImportPage>
      <Card>
        <EmptyState
          illustration="document-outline"
          color="warning"
          title="No readings to import"
          message={message}
        >
          <Button label="Choose another file" icon="folder-open" onPress={flow.chooseFile} />
        </EmptyState>
      </Card>
      {fileReport}
    </ImportPage>
  );
}
