import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DeltaText } from '@/components/metrics/DeltaText';
import { QuantityText } from '@/components/metrics/QuantityText';
import { RangeLabel } from '@/components/metrics/RangeGauge';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { getBodyProfile, matchReferenceRange } from '@/domain/composition/referenceRanges';
import { type MetricKey, METRICS } from '@/domain/metrics/metrics';
import { formatMetric, formatQuantity, getQuantity } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import type { ReadingDetail } from '@/services/readings/loadReadingDetail';

import { metricColumns, UNIT_WIDTH } from './metricColumns';

interface MetricProps {
  metricKey: MetricKey;
  detail: ReadingDetail;
}

interface MetricRowProps extends MetricProps {
  onPress(): void;
}

export function MetricRow({ metricKey, detail, onPress }: MetricRowProps): ReactElement {
  const { reading, member } = detail;
  const hasLargeText = useHasLargeText();
  const match = matchReferenceRange(metricKey, reading[metricKey], getBodyProfile(member, reading));
  return (
    <Touchable
      testID={`metric-row-${metricKey}`}
      accessibilityHint="Explains this item"
      onPress={onPress}
      style={[styles.row, !hasLargeText && styles.columns]}
    >
      <Column fills={!hasLargeText}>
        <Row gap={4}>
          <Text variant="callout">{METRICS[metricKey].label}</Text>
          <Icon name="information-circle-outline" size={13} color="foregroundTertiary" />
        </Row>
        {match && <RangeLabel range={match.range} />}
      </Column>
      {hasLargeText ? (
        <ValueLine metricKey={metricKey} detail={detail} />
      ) : (
        <ValueColumns metricKey={metricKey} detail={detail} />
      )}
    </Touchable>
  );
}

/** On a compact screen the baseline's value is below the reading's, not in its own column. */
function ValueColumns({ metricKey, detail }: MetricProps): ReactElement {
  const { reading, baseline } = detail;
  const massUnit = useSetting('massUnit');
  const isCompact = useIsCompact();
  const baselineValue = baseline?.[metricKey] ?? null;
  const baselineQuantity = getQuantity(metricKey, baselineValue, massUnit);
  return (
    <>
      {baseline && !isCompact && (
        <Column style={metricColumns.baseline}>
          <QuantityText
            quantity={baselineQuantity}
            variant="numberXSmall"
            color="foregroundTertiary"
            hidesUnit={baselineQuantity.length === 1}
          />
        </Column>
      )}
      <Column style={[metricColumns.value, styles.value, isCompact && styles.compactValue]}>
        <QuantityText
          quantity={getQuantity(metricKey, reading[metricKey], massUnit)}
          variant="numberSmall"
          unitWidth={UNIT_WIDTH}
        />
        {isCompact && baselineValue !== null && (
          <Text variant="footnote" color="foregroundTertiary" style={metricColumns.valueText}>
            vs {formatQuantity(baselineQuantity)}
          </Text>
        )}
      </Column>
      {baseline && (
        <Column style={metricColumns.delta}>
          <MetricDelta metricKey={metricKey} detail={detail} />
        </Column>
      )}
    </>
  );
}

function ValueLine({ metricKey, detail }: MetricProps): ReactElement {
  const { reading, baseline } = detail;
  const massUnit = useSetting('massUnit');
  const baselineValue = baseline?.[metricKey] ?? null;
  return (
    <Row gap={8}>
      <Row fills wraps align="baseline" style={styles.valueLine}>
        <QuantityText
          quantity={getQuantity(metricKey, reading[metricKey], massUnit)}
          variant="numberSmall"
        />
        {baselineValue !== null && (
          <Text variant="footnote" color="foregroundTertiary">
            vs {formatMetric(metricKey, baselineValue, massUnit)}
          </Text>
        )}
      </Row>
      {baseline && <MetricDelta metricKey={metricKey} detail={detail} />}
    </Row>
  );
}

function MetricDelta({ metricKey, detail }: MetricProps): ReactElement {
  const { reading, baseline, member } = detail;
  return (
    <DeltaText
      metricKey={metricKey}
      change={{ from: baseline?.[metricKey] ?? null, to: reading[metricKey] }}
      targetWeightKg={member.targetWeightKg}
      variant="numberXSmall"
      color="foregroundSecondary"
      hidesUnit
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 7 },
  columns: { flexDirection: 'row', alignItems: 'center' },
  value: { paddingLeft: 12 },
  compactValue: { minWidth: 0 },
  valueLine: { columnGap: 10 },
});
