import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { matchReferenceRange } from '@/domain/composition/referenceRanges';
import { GROWTH_LEVEL_LABELS, type GrowthLevel } from '@/domain/growth/bmiForAge';
import { getQuantity } from '@/domain/units/quantity';

import { type TileProps, TileTarget } from './MetricTile';
import { QuantityText } from './QuantityText';
import { RangeGauge, RangeLabel } from './RangeGauge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';

/** The tall BMI tile beside the weight. `growthLevel` replaces the adult range for a child. */
export function BmiTile({
  growthLevel,
  ...props
}: TileProps & { growthLevel?: GrowthLevel }): ReactElement {
  const { values, profile } = props;
  const match = matchReferenceRange('bmi', values.bmi, profile);
  const growthLabel = growthLevel && GROWTH_LEVEL_LABELS[growthLevel];
  return (
    <TileTarget metricKey="bmi" rangeLabel={growthLabel} {...props}>
      <Card isLeading style={styles.tile}>
        <Text variant="overline" color="foregroundSecondary">
          BMI
        </Text>
        <QuantityText quantity={getQuantity('bmi', values.bmi, 'kg')} variant="numberLarge" />
        {match && (
          <Column gap={5}>
            <RangeGauge match={match} />
            <RangeLabel range={match.range} />
          </Column>
        )}
        {growthLabel && (
          <Text
            variant="footnoteStrong"
            color={growthLevel === 'usual' ? 'success' : 'foregroundSecondary'}
          >
            {growthLabel}
          </Text>
        )}
        {!match && !growthLabel && (
          <Text variant="footnote" color="foregroundTertiary">
            Weight for height
          </Text>
        )}
      </Card>
    </TileTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingVertical: 11,
  },
});
