import { subDays } from 'date-fns';

import { getMember, updateMemberFields } from '@/db/memberQueries';
import { upsertReadings } from '@/db/upsertReadings';
import { calculateScaleValues, EMPTY_ANNOTATIONS } from '@/domain/readings/reading';
import { createLocalRecord } from '@/domain/sync/syncState';
import type { Dependencies } from '@/services/accountContext';
import { createMemberService } from '@/services/members/memberService';

import type { SampleMember } from './sampleHouseholds';
import { generateMeasurements } from './sampleMeasurements';

const DEFAULT_GOAL_AGE_DAYS = 100;

/** Writes the members of `household` and their readings to the account's database. */
export async function storeHousehold(
  context: Dependencies<'clock' | 'crypto' | 'database'>,
  household: SampleMember[],
  maxDayCount = Infinity,
): Promise<void> {
  const { clock, crypto, database } = context;
  const now = clock.getTime();
  const getPastTime = (daysAgo: number): number => subDays(now, daysAgo).getTime();

  for (const sampleMember of household) {
    const {
      profile,
      goalAgeDays = DEFAULT_GOAL_AGE_DAYS,
      notes = [],
      previousHeight,
    } = sampleMember;
    const member = await createMemberService(context).addMember(profile);
    const goalSetAt = member.goalSetAt && getPastTime(goalAgeDays);
    const heightSetAt = getPastTime(previousHeight?.ageDays ?? 0);
    const previousMember = { ...member, heightCm: previousHeight?.heightCm ?? member.heightCm };
    const readings = generateMeasurements(sampleMember, clock, maxDayCount).map((measurement) => ({
      ...calculateScaleValues(
        measurement.takenAt < heightSetAt ? previousMember : member,
        measurement,
      ),
      ...createLocalRecord(crypto.createUuid(), measurement.takenAt),
      ...EMPTY_ANNOTATIONS,
      needsConfirmation: false,
    }));
    for (const [daysAgo, note] of notes.filter(([days]) => days <= maxDayCount)) {
      const reading = readings.find(({ takenAt }) => takenAt >= getPastTime(daysAgo));
      if (reading) Object.assign(reading, { note, noteUpdatedAt: reading.takenAt });
    }
    await database.write('user', async (db) => {
      await updateMemberFields(db, await getMember(db, member.id), { goalSetAt, heightSetAt }, now);
      await upsertReadings(db, readings);
    });
  }
}
