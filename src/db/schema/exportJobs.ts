import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXPORT_DESTINATIONS, type ExportJob } from '@/domain/exports/exportJob';

export const exportJobs = sqliteTable('export_jobs', {
  readingId: text().notNull(),
  destination: text({ enum: EXPORT_DESTINATIONS }).notNull(),
  memberId: text().notNull(),
  action: text().$type<ExportJob['action']>().notNull(),
  state: text().$type<ExportJob['state']>().notNull(),
  revision: integer().notNull(),
  readingUpdatedAt: integer().notNull(),
  entries: text({ mode: 'json' }).$type<ExportJob['entries']>().notNull(),
});

/** One row for each switch that is on: whose readings it exports, and since when. */
export const exportPeriods = sqliteTable('export_periods', {
  destination: text({ enum: EXPORT_DESTINATIONS }).notNull(),
  memberId: text().notNull(),
  startedAt: integer().notNull(),
});
