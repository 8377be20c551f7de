import { type ReactElement, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '@/theme/layout';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: 100,
};

export interface TouchableProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  /** `scale` suits buttons and cards; `fade` suits rows and text. */
  feedback?: 'scale' | 'fade';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch size and animated press feedback. */
export function Touchable({ feedback = 'fade', style, ...props }: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[styles.target, style, PRESS_TRANSITION, isPressed && styles[feedback]]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  fade: { opacity: 0.55 },
  scale: { opacity: 0.9, transform: [{ scale: 0.97 }] },
});
