import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * A cache of the trend model after each day with a confirmed reading. It is never uploaded. When a
 * reading changes, triggers delete the rows from its day on, and `refreshTrendStates` adds them again.
 */
export const trendStates = sqliteTable('trend_states', {
  memberId: text().notNull(),
  day: integer().notNull(),
  /** The time of the day's last reading. */
  takenAt: integer().notNull(),
  weightKg: real().notNull(),
  trendKg: real().notNull(),
  slopeKgPerDay: real().notNull(),
  trendVariance: real().notNull(),
  slopeVariance: real().notNull(),
  covariance: real().notNull(),
  fastMeanKg: real().notNull(),
  fastLagDays: real().notNull(),
  slowMeanKg: real().notNull(),
  slowLagDays: real().notNull(),
});
