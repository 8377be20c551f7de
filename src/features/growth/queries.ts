import type { UseQueryResult } from '@tanstack/react-query';

import { listEarlierMonthlySamples } from '@/db/growthQueries';
import { readings } from '@/db/schema/readings';
import type { GrowthSample } from '@/domain/growth/growthChart';
import type { Reading } from '@/domain/readings/reading';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useEarlierMonthlySamples(reading: Reading): UseQueryResult<GrowthSample[]> {
  return useDatabaseQuery(['growthSamples', reading.memberId, reading.takenAt], [readings], (db) =>
    listEarlierMonthlySamples(db, reading),
  );
}
