import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { METRIC_KEYS, type MetricKey, METRICS } from '@/domain/metrics/metrics';
import { usePlatform } from '@/hooks/usePlatform';
import { RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

interface MetricPickerProps {
  value: MetricKey;
  onChange(metricKey: MetricKey): void;
}

/** A scrolling row of the 11 metrics that keeps the selected one in the middle. */
export function MetricPicker({ value, onChange }: MetricPickerProps): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const screenWidth = useSafeAreaFrame().width;
  const scrollViewRef = useRef<ScrollView>(null);
  const [centers, setCenters] = useState<Partial<Record<MetricKey, number>>>({});
  const scrollOffset = Math.max((centers[value] ?? 0) - screenWidth / 2, 0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset, value]);

  function storeCenter(metricKey: MetricKey, { x, width }: LayoutRectangle): void {
    setCenters((current) => ({ ...current, [metricKey]: x + width / 2 }));
  }

  function selectMetric(metricKey: MetricKey): void {
    haptics.playSelection();
    onChange(metricKey);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label="Item"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {METRIC_KEYS.map((metricKey) => {
        const isSelected = metricKey === value;
        return (
          <Touchable
            key={metricKey}
            role="radio"
            aria-checked={isSelected}
            onLayout={({ nativeEvent }) => storeCenter(metricKey, nativeEvent.layout)}
            onPress={() => selectMetric(metricKey)}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="labelStrong" color={isSelected ? 'onAccent' : 'foregroundSecondary'}>
                {METRICS[metricKey].label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -4 },
  content: { gap: 7, paddingHorizontal: SCREEN_MARGIN },
  chip: {
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
