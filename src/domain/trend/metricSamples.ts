import { type EpochDay, getLocalDay, type LocalInstant } from '../time/localTime';

/** One metric of one reading, in the storage unit. */
export interface MetricSample extends LocalInstant {
  value: number;
}

/** Returns the last of `samples`, which are oldest first, on each local day, in calendar order. */
export function getLastSamplePerDay<Sample extends LocalInstant>(
  samples: Sample[],
): (Sample & { day: EpochDay })[] {
  const sampleByDay = new Map<EpochDay, Sample>();
  samples.forEach((sample) => sampleByDay.set(getLocalDay(sample), sample));
  const lastSamples: (Sample & { day: EpochDay })[] = [];
  sampleByDay.forEach((sample, day) => lastSamples.push({ day, ...sample }));
  // After westward travel, a later sample can belong to an earlier day.
  return lastSamples.sort((a, b) => a.day - b.day);
}
