import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatCount } from '@/domain/units/quantity';
import { useSelectedMember, useSelectMember } from '@/hooks/useMembers';
import type { StackScreenProps } from '@/routes';

import { FactList } from './FactList';
import { ImportPage } from './ImportPage';
import { type ImportOutcome, listLeftOut } from './resultMessages';
import { UndoImportDialog } from './UndoImportDialog';
import type { CsvImport } from './useCsvImport';

export function ResultStep({
  outcome,
  flow,
}: {
  outcome: ImportOutcome;
  flow: CsvImport;
}): ReactElement {
  const { addedCount, importedAt, memberIds } = outcome;
  const navigation = useNavigation<StackScreenProps<'CsvImport'>['navigation']>();
  const selectedMember = useSelectedMember();
  const selectMember = useSelectMember();
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  const leftOut = listLeftOut(outcome);

  function openHistory(): void {
    const [firstMemberId] = memberIds;
    if (firstMemberId && !memberIds.includes(selectedMember.id)) selectMember(firstMemberId);
    navigation.popTo('Tabs', { screen: 'History' });
  }

  return (
    <ImportPage>
      <Card isLeading aria-live="polite">
        <EmptyState
          illustration="checkmark"
          color="success"
          title={
            addedCount === 0
              ? 'Nothing new to import'
              : `${formatCount(addedCount, 'reading')} imported`
          }
          message={
            leftOut.length === 0
              ? 'Your history and trends are up to date.'
              : 'What wasn’t added is listed below.'
          }
        >
          <Button label="View history" icon="time-outline" onPress={openHistory} />
          <Button label="Import more" variant="tinted" onPress={flow.showStart} />
          {addedCount > 0 && (
            <Button label="Undo import" variant="plain" onPress={() => setIsUndoOpen(true)} />
          )}
        </EmptyState>
      </Card>
      {leftOut.length > 0 && <FactList title="Not added" facts={leftOut} />}
      {isUndoOpen && (
        <UndoImportDialog
          importedAt={importedAt}
          onUndo={flow.undoImport.run}
          onClose={() => setIsUndoOpen(false)}
        />
      )}
    </ImportPage>
  );
}
