import isEqual from 'fast-deep-equal';

export const SYNC_STATES = ['local', 'synced', 'failed'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/** The fields that members and readings share. Instants are epoch milliseconds. */
export interface SyncedRecord {
  id: string;
  createdAt: number;
  updatedAt: number;
  deleted: boolean;
  syncState: SyncState;
  /** Counts changes, so that an upload can detect a change made while it was in flight. */
  revision: number;
  /** Whether the server is known to have received any revision. */
  isUploaded: boolean;
}

/** The state of a record that was downloaded for the first time. */
export const SYNCED_RECORD = { syncState: 'synced', revision: 1, isUploaded: true } as const;

/** Returns the fields of a record that was created on this phone and is not uploaded yet. */
export function createLocalRecord(id: string, now: number): SyncedRecord {
  return {
    id,
    createdAt: now,
    updatedAt: now,
    deleted: false,
    syncState: 'local',
    revision: 1,
    isUploaded: false,
  };
}

/** Update times decide conflicts, so they grow even if this phone's clock is behind. */
export function getNextUpdateTime(previousTime: number, now: number): number {
  return Math.max(now, previousTime + 1);
}

/** Returns the fields that queue a changed `record` for upload. */
export function getQueuedFields(
  record: SyncedRecord,
  now: number,
): Pick<SyncedRecord, 'updatedAt' | 'syncState' | 'revision'> {
  const updatedAt = getNextUpdateTime(record.updatedAt, now);
  return { updatedAt, syncState: 'local', revision: record.revision + 1 };
}

/** Returns the fields that queue a changed note. `updatedAt` is the edit time of the values, so it stays. */
export function getQueuedNoteFields(
  reading: SyncedRecord & { noteUpdatedAt: number | null },
  now: number,
): Pick<SyncedRecord, 'syncState' | 'revision'> & { noteUpdatedAt: number } {
  const noteUpdatedAt = getNextUpdateTime(reading.noteUpdatedAt ?? 0, now);
  return { noteUpdatedAt, syncState: 'local', revision: reading.revision + 1 };
}

/** Returns the next revision of `row` after a merge with its document, or `row` itself if nothing changes. */
export function applyMergedFields<Row extends SyncedRecord>(
  row: Row,
  mergedFields: Partial<Row>,
  needsUpload: boolean,
): Row {
  const mergedRow = { ...row, ...mergedFields, isUploaded: true };
  const isQueued = row.syncState !== 'synced';
  if (isQueued === needsUpload && isEqual(mergedRow, row)) return row;
  return { ...mergedRow, syncState: needsUpload ? 'local' : 'synced', revision: row.revision + 1 };
}
