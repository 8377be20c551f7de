import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The imports that this phone can undo, with a row for each person. They are never uploaded. */
export const imports = sqliteTable('imports', {
  /** Identifies the import. It is the `createdAt` of its readings, which a move or an edit keeps. */
  importedAt: integer().notNull(),
  memberId: text().notNull(),
  /** The name of the file or of the health store. */
  sourceName: text().notNull(),
  readingIdPrefix: text().notNull(),
  readingCount: integer().notNull(),
});
