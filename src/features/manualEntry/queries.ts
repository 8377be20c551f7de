import type { UseQueryResult } from '@tanstack/react-query';

import { findLatestReading, findReading } from '@/db/readingQueries';
import { readings } from '@/db/schema/readings';
import type { Reading } from '@/domain/readings/reading';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';

/** The data is null once the reading is deleted. */
export function useReading(readingId: string): UseQueryResult<Reading | null> {
  return useDatabaseQuery(['reading', readingId], [readings], (db) => findReading(db, readingId));
}

export function useLatestReading(memberId: string): UseQueryResult<Reading | null> {
  const { clock } = usePlatform();
  return useDatabaseQuery(['latestReading', memberId], [readings], (db) =>
    findLatestReading(db, memberId, clock.getTime()),
  );
}
