import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatQuantity, type Quantity } from '@/domain/units/quantity';
import type { ColorToken } from '@/theme/theme';
import { getMaxFontScale, type TextVariant } from '@/theme/typography';

import { CountingText } from '../ui/CountingText';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

const UNIT_VARIANTS = {
  numberHero: 'bodyMedium',
  numberXLarge: 'bodyMedium',
  numberLarge: 'bodyMedium',
  numberMedium: 'captionMedium',
  numberSmall: 'captionMedium',
  numberXSmall: 'footnote',
} satisfies Partial<Record<TextVariant, TextVariant>>;

/** Above this text scale, a unit outgrows its number and three quantities overflow a row. */
const MAX_FONT_SCALE = 1.5;

export interface QuantityTextProps {
  quantity: Quantity;
  variant: keyof typeof UNIT_VARIANTS;
  color?: ColorToken;
  hidesUnit?: boolean;
  /** Reserves this width even without a unit, so that the numbers of a table align. */
  unitWidth?: number;
  /** The quantities that the number counts through when it mounts. */
  countingSteps?: Quantity[];
}

/** A number in the numeric typeface, followed by its smaller unit. */
export function QuantityText({
  quantity,
  variant,
  color,
  hidesUnit = false,
  unitWidth = 0,
  countingSteps = [],
}: QuantityTextProps): ReactElement {
  const unitScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const maxNumberScale = Math.min(getMaxFontScale(variant), MAX_FONT_SCALE);
  return (
    <Row align="baseline" gap={3 * unitScale} aria-label={formatQuantity(quantity)}>
      {quantity.map(({ amount, unit }, index) => (
        <Fragment key={unit}>
          {countingSteps.length > 0 ? (
            <CountingText
              text={amount}
              steps={countingSteps.map((step) => step[index]?.amount ?? amount)}
              variant={variant}
            />
          ) : (
            <Text
              variant={variant}
              color={color}
              maxFontSizeMultiplier={maxNumberScale}
              style={styles.text}
            >
              {amount}
            </Text>
          )}
          {!hidesUnit && (unit !== '' || unitWidth > 0) && (
            <Text
              variant={UNIT_VARIANTS[variant]}
              color="foregroundTertiary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[
                styles.text,
                index === quantity.length - 1 && { minWidth: unitWidth * unitScale },
              ]}
            >
              {unit}
            </Text>
          )}
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 0 } });
