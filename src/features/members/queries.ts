import type { UseQueryResult } from '@tanstack/react-query';

import { listMembers } from '@/db/memberQueries';
import { members } from '@/db/schema/members';
import type { Member } from '@/domain/members/member';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useMemberList(): UseQueryResult<Member[]> {
  return useDatabaseQuery(['members'], [members], listMembers);
}
