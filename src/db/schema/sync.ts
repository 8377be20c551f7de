import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Cursor } from '@/domain/sync/cursor';

/** Always holds exactly one row. */
export const accountSync = sqliteTable('account_sync', {
  memberCursor: text({ mode: 'json' }).$type<Cursor>(),
  /** Whether this phone has completed a download of the whole household. */
  isRestored: integer({ mode: 'boolean' }).notNull(),
  /** Whether the account document exists and has a display name. */
  isAccountReady: integer({ mode: 'boolean' }).notNull(),
  /** Whether the server has confirmed that the account no longer exists. */
  isAccountDeleted: integer({ mode: 'boolean' }).notNull(),
  /** The `DOCUMENT_FIELDS` of the release that downloaded the documents behind the cursors. */
  downloadedFields: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** One row for each member that is known to have a document on the server. */
export const memberSync = sqliteTable('member_sync', {
  memberId: text().primaryKey(),
  readingCursor: text({ mode: 'json' }).$type<Cursor>(),
  /** Whether the member or a reading changed on the server since the summary was last checked. */
  isSummaryStale: integer({ mode: 'boolean' }).notNull(),
  /** Whether the restore has downloaded all of the member's readings. */
  isRestored: integer({ mode: 'boolean' }).notNull().default(false),
  /** The edit time of `sharedWithFriends` in the last downloaded document. */
  sharingUpdatedAt: integer(),
});

/** The downloaded documents that did not match their schema. */
export const unreadableDocuments = sqliteTable('unreadable_documents', {
  id: text().primaryKey(),
  /** The member that a reading is stored under; null for a member document. */
  parentMemberId: text(),
});
