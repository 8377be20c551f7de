import type { Database } from '@/db/database';
import { finishJobs, type PendingJob, saveJobEntries } from '@/db/exportQueueQueries';
import { type ExportEntry, isStaleEntry } from '@/domain/exports/exportJob';
import { findExportSample, type SampleType } from '@/domain/exports/exportSamples';

import { ExportRejectedError, type ExportWriter, type ReadingSample } from './exportConnection';

interface ExportRun {
  database: Database;
  writer: ExportWriter;
  signal: AbortSignal;
}

/** A job's new entry of one sample type; null removes the entry. */
interface EntryChange {
  readingId: string;
  entry: ExportEntry | null;
}

/** Makes the destination match the readings of `jobs`, with one request for each type and step. */
export async function runExportJobs(run: ExportRun, pendingJobs: PendingJob[]): Promise<void> {
  let jobs = pendingJobs;
  try {
    for (const type of run.writer.permittedTypes) {
      jobs = await deleteStaleEntries(run, jobs, type);
      jobs = await writeSamples(run, jobs, type);
    }
  } catch (error) {
    if (error instanceof ExportRejectedError) {
      await run.database.write('local', (db) => finishJobs(db, pendingJobs, 'failed'));
    }
    throw error;
  }
  // A stale entry remains when its type is no longer permitted; that job waits for the permission.
  const doneJobs = jobs.filter((job) => !job.entries.some((entry) => isStaleEntry(entry, job)));
  if (doneJobs.length > 0)
    await run.database.write('local', (db) => finishJobs(db, doneJobs, 'done'));
}

async function deleteStaleEntries(
  run: ExportRun,
  jobs: PendingJob[],
  type: SampleType,
): Promise<PendingJob[]> {
  const staleEntries = [];
  for (const job of jobs) {
    const entry = findEntry(job, type);
    const willBeReplaced = run.writer.replacesSamples && findSample(job, type) !== null;
    if (entry && isStaleEntry(entry, job) && !willBeReplaced)
      staleEntries.push({ ...entry, readingId: job.readingId });
  }
  if (staleEntries.length === 0) return jobs;

  await run.writer.deleteEntries(type, staleEntries);
  const changes = staleEntries.map(({ readingId }) => ({ readingId, entry: null }));
  return saveEntries(run, jobs, type, changes);
}

async function writeSamples(
  run: ExportRun,
  jobs: PendingJob[],
  type: SampleType,
): Promise<PendingJob[]> {
  const writes = [];
  for (const job of jobs) {
    const sample = findSample(job, type);
    const sentEntry = findEntry(job, type);
    if (!sample || (sentEntry && !isStaleEntry(sentEntry, job))) continue;
    const entry = { type, takenAt: sample.takenAt, revision: job.revision, externalId: null };
    writes.push({ readingId: job.readingId, entry, sample });
  }
  if (writes.length === 0) return jobs;

  // The entries are stored first, so that a write is not forgotten if the app stops during it.
  await saveEntries(run, jobs, type, writes);
  const externalIds = await run.writer.writeSamples(writes.map(({ sample }) => sample));
  const changes = writes.map(({ readingId, entry }, index) => ({
    readingId,
    entry: { ...entry, externalId: externalIds[index] ?? null },
  }));
  return saveEntries(run, jobs, type, changes);
}

/** Returns `jobs` with `changes` applied, after storing them. */
async function saveEntries(
  { database, signal }: ExportRun,
  jobs: PendingJob[],
  type: SampleType,
  changes: EntryChange[],
): Promise<PendingJob[]> {
  if (signal.aborted) throw new Error(`The export of type=${type} was aborted`);
  const changesByReadingId = new Map(changes.map((change) => [change.readingId, change]));
  const changedJobs = jobs.map((job) => {
    const change = changesByReadingId.get(job.readingId);
    if (!change) return job;
    const otherEntries = job.entries.filter((entry) => entry.type !== type);
    return { ...job, entries: change.entry ? [...otherEntries, change.entry] : otherEntries };
  });
  await database.write('local', (db) => saveJobEntries(db, changedJobs));
  return changedJobs;
}

function findEntry({ entries }: PendingJob, type: SampleType): ExportEntry | undefined {
  return entries.find((entry) => entry.type === type);
}

function findSample({ reading }: PendingJob, type: SampleType): ReadingSample | null {
  const sample = reading && findExportSample(reading, type);
  return sample && { ...sample, readingId: reading.id, version: reading.updatedAt };
}
