import type { Sqlite } from './sqlite';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|file is not a database/;

/** Returns whether `error` or one of its causes reports a damaged database file. */
export function isCorruptionError(error: unknown): boolean {
  if (!error) return false;
  return CORRUPTION_PATTERN.test(String(error)) || isCorruptionError((error as Error).cause);
}

/** Wraps `sqlite`. Damage to a page shows only when a statement reads it, which can be at any time. */
export function observeCorruption(sqlite: Sqlite, onCorruption: (error: unknown) => void): Sqlite {
  function reportAndRethrow(error: unknown): never {
    if (isCorruptionError(error)) onCorruption(error);
    throw error;
  }

  return {
    async openConnection(fileName) {
      const connection = await sqlite.openConnection(fileName);
      return {
        executeScript: (sql) => connection.executeScript(sql).catch(reportAndRethrow),
        executeStatement: (sql, parameters) =>
          connection.executeStatement(sql, parameters).catch(reportAndRethrow),
        close: () => connection.close(),
      };
    },
    deleteDatabase: (fileName) => sqlite.deleteDatabase(fileName),
  };
}
