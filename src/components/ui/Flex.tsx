import type { ReactElement } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fills?: boolean;
}

export function Column({ gap, align, justify, fills, style, ...props }: FlexProps): ReactElement {
  const layout = { gap, alignItems: align, justifyContent: justify, flex: fills ? 1 : undefined };
  return <View style={[layout, style]} {...props} />;
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: FlexProps & { wraps?: boolean }): ReactElement {
  const layout = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' } as const;
  return <Column align={align} style={[layout, style]} {...props} />;
}
