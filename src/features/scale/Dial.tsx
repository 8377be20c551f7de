import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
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

const CHECKMARK_PATH = 'M-27 3L-11 19L27 -24';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DialProps extends PropsWithChildren {
  size: number;
  /** The fraction of ticks that have the accent color. */
  progress?: number;
  /** Animates each change of `progress` on the UI thread, starting at 0. */
  durationMs?: number;
  /** Draws a checkmark in place of the children. */
  hasCheckmark?: boolean;
}

export function Dial({
  size,
  progress = 0,
  durationMs = 0,
  hasCheckmark = false,
  children,
}: DialProps): ReactElement {
  const { colors } = useTheme();
  const animatedProgress = useSharedValue(durationMs > 0 ? 0 : progress);
  const activeTickCount = useDerivedValue(() => Math.round(animatedProgress.get() * TICK_COUNT));
  // The leading move command keeps the path valid when no tick is active.
  const activeTickProps = useAnimatedProps(() => ({
    d: `M0 0${TICK_PATHS.slice(0, activeTickCount.get()).join('')}`,
  }));

  useEffect(() => {
    animatedProgress.set(
      withTiming(progress, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedProgress, durationMs, progress]);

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
          strokeLinejoin="round"
          fill="none"
        >
          <Path d={TICK_PATHS.join('')} stroke={colors.progressTrack} />
          <AnimatedPath animatedProps={activeTickProps} stroke={colors.accent} />
          {hasCheckmark && <Path d={CHECKMARK_PATH} stroke={colors.accent} strokeWidth={5} />}
        </Svg>
      </View>
      {!hasCheckmark && children}
    </Column>
  );
}
