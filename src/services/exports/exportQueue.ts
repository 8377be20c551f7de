import { listPendingJobs, listPendingReadingIds } from '@/db/exportQueueQueries';
import {
  type ExportDestination,
  type ExportScope,
  getExportScope,
} from '@/domain/exports/exportJob';

import type { Dependencies } from '../accountContext';
import type { ExportConnection } from './exportConnection';
import { runExportJobs } from './runExportJobs';

export interface ExportQueue {
  /** Runs the pending jobs in batches and rejects at the first failure. */
  runPendingJobs(signal: AbortSignal): Promise<void>;
}

export function createExportQueue(
  { database, settings }: Dependencies<'database' | 'settings'>,
  destination: ExportDestination,
  connection: Pick<ExportConnection, 'openWriter'>,
): ExportQueue {
  // A pass starts after the first job of the last batch, with a batch of one that then doubles. A
  // job that keeps failing therefore blocks no other.
  let lastReadingId = '';

  function getScope(): ExportScope {
    return getExportScope(settings.getState(), destination);
  }

  return {
    async runPendingJobs(signal) {
      const readingIds = await database.read((db) =>
        listPendingReadingIds(db, getScope(), lastReadingId),
      );
      if (readingIds.length === 0) return;
      const writer = await connection.openWriter();
      if (!writer) return;

      let batchSize = 1;
      while (readingIds[0] !== undefined && !signal.aborted) {
        lastReadingId = readingIds[0];
        const batchIds = readingIds.splice(0, batchSize);
        const jobs = await database.read((db) => listPendingJobs(db, getScope(), batchIds));
        await runExportJobs({ database, writer, signal }, jobs);
        batchSize = Math.min(2 * batchSize, writer.maxBatchSize);
      }
    },
  };
}
