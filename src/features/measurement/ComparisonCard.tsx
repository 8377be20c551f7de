import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DeltaText } from '@/components/metrics/DeltaText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { METRICS } from '@/domain/metrics/metrics';
import {
  COMPARED_METRIC_KEYS,
  type ComparedReading,
  COMPARISON_PERIODS,
  type ComparisonPeriod,
  type Comparisons,
} from '@/domain/readings/comparison';
import { formatShortDay } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { useScaledWidth } from '@/hooks/useIsCompact';
import { useToday } from '@/hooks/useToday';

const PERIOD_LABELS: Record<ComparisonPeriod, string> = {
  previous: 'Previous',
  week: '7 days',
  month: '30 days',
};
/** Below this scaled width, each row's label moves above its values. */
const MIN_TABLE_WIDTH = 310;

interface ComparisonCardProps {
  latest: ComparedReading;
  comparisons: Comparisons | null;
  targetWeightKg: number | null;
}

export function ComparisonCard({
  latest,
  comparisons,
  targetWeightKg,
}: ComparisonCardProps): ReactElement {
  const today = useToday();
  const heading = (
    <Text role="heading" variant="overline" color="foregroundSecondary">
      Change
    </Text>
  );

  if (!comparisons) {
    return (
      <Card gap={4} style={styles.card}>
        {heading}
        <Text variant="callout" color="foregroundSecondary">
          From your next reading on, you’ll see here how weight, body fat and BMI are changing.
        </Text>
      </Card>
    );
  }
  return (
    <Card testID="comparison-card" gap={4} style={styles.card}>
      <TableRow label={heading} align="flex-start">
        {COMPARISON_PERIODS.map((period) => (
          <Column key={period} fills accessible>
            <Text variant="footnoteStrong" color="foregroundSecondary" align="right">
              {PERIOD_LABELS[period]}
            </Text>
            <Text variant="footnote" color="foregroundTertiary" align="right">
              {formatShortDay(getLocalDay(comparisons[period]), today)}
            </Text>
          </Column>
        ))}
      </TableRow>
      {COMPARED_METRIC_KEYS.map((metricKey) => (
        <TableRow
          key={metricKey}
          label={
            <Text variant="callout" color="foregroundSecondary">
              {METRICS[metricKey].label}
            </Text>
          }
        >
          {COMPARISON_PERIODS.map((period) => (
            <Column
              key={period}
              testID={`delta-${metricKey}-${period}`}
              fills
              align="flex-end"
              accessible
              accessibilityHint={PERIOD_LABELS[period]}
            >
              <DeltaText
                metricKey={metricKey}
                change={{ from: comparisons[period][metricKey], to: latest[metricKey] }}
                targetWeightKg={targetWeightKg}
                variant="numberXSmall"
                unitWidth={14}
              />
            </Column>
          ))}
        </TableRow>
      ))}
    </Card>
  );
}

interface TableRowProps extends PropsWithChildren {
  label: ReactElement;
  align?: 'flex-start';
}

function TableRow({ label, align, children }: TableRowProps): ReactElement {
  const isStacked = useScaledWidth() < MIN_TABLE_WIDTH;
  return (
    <Column>
      {isStacked && label}
      <Row align={align}>
        {!isStacked && <Column fills>{label}</Column>}
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
});
