import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Each member's readings that are not deleted. Triggers maintain it, so no count scans a history. */
export const readingCounts = sqliteTable('reading_counts', {
  memberId: text().primaryKey(),
  readingCount: integer().notNull(),
});
