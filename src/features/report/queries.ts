import type { UseQueryResult } from '@tanstack/react-query';

import { readings } from '@/db/schema/readings';
import type { Member } from '@/domain/members/member';
import type { Report } from '@/domain/report/report';
import type { EpochDay } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';
import { loadReport } from '@/services/report/loadReport';

/** The data is null if the member has no reading from `firstDay` on. */
export function useReport(member: Member, firstDay: EpochDay): UseQueryResult<Report | null> {
  const { clock } = usePlatform();
  return useDatabaseQuery(
    ['report', member, firstDay],
    [readings],
    (db) => loadReport(db, member, firstDay, clock.getTime()),
    { keepsPreviousData: true },
  );
}
