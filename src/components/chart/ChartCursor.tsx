import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EpochDay } from '@/domain/time/localTime';
import { getAxisPosition } from '@/domain/trend/axis';
import type { ChartLayout } from '@/domain/trend/chartLayout';
import { withOpacity } from '@/theme/colors';
import { createStylesHook, useTheme } from '@/theme/theme';

import { toPercentage, useSeriesStyles } from './chartStyle';

const MARKER_SIZE = 14;

interface ChartCursorProps {
  layout: ChartLayout;
  day: EpochDay;
}

/** A vertical line through `day`, with a marker on each of its points. */
export function ChartCursor({ layout, day }: ChartCursorProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const seriesStyles = useSeriesStyles();
  return (
    <View style={[styles.cursor, { left: toPercentage(getAxisPosition(layout.dayAxis, day)) }]}>
      <View style={styles.line} />
      {layout.series.map(({ id, points }) => {
        const point = points.find((candidate) => candidate.day === day);
        if (!point) return null;
        const { color, shape } = seriesStyles[id];
        const appearance = {
          bottom: toPercentage(point.y),
          backgroundColor: colors[color],
          boxShadow: `0 0 0 4px ${withOpacity(colors[color], 0.25)}`,
        };
        return <View key={id} style={[styles.marker, styles[shape], appearance]} />;
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    alignItems: 'center',
  },
  line: { flex: 1, width: 1, backgroundColor: colors.foregroundTertiary },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginBottom: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  circle: { borderRadius: MARKER_SIZE / 2 },
  square: { borderRadius: 3 },
}));
