import {
  countDownloadedReadings,
  listMemberSyncs,
  updateAccountSync,
  updateMemberSync,
} from '@/db/sync/progressQueries';
import { getBackupCounts } from '@/db/sync/queueQueries';
import { calculateSum } from '@/domain/math/statistics';

import { downloadReadings } from './download';
import type { PassContext } from './passContext';

/** Receives the number of readings on the server when a restore starts to download them. */
export type OnRestoreStart = (readingCount: number) => void;

export async function restoreReadings(
  pass: PassContext,
  onRestoreStart: OnRestoreStart,
): Promise<void> {
  const members = await pass.read(listMemberSyncs);
  const { unreadableCount } = await pass.read(getBackupCounts);
  if (members.length === 0 && unreadableCount > 0) {
    throw new Error(`No member is readable, with unreadableCount=${unreadableCount}`);
  }
  const readingCounts = await Promise.all(
    members.map(({ memberId }) => pass.request((server) => server.countReadings(memberId))),
  );
  onRestoreStart(calculateSum(readingCounts));
  for (const { memberId } of members) await restoreMember(pass, memberId);
  await pass.write((db) => updateAccountSync(db, { isRestored: true }));
}

/** The cursor would pass a document that a broken connection dropped, so the result is counted. */
async function restoreMember(pass: PassContext, memberId: string): Promise<void> {
  const countBefore = await pass.request((server) => server.countReadings(memberId));
  await downloadReadings(pass, [memberId]);
  const countAfter = await pass.request((server) => server.countReadings(memberId));
  // Another phone can add or delete readings during the download.
  const expectedCount = Math.min(countBefore, countAfter);
  const actualCount = await pass.read((db) => countDownloadedReadings(db, memberId));
  if (actualCount < expectedCount) {
    await pass.write((db) => updateMemberSync(db, memberId, { readingCursor: null }));
    throw new Error(
      `Member id=${memberId} has actualCount=${actualCount} of expectedCount=${expectedCount} readings`,
    );
  }
  await pass.write((db) => updateMemberSync(db, memberId, { isRestored: true }));
}
