import type { ReactElement } from 'react';

import { QuantityText } from '@/components/metrics/QuantityText';
import { RangeGauge, RangeLabel } from '@/components/metrics/RangeGauge';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { calculateBmi } from '@/domain/composition/bmi';
import { type BodyProfile, matchReferenceRange } from '@/domain/composition/referenceRanges';
import { getQuantity } from '@/domain/units/quantity';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

interface LiveBmiProps {
  /** Null while the typed weight is empty or invalid. */
  weightKg: number | null;
  profile: BodyProfile;
}

export function LiveBmi({ weightKg, profile }: LiveBmiProps): ReactElement {
  const styles = useStyles();
  const bmi = weightKg === null ? null : calculateBmi(weightKg, profile.heightCm);
  const match = matchReferenceRange('bmi', bmi, profile);
  return (
    <Column
      testID="live-bmi"
      accessible
      aria-live="polite"
      justify="space-between"
      style={styles.box}
    >
      <Row justify="space-between">
        <Text variant="overline" color="foregroundSecondary">
          BMI
        </Text>
        <Icon name="lock-closed" size={12} color="foregroundTertiary" />
      </Row>
      <QuantityText
        quantity={getQuantity('bmi', bmi, 'kg')}
        variant="numberMedium"
        color={bmi === null ? 'foregroundTertiary' : 'foreground'}
      />
      <Column justify="flex-end" gap={3} style={styles.range}>
        {match && <RangeGauge match={match} />}
        {match ? (
          <RangeLabel range={match.range} />
        ) : (
          <Text variant="footnote" color="foregroundTertiary">
            Calculated
          </Text>
        )}
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    minWidth: '33%',
    padding: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceInset,
  },
  range: { minHeight: 28 },
}));
