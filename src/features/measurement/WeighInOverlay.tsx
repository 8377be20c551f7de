import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FadeInView } from '@/components/ui/FadeInView';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { SAVED_PHASE_DURATION_MS } from '@/services/scale/frameRecorder';
import type { WeighIn } from '@/services/scale/weighInTracker';
import { SCREEN_MARGIN } from '@/theme/layout';

import { useWeighInPhase } from './useRecorder';
import { WeighInCard } from './WeighInCard';

/** Covers the last reading during a weigh-in. */
export function WeighInOverlay(): ReactElement | null {
  const phase = useWeighInPhase();
  return phase && <FadingOverlay phase={phase} />;
}

function FadingOverlay({ phase }: Pick<WeighIn, 'phase'>): ReactElement {
  const isSaved = phase === 'saved';
  const fadeOut = useAnimatedStyle(() => ({
    opacity: isSaved ? withTiming(0, { duration: SAVED_PHASE_DURATION_MS }) : 1,
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeOut]}>
      <FadeInView style={styles.content}>
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <ScreenBackground />
        </View>
        <WeighInCard phase={phase} />
      </FadeInView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.88 },
  content: { flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
