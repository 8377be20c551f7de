import type { UseQueryResult } from '@tanstack/react-query';

import { readings } from '@/db/schema/readings';
import type { Member } from '@/domain/members/member';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';
import { useToday } from '@/hooks/useToday';
import { getLocalInstant } from '@/platform/clock';
import { loadTrendSummary, type TrendSummary } from '@/services/trend/loadTrendSummary';

/** The data is null for a member without a reading. */
export function useTrendSummary(member: Member): UseQueryResult<TrendSummary | null> {
  const { clock } = usePlatform();
  const today = useToday();
  return useDatabaseQuery(['trendSummary', member.id, member.birthDate, today], [readings], (db) =>
    loadTrendSummary(db, member, getLocalInstant(clock)),
  );
}
