import pLimit from 'p-limit';
import type { ZodType, ZodTypeDef } from 'zod/v3';

import type { Db } from '@/db/database';
import { updateUnreadableDocuments } from '@/db/sync/progressQueries';
import { calculateSum } from '@/domain/math/statistics';
import { advanceCursor, type Cursor, getServerTime, START_CURSOR } from '@/domain/sync/cursor';
import { getNextPageSize, MIN_PAGE_SIZE } from '@/domain/sync/pageSize';

import type { PassContext } from './passContext';
import type { FetchedDocument } from './syncServer';

const MAX_PARALLEL_REQUESTS = 5;

/** A larger overlap is counted, which costs one read, and fetched only if the count is unexpected. */
const MAX_UNCOUNTED_OVERLAP_SIZE = 10;

export interface DownloadedDocument<Document> {
  id: string;
  document: Document;
  /** When the server stored the document. */
  serverTime: number;
}

export interface CollectionDownload<Document> {
  /** The member whose readings to download; null for the members. */
  parentMemberId: string | null;
  cursor: Cursor;
  schema: ZodType<Document, ZodTypeDef, unknown>;
  /** Stores one page and the cursor after it. Both are in one transaction. */
  applyPage(db: Db, documents: DownloadedDocument<Document>[], cursor: Cursor): Promise<void>;
}

/**
 * Downloads everything after the cursors, and commits nothing if nothing is new. Only the small
 * first pages are fetched in parallel, because parallel requests divide the bandwidth.
 */
export async function downloadCollections<Document>(
  pass: PassContext,
  downloads: CollectionDownload<Document>[],
): Promise<void> {
  const runLimited = pLimit(MAX_PARALLEL_REQUESTS);
  const firstPages = downloads.map((download) =>
    runLimited(() => downloadFirstPage(pass, download)),
  );
  // A download that outlived a failed pass could store an old page after the next pass's upload.
  await Promise.allSettled(firstPages);
  for (const remainder of await Promise.all(firstPages)) {
    if (remainder) await downloadRemainingPages(pass, remainder);
  }
}

/** Returns the download that remains after the page; null if the collection is complete. */
async function downloadFirstPage<Document>(
  pass: PassContext,
  download: CollectionDownload<Document>,
): Promise<CollectionDownload<Document> | null> {
  const page = await fetchPage(pass, download, MIN_PAGE_SIZE);
  if (page.length === 0 && !pass.alwaysChecksOverlap) return null;
  const overlap = await fetchOverlap(pass, download);
  if (page.length === 0 && !overlap?.length) return null;
  // A fetched overlap replaces the cursor's counts, so the cursor advances from the start.
  const cursor = overlap
    ? await storePage(pass, { ...download, cursor: START_CURSOR }, [...overlap, ...page])
    : await storePage(pass, download, page);
  return page.length < MIN_PAGE_SIZE ? null : { ...download, cursor };
}

async function downloadRemainingPages<Document>(
  pass: PassContext,
  download: CollectionDownload<Document>,
): Promise<void> {
  let remainder = download;
  let pageSize = 2 * MIN_PAGE_SIZE;
  while (true) {
    const startMs = pass.clock.getUptimeMs();
    const page = await fetchPage(pass, remainder, pageSize);
    const durationMs = pass.clock.getUptimeMs() - startMs;
    if (page.length === 0) return;
    remainder = { ...download, cursor: await storePage(pass, remainder, page) };
    if (page.length < pageSize) return;
    pageSize = getNextPageSize(pageSize, durationMs);
  }
}

function fetchPage<Document>(
  pass: PassContext,
  { parentMemberId, cursor }: CollectionDownload<Document>,
  pageSize: number,
): Promise<FetchedDocument[]> {
  return pass.request((server) => server.fetchAfter(parentMemberId, cursor, pageSize));
}

/** Returns null if the phone already has every document of the overlap. */
async function fetchOverlap<Document>(
  pass: PassContext,
  { parentMemberId, cursor }: CollectionDownload<Document>,
): Promise<FetchedDocument[] | null> {
  if (!cursor.overlapCounts) return null;
  const expectedCount = calculateSum(Object.values(cursor.overlapCounts));
  if (expectedCount > MAX_UNCOUNTED_OVERLAP_SIZE) {
    const actualCount = await pass.request((server) => server.countOverlap(parentMemberId, cursor));
    if (actualCount === expectedCount) return null;
  }
  return pass.request((server) => server.fetchOverlap(parentMemberId, cursor));
}

/** Returns the cursor after `page`. An unreadable document is logged and recorded for the Backup screen. */
async function storePage<Document>(
  pass: PassContext,
  { parentMemberId, cursor, schema, applyPage }: CollectionDownload<Document>,
  page: FetchedDocument[],
): Promise<Cursor> {
  const documents: DownloadedDocument<Document>[] = [];
  const unreadableIds: string[] = [];
  for (const { data, position } of page) {
    const id = position.documentId;
    const result = schema.safeParse(data);
    if (result.success) {
      documents.push({ id, document: result.data, serverTime: getServerTime(position) });
    } else {
      unreadableIds.push(id);
      pass.logError(new Error(`Document id=${id} is unreadable: ${result.error.message}`));
    }
  }
  const positions = page.map(({ position }) => position);
  const nextCursor = advanceCursor(cursor, positions);
  await pass.write(async (db) => {
    const readableIds = documents.map(({ id }) => id);
    await updateUnreadableDocuments(db, parentMemberId, { readableIds, unreadableIds });
    await applyPage(db, documents, nextCursor);
  });
  return nextCursor;
}
