import { Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Line, Scatter } from 'victory-native';

import type { PlotPoint, PlotSeries } from '@/domain/trend/chartLayout';

import { type SeriesStyle, toSvgPath, toVictoryPoints } from './chartStyle';

/** A monotone curve never passes above or below the points that it joins. */
export const CURVE_TYPE = 'monotoneX';

const STROKE = { curveType: CURVE_TYPE, strokeCap: 'round', strokeJoin: 'round' } as const;
/** More points than these would overlap on the width of a phone. */
const MAX_LARGE_MARKER_COUNT = 14;
const MAX_MARKER_COUNT = 40;
const MAX_LARGE_DOT_COUNT = 120;

interface LayerColors {
  color: string;
  surfaceColor: string;
}

interface SeriesLayerProps extends LayerColors, Pick<SeriesStyle, 'shape'> {
  series: PlotSeries;
}

/** One series, drawn with Skia: its readings as dots along the trend line, or a few AM or PM markers. */
export function SeriesLayer({
  series,
  shape,
  color,
  surfaceColor,
}: SeriesLayerProps): ReactElement {
  const points = toVictoryPoints(series.points);
  const isSparse = points.length <= MAX_MARKER_COUNT;
  const radius = getRadius(points.length);
  if (isSparse && series.id !== 'daily') {
    return (
      <>
        <Line points={points} color={color} strokeWidth={2} {...STROKE} />
        <Scatter points={points} shape={shape} radius={radius + 1.5} color={surfaceColor} />
        <Scatter points={points} shape={shape} radius={radius + 0.3} color={color} />
      </>
    );
  }
  return (
    <>
      {isSparse && (
        <Path
          path={getStemPath(series)}
          style="stroke"
          strokeWidth={1}
          color={color}
          opacity={0.3}
        />
      )}
      <Scatter
        points={points}
        shape={shape}
        radius={radius}
        color={color}
        opacity={isSparse ? 0.55 : 0.35}
      />
      <TrendLine points={series.linePoints} color={color} surfaceColor={surfaceColor} />
    </>
  );
}

/** The line with a dot at its end. */
export function TrendLine({
  points,
  color,
  surfaceColor,
}: LayerColors & { points: PlotPoint[] }): ReactElement {
  const linePoints = toVictoryPoints(points);
  return (
    <>
      <Line points={linePoints} color={color} strokeWidth={2.75} {...STROKE} />
      <Scatter points={linePoints.slice(-1)} radius={7} color={surfaceColor} />
      <Scatter points={linePoints.slice(-1)} radius={5.25} color={color} />
    </>
  );
}

/** Returns a vertical segment from each reading to the line. */
function getStemPath({ points, linePoints }: PlotSeries): string {
  return points.map((point, index) => toSvgPath([point, linePoints[index] ?? point])).join('');
}

function getRadius(pointCount: number): number {
  if (pointCount <= MAX_LARGE_MARKER_COUNT) return 3.6;
  if (pointCount <= MAX_MARKER_COUNT) return 2.7;
  return pointCount <= MAX_LARGE_DOT_COUNT ? 2 : 1.4;
}
