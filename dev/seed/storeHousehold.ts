import { subDays } from 'date-fns';

import { getMember, updateMemberFields } from '@/db/memberQueries';
import { upsertReadings } from '@/db/upsertReadings';
import { calculateScaleValues, EMPTY_ANNOTATIONS } from '@/domain/readings/reading';
import { createLocalRecord } from '@/domain/sync/syncState';
import type { Dependencies } from '@/services/accountContext';
import { createMemberService } from '@/services/members/memberService';

import type { SampleMember } from './sampleHouseholds';
import { generateMeasurements } from './sampleMeasurements';

const GOAL_AGE_DAYS = 100;

/** Writes the members of `household` and their readings to the account's database. */
export async function storeHousehold(
  context: Dependencies<'clock' | 'crypto' | 'database'>,
  household: SampleMember[],
  maxDayCount = Infinity,
): Promise<void> {
  const { clock, crypto, database } = context;
  const now = clock.getTime();

  for (const sampleMember of household) {
    const member = await createMemberService(context).addMember(sampleMember.profile);
    const readings = generateMeasurements(sampleMember, clock, maxDayCount).map((measurement) => ({
      ...calculateScaleValues(member, measurement),
      ...createLocalRecord(crypto.createUuid(), measurement.takenAt),
      ...EMPTY_ANNOTATIONS,
      needsConfirmation: false,
    }));
    const goalSetAt = member.goalSetAt && subDays(now, GOAL_AGE_DAYS).getTime();
    await database.write('user', async (db) => {
      await updateMemberFields(db, await getMember(db, member.id), { goalSetAt }, now);
      await upsertReadings(db, readings);
    });
  }
}
