import { listReadingsOfDay } from '@/db/growthQueries';
import { getMember, updateMemberFields } from '@/db/memberQueries';
import { calculateBmi } from '@/domain/composition/bmi';
import { getLocalDay } from '@/domain/time/localTime';
import { getLocalInstant } from '@/platform/clock';

import type { Dependencies } from '../accountContext';
import { saveCorrectedReadings } from '../estimates/recalculateReadings';

/**
 * Stores a child's newly measured height, or confirms the old one. Today's readings get its BMI,
 * because the prompt to measure appears after a weigh-in; earlier readings keep theirs.
 */
export function saveChildHeight(
  { clock, database }: Dependencies<'clock' | 'database'>,
  memberId: string,
  heightCm: number,
): Promise<void> {
  return database.write('user', async (db) => {
    const now = getLocalInstant(clock);
    const fields = { heightCm, heightSetAt: now.takenAt };
    await updateMemberFields(db, await getMember(db, memberId), fields, now.takenAt);
    const correctedReadings = (await listReadingsOfDay(db, memberId, getLocalDay(now)))
      .filter((reading) => reading.heightCm !== heightCm)
      .map((reading) => ({ ...reading, heightCm, bmi: calculateBmi(reading.weightKg, heightCm) }));
    await saveCorrectedReadings(db, correctedReadings, now.takenAt);
  });
}
