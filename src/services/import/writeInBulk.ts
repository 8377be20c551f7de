import type { Db } from '@/db/database';
import { setJournalMode } from '@/db/importQueries';

import type { Dependencies } from '../accountContext';

export const MIN_BULK_ROW_COUNT = 10_000;

/**
 * Runs a transaction that inserts `rowCount` rows. A large one uses the rollback journal: the
 * write-ahead log would write each new page twice, and keep its size until the app closes.
 */
export async function writeInBulk<Result>(
  { database, logError }: Dependencies<'database' | 'logError'>,
  rowCount: number,
  runQueries: (db: Db) => Promise<Result>,
): Promise<Result> {
  if (rowCount < MIN_BULK_ROW_COUNT) return database.write('user', runQueries);
  await database.read((db) => setJournalMode(db, 'delete'));
  try {
    return await database.write('user', runQueries);
  } finally {
    // A failure here must not report a committed import as failed. The next launch sets the mode too.
    await database.read((db) => setJournalMode(db, 'wal')).catch(logError);
  }
}
