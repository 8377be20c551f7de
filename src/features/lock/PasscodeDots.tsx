import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

const SHAKE_OFFSETS = [-12, 12, -8, 8, -3, 0];
const SHAKE_STEP_MS = 55;

interface PasscodeDotsProps {
  digitCount: number;
  enteredCount: number;
  /** Each increase shakes the dots, unless Reduce Motion is on. */
  rejectionCount: number;
}

export function PasscodeDots({
  digitCount,
  enteredCount,
  rejectionCount,
}: PasscodeDotsProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;
    const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [offset, rejectionCount]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${enteredCount} of ${digitCount} digits entered`}
      style={[styles.row, position]}
    >
      {Array.from({ length: digitCount }, (_, index) => (
        <View key={index} style={[styles.dot, index < enteredCount && styles.filledDot]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: 18 },
  dot: {
    width: 15,
    height: 15,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.foregroundTertiary,
  },
  filledDot: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
