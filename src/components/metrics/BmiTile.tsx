import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { matchReferenceRange } from '@/domain/composition/referenceRanges';
import { getQuantity } from '@/domain/units/quantity';

import { type TileProps, TileTarget } from './MetricTile';
import { QuantityText } from './QuantityText';
import { GrowthLabel, RangeGauge, RangeLabel } from './RangeGauge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';

/** The tall BMI tile beside the weight. */
export function BmiTile(props: TileProps): ReactElement {
  const { values, profile, growthLevel } = props;
  const match = matchReferenceRange('bmi', values.bmi, profile);
  return (
    <TileTarget metricKey="bmi" {...props}>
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
        {growthLevel && <GrowthLabel level={growthLevel} />}
        {!match && !growthLevel && (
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
