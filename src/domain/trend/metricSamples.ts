import { type EpochDay, getLocalDay, type LocalInstant } from '../time/localTime';

/** One metric of one reading, in the storage unit. */
export interface MetricSample extends LocalInstant {
  value: number;
}

/** Returns the last of `samples`, which are oldest first, on each local day, in calendar order. */
export function getLastSamplePerDay<Sample extends LocalInstant>(
  samples: Sample[],
): (Sample & { day: EpochDay })[] {
  const sampleByDay = new Map(samples.map((sample) => [getLocalDay(sample), sample]));
  // After westward travel, a later sample can belong to an earlier day.
  return Array.from(sampleByDay, ([day, sample]) => ({ ...sample, day })).sort(
    (a, b) => a.day - b.day,
  );
}
