import { roundTo } from '@/domain/math/rounding';
import { getEpochMinute, type LocalInstant } from '@/domain/time/localTime';
import type { HealthStore, ReadableType, StoredSample } from '@/platform/health/healthStore';

export interface HealthMeasurement extends LocalInstant {
  weightKg: number;
  fatPct: number | null;
}

export type HealthReadResult =
  | { status: 'read'; measurements: HealthMeasurement[] }
  | { status: 'unavailable' | 'notInstalled' | 'denied' };

/** Asks to read, then returns every weight that other apps wrote, oldest first. Values are not validated. */
export async function readHealthMeasurements(
  healthStore: HealthStore,
  signal?: AbortSignal,
): Promise<HealthReadResult> {
  const { availability } = await healthStore.getAccess();
  if (availability !== 'available') return { status: availability };
  const readableTypes = await healthStore.requestReadAccess();
  if (!readableTypes.includes('weight')) return { status: 'denied' };

  const weights = await readAllSamples(healthStore, 'weight', signal);
  const fatSamples = readableTypes.includes('bodyFat')
    ? await readAllSamples(healthStore, 'bodyFat', signal)
    : [];
  const fatByTime = new Map(fatSamples.map(({ takenAt, value }) => [takenAt, value]));
  // Some scale apps write the two samples of a weigh-in a few seconds apart.
  const fatByMinute = new Map(
    fatSamples.map(({ takenAt, value }) => [getEpochMinute(takenAt), value]),
  );

  const measurements = weights.map(({ value, ...instant }) => {
    const fatPct =
      fatByTime.get(instant.takenAt) ?? fatByMinute.get(getEpochMinute(instant.takenAt));
    return {
      ...instant,
      weightKg: roundTo(value, 3),
      fatPct: fatPct === undefined ? null : roundTo(fatPct, 1),
    };
  });
  return { status: 'read', measurements: measurements.sort((a, b) => a.takenAt - b.takenAt) };
}

async function readAllSamples(
  healthStore: HealthStore,
  type: ReadableType,
  signal?: AbortSignal,
): Promise<StoredSample[]> {
  const samples: StoredSample[] = [];
  let cursor: string | null = null;
  do {
    if (signal?.aborted) throw new Error(`Reading type=${type} was aborted`);
    const page = await healthStore.readSamples(type, cursor);
    samples.push(...page.samples);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return samples;
}
