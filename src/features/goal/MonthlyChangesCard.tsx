import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Interval } from '@/domain/math/interval';
import { getExtent } from '@/domain/math/statistics';
import { calculateDelta } from '@/domain/metrics/delta';
import { formatDay } from '@/domain/time/dateFormat';
import { getAxisPosition } from '@/domain/trend/axis';
import { formatCount, getDeltaQuantity } from '@/domain/units/quantity';
import { getDisplayUnit } from '@/domain/units/units';
import { useSetting } from '@/hooks/useServices';
import type { StartedGoalOverview } from '@/services/goal/loadGoalOverview';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

const COLLAPSED_MONTH_COUNT = 7;
/** In the display unit. It keeps a change of a few grams from filling the whole width. */
const MIN_AXIS_LENGTH = 1;
const LABEL_WIDTHS = { month: 40, shortMonthYear: 72 };
const VALUE_WIDTH = 54;

/** The change of the trend weight in each month since the start, as bars around zero. */
export function MonthlyChangesCard({ overview }: { overview: StartedGoalOverview }): ReactElement {
  const { goal, monthlyChanges } = overview;
  const styles = useStyles();
  const massUnit = useSetting('massUnit');
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = isExpanded ? monthlyChanges : monthlyChanges.slice(0, COLLAPSED_MONTH_COUNT);
  const rows = changes.map((change) => ({
    month: change.month,
    delta: calculateDelta('weightKg', change, massUnit) ?? 0,
  }));
  const goalSign = goal.direction === 'gain' ? 1 : -1;
  const axis = getExtent([0, goalSign * MIN_AXIS_LENGTH, ...rows.map(({ delta }) => delta)]);
  const labelStyle = isExpanded ? 'shortMonthYear' : 'month';

  return (
    <Card style={styles.card}>
      <Row justify="space-between" wraps style={styles.header}>
        <Text role="heading" variant="overline" color="foregroundSecondary">
          Month by month
        </Text>
        <Text variant="caption" color="foregroundTertiary">
          Trend, {getDisplayUnit('weightKg', massUnit)}
        </Text>
      </Row>
      {rows.map(({ month, delta }) => (
        <Row key={month} accessible style={styles.row}>
          <Text
            variant="callout"
            color="foregroundSecondary"
            style={{ width: LABEL_WIDTHS[labelStyle] * fontScale }}
          >
            {formatDay(month, labelStyle)}
          </Text>
          <ChangeBar axis={axis} delta={delta} isProgress={Math.sign(delta) === goalSign} />
          <Column align="flex-end" style={{ width: VALUE_WIDTH * fontScale }}>
            <QuantityText
              quantity={getDeltaQuantity('weightKg', delta, massUnit)}
              variant="numberXSmall"
              hidesUnit
            />
          </Column>
        </Row>
      ))}
      {rows.length < monthlyChanges.length && (
        <TextButton
          label={`Show all ${formatCount(monthlyChanges.length, 'month')}`}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </Card>
  );
}

interface ChangeBarProps {
  axis: Interval;
  delta: number;
  isProgress: boolean;
}

function ChangeBar({ axis, delta, isProgress }: ChangeBarProps): ReactElement {
  const styles = useStyles();
  const getPercent = (value: number): number => 100 * getAxisPosition(axis, value);
  const left = `${getPercent(Math.min(delta, 0))}%` as const;
  const right = `${100 - getPercent(Math.max(delta, 0))}%` as const;
  return (
    <View style={styles.track}>
      <View style={[styles.zeroLine, { left: `${getPercent(0)}%` }]} />
      <View style={[styles.bar, isProgress && styles.progressBar, { left, right }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingVertical: 13 },
  header: { marginBottom: 6 },
  row: { minHeight: 27 },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  zeroLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.fieldBorder,
  },
  bar: {
    position: 'absolute',
    height: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.foregroundTertiary,
  },
  progressBar: { backgroundColor: colors.accent },
  expandButton: { alignItems: 'center', marginBottom: -10 },
}));
