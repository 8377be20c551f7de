import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';
import { withOpacity } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import { type ColorToken, createStylesHook, useTheme } from '@/theme/theme';

import { HighlightGradient } from './HighlightGradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  filled: 'onAccent',
  tinted: 'accent',
  destructive: 'danger',
  plain: 'foregroundSecondary',
} satisfies Record<string, ColorToken>;

interface ButtonProps extends Pick<TouchableProps, 'style' | 'aria-label' | 'disabled'> {
  label: string;
  onPress(): void;
  /** A screen has at most one `filled` button. */
  variant?: keyof typeof CONTENT_COLORS;
  /** Left out on a compact screen, where the label needs the width. */
  icon?: IconName;
  isBusy?: boolean;
  isSmall?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  isSmall = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      feedback="scale"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isSmall && styles.small,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {variant === 'filled' && <HighlightGradient borderRadius={RADIUS.card} />}
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && !isCompact && icon && <Icon name={icon} color={color} size={19} />}
      <Text
        variant={isSmall || variant === 'plain' ? 'headline' : 'button'}
        color={color}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, getTint }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  filled: {
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${withOpacity(colors.accent, 0.28)}`,
  },
  tinted: { ...getTint('accent'), borderWidth: 1 },
  destructive: { ...getTint('danger'), borderWidth: 1 },
  plain: { minHeight: 44 },
  small: { minHeight: 44 },
  disabled: { opacity: 0.45 },
}));
