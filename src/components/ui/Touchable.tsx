import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/layout';

export interface TouchableProps extends PressableProps {
  /** `scale` suits buttons and cards; `fade` suits rows and text. */
  feedback?: 'scale' | 'fade';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch size and visible press feedback. */
export function Touchable({ feedback = 'fade', style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback]]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  fade: { opacity: 0.55 },
  scale: { opacity: 0.9, transform: [{ scale: 0.97 }] },
});
