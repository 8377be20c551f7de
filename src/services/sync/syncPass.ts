import { listMembers } from '@/db/memberQueries';
import { getAccountSync, listMemberSyncs, updateAccountSync } from '@/db/sync/progressQueries';
import { getBackupCounts } from '@/db/sync/queueQueries';
import { calculateSum } from '@/domain/math/statistics';

import { downloadMembers, downloadReadings } from './download';
import type { PassContext } from './passContext';
import { updateSummaries } from './summaries';
import { uploadMembers, uploadReadings } from './upload';

/** Receives the number of readings on the server when a restore starts to download them. */
type OnRestoreStart = (readingCount: number) => void;

/** Downloads, uploads, then updates the summaries. A pass can be interrupted at any point. */
export async function runSyncPass(
  pass: PassContext,
  onRestoreStart: OnRestoreStart,
): Promise<void> {
  // The SDK keeps a timed-out write, and shows it in query results in place of the server's version.
  await pass.request((server) => server.waitForEarlierWrites());
  const { isRestored, isAccountReady } = await pass.read(getAccountSync);

  await downloadMembers(pass);
  if (isRestored) await downloadReadings(pass, await pass.read(listMemberSyncs));
  else await restoreReadings(pass, onRestoreStart);

  if (!isAccountReady) await prepareAccount(pass);
  await uploadQueue(pass);
  await updateSummaries(pass);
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
  await downloadReadings(pass, members);
  await pass.write((db) => updateAccountSync(db, { isRestored: true }));
}

/** Creates the account, and names it after the first member while it has no display name. */
async function prepareAccount(pass: PassContext): Promise<void> {
  const displayName = await pass.request((server) => server.createAccount());
  const [firstMember] = await pass.read(listMembers);
  if (!firstMember) return;
  if (displayName === '') await pass.request((server) => server.writeDisplayName(firstMember.name));
  await pass.write((db) => updateAccountSync(db, { isAccountReady: true }));
}

/**
 * Each upload is read back. That moves the cursors past it, marks the summaries stale, and purges
 * a row that was refused because another phone had just deleted it.
 */
async function uploadQueue(pass: PassContext): Promise<void> {
  if (await uploadMembers(pass)) await downloadMembers(pass);
  const uploadedMemberIds = await uploadReadings(pass);
  const members = await pass.read(listMemberSyncs);
  await downloadReadings(
    pass,
    members.filter(({ memberId }) => uploadedMemberIds.has(memberId)),
  );
}
