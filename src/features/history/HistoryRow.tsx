import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DeltaText } from '@/components/metrics/DeltaText';
import { QuantityText } from '@/components/metrics/QuantityText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import type { Member } from '@/domain/members/member';
import type { HistoryReading, ReadingItem } from '@/domain/readings/history';
import { formatDay, formatRelativeDay, formatTime } from '@/domain/time/dateFormat';
import { type EpochDay, getLocalDay } from '@/domain/time/localTime';
import { formatMetric, getQuantity } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import { getMaxFontScale } from '@/theme/typography';

import { CaptionedValue } from './CaptionedValue';
import { IconLabel } from './IconLabel';
import { getSourceLabel, getStateLabel } from './readingLabels';

const DAY_WIDTH = 36;

interface HistoryRowProps {
  item: ReadingItem;
  member: Member;
  today: EpochDay;
  isWeightHidden: boolean;
  /** Undefined unless a selection is active. */
  isSelected: boolean | undefined;
  onPress(): void;
  onLongPress(): void;
}

export function HistoryRow({
  item,
  member,
  today,
  isWeightHidden,
  isSelected,
  onPress,
  onLongPress,
}: HistoryRowProps): ReactElement {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  const dayWidth = DAY_WIDTH * Math.min(fontScale, getMaxFontScale('footnote'));
  const { reading, previousWeightKg } = item;
  const day = getLocalDay(reading);
  const isSelectable = isSelected !== undefined;
  const values = isWeightHidden ? (
    <IconLabel icon="eye-off-outline" label="Hidden" color="foregroundTertiary" />
  ) : (
    <RowValues reading={reading} />
  );
  return (
    <Touchable
      testID="history-row"
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}
    >
      {isSelectable && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'fieldBorder'}
          size={26}
        />
      )}
      <Column
        role="img"
        aria-label={formatRelativeDay(day, today)}
        align="center"
        style={{ minWidth: dayWidth }}
      >
        <Text variant="numberSmall" color={day === today ? 'accent' : 'foreground'}>
          {formatDay(day, 'dayOfMonth')}
        </Text>
        <Text variant="footnote" color={day === today ? 'accent' : 'foregroundTertiary'}>
          {day === today ? 'Today' : formatDay(day, 'weekday')}
        </Text>
      </Column>
      <Column fills gap={1}>
        {hasLargeText && values}
        <Row wraps style={styles.details}>
          <IconLabel {...getSourceLabel(reading)} isLabelHidden />
          <Text variant="callout" color="foregroundSecondary">
            {formatTime(reading)}
          </Text>
          <IconLabel {...getStateLabel(reading)} isLabelHidden={reading.syncState === 'synced'} />
        </Row>
        {reading.note !== null && (
          <Text variant="caption" color="foregroundTertiary" numberOfLines={1}>
            {reading.note}
          </Text>
        )}
      </Column>
      {!hasLargeText && values}
      {!isCompact && !isSelectable && (
        <Column align="flex-end" style={styles.delta}>
          <DeltaText
            metricKey="weightKg"
            change={{ from: previousWeightKg, to: reading.weightKg }}
            targetWeightKg={member.targetWeightKg}
            variant="numberXSmall"
            color="foregroundSecondary"
            hidesUnit
          />
        </Column>
      )}
    </Touchable>
  );
}

function RowValues({ reading }: { reading: HistoryReading }): ReactElement {
  const massUnit = useSetting('massUnit');
  return (
    <CaptionedValue>
      <QuantityText
        quantity={getQuantity('weightKg', reading.weightKg, massUnit)}
        variant="numberSmall"
      />
      <Text variant="footnote" color="foregroundTertiary">
        {reading.fatPct === null
          ? 'Weight only'
          : `${formatMetric('fatPct', reading.fatPct, massUnit)} fat`}
      </Text>
    </CaptionedValue>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 9 },
  details: { columnGap: 6 },
  delta: { minWidth: 36 },
});
