import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { usePlatform } from '@/hooks/usePlatform';

import { ExportInstructions } from './ExportInstructions';
import { ImportPage } from './ImportPage';
import { PastImports } from './PastImports';
import { RestoreWaitCard } from './RestoreWaitCard';
import type { CsvImport } from './useCsvImport';

export function StartStep({ flow }: { flow: CsvImport }): ReactElement {
  const { healthStore } = usePlatform();
  const isRestorePending = useIsRestorePending();
  if (isRestorePending) {
    return (
      <ImportPage>
        <RestoreWaitCard message="You can import as soon as they have all arrived, so that none is added twice." />
      </ImportPage>
    );
  }
  return (
    // While the picker is open, the app must not return to Measurement.
    <ImportPage unfinishedWork={flow.loading.isPending ? 'preview' : undefined}>
      <Card isLeading>
        <EmptyState
          illustration="download-outline"
          title="Bring your history"
          message="Use another app’s export, or any CSV file with a date and a weight. You’ll see what’s new before it’s added."
        >
          <Button label="Choose a file" icon="folder-open" onPress={flow.chooseFile} />
          <Button
            label={`Import from ${healthStore.name}`}
            icon="heart"
            variant="tinted"
            onPress={flow.readHealthStore}
          />
        </EmptyState>
      </Card>
      <PastImports onUndo={flow.undoImport.run} />
      <ExportInstructions />
    </ImportPage>
  );
}
