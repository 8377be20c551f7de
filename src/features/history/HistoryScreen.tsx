import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SelectedMemberDropdown } from '@/features/members';
import { useSelectedMember } from '@/hooks/useMembers';
import type { TabScreenProps } from '@/routes';

import { HistoryList } from './HistoryList';
import { useHistory } from './useHistory';

export function HistoryScreen({ navigation }: TabScreenProps<'History'>): ReactElement {
  const member = useSelectedMember();
  const { query, loadNextPage } = useHistory(member.id);
  const openManualEntry = (): void => navigation.navigate('ManualEntry');
  const header = (
    <ScreenHeader title="History">
      <SelectedMemberDropdown />
      <IconButton icon="add" label="Add a reading" onPress={openManualEntry} />
    </ScreenHeader>
  );

  if (query.isSuccess && query.data.length > 0) {
    return (
      <Screen header={header} isScrollable={false}>
        <HistoryList
          key={member.id}
          entries={query.data}
          targetWeightKg={member.targetWeightKg}
          onEndReached={loadNextPage}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <QueryView query={query} skeletonHeights={[360, 240]}>
        {() => (
          <Card isLeading>
            <EmptyState
              illustration="time-outline"
              title="Nothing here yet"
              message={`Every reading for ${member.name} will be listed here. Used another scale app? Bring those readings along.`}
            >
              <Button label="Enter a reading by hand" icon="pencil" onPress={openManualEntry} />
              <Button
                label="Import from another app"
                icon="download-outline"
                variant="tinted"
                onPress={() => navigation.navigate('CsvImport')}
              />
            </EmptyState>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
