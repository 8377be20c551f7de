import { millisecondsInDay } from 'date-fns/constants';

import type { Member, MemberProfile } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';

import { addMember, addScaleReading, createTestContext, type TestContext } from './testContext';

/** Adds one scale reading per weight, advancing the clock by one day before each. */
export async function addDailyReadings(
  context: TestContext,
  member: Member,
  weightsKg: number[],
): Promise<Reading[]> {
  const readings: Reading[] = [];
  for (const weightKg of weightsKg) {
    context.clock.advanceTime(millisecondsInDay);
    readings.push(await addScaleReading(context, member, { weightKg }));
  }
  return readings;
}

/** Creates a member, then one reading a day for `weightsKg`. The last is taken at `TEST_TIME`. */
export async function createWeightHistory(
  weightsKg: number[],
  profile: Partial<MemberProfile> = {},
): Promise<{ context: TestContext; member: Member; readings: Reading[] }> {
  const context = await createTestContext();
  context.clock.time -= weightsKg.length * millisecondsInDay;
  const member = await addMember(context, profile);
  return { context, member, readings: await addDailyReadings(context, member, weightsKg) };
}

/** Enough days for a forecast: from 80.0 kg to 78.6 kg at 0.7 kg a week. */
export const STEADY_LOSS_KG = Array.from({ length: 15 }, (_, index) => (800 - index) / 10);
