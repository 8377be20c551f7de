import type { UseQueryResult } from '@tanstack/react-query';

import { countConfirmedReadings, listMembers } from '@/db/memberQueries';
import { listMemberCandidates } from '@/db/recognitionQueries';
import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import type { Member } from '@/domain/members/member';
import type { MemberCandidate } from '@/domain/recognition/candidates';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';

export function useMemberList(): UseQueryResult<Member[]> {
  return useDatabaseQuery(['members'], [members], listMembers);
}

/** Returns the possible owners of the reading, which does not count among their recent ones. */
export function useMemberCandidates(readingId: string): UseQueryResult<MemberCandidate[]> {
  const { clock } = usePlatform();
  return useDatabaseQuery(['memberCandidates', readingId], [members, readings], (db) =>
    listMemberCandidates(db, clock.getTime(), readingId),
  );
}

/** Returns every member with their recent readings, or null without a read unless `isEnabled`. */
export function useCandidatesWhile(isEnabled: boolean): UseQueryResult<MemberCandidate[] | null> {
  const { clock } = usePlatform();
  return useDatabaseQuery(['householdCandidates', isEnabled], [members, readings], async (db) =>
    isEnabled ? listMemberCandidates(db, clock.getTime()) : null,
  );
}

export function useConfirmedReadingCount(memberId: string): UseQueryResult<number> {
  return useDatabaseQuery(['confirmedReadingCount', memberId], [readings], (db) =>
    countConfirmedReadings(db, memberId),
  );
}
