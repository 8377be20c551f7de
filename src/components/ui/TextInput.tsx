import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInputHandle>;
}

/** A themed input without a box or label. Forms use `TextField`. */
export function TextInput({ variant = 'body', style, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // `lineHeight` is left out, because it shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <NativeTextInput
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.foregroundTertiary}
      cursorColor={colors.accent}
      style={[styles.input, { fontFamily, fontSize, color: colors.foreground }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0 },
});
