import type { PropsWithChildren, ReactElement } from 'react';

import { MAX_HEADER_FONT_SCALE } from './chartStyle';
import { Text } from '../ui/Text';

/** Always one line: a second line would move the chart during a drag. */
export function ReadoutCaption({ children }: PropsWithChildren): ReactElement {
  return (
    <Text
      variant="caption"
      color="foregroundSecondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {children}
    </Text>
  );
}
