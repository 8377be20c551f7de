import { getLatestImportTime, insertImportRecord } from '@/db/importQueries';
import { insertImportedReadings } from '@/db/insertImportedReadings';
import { getMember } from '@/db/memberQueries';
import { createStatusCounts, getRowStatus, type StatusCounts } from '@/domain/import/duplicates';
import { countRows, createImportedReadings, type ImportRow } from '@/domain/import/importRow';
import type { ImportSource } from '@/domain/readings/reading';

import type { Dependencies } from '../accountContext';
import { BATCH_ROW_COUNT, type ProgressOptions, reportProgress } from '../progress';
import { loadSavedWeighIns } from './loadSavedWeighIns';

export interface RowAssignment {
  memberId: string;
  rows: ImportRow[];
}

export interface ImportRequest {
  importSource: ImportSource;
  /** The name of the file or of the health store. */
  sourceName: string;
  assignments: RowAssignment[];
  includesPossibleDuplicates: boolean;
}

export interface ImportResult {
  /** Identifies the import for `undoImport`. */
  importedAt: number;
  addedCount: number;
  statusCounts: StatusCounts;
}

/** The last 48 bits of a UUID are random, and an id must be unique only within its account. */
const ID_PREFIX_LENGTH = 12;

/**
 * Saves the rows in one transaction, so a failure or an abort changes nothing. They are queued for
 * sync, but they reach no goal and no health service.
 */
export async function importRows(
  { clock, crypto, database }: Dependencies<'clock' | 'crypto' | 'database'>,
  { importSource, sourceName, assignments, includesPossibleDuplicates }: ImportRequest,
  options: ProgressOptions = {},
): Promise<ImportResult> {
  const rowCount = countRows(assignments);
  await reportProgress(options, 0);
  return database.write('user', async (db) => {
    const savedWeighIns = await loadSavedWeighIns(db, assignments, options);
    const origin = { importSource, now: clock.getTime() };
    const importedAt = Math.max(origin.now, (await getLatestImportTime(db)) + 1);
    const record = {
      importedAt,
      sourceName,
      readingIdPrefix: crypto.createUuid().slice(-ID_PREFIX_LENGTH),
    };
    const statusCounts = createStatusCounts();
    let addedCount = 0;
    let visitedCount = 0;

    for (const [index, { memberId, rows }] of assignments.entries()) {
      const member = await getMember(db, memberId);
      const addedRows: ImportRow[] = [];
      for (const batch of splitIntoBatches(rows)) {
        const newRows = batch.filter((row) => {
          const status = getRowStatus(row, memberId, savedWeighIns.listWeightsInSameMinute(row));
          statusCounts[status] += 1;
          return status === 'new' || (status === 'possibleDuplicate' && includesPossibleDuplicates);
        });
        const readings = createImportedReadings(member, newRows, origin);
        await insertImportedReadings(db, record, addedCount, readings);
        addedRows.push(...newRows);
        addedCount += newRows.length;
        visitedCount += batch.length;
        await reportProgress(options, visitedCount / rowCount);
      }
      if (addedRows.length > 0) {
        await insertImportRecord(db, { ...record, memberId, readingCount: addedRows.length });
      }
      // Two people in a file can be one member under two names.
      if (assignments.slice(index + 1).some((later) => later.memberId === memberId)) {
        for (const row of addedRows) savedWeighIns.addWeighIn(memberId, row);
      }
    }
    return { importedAt, addedCount, statusCounts };
  });
}

function splitIntoBatches(rows: ImportRow[]): ImportRow[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_, index) =>
    rows.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT),
  );
}
