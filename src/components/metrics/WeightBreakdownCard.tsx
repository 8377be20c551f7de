import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeightBreakdown, type WeightPart } from '@/domain/composition/weightParts';
import type { MetricValues } from '@/domain/metrics/metrics';
import { formatMetric, getMassQuantity } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import { type ColorToken, useTheme } from '@/theme/theme';

import { QuantityText } from './QuantityText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { HighlightGradient } from '../ui/HighlightGradient';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const SEGMENT_RADIUS = 6;

const PARTS: Record<WeightPart['name'], { label: string; color: ColorToken }> = {
  water: { label: 'Water', color: 'water' },
  fat: { label: 'Fat', color: 'fat' },
  protein: { label: 'Protein', color: 'protein' },
  bone: { label: 'Bone', color: 'bone' },
  other: { label: 'The rest', color: 'fieldBorder' },
};

interface WeightBreakdownCardProps {
  values: MetricValues;
  isLeading?: boolean;
}

export function WeightBreakdownCard({
  values,
  isLeading,
}: WeightBreakdownCardProps): ReactElement | null {
  const massUnit = useSetting('massUnit');
  const { colors } = useTheme();
  const hasTwoColumns = useIsCompact();
  const breakdown = getWeightBreakdown(values);
  if (!breakdown) return null;
  const weight = formatMetric('weightKg', values.weightKg, massUnit);

  return (
    <Card isLeading={isLeading} gap={10} style={styles.card}>
      <Text role="heading" variant="overline" color="foregroundSecondary">
        {breakdown.exceedsWeight ? 'Body composition' : `What ${weight} is made of`}
      </Text>
      <Row gap={3} aria-hidden>
        {breakdown.parts.map(({ name, massKg }) => (
          <View
            key={name}
            style={[styles.segment, { flex: massKg, backgroundColor: colors[PARTS[name].color] }]}
          >
            {name !== 'other' && <HighlightGradient borderRadius={SEGMENT_RADIUS} />}
          </View>
        ))}
      </Row>
      <Row justify="space-between" gap={6} wraps>
        {breakdown.parts.map(({ name, massKg }) => (
          <Column key={name} accessible style={hasTwoColumns && styles.legendColumn}>
            <Row gap={4}>
              <Icon name="ellipse" size={9} color={PARTS[name].color} />
              <Text variant="caption" color="foregroundSecondary">
                {PARTS[name].label}
              </Text>
            </Row>
            <QuantityText quantity={getMassQuantity(massKg, massUnit)} variant="numberXSmall" />
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="foregroundTertiary">
        {breakdown.exceedsWeight
          ? `These add up to more than ${weight}, so take them as rough.`
          : 'A rough estimate. It can’t show which part a change in weight came from.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 13 },
  legendColumn: { width: '48%' },
  segment: { height: 22, minWidth: 4, borderRadius: SEGMENT_RADIUS },
});
