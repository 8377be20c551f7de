import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DeltaText } from '@/components/metrics/DeltaText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { isMinor, type Member } from '@/domain/members/member';
import { METRICS } from '@/domain/metrics/metrics';
import {
  COMPARED_METRIC_KEYS,
  type ComparedReading,
  COMPARISON_PERIODS,
  type ComparisonPeriod,
  type Comparisons,
  getMethodChange,
  listMethodChanges,
  METHOD_CHANGE_LABELS,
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
  member: Member;
}

export function ComparisonCard({ latest, comparisons, member }: ComparisonCardProps): ReactElement {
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
  const isChildWithoutFat = latest.fatPct === null && isMinor(member, getLocalDay(latest));
  const metricKeys = COMPARED_METRIC_KEYS.filter((key) => key !== 'fatPct' || !isChildWithoutFat);
  const methodChanges = listMethodChanges(member, latest, comparisons);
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
      {metricKeys.map((metricKey) => (
        <TableRow
          key={metricKey}
          label={
            <Text variant="callout" color="foregroundSecondary">
              {METRICS[metricKey].label}
            </Text>
          }
        >
          {COMPARISON_PERIODS.map((period) => (
            <DeltaCell
              key={period}
              member={member}
              metricKey={metricKey}
              period={period}
              earlier={comparisons[period]}
              latest={latest}
            />
          ))}
        </TableRow>
      ))}
      {methodChanges.length > 0 && (
        <Row gap={6} style={styles.note}>
          <MethodChangeIcon />
          <Text variant="footnote" color="foregroundTertiary">
            {methodChanges.map((change) => METHOD_CHANGE_LABELS[change]).join('. ')}. That can be
            part of the difference.
          </Text>
        </Row>
      )}
    </Card>
  );
}

interface DeltaCellProps {
  member: Member;
  metricKey: (typeof COMPARED_METRIC_KEYS)[number];
  period: ComparisonPeriod;
  earlier: ComparedReading;
  latest: ComparedReading;
}

function DeltaCell({ member, metricKey, period, earlier, latest }: DeltaCellProps): ReactElement {
  const methodChange = getMethodChange(member, metricKey, earlier, latest);
  const hints = [PERIOD_LABELS[period], methodChange && METHOD_CHANGE_LABELS[methodChange]];
  return (
    <Row
      testID={`delta-${metricKey}-${period}`}
      fills
      justify="flex-end"
      gap={2}
      accessible
      accessibilityHint={hints.filter(Boolean).join('. ')}
    >
      {methodChange && <MethodChangeIcon />}
      <DeltaText
        metricKey={metricKey}
        change={{ from: earlier[metricKey], to: latest[metricKey] }}
        targetWeightKg={member.targetWeightKg}
        variant="numberXSmall"
        unitWidth={14}
      />
    </Row>
  );
}

function MethodChangeIcon(): ReactElement {
  return <Icon name="ellipse" size={7} color="info" />;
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
  note: { marginTop: 2 },
});
