import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { withOpacity } from '@/theme/colors';
import { type ColorToken, useTheme } from '@/theme/theme';

import { Column } from './Flex';
import { HighlightGradient } from './HighlightGradient';

const LEFT_FOOT = (
  <>
    <Path d="M206 168c-30-14-86 2-104 46-16 40 6 76 18 116 8 28 2 50 10 76 12 40 76 42 84-4 6-34-20-56-22-90-2-36 34-52 36-94 1-22-6-42-22-50z" />
    <Ellipse cx={200} cy={116} rx={25} ry={32} />
    <Circle cx={151} cy={124} r={17} />
    <Circle cx={117} cy={142} r={14.5} />
    <Circle cx={92} cy={166} r={12.5} />
    <Circle cx={76} cy={195} r={11} />
  </>
);

export function Logo({
  size,
  color = 'accent',
}: {
  size: number;
  color?: ColorToken;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="30 40 452 452" fill={colors[color]}>
        {LEFT_FOOT}
        <G transform="matrix(-1 0 0 1 512 0)">{LEFT_FOOT}</G>
      </Svg>
    </View>
  );
}

/** The logo on a rounded square in the accent color. */
export function AppIcon({ size }: { size: number }): ReactElement {
  const { accent } = useTheme().colors;
  const borderRadius = size * 0.27;
  const boxShadow = `0 6px 16px ${withOpacity(accent, 0.3)}`;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, boxShadow, backgroundColor: accent }}
    >
      <HighlightGradient borderRadius={borderRadius} />
      <Logo size={size * 0.66} color="onAccent" />
    </Column>
  );
}
