import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MissingCompositionCard } from '@/components/metrics/MissingCompositionCard';
import { WeightBreakdownCard } from '@/components/metrics/WeightBreakdownCard';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { DeletedItemCard } from '@/components/ui/DeletedItemCard';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { hasComposition } from '@/domain/metrics/metrics';
import { formatDayAndTime } from '@/domain/time/dateFormat';
import { formatMetric } from '@/domain/units/quantity';
import { Avatar } from '@/features/members';
import { useAction } from '@/hooks/useAction';
import { useMember } from '@/hooks/useMembers';
import { useServices, useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/routes';

import { IconLabel } from './IconLabel';
import { MetricTable } from './MetricTable';
import { useReading } from './queries';
import { ReadingActions } from './ReadingActions';
import { getStateLabel, SOURCE_LABELS } from './readingLabels';

export function ReadingDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ReadingDetail'>): ReactElement {
  const { readings, sync } = useServices();
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const query = useReading(route.params.readingId);
  const reading = query.data;
  const member = useMember(reading?.memberId);
  const retryBackup = useAction(() => sync.retry(), 'Couldn’t start the backup. Try again.');

  if (!reading || !member) {
    return (
      <Screen header={<ScreenHeader title="Reading" onBack={navigation.goBack} />}>
        <QueryView query={query} skeletonHeights={[150, 540]}>
          {() => <DeletedItemCard item="reading" onBack={navigation.goBack} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader title={formatDayAndTime(reading, today)} onBack={navigation.goBack}>
          <DeleteButton
            itemName="Reading"
            message={`The reading of ${formatMetric('weightKg', reading.weightKg, massUnit)} is removed from all your phones, and from any health app that Barefoot sent it to.`}
            deleteItem={async () => void (await readings.deleteReading(reading.id))}
            onDeleted={navigation.goBack}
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
        <IconLabel {...SOURCE_LABELS[reading.source]} color="foregroundTertiary" />
        <IconLabel {...getStateLabel(reading)} />
      </Row>
      {reading.syncState === 'failed' && (
        <Notice
          color="danger"
          title="Saved only on this phone"
          action={{ label: 'Retry', onPress: retryBackup.run }}
        />
      )}
      {hasComposition(reading) ? (
        <WeightBreakdownCard values={reading} isLeading />
      ) : (
        <MissingCompositionCard reading={reading} member={member} isLeading />
      )}
      <MetricTable reading={reading} member={member} />
      <ReadingActions reading={reading} member={member} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  member: { maxWidth: '100%' },
});
