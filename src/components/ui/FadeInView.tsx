import { type ReactElement, useLayoutEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 50;
const DURATION_MS = 240;
const SLIDE_DISTANCE = 10;

interface FadeInViewProps extends ViewProps {
  /** The position in a sequence of views that enter one after another. */
  index?: number;
  /** A new value plays the animation again without remounting the children. */
  animationKey?: string | number;
}

/** Fades and slides its children in, unless Reduce Motion is on. */
export function FadeInView({
  index = 0,
  animationKey,
  style,
  ...props
}: FadeInViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);

  useLayoutEffect(() => {
    if (isMotionReduced) return;
    progress.set(0);
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })));
  }, [animationKey, index, isMotionReduced, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
