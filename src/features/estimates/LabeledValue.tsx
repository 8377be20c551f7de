import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Quantity } from '@/domain/units/quantity';

interface LabeledValueProps {
  label: string;
  value: Quantity | string;
}

export function LabeledValue({ label, value }: LabeledValueProps): ReactElement {
  return (
    <Column accessible style={styles.cell}>
      <Text variant="captionMedium" color="foregroundSecondary">
        {label}
      </Text>
      <Column justify="center" style={styles.value}>
        {typeof value === 'string' ? (
          <Text variant="headline">{value}</Text>
        ) : (
          <QuantityText quantity={value} variant="numberSmall" />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  value: { minHeight: 28 },
});
