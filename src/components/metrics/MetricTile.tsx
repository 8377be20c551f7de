import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type BodyProfile, matchReferenceRange } from '@/domain/composition/referenceRanges';
import { GROWTH_LEVEL_LABELS, type GrowthLevel } from '@/domain/growth/bmiForAge';
import { getMetricContext } from '@/domain/metrics/metricContext';
import { type MetricKey, METRICS, type MetricValues } from '@/domain/metrics/metrics';
import { formatMetric, getQuantity } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';

import { QuantityText } from './QuantityText';
import { GrowthLabel, RangeGauge, RangeLabel } from './RangeGauge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface TileProps {
  values: MetricValues;
  /** Null for a friend, whose sex and age are private; the tile then shows no reference range. */
  profile: BodyProfile | null;
  /** Where a child's BMI lies for their age. */
  growthLevel?: GrowthLevel;
  /** Without it the tile is read-only. */
  onPressMetric?(metricKey: MetricKey): void;
}

type MetricTileProps = TileProps & { metricKey: MetricKey };

/** Gives a tile its spoken label, such as "Body fat, 20.4%, High", and makes it pressable. */
export function TileTarget({
  metricKey,
  values,
  profile,
  onPressMetric,
  growthLevel,
  children,
}: PropsWithChildren<MetricTileProps>): ReactElement {
  const massUnit = useSetting('massUnit');
  const value = values[metricKey];
  const valueText = value === null ? 'no value' : formatMetric(metricKey, value, massUnit);
  const rangeText =
    metricKey === 'bmi' && growthLevel
      ? GROWTH_LEVEL_LABELS[growthLevel]
      : matchReferenceRange(metricKey, value, profile)?.range.label;
  const props = {
    testID: 'metric-tile',
    'aria-label': [METRICS[metricKey].label, valueText, rangeText].filter(Boolean).join(', '),
    style: styles.fill,
    children,
  };
  if (!onPressMetric) return <View accessible {...props} />;
  return (
    <Touchable
      feedback="scale"
      accessibilityHint="Opens the trend"
      onPress={() => onPressMetric(metricKey)}
      {...props}
    />
  );
}

export function MetricTile({
  missingValueText,
  ...props
}: MetricTileProps & { missingValueText: string }): ReactElement {
  const { metricKey, values, profile, growthLevel } = props;
  const massUnit = useSetting('massUnit');
  const isCompact = useIsCompact();
  const value = values[metricKey];
  const match = matchReferenceRange(metricKey, value, profile);
  const context =
    value === null
      ? missingValueText
      : getMetricContext(metricKey, values, profile?.ageYears ?? null, massUnit);

  return (
    <TileTarget {...props}>
      <Card style={[styles.tile, isCompact && styles.wideTile]}>
        <Text variant="captionMedium" color="foregroundSecondary" style={styles.wideText}>
          {METRICS[metricKey].label}
        </Text>
        <QuantityText
          quantity={getQuantity(metricKey, value, massUnit)}
          variant="numberMedium"
          color={value === null ? 'foregroundTertiary' : 'foreground'}
        />
        {match && (
          <Row gap={6} justify="space-between">
            <RangeLabel range={match.range} />
            <Column fills style={styles.gauge}>
              <RangeGauge match={match} />
            </Column>
          </Row>
        )}
        {metricKey === 'bmi' && growthLevel && <GrowthLabel level={growthLevel} />}
        {context !== null && (
          <Text variant="footnote" color="foregroundTertiary" style={styles.wideText}>
            {context}
          </Text>
        )}
      </Card>
    </TileTarget>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tile: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: 9 },
  /** With fewer than three columns, the text aligns with the weight tile's. */
  wideTile: { paddingHorizontal: 14 },
  /** Lets "Skeletal muscle" stay on one line on a 360 pt phone. */
  wideText: { marginRight: -9 },
  gauge: { maxWidth: '52%' },
});
