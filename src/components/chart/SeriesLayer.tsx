import { LinearGradient, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Area, Line, type PointsArray, Scatter } from 'victory-native';

import type { PlotStyle } from '@/domain/trend/chartLayout';
import { withOpacity } from '@/theme/colors';

import { BAND_OPACITY, BAND_WIDTH, SCATTER_OPACITY, type SeriesStyle } from './chartStyle';

/** A monotone curve never passes above or below the points that it joins. */
const STROKE = { curveType: 'monotoneX', strokeCap: 'round', strokeJoin: 'round' } as const;
const MAX_LARGE_MARKER_COUNT = 14;
const MAX_LARGE_DOT_COUNT = 120;

interface SeriesLayerProps extends Pick<SeriesStyle, 'shape'> {
  points: PointsArray;
  smoothedPoints: PointsArray;
  plotStyle: PlotStyle;
  color: string;
  surfaceColor: string;
}

/** One of the two AM/PM series, drawn with Skia. */
export function SeriesLayer(props: SeriesLayerProps): ReactElement {
  const { points, smoothedPoints, plotStyle, color, surfaceColor, shape } = props;
  if (plotStyle === 'scatter') {
    return (
      <>
        <Line points={smoothedPoints} color={color} strokeWidth={2.5} {...STROKE} />
        <Scatter
          points={points}
          shape={shape}
          radius={points.length > MAX_LARGE_DOT_COUNT ? 1.2 : 1.8}
          color={withOpacity(color, SCATTER_OPACITY)}
        />
      </>
    );
  }
  const radius = getMarkerRadius(points);
  return (
    <>
      <Line points={points} color={color} strokeWidth={2} {...STROKE} />
      <Scatter points={points} shape={shape} radius={radius + 1} color={surfaceColor} />
      <Scatter points={points} shape={shape} radius={radius} color={color} />
    </>
  );
}

/** The Daily series: a gradient down to `baselineY`, hollow markers and an emphasised last point. */
export function DailySeriesLayer(props: SeriesLayerProps & { baselineY: number }): ReactElement {
  const { points, smoothedPoints, plotStyle, color, surfaceColor, baselineY } = props;
  const outline = plotStyle === 'scatter' ? smoothedPoints : points;
  const topY = Math.min(...outline.map(({ y }) => y ?? baselineY));
  const radius = getMarkerRadius(points);
  return (
    <>
      <Area points={outline} y0={baselineY} curveType={STROKE.curveType}>
        <LinearGradient
          start={vec(0, topY)}
          end={vec(0, baselineY)}
          colors={[withOpacity(color, 0.2), withOpacity(color, 0)]}
        />
      </Area>
      {plotStyle === 'lineWithBand' && (
        <Line
          points={smoothedPoints}
          color={withOpacity(color, BAND_OPACITY)}
          strokeWidth={BAND_WIDTH}
          {...STROKE}
        />
      )}
      {plotStyle === 'scatter' ? (
        <SeriesLayer {...props} />
      ) : (
        <>
          <Line points={points} color={color} strokeWidth={2} {...STROKE} />
          <Scatter points={points} radius={radius + 0.5} color={color} />
          <Scatter points={points} radius={radius - 1.1} color={surfaceColor} />
        </>
      )}
      <Scatter points={points.slice(-1)} radius={6.5} color={surfaceColor} />
      <Scatter points={points.slice(-1)} radius={5} color={color} />
    </>
  );
}

function getMarkerRadius(points: PointsArray): number {
  return points.length > MAX_LARGE_MARKER_COUNT ? 2.6 : 3.8;
}
