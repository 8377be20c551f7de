import { integer, text } from 'drizzle-orm/sqlite-core';

import { SYNC_STATES } from '@/domain/sync/syncState';

/** The columns of `SyncedRecord`. The rows whose `syncState` is not `synced` form the sync queue. */
export const syncColumns = {
  id: text().primaryKey(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull(),
  syncState: text({ enum: SYNC_STATES }).notNull(),
  revision: integer().notNull(),
  isUploaded: integer({ mode: 'boolean' }).notNull(),
};
