import type { Db } from '@/db/database';
import {
  findMemberRow,
  listReadingRows,
  purgeReadings,
  upsertMember,
} from '@/db/sync/householdQueries';
import { applyMemberTombstone, reassignOrphanedReadings } from '@/db/sync/orphanedReadings';
import {
  findMemberSync,
  getAccountSync,
  listMemberSyncs,
  type MemberSync,
  updateAccountSync,
  upsertMemberSync,
} from '@/db/sync/progressQueries';
import { upsertReadings } from '@/db/upsertReadings';
import type { Reading } from '@/domain/readings/reading';
import { START_CURSOR } from '@/domain/sync/cursor';
import {
  type MemberDocument,
  memberDocumentSchema,
  type ReadingDocument,
  readingDocumentSchema,
} from '@/domain/sync/documents';
import { getFieldUpdatedAt } from '@/domain/sync/memberPatch';
import { mergeMember, toSyncedMember } from '@/domain/sync/mergeMember';
import { mergeReading, toSyncedReading } from '@/domain/sync/mergeReading';

import {
  type CollectionDownload,
  downloadCollections,
  type DownloadedDocument,
} from './downloadCollection';
import type { PassContext } from './passContext';
import {
  queueExportDeletes,
  queueExportRewrites,
  queueMemberExportDeletes,
} from '../exports/exportChanges';

export async function downloadMembers(pass: PassContext): Promise<void> {
  const download: CollectionDownload<MemberDocument> = {
    parentMemberId: null,
    cursor: (await pass.read(getAccountSync)).memberCursor ?? START_CURSOR,
    schema: memberDocumentSchema,
    async applyPage(db, documents, memberCursor) {
      for (const document of documents) await applyMember(db, document);
      await reassignOrphanedReadings(db);
      await updateAccountSync(db, { memberCursor });
    },
  };
  await downloadCollections(pass, [download]);
}

/** Downloads the readings of `memberIds`, or of every member if it is omitted. */
export async function downloadReadings(pass: PassContext, memberIds?: string[]): Promise<void> {
  const members = await pass.read(listMemberSyncs);
  const selectedMembers = members.filter(({ memberId }) => memberIds?.includes(memberId) ?? true);
  await downloadCollections(pass, selectedMembers.map(createReadingDownload));
}

/**
 * Downloads readings by id. A move or an Undo derives its id, so another phone can have written that
 * document before the row existed here, and the cursor is then already past it.
 */
export async function downloadReadingsById(
  pass: PassContext,
  memberId: string,
  readingIds: string[],
): Promise<void> {
  for (const id of readingIds) {
    const fetched = await pass.request((server) => server.fetchReading(memberId, id));
    const document = readingDocumentSchema.safeParse(fetched?.data).data;
    if (!document) continue;
    await pass.write(async (db) => {
      if ((await findMemberRow(db, memberId))?.deleted === false)
        await applyReadings(db, memberId, [{ id, document }]);
    });
  }
}

function createReadingDownload(member: MemberSync): CollectionDownload<ReadingDocument> {
  const { memberId } = member;
  return {
    parentMemberId: memberId,
    cursor: member.readingCursor ?? START_CURSOR,
    schema: readingDocumentSchema,
    async applyPage(db, documents, readingCursor) {
      // The user may have deleted the member while the page was in flight.
      if ((await findMemberRow(db, memberId))?.deleted) return;
      await applyReadings(db, memberId, documents);
      await upsertMemberSync(db, { memberId, readingCursor, isSummaryStale: true });
    },
  };
}

async function applyMember(
  db: Db,
  { id: memberId, document, serverTime }: DownloadedDocument<MemberDocument>,
): Promise<void> {
  if (document.deleted) {
    await queueMemberExportDeletes(db, memberId);
    await applyMemberTombstone(db, memberId);
    return;
  }
  const row = await findMemberRow(db, memberId);
  const seenSharingUpdatedAt = (await findMemberSync(db, memberId))?.sharingUpdatedAt ?? null;
  const member = row
    ? mergeMember(row, document, { serverTime, seenSharingUpdatedAt })
    : toSyncedMember(memberId, document);
  await upsertMember(db, member);
  const sharingUpdatedAt = getFieldUpdatedAt(document, 'sharedWithFriends');
  await upsertMemberSync(db, { memberId, sharingUpdatedAt, isSummaryStale: true });
}

async function applyReadings(
  db: Db,
  memberId: string,
  documents: { id: string; document: ReadingDocument }[],
): Promise<void> {
  const rows = await listReadingRows(
    db,
    documents.map(({ id }) => id),
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const deletedIds: string[] = [];
  const changedReadings: Reading[] = [];
  for (const { id, document } of documents) {
    if (document.deleted) {
      deletedIds.push(id);
      continue;
    }
    const row = rowsById.get(id);
    const reading = row ? mergeReading(row, document) : toSyncedReading(id, memberId, document);
    if (reading !== row) changedReadings.push(reading);
  }

  await upsertReadings(db, changedReadings);
  await queueExportRewrites(
    db,
    changedReadings.map(({ id }) => id),
  );
  await queueExportDeletes(db, deletedIds);
  await purgeReadings(db, deletedIds);
}
