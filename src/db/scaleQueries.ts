import { and, eq, inArray } from 'drizzle-orm';

import { type Interval, isWithin } from '@/domain/math/interval';
import type { Reading } from '@/domain/readings/reading';
import { type EpochDay, getLocalDay } from '@/domain/time/localTime';

import type { Db } from './database';
import { isConfirmedReadingOf, isNearLocalDays } from './readingQueries';
import { lastStableFrame } from './schema/lastStableFrame';
import { members } from './schema/members';
import { readings } from './schema/readings';

type LastStableFrame = typeof lastStableFrame.$inferSelect;

export async function findLastStableFrame(db: Db): Promise<LastStableFrame | null> {
  return (await db.select().from(lastStableFrame).get()) ?? null;
}

export async function clearLastStableFrame(db: Db): Promise<void> {
  await db.delete(lastStableFrame);
}

export async function saveLastStableFrame(db: Db, frame: LastStableFrame): Promise<void> {
  await clearLastStableFrame(db);
  await db.insert(lastStableFrame).values(frame);
}

/** Returns the scale reading of any member that was taken at `takenAt`. */
export async function findScaleReadingAt(db: Db, takenAt: number): Promise<Reading | null> {
  // Naming every member lets SQLite use the index, which starts with the member id.
  const isOfAnyMember = inArray(readings.memberId, db.select({ id: members.id }).from(members));
  const reading = await db
    .select()
    .from(readings)
    .where(
      and(
        isOfAnyMember,
        eq(readings.takenAt, takenAt),
        eq(readings.source, 'scale'),
        eq(readings.deleted, false),
      ),
    )
    .get();
  return reading ?? null;
}

/** Returns those of the local `days` on which the member has a confirmed reading. */
export async function listDaysWithReading(
  db: Db,
  memberId: string,
  days: Interval,
): Promise<EpochDay[]> {
  const instants = await db
    .select({ takenAt: readings.takenAt, utcOffsetMinutes: readings.utcOffsetMinutes })
    .from(readings)
    .where(and(isConfirmedReadingOf(memberId), isNearLocalDays(days)));
  return [...new Set(instants.map(getLocalDay))].filter((day) => isWithin(day, days));
}
