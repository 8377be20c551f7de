import type { Db } from '@/db/database';
import type { ReadingChange } from '@/domain/reading';

import type { AccountContext } from '../accountContext';

/** Queues the writes or deletes that a change made on this phone needs. */
export async function queueReadingExport(
  db: Db,
  context: AccountContext,
  change: ReadingChange,
): Promise<void> {}

/** Queues a rewrite of those downloaded readings that this phone exported earlier. */
export async function queueExportRewrites(db: Db, readingIds: string[]): Promise<void> {}

/** Queues a delete of those readings that this phone exported earlier. */
export async function queueExportDeletes(db: Db, readingIds: string[]): Promise<void> {}

/** Queues a delete of everything that this phone exported for the member. */
export async function queueMemberExportDeletes(db: Db, memberId: string): Promise<void> {}
