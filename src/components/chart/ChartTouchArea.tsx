import { type ReactElement, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { EpochDay } from '@/domain/time/localTime';
import { findNearestValue } from '@/domain/trend/axis';
import type { ChartLayout } from '@/domain/trend/chartLayout';

const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 10;
const LONG_PRESS_MS = 200;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type SelectDay = (day: EpochDay | null) => void;

interface ChartTouchAreaProps {
  layout: ChartLayout;
  /** The whole chart, and the selected day, as text for screen readers. */
  summary: string;
  selectionText: string | undefined;
  selectedDay: EpochDay | null;
  onSelectDay: SelectDay;
  onTapDay(day: EpochDay): void;
}

/** Covers the plot and selects a day by tap, drag or a screen reader's swipe up and down. */
export function ChartTouchArea(props: ChartTouchAreaProps): ReactElement {
  const { layout, summary, selectionText, selectedDay, onSelectDay, onTapDay } = props;
  const { dayAxis, plottedDays } = layout;
  const [width, setWidth] = useState(1);
  const gesture = useMemo(() => {
    const findDay = (x: number): EpochDay => findNearestValue(dayAxis, plottedDays, x / width);
    return createSelectionGesture(findDay, onSelectDay, onTapDay);
  }, [dayAxis, onSelectDay, onTapDay, plottedDays, width]);

  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const index =
      selectedDay === null ? plottedDays.length - 1 : plottedDays.indexOf(selectedDay) + step;
    onSelectDay(plottedDays[index] ?? selectedDay);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="trend-summary"
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={selectionText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentDay}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

/** A vertical movement fails every gesture here, which leaves it to the scroll view. */
function createSelectionGesture(
  findDay: (x: number) => EpochDay,
  onSelectDay: SelectDay,
  onTapDay: (day: EpochDay) => void,
): ComposedGesture {
  // A pan that waits for a long press fails on early movement, so a direct drag needs its own pan.
  const pans = [
    Gesture.Pan()
      .withTestId('chart-drag')
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD]),
    Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS),
  ].map((pan) =>
    pan
      .runOnJS(true)
      .onStart(({ x }) => onSelectDay(findDay(x)))
      .onUpdate(({ x }) => onSelectDay(findDay(x)))
      .onEnd(() => onSelectDay(null)),
  );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onTapDay(findDay(x)));
  return Gesture.Race(...pans, tap);
}
