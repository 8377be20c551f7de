import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Line } from 'react-native-svg';

import { GLOW_OPACITY, withOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

const GLOW_HEIGHT_RATIO = 0.62;
const DOT_SPACING = 18;
const DOT_DIAMETER = 2.4;
const MAX_DOT_OPACITY = 0.22;

/** The accent glow and halftone that rise from the bottom of every screen. */
export function ScreenBackground(): ReactElement {
  const { colors, scheme } = useTheme();
  const frame = useSafeAreaFrame();
  const height = frame.height * GLOW_HEIGHT_RATIO;
  const rowOffsets = Array.from(
    { length: Math.floor(height / DOT_SPACING) },
    (_, index) => (index + 1) * DOT_SPACING,
  );

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.container, { backgroundColor: colors.background }]}
    >
      <LinearGradient
        colors={[withOpacity(colors.accent, 0), withOpacity(colors.accent, GLOW_OPACITY[scheme])]}
      >
        <Svg width={frame.width} height={height}>
          {rowOffsets.map((y) => (
            // Zero-length dashes with round caps draw a row of dots as one element.
            <Line
              key={y}
              x1={DOT_SPACING / 2}
              x2={frame.width}
              y1={y}
              y2={y}
              stroke={colors.accent}
              strokeOpacity={(MAX_DOT_OPACITY * y) / height}
              strokeWidth={DOT_DIAMETER}
              strokeLinecap="round"
              strokeDasharray={[0.01, DOT_SPACING]}
            />
          ))}
        </Svg>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', pointerEvents: 'none' },
});
