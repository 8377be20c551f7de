import type { UseQueryResult } from '@tanstack/react-query';

import { readings } from '@/db/schema/readings';
import type { Member } from '@/domain/members/member';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';
import { useToday } from '@/hooks/useToday';
import { getLocalInstant } from '@/platform/clock';
import { loadTrend, type TrendChoice, type TrendData } from '@/services/trend/loadTrend';
import { loadTrendSummary, type TrendSummary } from '@/services/trend/loadTrendSummary';

/** The data is null for a member without a reading. */
export function useTrendSummary(member: Member): UseQueryResult<TrendSummary | null> {
  const { clock } = usePlatform();
  const today = useToday();
  return useDatabaseQuery(['trendSummary', member.id, member.birthDate, today], [readings], (db) =>
    loadTrendSummary(db, member, getLocalInstant(clock)),
  );
}

/** Keeps the previous chart while another choice loads, so a caller must not change `member`. */
export function useTrend(member: Member, choice: TrendChoice): UseQueryResult<TrendData> {
  const { clock } = usePlatform();
  const today = useToday();
  return useDatabaseQuery(
    ['trend', member.id, member.sex, member.birthDate, choice, today],
    [readings],
    (db) => loadTrend(db, member, choice, getLocalInstant(clock)),
    { keepsPreviousData: true },
  );
}
