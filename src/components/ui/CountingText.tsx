import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/theme/theme';
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

import { Text } from './Text';

const TIMING = { duration: 450, easing: Easing.out(Easing.cubic) };

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface CountingTextProps {
  text: string;
  /** The texts that are shown in turn before `text`, once, when the component mounts. */
  steps: string[];
  variant: TextVariant;
}

/** Counts on the UI thread, which can set the text of an input but not that of a `Text`. */
export function CountingText({ text, steps, variant }: CountingTextProps): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, fontSize, marginVertical } = TEXT_VARIANTS[variant];
  const progress = useSharedValue(0);
  useLayoutEffect(() => progress.set(withTiming(1, TIMING)), [progress]);

  const inputProps = useAnimatedProps(() => {
    const step = steps[Math.floor(progress.get() * steps.length)] ?? '';
    return { text: step, defaultValue: step };
  });
  const textStyle = useAnimatedStyle(() => ({ opacity: progress.get() < 1 ? 0 : 1 }));

  return (
    <View>
      <Animated.View style={textStyle}>
        <Text variant={variant}>{text}</Text>
      </Animated.View>
      <View aria-hidden style={[styles.overlay, { marginVertical }]}>
        <AnimatedTextInput
          readOnly
          tabIndex={-1}
          animatedProps={inputProps}
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          style={[styles.input, { fontFamily, fontSize, color: colors.foreground }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A step can be wider than the final text.
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: '160%',
    pointerEvents: 'none',
  },
  input: { flex: 1, padding: 0 },
});
