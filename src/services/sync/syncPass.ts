import {
  getAccountSync,
  hasSeenAccount,
  rewindCursors,
  updateAccountSync,
} from '@/db/sync/progressQueries';
import { requeueFailedRows } from '@/db/sync/queueQueries';
import { DOCUMENT_FIELDS } from '@/domain/sync/documents';

import { downloadMembers, downloadReadings } from './download';
import type { PassContext } from './passContext';
import { type OnRestoreStart, restoreReadings } from './restore';
import { assertAccountExists, prepareAccount } from './serverAccount';
import { updateSummaries } from './summaries';
import { uploadMembers, uploadQueue } from './upload';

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
