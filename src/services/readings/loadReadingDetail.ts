import type { Db } from '@/db/database';
import { findStartReading } from '@/db/goalQueries';
import { listMembers } from '@/db/memberQueries';
import {
  findEarliestReading,
  findPreviousReading,
  findReading,
  hasPlausibleTime,
} from '@/db/readingQueries';
import { getGoalTarget } from '@/domain/goal/goalProgress';
import type { Member } from '@/domain/members/member';
import { isInFuture } from '@/domain/readings/history';
import type { Reading } from '@/domain/readings/reading';

/** The readings that the picker offers in one tap; null where there is no other such reading. */
type BaselineShortcuts = Record<'first' | 'goalStart', Reading | null>;

export interface ReadingDetail {
  reading: Reading;
  member: Member;
  isInFuture: boolean;
  /** The reading that `reading` is compared with. */
  baseline: Reading | null;
  shortcuts: BaselineShortcuts;
}

interface ReadingDetailRequest {
  readingId: string;
  /** The previous reading is the baseline while this is null or names a deleted reading. */
  baselineId: string | null;
  now: number;
}

/** Returns null if the reading or its member is deleted. */
export async function loadReadingDetail(
  db: Db,
  { readingId, baselineId, now }: ReadingDetailRequest,
): Promise<ReadingDetail | null> {
  const reading = await findReading(db, readingId);
  const member = (await listMembers(db)).find(({ id }) => id === reading?.memberId);
  if (!reading || !member) return null;

  const chosenBaseline = baselineId === null ? null : await findReading(db, baselineId);
  const first = await findEarliestReading(db, member.id, hasPlausibleTime(now));
  const target = getGoalTarget(member);
  const goalStart = target && (await findStartReading(db, target, now));
  return {
    reading,
    member,
    isInFuture: isInFuture(reading, now),
    baseline: chosenBaseline ?? (await findPreviousReading(db, reading, now)),
    shortcuts: {
      first: first?.id === readingId ? null : first,
      goalStart: goalStart?.id === readingId ? null : goalStart,
    },
  };
}
