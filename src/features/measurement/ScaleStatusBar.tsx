import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { Reading } from '@/domain/readings/reading';
import { formatMetric } from '@/domain/units/quantity';
import { useServices } from '@/hooks/useServices';
import { SCREEN_MARGIN } from '@/theme/layout';

import { ReassignDialog } from './ReassignDialog';
import { useScaleNotice } from './useScaleNotice';

export function ScaleStatusBar(): ReactElement {
  const [readingToMove, setReadingToMove] = useState<Reading | null>(null);
  const notice = useScaleNotice(setReadingToMove);
  useReadingAnnouncement();

  return (
    <View style={styles.container}>
      <Notice {...notice} />
      {readingToMove && (
        <ReassignDialog reading={readingToMove} onClose={() => setReadingToMove(null)} />
      )}
    </View>
  );
}

function useReadingAnnouncement(): void {
  const { scale, settings } = useServices();
  useEffect(
    () =>
      scale.recorder.subscribe(({ lastResult }, previousState) => {
        if (lastResult?.type !== 'saved' || lastResult === previousState.lastResult) return;
        const weight = formatMetric(
          'weightKg',
          lastResult.reading.weightKg,
          settings.getState().massUnit,
        );
        AccessibilityInfo.announceForAccessibility(`New reading: ${weight}`);
      }),
    [scale, settings],
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 6 },
});
