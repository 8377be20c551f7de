/** Decides which readings have an export job. exportQueueQueries.ts runs the jobs. */
import { and, eq, gte, inArray, isNull, ne, type SQL, sql } from 'drizzle-orm';

import type { ExportDestination, ExportScope, ReadingSelection } from '@/domain/exports/exportJob';
import type { ImportSource } from '@/domain/readings/reading';

import type { Db } from './database';
import { exportJobs, exportPeriods } from './schema/exportJobs';
import { readings } from './schema/readings';

/** Null while the job's reading is not on this phone, as between sign-in and the restore. */
export const readingUpdatedAt = sql`(select ${readings.updatedAt} from ${readings} where ${readings.id} = ${exportJobs.readingId})`;
const NEXT_REVISION = { state: 'pending', revision: sql`${exportJobs.revision} + 1` } as const;
const isWrite = eq(exportJobs.action, 'write');

export const hasChangedReading = ne(exportJobs.readingUpdatedAt, readingUpdatedAt);

export function isJobOfReadings(readingIds: string[]): SQL {
  return inArray(exportJobs.readingId, readingIds);
}

export function isJobOfMember(memberId: string): SQL {
  return eq(exportJobs.memberId, memberId);
}

/** Matches the confirmed readings that have no job for `destination`. */
function lacksJob(destination: ExportDestination): SQL {
  const isItsJob = and(
    eq(exportJobs.readingId, readings.id),
    eq(exportJobs.destination, destination),
  );
  return sql`${readings.deleted} = 0 and ${readings.needsConfirmation} = 0 and not exists (select 1 from ${exportJobs} where ${isItsJob})`;
}

/** Matches the readings that were taken, not imported, while the switch of `destination` was on. */
export function isInExportPeriod(destination: ExportDestination): SQL | undefined {
  const isItsPeriod = and(
    eq(exportPeriods.destination, destination),
    eq(exportPeriods.memberId, readings.memberId),
  );
  const startedAt = sql`(select ${exportPeriods.startedAt} from ${exportPeriods} where ${isItsPeriod})`;
  return and(isNull(readings.importSource), gte(readings.takenAt, startedAt));
}

/** Matches the member's readings, except those that were imported from `importSource`. */
export function isNotImportedFrom(memberId: string, importSource: ImportSource): SQL {
  return sql`${readings.memberId} = ${memberId} and ${readings.importSource} is not ${importSource}`;
}

export function hasReadingId(readingIds: string[]): SQL {
  return inArray(readings.id, readingIds);
}

/** Queues a write of the confirmed readings that match `filters` and have no job yet. */
export async function insertExportJobs(
  db: Db,
  destination: ExportDestination,
  ...filters: (SQL | undefined)[]
): Promise<void> {
  await db.run(sql`
    insert into ${exportJobs}
      (reading_id, destination, member_id, action, state, revision, reading_updated_at, entries)
    select id, ${destination}, member_id, 'write', 'pending', 1, updated_at, '[]'
    from ${readings} where ${and(...filters, lacksJob(destination))}`);
}

/** Counts the readings that `insertExportJobs` would queue. */
export function countUnexportedReadings(
  db: Db,
  destination: ExportDestination,
  ...filters: SQL[]
): Promise<number> {
  return db.$count(readings, and(...filters, lacksJob(destination)));
}

/** Returns the destinations that hold one of the selected readings, or have it queued. */
export async function listExportDestinations(
  db: Db,
  selection: ReadingSelection,
): Promise<ExportDestination[]> {
  const isSelected =
    'memberId' in selection
      ? isJobOfMember(selection.memberId)
      : isJobOfReadings(selection.readingIds);
  const rows = await db
    .selectDistinct({ destination: exportJobs.destination })
    .from(exportJobs)
    .where(and(isWrite, isSelected));
  return rows.map(({ destination }) => destination);
}

export function listExportPeriods(db: Db): Promise<(typeof exportPeriods.$inferSelect)[]> {
  return db.select().from(exportPeriods);
}

/** Ends the destination's period for any other member, and starts one for the member of `scope`. */
export async function saveExportPeriod(
  db: Db,
  { destination, memberId }: ExportScope,
  startedAt: number,
): Promise<void> {
  const isOtherMember = sql`${exportPeriods.memberId} is not ${memberId}`;
  await db
    .delete(exportPeriods)
    .where(and(eq(exportPeriods.destination, destination), isOtherMember));
  if (memberId === null) return;
  await db.insert(exportPeriods).values({ destination, memberId, startedAt }).onConflictDoNothing();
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
