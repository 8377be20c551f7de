import initSqlJs, { type Database } from 'sql.js';

import type { SqliteConnection, SqlValue } from '@/domain/storage/sqlite';
import type { Sqlite } from '@/platform/sqlite';

/** Real SQLite in memory. A database outlives its connections, so a test can restart the app. */
export class InMemorySqlite implements Sqlite {
  readonly databases = new Map<string, Database>();
  /** Called before each statement. A test can record the statement or throw to make it fail. */
  onStatement?: (sql: string, parameters: SqlValue[]) => void;

  async openConnection(fileName: string): Promise<SqliteConnection> {
    const sqlJs = await initSqlJs();
    const database = this.databases.get(fileName) ?? new sqlJs.Database();
    if (fileName !== ':memory:') this.databases.set(fileName, database);
    let isOpen = true;

    return {
      executeScript: async (sql) => void database.exec(sql),
      executeStatement: async (sql, parameters) => {
        if (!isOpen) throw new Error(`The connection to fileName=${fileName} is closed`);
        this.onStatement?.(sql, parameters);
        const [result] = database.exec(sql, parameters);
        return (result?.values ?? []) as SqlValue[][];
      },
      close: async () => {
        isOpen = false;
      },
    };
  }

  /** Overwrites the bytes of a closed database from `startOffset` up to `endOffset`. */
  async damageDatabase(fileName: string, startOffset: number, endOffset: number): Promise<void> {
    const sqlJs = await initSqlJs();
    const bytes = this.databases.get(fileName)?.export();
    if (!bytes) throw new Error(`No database has fileName=${fileName}`);
    this.databases.set(fileName, new sqlJs.Database(bytes.fill(0xff, startOffset, endOffset)));
  }

  async deleteDatabase(fileName: string): Promise<void> {
    this.databases.get(fileName)?.close();
    this.databases.delete(fileName);
  }
}
