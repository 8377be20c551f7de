import { addMinutes, startOfDay, subDays } from 'date-fns';
import seedrandom from 'seedrandom';

import { updateMemberFields } from '@/db/memberQueries';
import { upsertReadings } from '@/db/upsertReadings';
import { roundTo } from '@/domain/math/rounding';
import type { MemberProfile } from '@/domain/members/member';
import {
  calculateScaleValues,
  EMPTY_ANNOTATIONS,
  type ScaleMeasurement,
} from '@/domain/readings/reading';
import { createLocalRecord, type SyncState } from '@/domain/sync/syncState';
import { type Clock, getLocalInstant } from '@/platform/clock';
import type { Dependencies } from '@/services/accountContext';
import { createMemberService } from '@/services/members/memberService';

const MEAN_WEIGHTS_KG = { Sam: 76, Maya: 73, Rosa: 70, Jonas: 88, Elin: 65 };
const WEIGH_IN_HOURS = [7, 21];

/** An adult throughout thirty years, so that every reading has all 11 metrics. */
const PROFILE: Omit<MemberProfile, 'name'> = {
  sex: 'male',
  birthDate: '1965-05-14',
  heightCm: 178,
  colour: 'blue',
  targetWeightKg: 60,
  sharedWithFriends: false,
};

/** Stores five members who weighed in twice a day for `dayCount` days, up to yesterday. */
export async function storeLongHistory(
  context: Dependencies<'clock' | 'crypto' | 'database'>,
  dayCount: number,
  syncState: SyncState = 'synced',
): Promise<void> {
  const { clock, crypto, database } = context;
  const now = clock.getTime();
  const goalSetAt = subDays(now, dayCount / 2).getTime();

  for (const [name, meanWeightKg] of Object.entries(MEAN_WEIGHTS_KG)) {
    const member = await createMemberService(context).addMember({ ...PROFILE, name });
    const readings = generateMeasurements(meanWeightKg, clock, dayCount).map((measurement) => ({
      ...calculateScaleValues(member, measurement),
      ...createLocalRecord(crypto.createUuid(), measurement.takenAt),
      ...EMPTY_ANNOTATIONS,
      needsConfirmation: false,
      syncState,
    }));
    await database.write('user', async (db) => {
      await updateMemberFields(db, member, { goalSetAt, goalDirection: 'lose' }, now);
      await upsertReadings(db, readings);
    });
  }
}

function generateMeasurements(
  meanWeightKg: number,
  clock: Clock,
  dayCount: number,
): ScaleMeasurement[] {
  const getRandom = seedrandom(String(meanWeightKg));
  return Array.from({ length: dayCount }, (_, index) => dayCount - index).flatMap((daysAgo) => {
    const midnight = startOfDay(subDays(clock.getTime(), daysAgo));
    return WEIGH_IN_HOURS.map((hour) => ({
      ...getLocalInstant(clock, addMinutes(midnight, 60 * (hour + getRandom())).getTime()),
      weightKg: roundTo(meanWeightKg + 3 * Math.sin(daysAgo / 90) + getRandom(), 2),
      impedanceOhm: Math.round(480 + 90 * getRandom()),
    }));
  });
}
