import type { Database } from '@/db/database';
import { saveJobProgress } from '@/db/exportQueries';
import { type ExportEntry, type ExportJob, getStaleEntries } from '@/domain/exports/exportJob';
import { type ExportSample, getExportSamples } from '@/domain/exports/exportSamples';
import type { Reading } from '@/domain/readings/reading';

import { ExportRejectedError, type ExportWriter } from './exportConnection';

export interface PendingExport {
  job: ExportJob;
  /** Null when the job is a delete. */
  reading: Reading | null;
}

/** Deletes the job's stale entries from the destination, then writes the samples that it lacks. */
export async function runExportJob(
  database: Database,
  writer: ExportWriter,
  { job: storedJob, reading }: PendingExport,
  signal: AbortSignal,
): Promise<void> {
  let job = storedJob;

  async function saveProgress(progress: ExportJob): Promise<void> {
    if (signal.aborted) throw new Error(`The export of readingId=${job.readingId} was aborted`);
    await database.write('local', (db) => saveJobProgress(db, progress));
  }

  function createEntry({ type, takenAt }: ExportSample, externalId: string | null): ExportEntry {
    return { type, takenAt, externalId, revision: job.revision };
  }

  async function deleteStaleEntries(): Promise<void> {
    for (const entry of getStaleEntries(job)) {
      if (!writer.permittedTypes.includes(entry.type)) continue;
      await writer.deleteEntry(entry, job);
      job = { ...job, entries: job.entries.filter((other) => other !== entry) };
    }
  }

  async function writeMissingSamples(): Promise<void> {
    const sentTypes = job.entries.map(({ type }) => type);
    const missingTypes = writer.permittedTypes.filter((type) => !sentTypes.includes(type));
    const samples = reading ? getExportSamples(reading, missingTypes) : [];
    if (samples.length === 0) return;

    // The entries are stored first, so that a write is not forgotten if the app stops during it.
    job = { ...job, writeCount: job.writeCount + 1 };
    const unacknowledgedEntries = samples.map((sample) => createEntry(sample, null));
    await saveProgress({ ...job, entries: [...job.entries, ...unacknowledgedEntries] });

    for (const sample of samples) {
      let externalId: string | null = null;
      try {
        externalId = await writer.writeSample(sample, job);
      } finally {
        job = { ...job, entries: [...job.entries, createEntry(sample, externalId)] };
      }
    }
  }

  try {
    await deleteStaleEntries();
    await writeMissingSamples();
    // A stale entry remains when its type is no longer permitted; the job waits for the permission.
    if (getStaleEntries(job).length === 0) job = { ...job, state: 'done' };
  } catch (error) {
    if (error instanceof ExportRejectedError) job = { ...job, state: 'failed' };
    throw error;
  } finally {
    if (job !== storedJob) await saveProgress(job);
  }
}
