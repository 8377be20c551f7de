import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SeparatedList } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { ArchivedFile, EntryQuestion } from '@/services/csv/pickCsvFile';

import { ImportPage } from './ImportPage';

interface ArchiveEntryStepProps {
  question: EntryQuestion;
  onSelect(file: ArchivedFile): void;
}

export function ArchiveEntryStep({
  question: { archive, entries },
  onSelect,
}: ArchiveEntryStepProps): ReactElement {
  return (
    <ImportPage unfinishedWork="preview">
      <Card isLeading>
        <EmptyState
          illustration="documents-outline"
          title="Which file has the weights?"
          message="This ZIP holds several. You can import the others afterwards."
        >
          <SeparatedList>
            {entries.map((entry) => {
              const segments = entry.name.split('/');
              return (
                <ListRow
                  key={entry.name}
                  icon="document-text-outline"
                  title={segments.at(-1) ?? entry.name}
                  subtitle={segments.slice(0, -1).join(' › ') || 'Main folder'}
                  onPress={() => onSelect({ archive, entry })}
                />
              );
            })}
          </SeparatedList>
        </EmptyState>
      </Card>
    </ImportPage>
  );
}
