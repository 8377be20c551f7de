import type { UseQueryResult } from '@tanstack/react-query';

import { readings } from '@/db/schema/readings';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadYearOverview, type YearOverview } from '@/services/readings/loadYearOverview';

export function useYearOverview(memberId: string, year: number): UseQueryResult<YearOverview> {
  return useDatabaseQuery(
    ['yearOverview', memberId, year],
    [readings],
    (db) => loadYearOverview(db, memberId, year),
    { keepsPreviousData: true },
  );
}
