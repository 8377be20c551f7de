import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { MetricValues } from '@/domain/metrics/metrics';
import { formatDayAndTime } from '@/domain/time/dateFormat';
import type { LocalInstant } from '@/domain/time/localTime';
import type { DailyWeight } from '@/domain/trend/dailyWeights';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { AnimatedWeight } from './AnimatedWeight';
import { type TileProps, TileTarget } from './MetricTile';
import { Sparkline } from '../chart/Sparkline';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

export interface WeightTileProps extends TileProps {
  values: MetricValues & LocalInstant;
  recentWeights: DailyWeight[];
  weightFooter?: ReactNode;
}

export function WeightTile({
  recentWeights,
  weightFooter,
  ...props
}: WeightTileProps): ReactElement {
  const { values } = props;
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const isShortNumber = massUnit === 'kg' && values.weightKg < 99.95;
  return (
    <Card isLeading style={[styles.tile, fontScale > 1 && styles.largeTextTile]}>
      <TileTarget metricKey="weightKg" {...props}>
        <Row justify="space-between" wraps>
          <Text variant="overline" color="foregroundSecondary">
            Weight
          </Text>
          <Text variant="caption" color="foregroundSecondary">
            {formatDayAndTime(values, today)}
          </Text>
        </Row>
        <Row justify="space-between" style={styles.value}>
          <AnimatedWeight weightKg={values.weightKg} />
          <Sparkline weights={recentWeights} width={isShortNumber ? 66 : 40} height={34} />
        </Row>
      </TileTarget>
      {weightFooter}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: 14, paddingTop: 11, paddingBottom: 2 },
  /** Large text fills the footer's touch target, which otherwise provides the bottom padding. */
  largeTextTile: { paddingBottom: 8 },
  value: { flexGrow: 1, minHeight: 64 },
});
