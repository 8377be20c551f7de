import type { UseQueryResult } from '@tanstack/react-query';

import { readings } from '@/db/schema/readings';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';
import { useToday } from '@/hooks/useToday';
import { loadYearOverview, type YearOverview } from '@/services/readings/loadYearOverview';

export function useYearOverview(memberId: string, year: number): UseQueryResult<YearOverview> {
  const { clock } = usePlatform();
  return useDatabaseQuery(
    ['yearOverview', memberId, year, useToday()],
    [readings],
    (db) => loadYearOverview(db, memberId, year, clock.getTime()),
    { keepsPreviousData: true },
  );
}
