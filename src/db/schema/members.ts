import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type Calibration, FORMULAS } from '@/domain/composition/formula';
import { GOAL_DIRECTIONS, type Member, MEMBER_COLORS, SEXES } from '@/domain/members/member';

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
  goalDirection: text({ enum: GOAL_DIRECTIONS }),
  hidesNumbers: integer({ mode: 'boolean' }).notNull(),
  formula: text({ enum: FORMULAS }).notNull(),
  calibration: text({ mode: 'json' }).$type<Calibration>(),
  heightSetAt: integer(),
  changedFields: text({ mode: 'json' }).$type<Member['changedFields']>().notNull(),
  fieldUpdatedAt: text({ mode: 'json' }).$type<Member['fieldUpdatedAt']>().notNull(),
});
