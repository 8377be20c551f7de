import type { UseQueryResult } from '@tanstack/react-query';

import { findCalibrationReading, findLatestWithImpedance } from '@/db/estimateQueries';
import { readings } from '@/db/schema/readings';
import type { Reading } from '@/domain/readings/reading';
import { parseIsoDate } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';

export function useLatestWithImpedance(memberId: string): UseQueryResult<Reading | null> {
  const { clock } = usePlatform();
  return useDatabaseQuery(['latestWithImpedance', memberId], [readings], (db) =>
    findLatestWithImpedance(db, memberId, clock.getTime()),
  );
}

/** `scanDate` is `YYYY-MM-DD`. */
export function useCalibrationReading(
  memberId: string,
  scanDate: string,
): UseQueryResult<Reading | null> {
  const { clock } = usePlatform();
  return useDatabaseQuery(['calibrationReading', memberId, scanDate], [readings], (db) =>
    findCalibrationReading(db, memberId, parseIsoDate(scanDate), clock.getTime()),
  );
}
