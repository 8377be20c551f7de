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
import type { Member } from '@/domain/members/member';
import { type MetricKey, METRICS } from '@/domain/metrics/metrics';
import type { Reading } from '@/domain/readings/reading';
import { getQuantity } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';

interface MetricRowProps {
  metricKey: MetricKey;
  reading: Reading;
  baseline: Reading | null;
  member: Member;
  onPress(): void;
}

export function MetricRow({
  metricKey,
  reading,
  baseline,
  member,
  onPress,
}: MetricRowProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const isCompact = useIsCompact();
  const value = reading[metricKey];
  const match = matchReferenceRange(metricKey, value, getBodyProfile(member, reading));
  const label = (
    <>
      <Row gap={4}>
        <Text variant="callout">{METRICS[metricKey].label}</Text>
        <Icon name="information-circle-outline" size={13} color="foregroundTertiary" />
      </Row>
      {match && <RangeLabel range={match.range} />}
    </>
  );
  return (
    <Touchable
      testID={`metric-row-${metricKey}`}
      accessibilityHint="Explains this item"
      onPress={onPress}
      style={styles.row}
    >
      {isCompact ? (
        <Column fills>{label}</Column>
      ) : (
        <Row fills justify="space-between" wraps style={styles.label}>
          {label}
        </Row>
      )}
      <Column align="flex-end" style={styles.value}>
        <QuantityText
          quantity={getQuantity(metricKey, value, massUnit)}
          variant="numberSmall"
          color={value === null ? 'foregroundTertiary' : 'foreground'}
          unitWidth={24}
        />
      </Column>
      <Column align="flex-end" style={styles.delta}>
        <DeltaText
          metricKey={metricKey}
          change={{ from: baseline?.[metricKey] ?? null, to: value }}
          targetWeightKg={member.targetWeightKg}
          variant="numberXSmall"
          color="foregroundSecondary"
          hidesUnit
        />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4 },
  label: { columnGap: 4 },
  value: { minWidth: 84 },
  delta: { minWidth: 40, paddingLeft: 8 },
});
