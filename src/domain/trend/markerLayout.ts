import type { ChartMarker } from './chartMarkers';
import { clampTo } from '../math/interval';
import type { EpochDay } from '../time/localTime';

/** The mean width of a character of a chart's labels, in points. */
export const LABEL_CHARACTER_WIDTH = 6.8;
export const MARKER_HEIGHT = 20;

const LABEL_PADDING = 18;
const MAX_LABEL_WIDTH = 150;
const MARKER_GAP = 3;

interface Span {
  left: number;
  width: number;
}

export interface PlacedMarker extends ChartMarker, Span {
  x: number;
  /** False where there is room only for an icon. */
  hasLabel: boolean;
}

/** Gives each of `markers`, in order of priority, an icon and then a label, as far as there is room. */
export function placeMarkers(
  markers: ChartMarker[],
  getX: (day: EpochDay) => number,
  chartWidth: number,
  labelScale: number,
): PlacedMarker[] {
  const radius = MARKER_HEIGHT / 2;
  const placedMarkers: PlacedMarker[] = [];
  const createSpan = (left: number, width: number): Span => ({
    left: clampTo(left, { min: 0, max: chartWidth - width }),
    width,
  });

  for (const marker of markers) {
    const x = getX(marker.day);
    const span = createSpan(x - radius, MARKER_HEIGHT);
    if (isFree(span, placedMarkers)) placedMarkers.push({ ...marker, ...span, x, hasLabel: false });
  }

  placedMarkers.forEach((marker, index) => {
    const textWidth = marker.label.length * LABEL_CHARACTER_WIDTH * labelScale;
    const width = Math.min(textWidth + LABEL_PADDING, MAX_LABEL_WIDTH);
    const others = placedMarkers.filter((other) => other !== marker);
    const span = [marker.x - radius, marker.x + radius - width]
      .map((left) => createSpan(left, width))
      .find((candidate) => isFree(candidate, others));
    if (span) placedMarkers[index] = { ...marker, ...span, hasLabel: true };
  });
  return placedMarkers;
}

function isFree({ left, width }: Span, others: Span[]): boolean {
  return others.every(
    (other) =>
      left >= other.left + other.width + MARKER_GAP || other.left >= left + width + MARKER_GAP,
  );
}
