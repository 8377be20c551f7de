import type { ChartMarker } from './chartMarkers';
import { clampTo } from '../math/interval';
import type { EpochDay } from '../time/localTime';

/** The mean width of a character of a chart's labels, in points. */
export const LABEL_CHARACTER_WIDTH = 6.8;
export const MARKER_HEIGHT = 20;

const LABEL_PADDING = 18;
const MAX_LABEL_WIDTH = 150;
const MARKER_GAP = 3;

export interface PlacedMarker extends ChartMarker {
  x: number;
  left: number;
  width: number;
  /** False where there is room only for an icon. */
  hasLabel: boolean;
}

/** Places `markers`, which are in order of priority. One that has no room is left out. */
export function placeMarkers(
  markers: ChartMarker[],
  getX: (day: EpochDay) => number,
  chartWidth: number,
): PlacedMarker[] {
  const placedMarkers: PlacedMarker[] = [];
  for (const marker of markers) {
    const placement = listPlacements(marker, getX(marker.day), chartWidth).find((candidate) =>
      placedMarkers.every((other) => !hasOverlap(candidate, other)),
    );
    if (placement) placedMarkers.push(placement);
  }
  return placedMarkers;
}

/** Returns a label that extends to the right of `x`, one that extends to the left, and an icon. */
function listPlacements(marker: ChartMarker, x: number, chartWidth: number): PlacedMarker[] {
  const textWidth = marker.label.length * LABEL_CHARACTER_WIDTH;
  const labelWidth = Math.min(textWidth + LABEL_PADDING, MAX_LABEL_WIDTH);
  const radius = MARKER_HEIGHT / 2;

  function createPlacement(left: number, hasLabel: boolean): PlacedMarker {
    const width = hasLabel ? labelWidth : MARKER_HEIGHT;
    const leftRange = { min: 0, max: chartWidth - width };
    return { ...marker, x, left: clampTo(left, leftRange), width, hasLabel };
  }

  return [
    createPlacement(x - radius, true),
    createPlacement(x + radius - labelWidth, true),
    createPlacement(x - radius, false),
  ];
}

function hasOverlap(first: PlacedMarker, second: PlacedMarker): boolean {
  return (
    first.left < second.left + second.width + MARKER_GAP &&
    second.left < first.left + first.width + MARKER_GAP
  );
}
