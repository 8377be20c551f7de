import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { FORMULAS } from '@/domain/composition/formula';
import { IMPORT_SOURCES, READING_SOURCES } from '@/domain/readings/reading';

import { syncColumns } from './syncColumns';

export const readings = sqliteTable('readings', {
  ...syncColumns,
  memberId: text().notNull(),
  takenAt: integer().notNull(),
  utcOffsetMinutes: integer().notNull(),
  source: text({ enum: READING_SOURCES }).notNull(),
  weightKg: real().notNull(),
  bmi: real().notNull(),
  fatPct: real(),
  visceralLevel: integer(),
  waterPct: real(),
  skeletalMusclePct: real(),
  muscleMassKg: real(),
  boneMassKg: real(),
  proteinPct: real(),
  bmrKcal: integer(),
  bodyAge: integer(),
  heightCm: real().notNull(),
  impedanceOhm: integer(),
  formulaVersion: integer(),
  formula: text({ enum: FORMULAS }),
  calibrationOffsetPct: real(),
  note: text(),
  noteUpdatedAt: integer(),
  importSource: text({ enum: IMPORT_SOURCES }),
  originalWeighIn: text({ mode: 'json' }).$type<{
    takenAt: number;
    utcOffsetMinutes: number;
    weightKg: number;
  }>(),
  needsConfirmation: integer({ mode: 'boolean' }).notNull(),
});
