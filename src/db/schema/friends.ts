import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { FRIENDSHIP_STATUSES, type SharedMember } from '@/domain/friends/friendship';

/** The signed-in account's own code and name. It has at most one row. */
export const friendProfile = sqliteTable('friend_profile', {
  friendCode: text().primaryKey(),
  displayName: text().notNull(),
});

export const friendships = sqliteTable('friendships', {
  friendId: text().primaryKey(),
  displayName: text().notNull(),
  status: text({ enum: FRIENDSHIP_STATUSES }).notNull(),
  sharedMembers: text({ mode: 'json' }).$type<SharedMember[]>(),
  ownMemberId: text(),
});

/** The signed-in account's members that the server last reported as shared. */
export const serverSharedMembers = sqliteTable('server_shared_members', {
  id: text().primaryKey(),
  name: text().notNull(),
});
