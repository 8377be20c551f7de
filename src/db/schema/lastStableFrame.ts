import { integer, real, sqliteTable } from 'drizzle-orm/sqlite-core';

/** At most one row, so that the duplicate rule holds across restarts. */
export const lastStableFrame = sqliteTable('last_stable_frame', {
  weightKg: real().notNull(),
  receivedAt: integer().notNull(),
  /** Identifies the frame's reading by time, because a move to another member changes its id. */
  readingTakenAt: integer().notNull(),
});
