import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { EpochDay } from '@/domain/time/localTime';
import type { PlotSeries } from '@/domain/trend/chartLayout';
import { withOpacity } from '@/theme/colors';
import { createStylesHook, useTheme } from '@/theme/theme';

import { useSeriesStyles } from './chartStyle';

const DOT_SIZE = 14;

interface CursorProps<Series> {
  series: Series;
  cursorDay: SharedValue<EpochDay | null>;
}

/** A vertical line through the selected day, with a dot on each of its points. It moves on the UI thread. */
export function ChartCursor({ series, cursorDay }: CursorProps<PlotSeries[]>): ReactElement {
  const styles = useStyles();
  const points = series.flatMap((oneSeries) => oneSeries.points);
  const position = useAnimatedStyle(() => {
    const selectedDay = cursorDay.get();
    const point = points.find(({ day }) => day === selectedDay);
    return { opacity: point ? 1 : 0, transform: [{ translateX: point?.x ?? 0 }] };
  });
  return (
    <View style={styles.layer}>
      <Animated.View style={[styles.line, position]} />
      {series.map((oneSeries) => (
        <CursorDot key={oneSeries.id} series={oneSeries} cursorDay={cursorDay} />
      ))}
    </View>
  );
}

function CursorDot({ series: { id, points }, cursorDay }: CursorProps<PlotSeries>): ReactElement {
  const styles = useStyles();
  const { color, shape } = useSeriesStyles()[id];
  const backgroundColor = useTheme().colors[color];
  const boxShadow = `0 0 0 4px ${withOpacity(backgroundColor, 0.25)}`;
  const position = useAnimatedStyle(() => {
    const selectedDay = cursorDay.get();
    const point = points.find(({ day }) => day === selectedDay);
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });
  return (
    <Animated.View style={[styles.dot, styles[shape], { backgroundColor, boxShadow }, position]} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { flex: 1, width: 1, marginLeft: -0.5, backgroundColor: colors.foregroundTertiary },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  circle: { borderRadius: DOT_SIZE / 2 },
  square: { borderRadius: 3 },
}));
