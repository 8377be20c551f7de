import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';

import { AnswersNotice } from './AnswersNotice';
import { ImportPage } from './ImportPage';
import type { PreviewProps } from './PreviewStep';
import { SkippedRows } from './SkippedRows';

export function EmptyFileStep({
  preview,
  onChooseFile,
  onChangeAnswers,
}: PreviewProps): ReactElement {
  const message =
    preview.skippedRows.length === 0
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
          <Button label="Choose another file" icon="folder-open" onPress={onChooseFile} />
        </EmptyState>
      </Card>
      <AnswersNotice answers={preview.answers} onChange={onChangeAnswers} />
      <SkippedRows rows={preview.skippedRows} />
    </ImportPage>
  );
}
