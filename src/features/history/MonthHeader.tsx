import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DeltaText } from '@/components/metrics/DeltaText';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Member } from '@/domain/members/member';
import type { MonthItem } from '@/domain/readings/history';
import { formatDay } from '@/domain/time/dateFormat';
import { formatMetric } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import { SCREEN_MARGIN } from '@/theme/layout';

interface MonthHeaderProps {
  item: MonthItem;
  member: Member;
  onPress(): void;
}

/** The month, its average weight, and the change from the previous month's average. */
export function MonthHeader({ item, member, onPress }: MonthHeaderProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const isCompact = useIsCompact();
  const { month, averageKg, previousAverageKg } = item;
  return (
    <Row testID="month-header" justify="space-between" wraps style={styles.header}>
      <Touchable aria-label={`Go to a month: ${formatDay(month, 'monthYear')}`} onPress={onPress}>
        <Row gap={5}>
          <Text variant="button">
            {formatDay(month, isCompact ? 'shortMonthYear' : 'monthYear')}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Row>
      </Touchable>
      {averageKg !== null && (
        <Row accessible gap={8} style={styles.average}>
          <Text variant="caption" color="foregroundSecondary">
            Average {formatMetric('weightKg', averageKg, massUnit)}
          </Text>
          {previousAverageKg !== null && (
            <DeltaText
              metricKey="weightKg"
              change={{ from: previousAverageKg, to: averageKg }}
              targetWeightKg={member.targetWeightKg}
              variant="numberXSmall"
              color="foregroundSecondary"
              hidesUnit
            />
          )}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: 8, paddingHorizontal: SCREEN_MARGIN + 4 },
  average: { paddingVertical: 4 },
});
