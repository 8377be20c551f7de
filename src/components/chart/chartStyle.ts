import type { PointsArray } from 'victory-native';

import type { PlotPoint } from '@/domain/trend/chartLayout';
import type { SeriesId } from '@/domain/trend/trend';
import { useSetting } from '@/hooks/useServices';
import type { ColorToken } from '@/theme/theme';

/** Larger labels would overlap each other. */
export const MAX_LABEL_FONT_SCALE = 1.2;
/** The limit at which the period's dates and the readout's captions still fit on one line. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export interface SeriesStyle {
  color: ColorToken;
  shape: 'circle' | 'square';
}

export function useSeriesStyles(): Record<SeriesId, SeriesStyle> {
  // The orange accent is too close to the color of the AM series.
  const pmColor = useSetting('themeColour') === 'orange' ? 'info' : 'accent';
  return {
    daily: { color: 'accent', shape: 'circle' },
    am: { color: 'morning', shape: 'circle' },
    pm: { color: pmColor, shape: 'square' },
  };
}

export function toVictoryPoints(points: PlotPoint[]): PointsArray {
  return points.map(({ day, x, y }) => ({ x, y, xValue: day, yValue: y }));
}

/** Returns an SVG path of straight lines through `points`. */
export function toSvgPath(points: { x: number; y: number }[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}
