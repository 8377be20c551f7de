import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeltaText } from '@/components/metrics/DeltaText';
import { QuantityText } from '@/components/metrics/QuantityText';
import { Column, Row } from '@/components/ui/Flex';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { HistoryEntry } from '@/domain/readings/history';
import { formatRelativeDay, formatTime } from '@/domain/time/dateFormat';
import { type EpochDay, getLocalDay } from '@/domain/time/localTime';
import { formatMetric, getQuantity } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';

import { IconLabel } from './IconLabel';
import { getStateLabel, SOURCE_LABELS } from './readingLabels';

interface HistoryRowProps {
  entry: HistoryEntry;
  today: EpochDay;
  targetWeightKg: number | null;
  /** Leaves out the delta column. */
  isCompact: boolean;
  onPress(): void;
}

export function HistoryRow({
  entry,
  today,
  targetWeightKg,
  isCompact,
  onPress,
}: HistoryRowProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const source = SOURCE_LABELS[entry.source];
  return (
    <Touchable testID="history-row" onPress={onPress} style={styles.row}>
      <View role="img" aria-label={source.label}>
        <IconBadge icon={source.icon} color={source.color} size={36} />
      </View>
      <Column fills gap={1}>
        <Text variant="headline">{formatRelativeDay(getLocalDay(entry), today)}</Text>
        <Row wraps style={styles.details}>
          <Text variant="caption" color="foregroundTertiary">
            {formatTime(entry)}
          </Text>
          <IconLabel {...getStateLabel(entry)} isLabelHidden={entry.syncState === 'synced'} />
        </Row>
      </Column>
      <Column align="flex-end">
        <QuantityText
          quantity={getQuantity('weightKg', entry.weightKg, massUnit)}
          variant="numberSmall"
        />
        <Text variant="footnote" color="foregroundTertiary">
          {formatMetric('fatPct', entry.fatPct, massUnit)} fat
        </Text>
      </Column>
      {!isCompact && (
        <Column align="flex-end" style={styles.delta}>
          <DeltaText
            metricKey="weightKg"
            change={{ from: entry.previousWeightKg, to: entry.weightKg }}
            targetWeightKg={targetWeightKg}
            variant="numberXSmall"
            color="foregroundSecondary"
            hidesUnit
          />
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 11, paddingVertical: 9 },
  details: { columnGap: 6 },
  delta: { minWidth: 36 },
});
