import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;

/** Returns the screen width divided by the system text scale: 195 on a 390 pt phone at 200%. */
export function useScaledWidth(): number {
  return useSafeAreaFrame().width / Math.max(useWindowDimensions().fontScale, 1);
}

/** Returns whether the phone is narrow, or its text large, so that rows need fewer columns. */
export function useIsCompact(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
