import { DashPathEffect, Line, vec } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, type PointsArray } from 'victory-native';

import { getAxisPosition } from '@/domain/trend/axis';
import type { ChartLayout } from '@/domain/trend/chartLayout';
import type { SeriesId } from '@/domain/trend/trend';
import { useTheme } from '@/theme/theme';

import { PLOT_INSET, useSeriesStyles } from './chartStyle';
import { DailySeriesLayer, SeriesLayer } from './SeriesLayer';

type YKey = SeriesId | `${SeriesId}Smoothed`;
type ChartRow = { x: number } & Partial<Record<YKey, number>>;

/** victory-native rounds any other y domain outwards, which would misalign the labels and cursor. */
const UNIT_DOMAIN: Record<'x' | 'y', [number, number]> = { x: [0, 1], y: [0, 1] };

/** The grid, goal line and series. It is memoised, so a drag over the chart does not redraw it. */
export const ChartCanvas = memo(function ChartCanvas({
  layout,
}: {
  layout: ChartLayout;
}): ReactElement {
  const { colors } = useTheme();
  const seriesStyles = useSeriesStyles();
  const { series, valueAxis, plotStyle, goalY } = layout;
  const rows = series.flatMap(({ id, points }) =>
    points.map(({ x, y, smoothedY }): ChartRow => ({ x, [id]: y, [`${id}Smoothed`]: smoothedY })),
  );
  const tickValues = valueAxis.ticks.map(({ value }) => getAxisPosition(valueAxis, value));

  return (
    <View style={styles.canvas}>
      <CartesianChart
        data={rows}
        xKey="x"
        yKeys={series.flatMap(({ id }): YKey[] => [id, `${id}Smoothed`])}
        domain={UNIT_DOMAIN}
        viewport={UNIT_DOMAIN}
        domainPadding={PLOT_INSET}
        yAxis={[
          { tickValues, tickCount: tickValues.length, lineColor: colors.separator, lineWidth: 1 },
        ]}
      >
        {({ points, xScale, yScale }) => (
          <>
            {goalY !== null && (
              <Line
                p1={vec(xScale(0), yScale(goalY))}
                p2={vec(xScale(1), yScale(goalY))}
                color={colors.foregroundSecondary}
                strokeWidth={1.5}
              >
                <DashPathEffect intervals={[5, 4]} />
              </Line>
            )}
            {series.map(({ id }) => {
              const layerProps = {
                points: omitMissingPoints(points[id]),
                smoothedPoints: omitMissingPoints(points[`${id}Smoothed`]),
                plotStyle,
                shape: seriesStyles[id].shape,
                color: colors[seriesStyles[id].color],
                surfaceColor: colors.surface,
              };
              return id === 'daily' ? (
                <DailySeriesLayer key={id} baselineY={yScale(0)} {...layerProps} />
              ) : (
                <SeriesLayer key={id} {...layerProps} />
              );
            })}
          </>
        )}
      </CartesianChart>
    </View>
  );
});

/** Each row belongs to one series, and is a point without `y` in the other. */
function omitMissingPoints(points: PointsArray): PointsArray {
  return points.filter(({ y }) => y !== undefined);
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: -PLOT_INSET, pointerEvents: 'none' },
});
