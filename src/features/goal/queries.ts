import type { UseQueryResult } from '@tanstack/react-query';

import { readings } from '@/db/schema/readings';
import type { Goal } from '@/domain/goal/goal';
import type { Member } from '@/domain/members/member';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { loadGoal } from '@/services/goal/loadGoal';

/** The data is null for a member without a target weight. */
export function useGoal(member: Member): UseQueryResult<Goal | null> {
  const today = useToday();
  return useDatabaseQuery(
    ['goal', member.id, member.targetWeightKg, member.goalSetAt, member.birthDate, today],
    [readings],
    (db) => loadGoal(db, member, today),
  );
}
