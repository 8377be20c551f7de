import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle } from 'react-native-progress';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Goal } from '@/domain/goal/goal';
import { describeChangeSinceStart, describeRemainder } from '@/domain/goal/goalText';
import { formatNumber } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useTheme } from '@/theme/theme';

export function GoalProgressCard({ goal }: { goal: Goal }): ReactElement {
  const { colors } = useTheme();
  const massUnit = useSetting('massUnit');
  const change = describeChangeSinceStart(goal, massUnit);
  return (
    <Card isLeading style={styles.card}>
      <Circle
        role="progressbar"
        accessible
        aria-label={`${goal.progressPercent}% of goal`}
        progress={goal.progressPercent / 100}
        animated={false}
        size={156}
        thickness={12}
        strokeCap="round"
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.progressTrack}
      >
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <QuantityText
            quantity={[{ amount: formatNumber(goal.progressPercent), unit: '%' }]}
            variant="numberXLarge"
          />
        </Column>
      </Circle>
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {describeRemainder(goal, 'go', massUnit)}
      </Text>
      {change !== null && (
        <Text variant="callout" color="foregroundSecondary" align="center">
          {change}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: 20 },
  title: { marginTop: 12 },
});
