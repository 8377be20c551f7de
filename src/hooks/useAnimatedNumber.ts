import { useEffect, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DURATION_MS = 450;

/** Returns a number that counts from the previous `target` to the new one. */
export function useAnimatedNumber(target: number): number {
  const isMotionReduced = useReducedMotion();
  const animatedValue = useSharedValue(target);
  const [value, setValue] = useState(target);

  useEffect(() => {
    animatedValue.set(
      withTiming(target, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedValue, target]);
  useAnimatedReaction(
    () => animatedValue.get(),
    (currentValue) => scheduleOnRN(setValue, currentValue),
  );

  return isMotionReduced ? target : value;
}
