import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type Member, MEMBER_COLORS, SEXES } from '@/domain/members/member';

import { syncColumns } from './syncColumns';

export const members = sqliteTable('members', {
  ...syncColumns,
  name: text().notNull(),
  sex: text({ enum: SEXES }).notNull(),
  birthDate: text().notNull(),
  heightCm: real().notNull(),
  colour: text({ enum: MEMBER_COLORS }).notNull(),
  targetWeightKg: real(),
  sharedWithFriends: integer({ mode: 'boolean' }).notNull(),
  goalSetAt: integer(),
  goalReachedAt: integer(),
  changedFields: text({ mode: 'json' }).$type<Member['changedFields']>().notNull(),
  fieldUpdatedAt: text({ mode: 'json' }).$type<Member['fieldUpdatedAt']>().notNull(),
});
