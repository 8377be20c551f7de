import type { UseQueryResult } from '@tanstack/react-query';

import { findReading } from '@/db/readingQueries';
import { readings } from '@/db/schema/readings';
import type { Reading } from '@/domain/readings/reading';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** The data is null once the reading is deleted. */
export function useReading(readingId: string): UseQueryResult<Reading | null> {
  return useDatabaseQuery(['reading', readingId], [readings], (db) => findReading(db, readingId));
}
