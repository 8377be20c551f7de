import { and, count, eq, inArray, lte, ne, type SQL, sql } from 'drizzle-orm';

import type { ExportDestination, ExportJob, ExportScope } from '@/domain/exports/exportJob';
import type { Reading } from '@/domain/readings/reading';

import type { Db } from './database';
import { exportJobs } from './schema/exportJobs';
import { readings } from './schema/readings';

type JobKey = Pick<ExportJob, 'readingId' | 'destination'>;

/** Null while the job's reading is not on this phone, as between sign-in and the restore. */
const readingUpdatedAt = sql`(select ${readings.updatedAt} from ${readings} where ${readings.id} = ${exportJobs.readingId})`;
const NEXT_REVISION = { state: 'pending', revision: sql`${exportJobs.revision} + 1` } as const;
const isWrite = eq(exportJobs.action, 'write');

export const hasChangedReading = ne(exportJobs.readingUpdatedAt, readingUpdatedAt);

export function isJobOfReadings(readingIds: string[]): SQL {
  return inArray(exportJobs.readingId, readingIds);
}

export function isJobOfMember(memberId: string): SQL {
  return eq(exportJobs.memberId, memberId);
}

function hasKey({ readingId, destination }: JobKey): SQL | undefined {
  return and(eq(exportJobs.readingId, readingId), eq(exportJobs.destination, destination));
}

function isInScope(scope: ExportScope, state: ExportJob['state']): SQL | undefined {
  const canWrite = sql`${exportJobs.memberId} = ${scope.memberId} and ${readingUpdatedAt} is not null`;
  return and(
    eq(exportJobs.destination, scope.destination),
    eq(exportJobs.state, state),
    sql`(${exportJobs.action} = 'delete' or (${canWrite}))`,
  );
}

export async function insertExportJob(
  db: Db,
  reading: Reading,
  destination: ExportDestination,
): Promise<void> {
  await db.insert(exportJobs).values({
    readingId: reading.id,
    destination,
    memberId: reading.memberId,
    action: 'write',
    state: 'pending',
    revision: 1,
    readingUpdatedAt: reading.updatedAt,
    writeCount: 0,
    entries: [],
  });
}

export async function queueJobRewrites(db: Db, ...filters: SQL[]): Promise<void> {
  await db
    .update(exportJobs)
    .set({ ...NEXT_REVISION, readingUpdatedAt })
    .where(and(isWrite, ...filters));
}

export async function queueJobDeletes(db: Db, filter: SQL): Promise<void> {
  await db
    .update(exportJobs)
    .set({ ...NEXT_REVISION, action: 'delete' })
    .where(and(isWrite, filter));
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

export async function findPendingJob(
  db: Db,
  scope: ExportScope,
  readingId: string,
): Promise<ExportJob | null> {
  const filter = and(eq(exportJobs.readingId, readingId), isInScope(scope, 'pending'));
  return (await db.select().from(exportJobs).where(filter).get()) ?? null;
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

/** Stores what was sent. `state` applies only if the reading has not changed in the meantime. */
export async function saveJobProgress(db: Db, job: ExportJob): Promise<void> {
  const { action, state, entries, writeCount, revision } = job;
  if (action === 'delete' && state === 'done') {
    await db.delete(exportJobs).where(hasKey(job));
    return;
  }
  await db.update(exportJobs).set({ entries, writeCount }).where(hasKey(job));
  await db
    .update(exportJobs)
    .set({ state })
    .where(and(hasKey(job), eq(exportJobs.revision, revision)));
}

export async function setFailedJobsState(
  db: Db,
  scope: ExportScope,
  state: ExportJob['state'],
): Promise<void> {
  await db.update(exportJobs).set({ state }).where(isInScope(scope, 'failed'));
}
