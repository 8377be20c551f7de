import { useScaledWidth } from '@/hooks/useIsCompact';

const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** Returns whether the system text size is too large for two texts to share a line. */
export function useHasLargeText(): boolean {
  return useScaledWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}
