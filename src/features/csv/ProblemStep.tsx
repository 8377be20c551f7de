import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';

import { ExportInstructions } from './ExportInstructions';
import { FILE_PROBLEMS } from './importMessages';
import { ImportPage } from './ImportPage';

interface ProblemStepProps {
  reason: keyof typeof FILE_PROBLEMS;
  onChooseFile(): void;
  onChooseColumns?(): void;
}

const COLUMN_PROBLEMS: ProblemStepProps['reason'][] = ['noDate', 'noWeight', 'tooManyPeople'];

/** Says why a file cannot be used. */
export function ProblemStep({
  reason,
  onChooseFile,
  onChooseColumns,
}: ProblemStepProps): ReactElement {
  return (
    <ImportPage>
      <Card aria-live="polite">
        <EmptyState illustration="document-text-outline" color="warning" {...FILE_PROBLEMS[reason]}>
          <Button label="Choose another file" icon="folder-open" onPress={onChooseFile} />
          {onChooseColumns && COLUMN_PROBLEMS.includes(reason) && (
            <Button label="Choose the columns myself" variant="tinted" onPress={onChooseColumns} />
          )}
        </EmptyState>
      </Card>
      <ExportInstructions />
    </ImportPage>
  );
}
