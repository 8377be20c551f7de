import { useEffect, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DEFAULT_DURATION_MS = 450;

interface AnimationOptions {
  initialValue?: number;
  durationMs?: number;
}

/** Returns a number that counts from the previous `target` to the new one. */
export function useAnimatedNumber(
  target: number,
  { initialValue = target, durationMs = DEFAULT_DURATION_MS }: AnimationOptions = {},
): number {
  const isMotionReduced = useReducedMotion();
  const animatedValue = useSharedValue(initialValue);
  const [value, setValue] = useState(initialValue);

  useEffect(() => {
    animatedValue.set(
      withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedValue, durationMs, target]);
  useAnimatedReaction(
    () => animatedValue.get(),
    (currentValue) => scheduleOnRN(setValue, currentValue),
  );

  return isMotionReduced ? target : value;
}
