import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CARD_PADDING, SCREEN_MARGIN } from '@/theme/layout';

interface ChartWidth {
  width: number;
  measureWidth(event: LayoutChangeEvent): void;
}

/** Starts with the width of a card's content, so that the first frame already has a chart. */
export function useChartWidth(): ChartWidth {
  const [width, setWidth] = useState(useSafeAreaFrame().width - 2 * (SCREEN_MARGIN + CARD_PADDING));

  function measureWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is not displayed can report a width of zero.
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, measureWidth };
}
