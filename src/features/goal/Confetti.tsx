import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { type ColorToken, useTheme } from '@/theme/theme';

const BURST_DURATION_MS = 650;
const PARTICLE_COLORS: ColorToken[] = ['fat', 'protein', 'water', 'accent'];
const PARTICLES_PER_COLOR = 4;
const PARTICLE_COUNT = PARTICLE_COLORS.length * PARTICLES_PER_COLOR;
/** Multiples of this angle, in radians, spread evenly around a circle without a visible pattern. */
const GOLDEN_ANGLE = 2.39996;
const SPREAD = { x: 42, y: 38 };

/** Particles that burst from the centre of the parent and stay where they land. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PARTICLES_PER_COLOR }, () => PARTICLE_COLORS)
        .flat()
        .map((color, index) => (
          <Particle key={index} index={index} color={color} progress={progress} />
        ))}
    </View>
  );
}

interface ParticleProps {
  index: number;
  color: ColorToken;
  progress: SharedValue<number>;
}

function Particle({ index, color, progress }: ParticleProps): ReactElement {
  const backgroundColor = useTheme().colors[color];
  const angle = index * GOLDEN_ANGLE;
  const distance = 0.75 + (0.25 * index) / PARTICLE_COUNT;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: Math.cos(angle) * distance * SPREAD.x * progress.get() },
      { translateY: Math.sin(angle) * distance * SPREAD.y * progress.get() },
      { rotate: `${angle + Math.PI * progress.get()}rad` },
    ],
  }));
  const shape = index % 3 === 0 ? styles.circle : styles.rectangle;
  return <Animated.View style={[shape, { backgroundColor }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  circle: { position: 'absolute', width: 4, height: 4, borderRadius: 2 },
  rectangle: { position: 'absolute', width: 7, height: 3, borderRadius: 1.5 },
});
