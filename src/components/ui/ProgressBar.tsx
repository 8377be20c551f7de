import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme';

const BAR_HEIGHT = 6;

/** A decorative bar. The text beside it states the progress. */
export function ProgressBar({ percent }: { percent: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Bar
      aria-hidden
      progress={percent / 100}
      animated={!useReducedMotion()}
      useNativeDriver
      width={null}
      height={BAR_HEIGHT}
      borderWidth={0}
      borderRadius={BAR_HEIGHT / 2}
      color={colors.accent}
      unfilledColor={colors.progressTrack}
    />
  );
}
