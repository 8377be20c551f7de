import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { listFirstReadingDays } from '@/db/csvQueries';
import { members as membersTable } from '@/db/schema/members';
import { readings as readingsTable } from '@/db/schema/readings';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useMembers } from '@/hooks/useMembers';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import type { StackScreenProps } from '@/routes';

import { ExportOptions } from './ExportOptions';
import { ProgressCard } from './ProgressCard';
import { useCancellableAction } from './useCancellableAction';

export function CsvExportScreen({ navigation }: StackScreenProps<'CsvExport'>): ReactElement {
  const { files } = usePlatform();
  const { csv } = useServices();
  const members = useMembers();
  const query = useDatabaseQuery(
    ['firstReadingDays'],
    [membersTable, readingsTable],
    listFirstReadingDays,
  );
  const [chosenId, setChosenId] = useState<string | null>(null);
  const member = members.length === 1 ? members[0] : members.find(({ id }) => id === chosenId);
  const memberId = member?.id ?? null;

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
