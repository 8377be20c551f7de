import { eq } from 'drizzle-orm';

import type { Alarm } from '@/domain/alarms/alarm';

import type { Db } from './database';
import { alarms } from './schema/alarms';

/** Returns the alarms by time of day. */
export function listAlarms(db: Db): Promise<Alarm[]> {
  return db.select().from(alarms).orderBy(alarms.time, alarms.id);
}

export async function upsertAlarm(db: Db, alarm: Alarm): Promise<void> {
  await db.insert(alarms).values(alarm).onConflictDoUpdate({ target: alarms.id, set: alarm });
}

export async function deleteAlarm(db: Db, alarmId: string): Promise<void> {
  await db.delete(alarms).where(eq(alarms.id, alarmId));
}

export async function disableAllAlarms(db: Db): Promise<void> {
  await db.update(alarms).set({ enabled: false, notificationIds: [] });
}

export async function deleteAllAlarms(db: Db): Promise<void> {
  await db.delete(alarms);
}
