import { listMemberSyncs, upsertMemberSync } from '@/db/sync/progressQueries';
import {
  countUnchangedRows,
  listPendingMembers,
  listPendingReadings,
  markRowsFailed,
  markRowsUploaded,
  type QueueName,
} from '@/db/sync/queueQueries';
import type { Reading } from '@/domain/readings/reading';
import type { SyncedRecord } from '@/domain/sync/syncState';

import { downloadMembers, downloadReadings, downloadReadingsById } from './download';
import type { PassContext } from './passContext';
import { assertAccountExists } from './serverAccount';
import { isWriteAccepted } from './syncErrors';
import type { SyncServer } from './syncServer';

/** At 400 kbit/s a batch takes about a third of the request timeout. */
export const UPLOAD_BATCH_SIZE = 100;

/** The upload of one member, or of readings of one member. */
interface Upload<Row> {
  queueName: QueueName;
  memberId: string;
  writeRows(server: SyncServer, rows: Row[]): Promise<void>;
}

/**
 * Uploads until nothing is pending, and returns whether any reading was. The readings are then read
 * back, which moves the cursors past them.
 */
export async function uploadQueue(pass: PassContext): Promise<boolean> {
  const uploadedMemberIds = new Set<string>();
  while (true) {
    // Before every batch, so that an unshare does not wait for a large import.
    await uploadMembers(pass);
    const readings = await pass.read((db) => listPendingReadings(db, UPLOAD_BATCH_SIZE));
    if (readings.length === 0) break;
    await uploadReadings(pass, readings);
    readings.forEach(({ memberId }) => uploadedMemberIds.add(memberId));
  }
  if (uploadedMemberIds.size === 0) return false;

  await downloadReadings(pass, [...uploadedMemberIds]);
  // A download queues a row again if it merges with another phone's edit.
  await uploadQueue(pass);
  return true;
}

/** Uploads the pending members and reads them back. Each has its own batch: the rules read 20 documents at most. */
export async function uploadMembers(pass: PassContext): Promise<void> {
  const members = await pass.read(listPendingMembers);
  if (members.length === 0) return;
  // Read before the first upload, because a refusal downloads the members again.
  const memberSyncs = await pass.read(listMemberSyncs);
  for (const member of members) {
    const memberSync = memberSyncs.find(({ memberId }) => memberId === member.id);
    await uploadBatch(pass, [member], {
      queueName: 'members',
      memberId: member.id,
      writeRows: (server) => server.writeMember(member, memberSync?.sharingUpdatedAt ?? null),
    });
  }
  await downloadMembers(pass);
  // A superseded member is still pending with its other fields.
  await uploadMembers(pass);
}

/** Uploads `readings` in one batch for each member. */
async function uploadReadings(pass: PassContext, readings: Reading[]): Promise<void> {
  for (const memberId of new Set(readings.map((reading) => reading.memberId))) {
    const batch = readings.filter((reading) => reading.memberId === memberId);
    await uploadBatch(pass, batch, {
      queueName: 'readings',
      memberId,
      writeRows: (server, rows) => server.writeReadings(rows),
    });
  }
}

/** The rules give no reason for a refusal, so a row fails only after every other cause is excluded. */
async function uploadBatch<Row extends SyncedRecord>(
  pass: PassContext,
  rows: Row[],
  upload: Upload<Row>,
): Promise<void> {
  if (await writeBatch(pass, rows, upload)) return;

  // A deleted account or an expired sign-in ends the pass here, and the rows stay pending.
  await assertAccountExists(pass);
  await pass.request((server) => server.refreshIdToken());
  if (await mergeSupersededRows(pass, rows, upload)) return;

  const refusedRows = await writeAllowedRows(pass, rows, upload);
  if (refusedRows.length === 0) return;
  if (upload.queueName === 'readings') {
    await downloadReadingsById(
      pass,
      upload.memberId,
      refusedRows.map(({ id }) => id),
    );
  }
  if (await mergeSupersededRows(pass, refusedRows, upload)) return;
  await pass.write((db) => markRowsFailed(db, upload.queueName, refusedRows));
}

/** Returns false if the rules refuse any of `rows`; none is written then. */
async function writeBatch<Row extends SyncedRecord>(
  pass: PassContext,
  rows: Row[],
  { queueName, memberId, writeRows }: Upload<Row>,
): Promise<boolean> {
  if (!(await isWriteAccepted(pass.request((server) => writeRows(server, rows))))) return false;
  await pass.write(async (db) => {
    // One transaction, so that the queue is never empty while the summary still counts as current.
    await upsertMemberSync(db, { memberId, isSummaryStale: true });
    await markRowsUploaded(db, queueName, rows);
  });
  return true;
}

/** Downloads other phones' edits and deletes, and returns whether any of `rows` has changed. */
async function mergeSupersededRows<Row extends SyncedRecord>(
  pass: PassContext,
  rows: Row[],
  { queueName, memberId }: Upload<Row>,
): Promise<boolean> {
  await downloadMembers(pass);
  await downloadReadings(pass, [memberId]);
  return (await pass.read((db) => countUnchangedRows(db, queueName, rows))) < rows.length;
}

/** Returns the rows that the rules refuse. One of them fails its whole batch, which is then halved. */
async function writeAllowedRows<Row extends SyncedRecord>(
  pass: PassContext,
  rows: Row[],
  upload: Upload<Row>,
): Promise<Row[]> {
  if (await writeBatch(pass, rows, upload)) return [];
  if (rows.length === 1) return rows;
  const middleIndex = Math.ceil(rows.length / 2);
  return [
    ...(await writeAllowedRows(pass, rows.slice(0, middleIndex), upload)),
    ...(await writeAllowedRows(pass, rows.slice(middleIndex), upload)),
  ];
}
