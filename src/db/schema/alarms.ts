import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Alarm } from '@/domain/alarms/alarm';

export const alarms = sqliteTable('alarms', {
  id: text().primaryKey(),
  time: text().notNull(),
  weekdays: text({ mode: 'json' }).$type<Alarm['weekdays']>().notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  notificationIds: text({ mode: 'json' }).$type<Alarm['notificationIds']>().notNull(),
});
