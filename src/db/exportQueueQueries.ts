/** Reads the export queue and stores its progress. */
import { and, count, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';

import type { ExportJob, ExportScope } from '@/domain/exports/exportJob';
import type { Reading } from '@/domain/readings/reading';

import type { Db } from './database';
import { hasReadingId, isJobOfReadings, readingUpdatedAt } from './exportQueries';
import { exportJobs } from './schema/exportJobs';
import { readings } from './schema/readings';

export interface PendingJob extends ExportJob {
  /** Null when the job is a delete. */
  reading: Reading | null;
}

function isInScope(scope: ExportScope, state: ExportJob['state']): SQL | undefined {
  const canWrite = sql`${exportJobs.memberId} = ${scope.memberId} and ${readingUpdatedAt} is not null`;
  return and(
    eq(exportJobs.destination, scope.destination),
    eq(exportJobs.state, state),
    sql`(${exportJobs.action} = 'delete' or (${canWrite}))`,
  );
}

/** The list starts after `lastReadingId` and wraps around, so that this id comes last. */
export async function listPendingReadingIds(
  db: Db,
  scope: ExportScope,
  lastReadingId: string,
): Promise<string[]> {
  const rows = await db
    .select({ readingId: exportJobs.readingId })
    .from(exportJobs)
    .where(isInScope(scope, 'pending'))
    .orderBy(lte(exportJobs.readingId, lastReadingId), exportJobs.readingId);
  return rows.map(({ readingId }) => readingId);
}

export async function listPendingJobs(
  db: Db,
  scope: ExportScope,
  readingIds: string[],
): Promise<PendingJob[]> {
  const jobs = await db
    .select()
    .from(exportJobs)
    .where(and(isJobOfReadings(readingIds), isInScope(scope, 'pending')));
  const rows = await db.select().from(readings).where(hasReadingId(readingIds));
  const readingsById = new Map(rows.map((reading) => [reading.id, reading]));
  return jobs.map((job) => ({
    ...job,
    reading: job.action === 'write' ? (readingsById.get(job.readingId) ?? null) : null,
  }));
}

export async function countExportJobs(
  db: Db,
  scope: ExportScope,
  state: ExportJob['state'],
): Promise<number> {
  const query = db.select({ jobCount: count() }).from(exportJobs).where(isInScope(scope, state));
  return (await query.get())?.jobCount ?? 0;
}

/** Returns those `externalIds` that a job holds. It reads every job, so it is only for recovery. */
export async function listKnownExternalIds(db: Db, externalIds: string[]): Promise<string[]> {
  const externalId = sql`value ->> 'externalId'`;
  const rows = await db.values<[string]>(
    sql`select ${externalId} from ${exportJobs}, json_each(${exportJobs.entries}) where ${inArray(externalId, externalIds)}`,
  );
  return rows.flat();
}

export async function saveJobEntries(db: Db, jobs: ExportJob[]): Promise<void> {
  const json = JSON.stringify(jobs.map((job) => [job.readingId, job.destination, job.entries]));
  await db.run(sql`
    update ${exportJobs} set entries = value -> 2 from json_each(${json})
    where reading_id = value ->> 0 and destination = value ->> 1`);
}

/** Sets the `state` of those `jobs` whose reading has not changed since they were read. */
export async function finishJobs(
  db: Db,
  jobs: ExportJob[],
  state: 'done' | 'failed',
): Promise<void> {
  const json = JSON.stringify(jobs.map((job) => [job.readingId, job.destination, job.revision]));
  const isUnchanged = sql`(reading_id, destination, revision) in (select value ->> 0, value ->> 1, value ->> 2 from json_each(${json}))`;
  await db.update(exportJobs).set({ state }).where(isUnchanged);
  if (state === 'done')
    await db.delete(exportJobs).where(and(isUnchanged, eq(exportJobs.action, 'delete')));
}

/** Counts the refused jobs that leave a deleted or outdated value in the destination. */
export function countRefusedRemovals(db: Db, scope: ExportScope): Promise<number> {
  const hasOldEntry = sql`exists (select 1 from json_each(${exportJobs.entries}) where value ->> 'revision' <> ${exportJobs.revision})`;
  return db.$count(exportJobs, and(isInScope(scope, 'failed'), hasOldEntry));
}

export async function setFailedJobsState(
  db: Db,
  scope: ExportScope,
  state: ExportJob['state'],
): Promise<void> {
  await db.update(exportJobs).set({ state }).where(isInScope(scope, 'failed'));
}
