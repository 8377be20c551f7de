import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Goal } from '@/domain/goal/goal';
import { describeRemainder } from '@/domain/goal/goalText';
import { calculateDelta } from '@/domain/metrics/delta';
import { formatDay } from '@/domain/time/dateFormat';
import { hasEnoughPoints } from '@/domain/trend/trend';
import { isLongPeriod } from '@/domain/trend/trendPeriod';
import {
  formatMetric,
  formatNumber,
  getDeltaQuantity,
  getQuantity,
  type Quantity,
} from '@/domain/units/quantity';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useSetting } from '@/hooks/useServices';
import type { StartedGoalOverview } from '@/services/goal/loadGoalOverview';

import { GoalChart } from './GoalChart';

/** The change since the start, the progress and the chart. */
export function GoalProgressCard({ overview }: { overview: StartedGoalOverview }): ReactElement {
  const massUnit = useSetting('massUnit');
  const { goal, trend } = overview;
  const change = { from: goal.startReading.weightKg, to: goal.latestReading.weightKg };
  const delta = calculateDelta('weightKg', change, massUnit);
  const startDate = formatDay(
    trend.period.min,
    isLongPeriod(trend.period) ? 'shortMonthYear' : 'monthDay',
  );
  const formatWeight = (weightKg: number): string => formatMetric('weightKg', weightKg, massUnit);

  return (
    <ProgressCard
      title={`Since ${startDate}`}
      quantity={getDeltaQuantity('weightKg', delta, massUnit)}
      percent={goal.progressPercent}
    >
      <Row justify="space-between" wraps style={styles.weights}>
        <Text variant="footnote" color="foregroundTertiary">
          Start {formatWeight(change.from)}
        </Text>
        <Text variant="footnote" color="foregroundTertiary">
          {describeRemainder(goal, formatWeight(goal.targetWeightKg), massUnit)}
        </Text>
      </Row>
      {hasEnoughPoints(trend) && <GoalChart overview={overview} />}
    </ProgressCard>
  );
}

export function UnstartedGoalCard({ goal }: { goal: Goal }): ReactElement {
  const navigation = useNavigation();
  const massUnit = useSetting('massUnit');
  const isRestorePending = useIsRestorePending();
  return (
    <ProgressCard
      title="Target"
      quantity={getQuantity('weightKg', goal.targetWeightKg, massUnit)}
      percent={goal.progressPercent}
    >
      {!isRestorePending && (
        <Column gap={4} style={styles.nextStep}>
          <ListRow
            badge="flag"
            title={describeRemainder(goal, 'go', massUnit)}
            subtitle="Already on your way? An earlier start date counts the readings you have."
          />
          <Button
            label="Change the start date"
            variant="tinted"
            onPress={() => navigation.navigate('GoalEdit')}
          />
        </Column>
      )}
    </ProgressCard>
  );
}

interface ProgressCardProps extends PropsWithChildren {
  title: string;
  quantity: Quantity;
  percent: number;
}

function ProgressCard({ title, quantity, percent, children }: ProgressCardProps): ReactElement {
  return (
    <Card isLeading>
      <Text role="heading" variant="overline" color="foregroundSecondary">
        {title}
      </Text>
      <Row justify="space-between" wraps style={styles.values}>
        <QuantityText quantity={quantity} variant="numberLarge" />
        <Column accessible aria-label={`${percent}% of the way`} align="flex-end">
          <QuantityText
            quantity={[{ amount: formatNumber(percent), unit: '%' }]}
            variant="numberMedium"
            color="accent"
          />
          <Text variant="caption" color="foregroundTertiary">
            of the way
          </Text>
        </Column>
      </Row>
      <ProgressBar percent={percent} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  values: { marginTop: 2, marginBottom: 8, columnGap: 8 },
  nextStep: { marginTop: 10 },
  weights: { marginTop: 5, columnGap: 20 },
});
