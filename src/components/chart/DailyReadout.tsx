import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatRelativeDay, formatTime } from '@/domain/time/dateFormat';
import type { EpochDay } from '@/domain/time/localTime';
import { findPoint, listPoints, type Trend } from '@/domain/trend/trend';
import { formatCount, getQuantity } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { DeltaText } from '../metrics/DeltaText';
import { QuantityText } from '../metrics/QuantityText';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';

interface DailyReadoutProps {
  trend: Trend;
  targetWeightKg: number | null;
  selectedDay: EpochDay | null;
}

/** The selected point, by default the last, and the change up to it from the period's first point. */
export function DailyReadout({
  trend,
  targetWeightKg,
  selectedDay,
}: DailyReadoutProps): ReactElement | null {
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const points = listPoints(trend);
  const firstPoint = points[0];
  const point = findPoint(points, selectedDay) ?? points.at(-1);
  if (!firstPoint || !point) return null;

  return (
    <Column>
      <Text variant="caption" color="foregroundSecondary">
        {formatRelativeDay(point.day, today)}
        {point.instant && `, ${formatTime(point.instant)}`}
      </Text>
      <Row justify="space-between" wraps style={styles.values}>
        <QuantityText
          quantity={getQuantity(trend.metricKey, point.value, massUnit)}
          variant="numberLarge"
        />
        {point !== firstPoint && (
          <Column align="flex-end">
            <DeltaText
              metricKey={trend.metricKey}
              change={{ from: firstPoint.value, to: point.value }}
              targetWeightKg={targetWeightKg}
              variant="numberSmall"
            />
            <Text variant="caption" color="foregroundTertiary">
              in {formatCount(point.day - firstPoint.day + 1, 'day')}
            </Text>
          </Column>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ values: { columnGap: 8 } });
