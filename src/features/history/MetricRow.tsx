import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DeltaText } from '@/components/metrics/DeltaText';
import { QuantityText } from '@/components/metrics/QuantityText';
import { RangeLabel } from '@/components/metrics/RangeGauge';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getBodyProfile, matchReferenceRange } from '@/domain/composition/referenceRanges';
import { type MetricKey, METRICS } from '@/domain/metrics/metrics';
import { formatQuantity, getQuantity } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import type { ReadingDetail } from '@/services/readings/loadReadingDetail';

import { metricColumns, UNIT_WIDTH } from './metricColumns';

interface MetricRowProps {
  metricKey: MetricKey;
  detail: ReadingDetail;
  onPress(): void;
}

/** On a compact screen the baseline's value is below the reading's, not in its own column. */
export function MetricRow({ metricKey, detail, onPress }: MetricRowProps): ReactElement {
  const { reading, baseline, member } = detail;
  const massUnit = useSetting('massUnit');
  const isCompact = useIsCompact();
  const change = { from: baseline?.[metricKey] ?? null, to: reading[metricKey] };
  const baselineQuantity = getQuantity(metricKey, change.from, massUnit);
  const match = matchReferenceRange(metricKey, change.to, getBodyProfile(member, reading));
  return (
    <Touchable
      testID={`metric-row-${metricKey}`}
      accessibilityHint="Explains this item"
      onPress={onPress}
      style={styles.row}
    >
      <Column fills>
        <Row gap={4}>
          <Text variant="callout">{METRICS[metricKey].label}</Text>
          <Icon name="information-circle-outline" size={13} color="foregroundTertiary" />
        </Row>
        {match && <RangeLabel range={match.range} />}
      </Column>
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
      <Column style={[metricColumns.value, styles.value]}>
        <QuantityText
          quantity={getQuantity(metricKey, change.to, massUnit)}
          variant="numberSmall"
          unitWidth={UNIT_WIDTH}
        />
        {isCompact && change.from !== null && (
          <Text variant="footnote" color="foregroundTertiary" style={metricColumns.valueText}>
            vs {formatQuantity(baselineQuantity)}
          </Text>
        )}
      </Column>
      {baseline && (
        <Column style={metricColumns.delta}>
          <DeltaText
            metricKey={metricKey}
            change={change}
            targetWeightKg={member.targetWeightKg}
            variant="numberXSmall"
            color="foregroundSecondary"
            hidesUnit
          />
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 7 },
  value: { paddingLeft: 8 },
});
