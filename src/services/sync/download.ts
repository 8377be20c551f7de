import pLimit from 'p-limit';

import type { Db } from '@/db/database';
import {
  findMemberRow,
  listReadingRows,
  purgeMember,
  purgeReadings,
  upsertMember,
} from '@/db/sync/householdQueries';
import {
  getAccountSync,
  type MemberSync,
  updateAccountSync,
  upsertMemberSync,
} from '@/db/sync/progressQueries';
import { upsertReadings } from '@/db/upsertReadings';
import type { Reading } from '@/domain/readings/reading';
import {
  mergeMember,
  shouldReplaceReading,
  toSyncedMember,
  toSyncedReading,
} from '@/domain/sync/conflicts';
import {
  type MemberDocument,
  memberDocumentSchema,
  type ReadingDocument,
  readingDocumentSchema,
} from '@/domain/sync/documents';

import { downloadCollection } from './downloadCollection';
import type { PassContext } from './passContext';
import {
  queueExportDeletes,
  queueExportRewrites,
  queueMemberExportDeletes,
} from '../exports/exportChanges';

const MAX_PARALLEL_DOWNLOADS = 5;

export async function downloadMembers(pass: PassContext): Promise<void> {
  await downloadCollection(pass, {
    parentMemberId: null,
    cursor: (await pass.read(getAccountSync)).memberCursor,
    schema: memberDocumentSchema,
    async applyPage(db, documentsById, memberCursor) {
      for (const [memberId, document] of documentsById) await applyMember(db, memberId, document);
      await updateAccountSync(db, { memberCursor });
    },
  });
}

export async function downloadReadings(pass: PassContext, members: MemberSync[]): Promise<void> {
  const runLimited = pLimit(MAX_PARALLEL_DOWNLOADS);
  const downloads = members.map((member) => runLimited(downloadMemberReadings, pass, member));
  // A download that outlived a failed pass could store an old page after the next pass's upload.
  await Promise.allSettled(downloads);
  await Promise.all(downloads);
}

function downloadMemberReadings(pass: PassContext, member: MemberSync): Promise<void> {
  const { memberId } = member;
  return downloadCollection(pass, {
    parentMemberId: memberId,
    cursor: member.readingCursor,
    schema: readingDocumentSchema,
    async applyPage(db, documentsById, readingCursor) {
      // The user may have deleted the member while the page was in flight.
      if ((await findMemberRow(db, memberId))?.deleted) return;
      await applyReadings(db, memberId, documentsById);
      await upsertMemberSync(db, { memberId, readingCursor, isSummaryStale: true });
    },
  });
}

async function applyMember(db: Db, memberId: string, document: MemberDocument): Promise<void> {
  if (document.deleted) {
    await queueMemberExportDeletes(db, memberId);
    await purgeMember(db, memberId);
    return;
  }
  const member = await findMemberRow(db, memberId);
  await upsertMember(
    db,
    member ? mergeMember(member, document) : toSyncedMember(memberId, document),
  );
  await upsertMemberSync(db, { memberId, isSummaryStale: true });
}

async function applyReadings(
  db: Db,
  memberId: string,
  documentsById: Map<string, ReadingDocument>,
): Promise<void> {
  const rows = await listReadingRows(db, [...documentsById.keys()]);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const deletedIds: string[] = [];
  const changedReadings: Reading[] = [];
  for (const [id, document] of documentsById) {
    const row = rowsById.get(id);
    if (document.deleted) {
      deletedIds.push(id);
    } else if (!row || shouldReplaceReading(row, document)) {
      changedReadings.push(toSyncedReading(id, memberId, document));
    }
  }

  await upsertReadings(db, changedReadings);
  await queueExportRewrites(
    db,
    changedReadings.map(({ id }) => id),
  );
  await queueExportDeletes(db, deletedIds);
  await purgeReadings(db, deletedIds);
}
