import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { FadeInView } from '@/components/ui/FadeInView';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { useServices } from '@/hooks/useServices';
import { SAVED_PHASE_DURATION_MS } from '@/services/scale/frameRecorder';
import type { WeighIn } from '@/services/scale/weighInTracker';
import { SCREEN_MARGIN } from '@/theme/layout';

import { WeighInCard } from './WeighInCard';

/** Covers the last reading during a weigh-in. Only this subtree renders on each frame. */
export function WeighInOverlay(): ReactElement | null {
  const weighIn = useStore(useServices().scale.recorder, (state) => state.weighIn);
  return weighIn && <FadingOverlay weighIn={weighIn} />;
}

function FadingOverlay({ weighIn }: { weighIn: WeighIn }): ReactElement {
  const isSaved = weighIn.phase === 'saved';
  const fadeOut = useAnimatedStyle(() => ({
    opacity: isSaved ? withTiming(0, { duration: SAVED_PHASE_DURATION_MS }) : 1,
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeOut]}>
      <FadeInView style={styles.content}>
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <ScreenBackground />
        </View>
        <WeighInCard weighIn={weighIn} />
      </FadeInView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.88 },
  content: { flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
