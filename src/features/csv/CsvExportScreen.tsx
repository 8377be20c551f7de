import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useSelectedMember } from '@/hooks/useMembers';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import type { StackScreenProps } from '@/routes';

import { ExportOptions } from './ExportOptions';
import { ProgressCard } from './ProgressCard';
import { useFirstReadingDays } from './queries';
import { RestoreWaitCard } from './RestoreWaitCard';
import { useCancellableAction } from './useCancellableAction';

export function CsvExportScreen({ navigation }: StackScreenProps<'CsvExport'>): ReactElement {
  const { files } = usePlatform();
  const { csv } = useServices();
  const selectedMember = useSelectedMember();
  const isRestorePending = useIsRestorePending();
  const query = useFirstReadingDays();
  const [chosenId, setChosenId] = useState<string | null>(selectedMember.id);
  const memberId = chosenId !== null && query.data?.has(chosenId) ? chosenId : null;

  const exportReadings = useCancellableAction(async (options) => {
    await csv.shareExport(memberId, options);
  }, 'Couldn’t export. Try again.');
  useEffect(() => () => files.deleteSharedFiles(), [files]);

  const header = <ScreenHeader title="Export" onBack={navigation.goBack} />;
  if (exportReadings.percent !== null) {
    return (
      <Screen header={header}>
        <ProgressCard
          title="Preparing your file"
          message="Next, you’ll choose where to save or send it."
          percent={exportReadings.percent}
          onCancel={exportReadings.cancel}
        />
      </Screen>
    );
  }
  if (isRestorePending) {
    return (
      <Screen header={header}>
        <RestoreWaitCard message="You can export as soon as they have all arrived, so that your file is complete." />
      </Screen>
    );
  }
  const hasReadings = Boolean(query.data?.size);
  const footer = hasReadings && (
    <Button
      label="Save or share file"
      icon="share-outline"
      isBusy={exportReadings.isPending}
      onPress={exportReadings.run}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query}>
        {(firstDayByMemberId) =>
          hasReadings ? (
            <ExportOptions
              firstDayByMemberId={firstDayByMemberId}
              selectedMemberId={memberId}
              onSelect={setChosenId}
            />
          ) : (
            <Card isLeading>
              <EmptyState
                illustration="share-outline"
                title="Nothing to export yet"
                message="After your first weigh-in, you can save your readings here as a spreadsheet file."
              >
                <Button
                  label="Enter a reading by hand"
                  icon="pencil"
                  onPress={() => navigation.navigate('ManualEntry')}
                />
              </EmptyState>
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}
