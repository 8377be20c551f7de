import {
  getAccountSync,
  hasSeenAccount,
  listMemberSyncs,
  markMemberRestored,
  rewindCursors,
  updateAccountSync,
} from '@/db/sync/progressQueries';
import { getBackupCounts, requeueFailedRows } from '@/db/sync/queueQueries';
import { calculateSum } from '@/domain/math/statistics';
import { DOCUMENT_FIELDS } from '@/domain/sync/documents';

import { downloadMembers, downloadReadings } from './download';
import type { PassContext } from './passContext';
import { assertAccountExists, prepareAccount } from './serverAccount';
import { updateSummaries } from './summaries';
import { uploadMembers, uploadQueue } from './upload';

/** Receives the number of readings on the server when a restore starts to download them. */
type OnRestoreStart = (readingCount: number) => void;

/** Downloads, uploads, then updates the summaries. A pass can be interrupted at any point. */
export async function runSyncPass(
  pass: PassContext,
  onRestoreStart: OnRestoreStart,
): Promise<void> {
  // The SDK keeps a timed-out write, and shows it in query results instead of the server's version.
  await pass.request((server) => server.waitForEarlierWrites());
  await rewindAfterUpgrade(pass);

  await downloadMembers(pass);
  // An unshare must not wait for a long download of readings.
  if (await pass.read(hasSeenAccount)) await uploadMembers(pass);

  if ((await pass.read(getAccountSync)).isRestored) await downloadReadings(pass);
  else await restoreReadings(pass, onRestoreStart);

  await prepareAccount(pass);
  // An upload makes this check unnecessary, because the rules require the account.
  if (!(await uploadQueue(pass))) await assertAccountExists(pass);
  await updateSummaries(pass);
}

/** An earlier release skipped the fields that it did not know, so everything is downloaded again. */
async function rewindAfterUpgrade(pass: PassContext): Promise<void> {
  const { downloadedFields } = await pass.read(getAccountSync);
  if (DOCUMENT_FIELDS.every((name) => downloadedFields.includes(name))) return;
  await pass.write(async (db) => {
    await rewindCursors(db);
    await requeueFailedRows(db);
    await updateAccountSync(db, { downloadedFields: DOCUMENT_FIELDS });
  });
}

async function restoreReadings(pass: PassContext, onRestoreStart: OnRestoreStart): Promise<void> {
  const members = await pass.read(listMemberSyncs);
  const { unreadableCount } = await pass.read(getBackupCounts);
  if (members.length === 0 && unreadableCount > 0) {
    throw new Error(`No member is readable, with unreadableCount=${unreadableCount}`);
  }
  const readingCounts = await Promise.all(
    members.map(({ memberId }) => pass.request((server) => server.countReadings(memberId))),
  );
  onRestoreStart(calculateSum(readingCounts));
  for (const { memberId } of members) {
    await downloadReadings(pass, [memberId]);
    await pass.write((db) => markMemberRestored(db, memberId));
  }
  await pass.write((db) => updateAccountSync(db, { isRestored: true }));
}
