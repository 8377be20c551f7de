import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

const DIGIT_ROWS = ['123', '456', '789'];
const MIN_REGULAR_HEIGHT = 800;
const REGULAR_LAYOUT = { keySize: 78, rowGap: 16, columnGap: 24 };
const SHORT_LAYOUT = { keySize: 64, rowGap: 10, columnGap: 22 };

interface KeypadProps {
  disabled: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({ disabled, onDigit, onDelete }: KeypadProps): ReactElement {
  const styles = useStyles();
  const isShort = useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
  const { keySize, rowGap, columnGap } = isShort ? SHORT_LAYOUT : REGULAR_LAYOUT;
  const keyStyle = [styles.key, { width: keySize, height: keySize }];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={disabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <Text variant="numberMedium" style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column align="flex-end" gap={rowGap} style={disabled && styles.disabled}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap={columnGap}>
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap={columnGap}>
        {renderDigitKey('0')}
        <Touchable
          aria-label="Delete digit"
          disabled={disabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon name="backspace-outline" color="foreground" size={27} />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  key: { alignItems: 'center', borderRadius: RADIUS.pill },
  digitKey: {
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  digit: { fontSize: 33, lineHeight: 43, paddingTop: 2 },
  disabled: { opacity: 0.4 },
}));
