import {
  applyUploadResult,
  listPendingMembers,
  listPendingReadings,
  type QueueName,
} from '@/db/sync/queueQueries';
import type { SyncedRecord } from '@/domain/sync/syncState';

import type { PassContext } from './passContext';
import { isPermissionDenied } from './syncErrors';
import type { SyncServer } from './syncServer';

export const UPLOAD_BATCH_SIZE = 200;

type WriteRows<Row> = (server: SyncServer, rows: Row[]) => Promise<void>;

/** Returns whether any member was pending. Each has its own batch: the rules read 20 documents at most. */
export async function uploadMembers(pass: PassContext): Promise<boolean> {
  const members = await pass.read(listPendingMembers);
  for (const member of members) {
    await uploadBatch(pass, 'members', [member], (server, rows) => server.writeMembers(rows));
  }
  return members.length > 0;
}

/** Uploads until no reading is pending, one member a batch. Returns the ids of those members. */
export async function uploadReadings(pass: PassContext): Promise<Set<string>> {
  const uploadedMemberIds = new Set<string>();
  while (true) {
    const readings = await pass.read((db) => listPendingReadings(db, UPLOAD_BATCH_SIZE));
    if (readings.length === 0) return uploadedMemberIds;
    for (const memberId of new Set(readings.map((reading) => reading.memberId))) {
      const batch = readings.filter((reading) => reading.memberId === memberId);
      await uploadBatch(pass, 'readings', batch, (server, rows) => server.writeReadings(rows));
      uploadedMemberIds.add(memberId);
    }
  }
}

async function uploadBatch<Row extends SyncedRecord>(
  pass: PassContext,
  queueName: QueueName,
  rows: Row[],
  writeRows: WriteRows<Row>,
): Promise<void> {
  const refused = await writeAllowedRows(pass, rows, writeRows);
  // The rules also deny an expired sign-in. That fails the pass here, and the rows stay pending.
  if (refused.length > 0) await pass.request((server) => server.refreshIdToken());
  const accepted = rows.filter((row) => !refused.includes(row));
  await pass.write((db) => applyUploadResult(db, queueName, { accepted, refused }));
}

/** Returns the rows that the rules refuse. One of them fails its whole batch, which is then halved. */
async function writeAllowedRows<Row>(
  pass: PassContext,
  rows: Row[],
  writeRows: WriteRows<Row>,
): Promise<Row[]> {
  try {
    await pass.request((server) => writeRows(server, rows));
    return [];
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
  }
  if (rows.length === 1) return rows;
  const middleIndex = Math.ceil(rows.length / 2);
  return [
    ...(await writeAllowedRows(pass, rows.slice(0, middleIndex), writeRows)),
    ...(await writeAllowedRows(pass, rows.slice(middleIndex), writeRows)),
  ];
}
