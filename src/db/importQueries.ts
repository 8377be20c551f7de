import { and, between, desc, eq, gt, isNotNull, max, or, type SQL, sql } from 'drizzle-orm';

import type { Interval } from '@/domain/math/interval';
import type { Reading, WeighIn } from '@/domain/readings/reading';

import type { Db } from './database';
import { exportJobs } from './schema/exportJobs';
import { imports } from './schema/imports';
import { readings } from './schema/readings';

export type ImportRecord = typeof imports.$inferSelect;
export type PastImport = Pick<ImportRecord, 'importedAt' | 'sourceName' | 'readingCount'>;

export type SavedWeighIn = WeighIn &
  Pick<Reading, 'memberId' | 'originalWeighIn'> & { rowId: number };

export interface RemainingReadings {
  readingCount: number;
  /** Those that were edited, recalculated or moved after the import. */
  changedCount: number;
}

const ROW_ID = sql<number>`${readings}.rowid`;

/** Returns the next readings that are within `period`, or whose time may have been before a correction. */
export function listSavedWeighIns(
  db: Db,
  period: Interval,
  afterRowId: number,
  maxRowCount: number,
): Promise<SavedWeighIn[]> {
  const { memberId, takenAt, utcOffsetMinutes, weightKg, originalWeighIn } = readings;
  const isCandidate = or(between(takenAt, period.min, period.max), isNotNull(originalWeighIn));
  return db
    .select({ rowId: ROW_ID, memberId, takenAt, utcOffsetMinutes, weightKg, originalWeighIn })
    .from(readings)
    .where(and(gt(ROW_ID, afterRowId), eq(readings.deleted, false), isCandidate))
    .orderBy(ROW_ID)
    .limit(maxRowCount);
}

export async function insertImportRecord(db: Db, record: ImportRecord): Promise<void> {
  await db.insert(imports).values(record);
}

/** Returns 0 when there is no import. */
export async function getLatestImportTime(db: Db): Promise<number> {
  const row = await db
    .select({ importedAt: max(imports.importedAt) })
    .from(imports)
    .get();
  return row?.importedAt ?? 0;
}

/** Returns the imports that can be undone, newest first. */
export function listPastImports(db: Db): Promise<PastImport[]> {
  const { importedAt, sourceName } = imports;
  return db
    .select({ importedAt, sourceName, readingCount: sql<number>`sum(${imports.readingCount})` })
    .from(imports)
    .groupBy(importedAt)
    .orderBy(desc(importedAt));
}

export async function deleteImportRecords(db: Db, importedAt: number): Promise<void> {
  await db.delete(imports).where(eq(imports.importedAt, importedAt));
}

/** Matches the readings of an import that still exist, under whichever member. */
export function isReadingOfImport(importedAt: number): SQL {
  return sql`${readings.createdAt} = ${importedAt} and ${readings.importSource} is not null
    and ${readings.deleted} = 0 and ${readings.needsConfirmation} = 0`;
}

export async function countRemainingReadings(
  db: Db,
  importedAt: number,
): Promise<RemainingReadings> {
  const record = await db.select().from(imports).where(eq(imports.importedAt, importedAt)).get();
  // A move gives the reading another id.
  const isChanged = sql`${readings.updatedAt} > ${importedAt} or ${readings.noteUpdatedAt} > ${importedAt}
    or instr(${readings.id}, ${record?.readingIdPrefix ?? ''}) <> 1`;
  const counts = await db
    .select({
      readingCount: sql<number>`count(*)`,
      changedCount: sql<number>`count(*) filter (where ${isChanged})`,
    })
    .from(readings)
    .where(isReadingOfImport(importedAt))
    .get();
  return counts ?? { readingCount: 0, changedCount: 0 };
}

/** Returns the id of one of the import's readings for each health service that holds any. */
export async function listExportedReadingIds(db: Db, importedAt: number): Promise<string[]> {
  const rows = await db
    .select({ id: exportJobs.readingId })
    .from(exportJobs)
    .innerJoin(readings, eq(readings.id, exportJobs.readingId))
    .where(and(eq(exportJobs.action, 'write'), isReadingOfImport(importedAt)))
    .groupBy(exportJobs.destination);
  return rows.map(({ id }) => id);
}

/** Queues the deletes of the import's next readings for upload, and returns those readings. */
export function queueImportDeletes(
  db: Db,
  { importedAt, now }: { importedAt: number; now: number },
  afterRowId: number,
  maxRowCount: number,
): Promise<{ id: string; rowId: number }[]> {
  const nextRows = db
    .select({ rowId: ROW_ID })
    .from(readings)
    .where(and(gt(ROW_ID, afterRowId), isReadingOfImport(importedAt)))
    .orderBy(ROW_ID)
    .limit(maxRowCount);
  return db
    .update(readings)
    .set({
      deleted: true,
      syncState: 'local',
      revision: sql`${readings.revision} + 1`,
      updatedAt: sql`max(${now}, ${readings.updatedAt} + 1)`,
    })
    .where(sql`${ROW_ID} in ${nextRows}`)
    .returning({ id: readings.id, rowId: sql<number>`rowid` });
}
