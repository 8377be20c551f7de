import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatCount } from '@/domain/units/quantity';
import { useSelectedMember, useSelectMember } from '@/hooks/useMembers';
import type { StackScreenProps } from '@/routes';
import type { ImportResult } from '@/services/csv/importCsvRows';

import { ImportPage } from './ImportPage';

interface ResultStepProps {
  result: ImportResult;
  /** The members that the readings were imported for. */
  memberIds: string[];
  onChooseFile(): void;
}

export function ResultStep({ result, memberIds, onChooseFile }: ResultStepProps): ReactElement {
  const navigation = useNavigation<StackScreenProps<'CsvImport'>['navigation']>();
  const selectedMember = useSelectedMember();
  const selectMember = useSelectMember();

  function openHistory(): void {
    const [firstMemberId] = memberIds;
    if (firstMemberId && !memberIds.includes(selectedMember.id)) selectMember(firstMemberId);
    navigation.popTo('Tabs', { screen: 'History' });
  }

  return (
    <ImportPage>
      <Card isLeading aria-live="polite">
        <EmptyState illustration="checkmark" color="success" {...describeResult(result)}>
          <Button label="View history" icon="time-outline" onPress={openHistory} />
          <Button label="Import another file" variant="tinted" onPress={onChooseFile} />
        </EmptyState>
      </Card>
    </ImportPage>
  );
}

function describeResult({ addedCount, duplicateCount }: ImportResult): {
  title: string;
  message: string;
} {
  if (addedCount === 0) {
    return {
      title: 'Nothing new to import',
      message: 'Barefoot already has all of these readings.',
    };
  }
  return {
    title: `${formatCount(addedCount, 'reading')} imported`,
    message:
      duplicateCount === 0
        ? 'Your history and trends are up to date.'
        : `Skipped ${formatCount(duplicateCount, 'reading')} that you already had.`,
  };
}
