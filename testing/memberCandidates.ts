import { millisecondsInDay } from 'date-fns/constants';

import type { ScaleMeasurement } from '@/domain/readings/reading';
import type { MemberCandidate } from '@/domain/recognition/candidates';

import { TEST_TIME } from './FakeClock';
import { TEST_PROFILE } from './testContext';

export const CHILD_PROFILE = { birthDate: '2019-06-21', heightCm: 124 };

/** Returns a measurement that is taken at `TEST_TIME`. */
export function createMeasurement(
  weightKg: number,
  impedanceOhm: number | null = 520,
): ScaleMeasurement {
  return { takenAt: TEST_TIME, utcOffsetMinutes: -300, weightKg, impedanceOhm };
}

/** Returns an adult whose id is `name`, with one reading a day ago unless `lastWeightKg` is null. */
export function createCandidate(
  name: string,
  lastWeightKg: number | null,
  profile: Partial<MemberCandidate> = {},
): MemberCandidate {
  const takenAt = TEST_TIME - millisecondsInDay;
  const recentReadings =
    lastWeightKg === null ? [] : [{ ...createMeasurement(lastWeightKg), takenAt }];
  return { ...TEST_PROFILE, id: name, name, recentReadings, ...profile } as MemberCandidate;
}
