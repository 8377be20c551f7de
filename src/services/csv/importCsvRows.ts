import { listWeightsInSameSeconds } from '@/db/csvQueries';
import type { Db } from '@/db/database';
import { getMember } from '@/db/memberQueries';
import { upsertReadings } from '@/db/upsertReadings';
import { calculateImportedValues, countRows, type CsvRow, getDuplicateKey } from '@/domain/csv/row';
import { EMPTY_ANNOTATIONS } from '@/domain/readings/reading';
import { createLocalRecord } from '@/domain/sync/syncState';

import type { Dependencies } from '../accountContext';
import { BATCH_ROW_COUNT, type ProgressOptions, reportProgress } from './progress';

export interface RowAssignment {
  memberId: string;
  rows: CsvRow[];
}

export interface ImportResult {
  addedCount: number;
  /** The rows that their member already had. */
  duplicateCount: number;
}

/**
 * Saves the rows in one transaction, so a failure or an abort changes nothing. They are queued for
 * sync, but they reach no goal and no health service.
 */
export async function importCsvRows(
  { clock, crypto, database }: Dependencies<'clock' | 'crypto' | 'database'>,
  assignments: RowAssignment[],
  options: ProgressOptions = {},
): Promise<ImportResult> {
  await reportProgress(options, 0);
  return database.write('user', async (db) => {
    const rowCount = countRows(assignments);
    // Creation time orders readings with the same `takenAt`, so it rises in file order up to now.
    const firstCreatedAt = clock.getTime() - rowCount;
    let addedCount = 0;
    let duplicateCount = 0;

    for (const { memberId, rows } of assignments.flatMap(splitIntoBatches)) {
      const member = await getMember(db, memberId);
      const newRows = await removeDuplicates(db, memberId, rows);
      const readings = newRows.map((row, index) => ({
        ...calculateImportedValues(member, row),
        ...createLocalRecord(crypto.createUuid(), firstCreatedAt + addedCount + index),
        ...EMPTY_ANNOTATIONS,
        needsConfirmation: false,
      }));
      await upsertReadings(db, readings);
      addedCount += newRows.length;
      duplicateCount += rows.length - newRows.length;
      await reportProgress(options, (addedCount + duplicateCount) / rowCount);
    }
    return { addedCount, duplicateCount };
  });
}

function splitIntoBatches({ memberId, rows }: RowAssignment): RowAssignment[] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_, index) => ({
    memberId,
    rows: rows.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT),
  }));
}

/** The query also sees earlier batches, which matters when two people go to one member. */
async function removeDuplicates(db: Db, memberId: string, rows: CsvRow[]): Promise<CsvRow[]> {
  const instants = rows.map(({ takenAt }) => takenAt);
  const savedReadings = await listWeightsInSameSeconds(db, memberId, instants);
  const savedKeys = new Set(savedReadings.map(getDuplicateKey));
  return rows.filter((row) => !savedKeys.has(getDuplicateKey(row)));
}
