import type { UseQueryResult } from '@tanstack/react-query';

import { findReading, listUnconfirmedReadings } from '@/db/readingQueries';
import { listDaysWithReading } from '@/db/scaleQueries';
import { readings } from '@/db/schema/readings';
import type { Interval } from '@/domain/math/interval';
import type { Reading } from '@/domain/readings/reading';
import type { EpochDay } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';
import { loadMeasurement, type Measurement } from '@/services/readings/loadMeasurement';

/** Keeps the previous member's tiles while the next member's load. */
export function useMeasurement(memberId: string): UseQueryResult<Measurement | null> {
  const { clock } = usePlatform();
  return useDatabaseQuery(
    ['measurement', memberId],
    [readings],
    (db) => loadMeasurement(db, memberId, clock.getTime()),
    { keepsPreviousData: true },
  );
}

/** Returns the household's unanswered readings, oldest first. */
export function useUnconfirmedReadings(): UseQueryResult<Reading[]> {
  return useDatabaseQuery(['unconfirmedReadings'], [readings], listUnconfirmedReadings);
}

/** Returns the stored state of `reading`, or null once it was deleted or moved. */
export function useStoredReading(reading: Reading | null): Reading | null {
  const { data = reading } = useDatabaseQuery(
    ['storedReading', reading?.id],
    [readings],
    async (db) => (reading ? findReading(db, reading.id) : null),
  );
  return data;
}

export function useDaysWithReading(memberId: string, days: Interval): UseQueryResult<EpochDay[]> {
  return useDatabaseQuery(['daysWithReading', memberId, days], [readings], (db) =>
    listDaysWithReading(db, memberId, days),
  );
}
