export type SqlValue = string | number | null;

/** An open SQLite database: the contract between the platform's driver and the query layer. */
export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each result row as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
