import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DeletedItemCard } from '@/components/ui/DeletedItemCard';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { formatDayAndTime } from '@/domain/time/dateFormat';
import { RestoreNotice } from '@/features/backup';
import { CorrectDateDialog } from '@/features/manualEntry';
import { Avatar, HiddenNumbersGuard } from '@/features/members';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/routes';

import { DeleteReadingsDialog } from './DeleteReadingsDialog';
import { FutureDateNotice } from './FutureDateNotice';
import { IconLabel } from './IconLabel';
import { useReadingDetail } from './queries';
import { ReadingActions } from './ReadingActions';
import { getSourceLabel, getStateLabel } from './readingLabels';
import { ReadingResults } from './ReadingResults';

export function ReadingDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ReadingDetail'>): ReactElement {
  const { sync } = useServices();
  const today = useToday();
  const [baselineId, setBaselineId] = useState<string | null>(null);
  const [openDialog, setOpenDialog] = useState<'delete' | 'date' | null>(null);
  const query = useReadingDetail(route.params.readingId, baselineId);
  const retryBackup = useAction(() => sync.retry(), 'Couldn’t start the backup. Try again.');
  const closeDialog = (): void => setOpenDialog(null);

  if (!query.data) {
    return (
      <Screen header={<ScreenHeader title="Reading" onBack={navigation.goBack} />}>
        <QueryView query={query} skeletonHeights={[150, 540]}>
          {() => <DeletedItemCard item="reading" onBack={navigation.goBack} />}
        </QueryView>
      </Screen>
    );
  }
  const { reading, member, isInFuture } = query.data;
  return (
    <Screen
      header={
        <ScreenHeader title={formatDayAndTime(reading, today)} onBack={navigation.goBack}>
          <IconButton
            icon="trash-outline"
            label="Delete reading"
            color="danger"
            onPress={() => setOpenDialog('delete')}
          />
        </ScreenHeader>
      }
    >
      <Row gap={12} wraps>
        <Row gap={6} style={styles.member}>
          <Avatar member={member} size={22} />
          <Text variant="captionMedium" color="foregroundSecondary">
            {member.name}
          </Text>
        </Row>
        <IconLabel {...getSourceLabel(reading)} />
        <IconLabel {...getStateLabel(reading)} />
      </Row>
      <RestoreNotice />
      {isInFuture && <FutureDateNotice onCorrect={() => setOpenDialog('date')} />}
      {reading.syncState === 'failed' && (
        <Notice
          color="danger"
          title="Saved only on this phone"
          action={{ label: 'Retry', onPress: retryBackup.run }}
        />
      )}
      <HiddenNumbersGuard member={member}>
        <ReadingResults detail={query.data} onSelectBaseline={setBaselineId} />
      </HiddenNumbersGuard>
      <ReadingActions reading={reading} member={member} />
      {openDialog === 'delete' && (
        <DeleteReadingsDialog
          readingIds={[reading.id]}
          onDeleted={navigation.goBack}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'date' && (
        <CorrectDateDialog reading={reading} member={member} onClose={closeDialog} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  member: { maxWidth: '100%' },
});
