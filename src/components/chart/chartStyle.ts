import type { SeriesId } from '@/domain/trend/trend';
import { useSetting } from '@/hooks/useServices';
import type { ColorToken } from '@/theme/theme';

/** The margin around the plot, which a marker or label on its edge extends into. */
export const PLOT_INSET = 12;
export const BAND_WIDTH = 9;
export const BAND_OPACITY = 0.2;
export const SCATTER_OPACITY = 0.45;

export interface SeriesStyle {
  color: ColorToken;
  shape: 'circle' | 'square';
}

export function useSeriesStyles(): Record<SeriesId, SeriesStyle> {
  // The orange accent is too close to the colour of the AM series.
  const pmColor = useSetting('themeColour') === 'orange' ? 'info' : 'accent';
  return {
    daily: { color: 'accent', shape: 'circle' },
    am: { color: 'morning', shape: 'circle' },
    pm: { color: pmColor, shape: 'square' },
  };
}

/** Converts a plot coordinate, from 0 to 1, to a style value. */
export function toPercentage(position: number): `${number}%` {
  return `${100 * position}%`;
}
