import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getYearDays } from '@/domain/time/calendarYear';
import { formatDay } from '@/domain/time/dateFormat';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

/** The row extends to the dialog's edges, where a clipped chip shows that it scrolls. */
const DIALOG_PADDING = 20;

interface YearPickerProps {
  years: number[];
  value: number;
  onChange(year: number): void;
}

/** A scrolling row of years that keeps the selected one in the middle. */
export function YearPicker({ years, value, onChange }: YearPickerProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedCenter = (contentWidth * (years.indexOf(value) + 0.5)) / years.length;
  const scrollOffset = Math.max(selectedCenter - viewportWidth / 2, 0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label="Year"
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {years.map((year) => (
        <Touchable
          key={year}
          role="radio"
          aria-checked={year === value}
          onPress={() => onChange(year)}
        >
          <View style={[styles.chip, year === value && styles.selectedChip]}>
            <Text variant="labelStrong" color={year === value ? 'onAccent' : 'foregroundSecondary'}>
              {formatDay(getYearDays(year).min, 'year')}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -DIALOG_PADDING },
  content: { gap: 8, paddingHorizontal: DIALOG_PADDING },
  chip: {
    marginVertical: 3,
    paddingHorizontal: 15,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
