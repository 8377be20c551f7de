import type { Db } from '@/db/database';
import { findPendingJob, listPendingReadingIds } from '@/db/exportQueries';
import { findReading } from '@/db/readingQueries';
import {
  type ExportDestination,
  type ExportScope,
  getExportScope,
} from '@/domain/exports/exportJob';

import type { Dependencies } from '../accountContext';
import type { ExportConnection } from './exportConnection';
import { type PendingExport, runExportJob } from './runExportJob';

export interface ExportQueue {
  /** Runs the pending jobs one by one and rejects at the first failure. */
  runPendingJobs(signal: AbortSignal): Promise<void>;
}

export function createExportQueue(
  { database, settings }: Dependencies<'database' | 'settings'>,
  destination: ExportDestination,
  connection: Pick<ExportConnection, 'openWriter'>,
): ExportQueue {
  // A pass starts after the job that ran last, so a job that keeps failing blocks no other.
  let lastReadingId = '';

  function getScope(): ExportScope {
    return getExportScope(settings.getState(), destination);
  }

  async function findPendingExport(db: Db, readingId: string): Promise<PendingExport | null> {
    const job = await findPendingJob(db, getScope(), readingId);
    if (!job) return null;
    return { job, reading: job.action === 'write' ? await findReading(db, readingId) : null };
  }

  return {
    async runPendingJobs(signal) {
      const readingIds = await database.read((db) =>
        listPendingReadingIds(db, getScope(), lastReadingId),
      );
      if (readingIds.length === 0) return;
      const writer = await connection.openWriter();
      if (!writer) return;

      for (const readingId of readingIds) {
        if (signal.aborted) return;
        lastReadingId = readingId;
        const pendingExport = await database.read((db) => findPendingExport(db, readingId));
        if (pendingExport) await runExportJob(database, writer, pendingExport, signal);
      }
    },
  };
}
