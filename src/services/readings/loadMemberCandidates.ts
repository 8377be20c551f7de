import type { Db } from '@/db/database';
import { listMembers } from '@/db/memberQueries';
import { findLatestWeight } from '@/db/readingQueries';
import type { Member } from '@/domain/members/member';
import { sortByNearestWeight } from '@/domain/scale/savingRules';

export interface MemberCandidate {
  member: Member;
  lastWeightKg: number | null;
}

/** Returns every member with their last weight, the one nearest to `weightKg` first. */
export async function loadMemberCandidates(db: Db, weightKg: number): Promise<MemberCandidate[]> {
  const candidates: MemberCandidate[] = [];
  for (const member of await listMembers(db)) {
    candidates.push({ member, lastWeightKg: await findLatestWeight(db, member.id) });
  }
  return sortByNearestWeight(candidates, weightKg);
}
