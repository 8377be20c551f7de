import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePlatform } from '@/hooks/usePlatform';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { Touchable } from './Touchable';

const THUMB_SIZE = 25;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

export interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
}

export function Switch({ label, isOn, onChange, disabled }: SwitchProps): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  function toggleSwitch(): void {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={toggleSwitch}
    >
      <View style={[styles.track, isOn && styles.trackOn, disabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
