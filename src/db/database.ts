import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import type { SqliteConnection } from '@/domain/storage/sqlite';

import { migrateDatabase } from './migrate';

/** The query builder that `Database.read` and `Database.write` pass to their callback. */
export type Db = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/**
 * What a transaction changed. `user`: members or readings, on this phone. `sync`: members or
 * readings, from the server or by an upload. `local`: tables that are never uploaded.
 */
export type ChangeOrigin = 'user' | 'sync' | 'local';

export interface Commit {
  origin: ChangeOrigin;
  /** The tables that the transaction's statements wrote, without those of triggers and cascades. */
  tableNames: ReadonlySet<string>;
}

/** Drizzle quotes every table name, in `sql` templates too. */
const WRITTEN_TABLE_PATTERN = /\b(?:into|update|delete from) "(\w+)"/i;

/** One account's database. Callbacks run one at a time, so they must not call `read` or `write`. */
export interface Database {
  read<Result>(runQueries: (db: Db) => Promise<Result>): Promise<Result>;
  /** Runs `runQueries` in a transaction and notifies the subscribers after it commits. */
  write<Result>(origin: ChangeOrigin, runQueries: (db: Db) => Promise<Result>): Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribe(onCommit: (commit: Commit) => void): () => void;
  close(): Promise<void>;
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  // Without `recursive_triggers`, INSERT OR REPLACE skips the delete trigger of the replaced row.
  await connection.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA recursive_triggers = ON',
  );
  await migrateDatabase(connection);

  let writtenTableNames = new Set<string>();
  const db = drizzle(
    async (sql, parameters, method) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
      if (tableName) writtenTableNames.add(tableName);
      const rows = await connection.executeStatement(sql, parameters);
      // For `get`, Drizzle expects the row itself, or undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from the third argument; the second is for batches.
    undefined,
    { casing: 'snake_case' },
  );
  // A connection has one transaction at a time, and a read must not see uncommitted rows.
  const runExclusively = pLimit(1);
  const subscribers = new Set<(commit: Commit) => void>();

  return {
    read: (runQueries) => runExclusively(() => runQueries(db)),
    async write(origin, runQueries) {
      const tableNames = new Set<string>();
      const result = await runExclusively(() => {
        writtenTableNames = tableNames;
        return db.transaction(runQueries);
      });
      subscribers.forEach((onCommit) => onCommit({ origin, tableNames }));
      return result;
    },
    subscribe(onCommit) {
      subscribers.add(onCommit);
      return () => subscribers.delete(onCommit);
    },
    close: () => runExclusively(() => connection.close()),
  };
}
