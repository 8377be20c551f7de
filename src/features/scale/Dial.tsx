import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Column } from '@/components/ui/Flex';
import { useTheme } from '@/theme/theme';

const TICK_COUNT = 61;
const MAJOR_TICK_INTERVAL = 10;
const SWEEP_RADIANS = 1.5 * Math.PI;
const OUTER_RADIUS = 98;
const INNER_RADII = { major: 84, minor: 90 };
/** The arc is open at the bottom, so the dial needs less height than width. */
const HEIGHT_RATIO = 0.87;

const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = SWEEP_RADIANS * (index / (TICK_COUNT - 1) - 0.5);
  const getPoint = (radius: number): string =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  const innerRadius = INNER_RADII[index % MAJOR_TICK_INTERVAL === 0 ? 'major' : 'minor'];
  return `M${getPoint(innerRadius)}L${getPoint(OUTER_RADIUS)}`;
});

interface DialProps extends PropsWithChildren {
  size: number;
  /** The fraction of ticks that have the accent color. */
  progress?: number;
}

export function Dial({ size, progress = 0, children }: DialProps): ReactElement {
  const { colors } = useTheme();
  const activeTickCount = Math.round(progress * TICK_COUNT);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, marginBottom: size * (HEIGHT_RATIO - 1) }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width={size}
          height={size}
          viewBox="-100 -100 200 200"
          strokeWidth={2.2}
          strokeLinecap="round"
        >
          <Path d={TICK_PATHS.join('')} stroke={colors.progressTrack} />
          {activeTickCount > 0 && (
            <Path d={TICK_PATHS.slice(0, activeTickCount).join('')} stroke={colors.accent} />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}
