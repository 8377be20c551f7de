import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The "Goal reached" banners that this phone has yet to show. They are never uploaded. */
export const goalBanners = sqliteTable('goal_banners', {
  memberId: text().primaryKey(),
  /** Identifies the goal, so that the banner of a replaced target is never shown. */
  goalSetAt: integer().notNull(),
});
