import type { UseQueryResult } from '@tanstack/react-query';

import { listFirstReadingDays } from '@/db/csvQueries';
import {
  countRemainingReadings,
  listExportedReadingIds,
  listPastImports,
  type PastImport,
  type RemainingReadings,
} from '@/db/importQueries';
import { exportJobs } from '@/db/schema/exportJobs';
import { imports } from '@/db/schema/imports';
import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import type { EpochDay } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useFirstReadingDays(): UseQueryResult<Map<string, EpochDay>> {
  return useDatabaseQuery(['firstReadingDays'], [members, readings], listFirstReadingDays);
}

export function usePastImports(): UseQueryResult<PastImport[]> {
  return useDatabaseQuery(['pastImports'], [imports, members], listPastImports);
}

export function useRemainingReadings(importedAt: number): UseQueryResult<RemainingReadings> {
  return useDatabaseQuery(['remainingImportedReadings', importedAt], [imports, readings], (db) =>
    countRemainingReadings(db, importedAt),
  );
}

export function useExportedReadingIds(importedAt: number): UseQueryResult<string[]> {
  return useDatabaseQuery(['exportedImportedReadings', importedAt], [exportJobs, readings], (db) =>
    listExportedReadingIds(db, importedAt),
  );
}
