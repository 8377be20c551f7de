import type { ZodType } from 'zod';

import type { Db } from '@/db/database';
import { updateUnreadableDocuments } from '@/db/sync/progressQueries';
import type { Cursor } from '@/domain/sync/documents';

import type { PassContext } from './passContext';
import type { FetchedDocument } from './syncServer';

export const DOWNLOAD_PAGE_SIZE = 500;

/**
 * The server stamps a write before it commits, so a slow write of another phone can appear behind
 * the cursor. A download that finds something new therefore also reads this far back.
 */
const OVERLAP_SECONDS = 5;

interface CollectionDownload<Document> {
  /** The member whose readings to download; null for the members. */
  parentMemberId: string | null;
  cursor: Cursor | null;
  schema: ZodType<Document>;
  /** Stores one page and the cursor after it. Both are in one transaction. */
  applyPage(db: Db, documentsById: Map<string, Document>, cursor: Cursor): Promise<void>;
}

/** Downloads everything after the cursor, page by page. Commits nothing if nothing is new. */
export async function downloadCollection<Document>(
  pass: PassContext,
  download: CollectionDownload<Document>,
): Promise<void> {
  let { cursor } = download;
  let page: FetchedDocument[];
  do {
    page = await pass.request((server) =>
      server.fetchAfter(download.parentMemberId, cursor, DOWNLOAD_PAGE_SIZE),
    );
    const lastDocument = page.at(-1);
    if (!lastDocument) return;
    const isFirstPage = cursor === download.cursor;
    const overlap = isFirstPage ? await fetchOverlap(pass, download) : [];
    cursor = lastDocument.cursor;
    await storePage(pass, download, [...page, ...overlap], cursor);
  } while (page.length === DOWNLOAD_PAGE_SIZE);
}

async function fetchOverlap<Document>(
  pass: PassContext,
  { parentMemberId, cursor }: CollectionDownload<Document>,
): Promise<FetchedDocument[]> {
  if (!cursor) return [];
  return pass.request((server) => server.fetchBefore(parentMemberId, cursor, OVERLAP_SECONDS));
}

/** An unreadable document is logged and recorded for the Backup screen; the others are stored. */
async function storePage<Document>(
  pass: PassContext,
  { parentMemberId, schema, applyPage }: CollectionDownload<Document>,
  page: FetchedDocument[],
  nextCursor: Cursor,
): Promise<void> {
  const documentsById = new Map<string, Document>();
  const unreadableIds: string[] = [];
  for (const { data, cursor } of page) {
    const result = schema.safeParse(data);
    if (result.success) {
      documentsById.set(cursor.documentId, result.data);
    } else {
      unreadableIds.push(cursor.documentId);
      pass.logError(
        new Error(`Document id=${cursor.documentId} is unreadable: ${result.error.message}`),
      );
    }
  }
  await pass.write(async (db) => {
    const readableIds = [...documentsById.keys()];
    await updateUnreadableDocuments(db, parentMemberId, { readableIds, unreadableIds });
    await applyPage(db, documentsById, nextCursor);
  });
}
