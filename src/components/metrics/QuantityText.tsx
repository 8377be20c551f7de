import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatQuantity, type Quantity } from '@/domain/quantity';
import type { ColorToken } from '@/theme/theme';
import type { TextVariant } from '@/theme/typography';

import { Row } from '../Flex';
import { Text } from '../Text';

const UNIT_VARIANTS = {
  numberHero: 'bodyMedium',
  numberXLarge: 'bodyMedium',
  numberLarge: 'bodyMedium',
  numberMedium: 'captionMedium',
  numberSmall: 'captionMedium',
  numberXSmall: 'footnote',
} satisfies Partial<Record<TextVariant, TextVariant>>;

export interface QuantityTextProps {
  quantity: Quantity;
  variant: keyof typeof UNIT_VARIANTS;
  color?: ColorToken;
  hidesUnit?: boolean;
}

/** A number in the numeric typeface, followed by its smaller unit. */
export function QuantityText({
  quantity,
  variant,
  color,
  hidesUnit = false,
}: QuantityTextProps): ReactElement {
  return (
    <Row align="baseline" gap={3} accessible aria-label={formatQuantity(quantity)}>
      {quantity.map(({ amount, unit }) => (
        <Fragment key={unit}>
          <Text variant={variant} color={color} style={styles.text}>
            {amount}
          </Text>
          {unit !== '' && !hidesUnit && (
            <Text variant={UNIT_VARIANTS[variant]} color="foregroundTertiary" style={styles.text}>
              {unit}
            </Text>
          )}
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 0 } });
