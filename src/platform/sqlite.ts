import type * as ExpoSqlite from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '@/domain/storage/sqlite';

export interface Sqlite {
  openConnection(fileName: string): Promise<SqliteConnection>;
  /** The connection must be closed first. A missing file is no error. */
  deleteDatabase(fileName: string): Promise<void>;
}

/** Uses the asynchronous API, which keeps queries off the JavaScript thread. */
export function createSqlite(library: typeof ExpoSqlite): Sqlite {
  return {
    async openConnection(fileName) {
      const database = await library.openDatabaseAsync(fileName);
      return {
        executeScript: (sql) => database.execAsync(sql),
        executeStatement: (sql, parameters) => executeStatement(database, sql, parameters),
        close: () => database.closeAsync(),
      };
    },
    async deleteDatabase(fileName) {
      // The library rejects for a missing file and has no existence check. Opening creates the file.
      await (await library.openDatabaseAsync(fileName)).closeAsync();
      await library.deleteDatabaseAsync(fileName);
    },
  };
}

async function executeStatement(
  database: ExpoSqlite.SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    // Finalizing fails only after the statement did; its rejection must not replace that error.
    await Promise.allSettled([statement.finalizeAsync()]);
  }
}
