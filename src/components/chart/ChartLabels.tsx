/** The labels are native text: Skia's has no fallback font for other scripts and does not scale. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Axis, getAxisPosition } from '@/domain/trend/axis';
import type { ChartLayout } from '@/domain/trend/chartLayout';

import { PLOT_INSET, toPercentage } from './chartStyle';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';

/** Larger labels would overlap each other. */
const MAX_FONT_SCALE = 1.2;
const DAY_LABEL_WIDTH = 72;
/** As shares of the plot's size. */
const GOAL_LABEL_SIZE = { width: 0.35, height: 0.12 };

function AxisLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="footnote" color="foregroundTertiary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {label}
    </Text>
  );
}

export const ValueLabels = memo(function ValueLabels({ axis }: { axis: Axis }): ReactElement {
  return (
    <View aria-hidden style={styles.valueLabels}>
      {axis.ticks.map(({ value, label }) => (
        <Column key={value} align="flex-end" justify="center" style={styles.valueLabel}>
          <AxisLabel label={label} />
        </Column>
      ))}
    </View>
  );
});

/** Hangs below the plot, which must be its parent. */
export const DayLabels = memo(function DayLabels({ axis }: { axis: Axis }): ReactElement {
  return (
    <View aria-hidden style={styles.dayLabels}>
      {axis.ticks.map(({ value, label }) => (
        <Column
          key={value}
          align="center"
          style={[styles.dayLabel, { left: toPercentage(getAxisPosition(axis, value)) }]}
        >
          <AxisLabel label={label} />
        </Column>
      ))}
    </View>
  );
});

interface GoalLabelProps {
  layout: ChartLayout;
  label: string;
}

/** Sits above the start of the goal line, or below it if a point or the plot's top is in the way. */
export function GoalLabel({ layout, label }: GoalLabelProps): ReactElement | null {
  const { goalY, series } = layout;
  if (goalY === null) return null;

  const { width, height } = GOAL_LABEL_SIZE;
  const hasPointAbove = series.some(({ points }) =>
    points.some(({ x, y }) => x < width && y >= goalY && y < goalY + height),
  );
  const isBelow = goalY > 1 - height || (hasPointAbove && goalY > height);
  const position = isBelow ? { top: toPercentage(1 - goalY) } : { bottom: toPercentage(goalY) };
  return (
    <Text
      variant="footnoteStrong"
      color="foregroundSecondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.goalLabel, position]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  valueLabels: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    marginVertical: -PLOT_INSET,
  },
  valueLabel: { height: 2 * PLOT_INSET },
  dayLabels: { position: 'absolute', top: '100%', left: 0, right: 0 },
  dayLabel: {
    position: 'absolute',
    top: 9,
    width: DAY_LABEL_WIDTH,
    marginLeft: -DAY_LABEL_WIDTH / 2,
  },
  goalLabel: { position: 'absolute', left: 0, paddingVertical: 3 },
});
