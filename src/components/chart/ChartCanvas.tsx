import { Canvas, DashPathEffect, Group, Path, Rect } from '@shopify/react-native-skia';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartLayout } from '@/domain/trend/chartLayout';
import { MARKER_HEIGHT } from '@/domain/trend/markerLayout';
import { useTheme } from '@/theme/theme';

import { toSvgPath } from './chartStyle';
import { RANGE_COLORS } from '../metrics/RangeGauge';

/** The margin around the plot, which a dot on its edge extends into. */
const CANVAS_MARGIN = 10;
const ZIGZAG = { step: 5, amplitude: 2 };
const THIN_STROKE = { style: 'stroke', strokeWidth: 1 } as const;

/** Draws everything behind the series. `children` are Skia elements, which cannot read a context. */
export function ChartCanvas({
  layout,
  children,
}: PropsWithChildren<{ layout: ChartLayout }>): ReactElement {
  const { colors } = useTheme();
  const { plotWidth, gridLines, rangeBands, markers, forecastBand, goalY, axisBreakY } = layout;
  const getHorizontalPath = (y: number): string => `M0 ${y}H${plotWidth}`;

  return (
    <View style={styles.container}>
      <Canvas style={styles.canvas}>
        <Group transform={[{ translateX: CANVAS_MARGIN }, { translateY: CANVAS_MARGIN }]}>
          {rangeBands.map(({ label, level, top, bottom }) => (
            <Rect
              key={label}
              rect={{ x: 0, y: top, width: plotWidth, height: bottom - top }}
              color={colors[RANGE_COLORS[level]]}
              opacity={level === 'normal' ? 0.1 : 0.05}
            />
          ))}
          {gridLines.map(({ y }) => (
            <Path key={y} path={getHorizontalPath(y)} color={colors.separator} {...THIN_STROKE} />
          ))}
          {markers.map(({ x, left }) => (
            <Path
              key={left}
              path={`M${x} ${MARKER_HEIGHT}V${getLineY(layout, x)}`}
              color={colors.fieldBorder}
              {...THIN_STROKE}
            />
          ))}
          {axisBreakY !== null && (
            <Path
              path={getZigzagPath(plotWidth, axisBreakY)}
              color={colors.fieldBorder}
              {...THIN_STROKE}
            />
          )}
          {forecastBand.length > 0 && <ForecastLayer band={forecastBand} color={colors.accent} />}
          {goalY !== null && (
            <Path
              path={getHorizontalPath(goalY)}
              style="stroke"
              strokeWidth={1.5}
              color={colors.foregroundSecondary}
            >
              <DashPathEffect intervals={[5, 4]} />
            </Path>
          )}
          {children}
        </Group>
      </Canvas>
    </View>
  );
}

interface ForecastLayerProps {
  band: ChartLayout['forecastBand'];
  color: string;
}

function ForecastLayer({ band, color }: ForecastLayerProps): ReactElement {
  const upperEdge = band.map(({ x, highY }) => ({ x, y: highY }));
  const lowerEdge = band.map(({ x, lowY }) => ({ x, y: lowY })).reverse();
  return (
    <>
      <Path path={toSvgPath([...upperEdge, ...lowerEdge])} color={color} opacity={0.15} />
      <Path path={toSvgPath(band)} style="stroke" strokeWidth={2} strokeCap="round" color={color}>
        <DashPathEffect intervals={[1.5, 5]} />
      </Path>
    </>
  );
}

/** Returns the height of the first series' line at or after `x`, or the bottom of the plot. */
function getLineY({ series, plotHeight }: ChartLayout, x: number): number {
  return series[0]?.linePoints.find((point) => point.x >= x)?.y ?? plotHeight;
}

function getZigzagPath(width: number, y: number): string {
  const corners = Array.from({ length: Math.floor(width / ZIGZAG.step) + 1 }, (_, index) => ({
    x: index * ZIGZAG.step,
    y: index % 2 === 0 ? y + ZIGZAG.amplitude : y - ZIGZAG.amplitude,
  }));
  return toSvgPath(corners);
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: -CANVAS_MARGIN, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
