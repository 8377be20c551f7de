import { millisecondsInDay } from 'date-fns/constants';

import type { Db } from '@/db/database';
import { listSavedWeighIns } from '@/db/importQueries';
import { WeighInIndex } from '@/domain/import/duplicates';
import type { ImportRow } from '@/domain/import/importRow';

import { BATCH_ROW_COUNT, type ProgressOptions, reportProgress } from '../progress';

/** The same local time is at most 26 hours apart in two time zones. */
const MARGIN_MS = 2 * millisecondsInDay;

/** Indexes the household's readings that can share a minute with a row, as they are and as they were. */
export async function loadSavedWeighIns(
  db: Db,
  groups: { rows: ImportRow[] }[],
  options: ProgressOptions,
): Promise<WeighInIndex> {
  const period = { min: Number.MAX_SAFE_INTEGER, max: Number.MIN_SAFE_INTEGER };
  for (const { rows } of groups) {
    for (const { takenAt } of rows) {
      period.min = Math.min(period.min, takenAt - MARGIN_MS);
      period.max = Math.max(period.max, takenAt + MARGIN_MS);
    }
  }
  const index = new WeighInIndex();
  let cursor: number | undefined = 0;
  while (cursor !== undefined) {
    const page = await listSavedWeighIns(db, period, cursor, BATCH_ROW_COUNT);
    for (const saved of page) {
      index.addWeighIn(saved.memberId, saved);
      if (saved.originalWeighIn) index.addWeighIn(saved.memberId, saved.originalWeighIn);
    }
    cursor = page[BATCH_ROW_COUNT - 1]?.rowId;
    await reportProgress(options, 0);
  }
  return index;
}
