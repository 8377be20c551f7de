import type { PlottedReading } from './trend';
import type { Member } from '../members/member';
import type { MetricKey } from '../metrics/metrics';
import { getMethodChange, METHOD_CHANGE_LABELS, type MethodChange } from '../readings/comparison';
import { type EpochDay, getLocalDay } from '../time/localTime';

/** With more changes than this, the sources alternate and no single day marks a change. */
const MAX_SOURCE_CHANGE_COUNT = 2;

/** A label above the plot, for a note or for the first reading of a changed method. */
export interface ChartMarker {
  kind: 'note' | MethodChange;
  day: EpochDay;
  label: string;
  readingId: string;
}

/** `readings` are oldest first. */
export function listMethodMarkers(
  member: Member,
  metricKey: MetricKey,
  readings: PlottedReading[],
): ChartMarker[] {
  if (metricKey === 'weightKg') return [];

  function listChanges(key: MetricKey, sequence: PlottedReading[]): ChartMarker[] {
    const markers: ChartMarker[] = [];
    sequence.forEach((reading, index) => {
      const previous = sequence[index - 1];
      const kind = previous && getMethodChange(member, key, previous, reading);
      if (!kind) return;
      const label = METHOD_CHANGE_LABELS[kind];
      markers.push({ kind, day: getLocalDay(reading), label, readingId: reading.id });
    });
    return markers;
  }

  // A reading entered by hand between two estimates must not hide a change of formula.
  const estimateChanges = listChanges(
    metricKey,
    readings.filter(({ source }) => source === 'scale'),
  );
  // The source is the only part of the method that a weight has.
  const sourceChanges = listChanges('weightKg', readings);
  return sourceChanges.length > MAX_SOURCE_CHANGE_COUNT
    ? estimateChanges
    : [...estimateChanges, ...sourceChanges];
}
