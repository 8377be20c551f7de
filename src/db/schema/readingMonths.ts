import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Totals of each member's readings by local month. Triggers on `readings` maintain it. */
export const readingMonths = sqliteTable('reading_months', {
  memberId: text().notNull(),
  /** The epoch day on which the month begins. */
  month: integer().notNull(),
  /** Includes unconfirmed readings. The row stays at 0, so that its `revision` never repeats. */
  readingCount: integer().notNull(),
  confirmedCount: integer().notNull(),
  confirmedGrams: integer().notNull(),
  /** Grows with every write to a reading of the month. */
  revision: integer().notNull(),
});
