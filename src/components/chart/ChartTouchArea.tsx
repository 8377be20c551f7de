import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { EpochDay } from '@/domain/time/localTime';
import type { ChartLayout, PlotPoint } from '@/domain/trend/chartLayout';
import { describeDay, describeTrend } from '@/domain/trend/chartText';
import type { Trend } from '@/domain/trend/trend';
import { useSetting } from '@/hooks/useServices';

import type { ChartSelection } from './useChartSelection';

const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 10;
const LONG_PRESS_MS = 200;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartTouchAreaProps {
  trend: Trend;
  layout: ChartLayout;
  selection: ChartSelection;
}

/** Covers the plot and selects a day by tap, drag or a screen reader's swipe up and down. */
export function ChartTouchArea({ trend, layout, selection }: ChartTouchAreaProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const [spoken, setSpoken] = useState<{ trend: Trend; day: EpochDay | null }>({
    trend,
    day: null,
  });
  // A new `trend` clears the selection.
  const spokenDay = spoken.trend === trend ? spoken.day : null;
  const points = layout.series.flatMap((series) => series.points);

  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
    const days = [...new Set(points.map(({ day }) => day))].sort((a, b) => a - b);
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const index = spokenDay === null ? days.length - 1 : days.indexOf(spokenDay) + step;
    const day = days[index] ?? spokenDay;
    setSpoken({ trend, day });
    selection.selectDay(day);
  }

  return (
    <GestureDetector gesture={createSelectionGesture(points, selection)} touchAction="pan-y">
      <View
        testID="trend-summary"
        accessible
        accessibilityRole="adjustable"
        aria-label={describeTrend(trend, massUnit)}
        aria-valuetext={spokenDay === null ? undefined : describeDay(trend, spokenDay, massUnit)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentDay}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

/** The handlers run on the UI thread. A vertical movement fails them all and scrolls the screen. */
function createSelectionGesture(
  points: PlotPoint[],
  { cursorDay, selectDay }: ChartSelection,
): ComposedGesture {
  const selectNearestDay = ({ x }: { x: number }): void => {
    'worklet';
    selectDay(findNearestDay(points, x));
  };
  const toggleNearestDay = ({ x }: { x: number }): void => {
    'worklet';
    const day = findNearestDay(points, x);
    selectDay(day === cursorDay.get() ? null : day);
  };

  // A pan that waits for a long press fails on early movement, so a direct drag needs its own pan.
  const pans = [
    Gesture.Pan()
      .withTestId('chart-drag')
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD]),
    Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS),
  ].map((pan) => pan.onStart(selectNearestDay).onUpdate(selectNearestDay));
  const tap = Gesture.Tap().maxDistance(DRAG_THRESHOLD).onStart(toggleNearestDay);
  return Gesture.Race(...pans, tap);
}

function findNearestDay(points: PlotPoint[], x: number): EpochDay {
  'worklet';
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  ).day;
}
