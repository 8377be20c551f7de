import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, asc, between, desc, eq, lte, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { Interval } from '@/domain/math/interval';
import { getMaxPlausibleTime, type Reading } from '@/domain/readings/reading';
import { getQueuedFields, getQueuedNoteFields } from '@/domain/sync/syncState';

import type { Db } from './database';
import { readingCounts } from './schema/readingCounts';
import { readings } from './schema/readings';

// The constants are literals: SQLite matches a partial index against the text of the condition.
const isNotDeleted = sql`${readings.deleted} = 0`;
const isConfirmed = sql`${readings.needsConfirmation} = 0`;
export const isUnconfirmed = sql`${readings.needsConfirmation} = 1`;

/** The SQL form of `getWallClockMs`. */
export const wallClockMs = sql`(${readings.takenAt} + ${readings.utcOffsetMinutes} * ${millisecondsInMinute})`;

/** Both orders follow the index `readings_by_member_time`. */
export const NEWEST_FIRST = [desc(readings.takenAt), desc(readings.createdAt), desc(readings.id)];
export const OLDEST_FIRST = [asc(readings.takenAt), asc(readings.createdAt), asc(readings.id)];

/** A reading's position in that order. */
export type ReadingCursor = Pick<Reading, 'takenAt' | 'createdAt' | 'id'>;

/** Matches the readings that History lists, unconfirmed ones included. */
export function isListedReadingOf(memberId: string | Placeholder): SQL {
  return sql`${readings.memberId} = ${memberId} and ${isNotDeleted}`;
}

/** Matches the readings that count for tiles, deltas, charts and the goal. */
export function isConfirmedReadingOf(memberId: string | Placeholder): SQL {
  return sql`${isListedReadingOf(memberId)} and ${isConfirmed}`;
}

/** Returns the times of the local `days` with a margin of one day for any UTC offset. */
export function getTimesNearLocalDays({ min, max }: Interval): Interval {
  return { min: (min - 1) * millisecondsInDay, max: (max + 2) * millisecondsInDay };
}

/** Matches a superset of the local `days`, because the index holds UTC times. */
export function isNearLocalDays(days: Interval): SQL {
  const { min, max } = getTimesNearLocalDays(days);
  return between(readings.takenAt, min, max);
}

/** Excludes the readings that a wrong clock dated more than a day after `now`. */
export function hasPlausibleTime(now: number): SQL {
  return lte(readings.takenAt, getMaxPlausibleTime(now));
}

export function isOlderThan({ takenAt, createdAt, id }: ReadingCursor): SQL {
  return sql`(${readings.takenAt}, ${readings.createdAt}, ${readings.id}) < (${takenAt}, ${createdAt}, ${id})`;
}

async function findFirst(
  db: Db,
  filters: (SQL | undefined)[],
  order: SQL[] = [],
): Promise<Reading | null> {
  const reading = await db
    .select()
    .from(readings)
    .where(and(...filters))
    .orderBy(...order)
    .limit(1)
    .get();
  return reading ?? null;
}

export function findReading(db: Db, readingId: string): Promise<Reading | null> {
  return findFirst(db, [eq(readings.id, readingId), isNotDeleted]);
}

/** Throws if the reading does not exist or is deleted. */
export async function getReading(db: Db, readingId: string): Promise<Reading> {
  const reading = await findReading(db, readingId);
  if (!reading) throw new Error(`No reading with id=${readingId}`);
  return reading;
}

/** Returns whether a row has `readingId`, a soft-deleted one included. */
export async function hasReadingRow(db: Db, readingId: string): Promise<boolean> {
  return (await db.$count(readings, eq(readings.id, readingId))) > 0;
}

/** Returns the member's confirmed readings whose `takenAt` is within `times`, oldest first. */
export function listReadingsBetween(db: Db, memberId: string, times: Interval): Promise<Reading[]> {
  return db
    .select()
    .from(readings)
    .where(and(isConfirmedReadingOf(memberId), between(readings.takenAt, times.min, times.max)))
    .orderBy(...OLDEST_FIRST);
}

/** Returns the member's newest confirmed reading that matches `filter` and is plausible at `now`. */
export function findLatestReading(
  db: Db,
  memberId: string,
  now: number,
  filter?: SQL,
): Promise<Reading | null> {
  const filters = [isConfirmedReadingOf(memberId), hasPlausibleTime(now), filter];
  return findFirst(db, filters, NEWEST_FIRST);
}

/** Returns the confirmed reading before `reading` that is plausible at `now`. */
export function findPreviousReading(
  db: Db,
  reading: Reading,
  now: number,
): Promise<Reading | null> {
  return findLatestReading(db, reading.memberId, now, isOlderThan(reading));
}

/** Returns the member's oldest confirmed reading that matches `filter`. */
export function findEarliestReading(
  db: Db,
  memberId: string,
  filter?: SQL,
): Promise<Reading | null> {
  return findFirst(db, [isConfirmedReadingOf(memberId), filter], OLDEST_FIRST);
}

/** Returns the household's readings that wait for "Is this {name}?", oldest first. */
export function listUnconfirmedReadings(db: Db): Promise<Reading[]> {
  return db.select().from(readings).where(isUnconfirmed).orderBy(readings.takenAt);
}

export async function countReadings(db: Db, memberId: string): Promise<number> {
  const query = db.select().from(readingCounts).where(eq(readingCounts.memberId, memberId));
  return (await query.get())?.readingCount ?? 0;
}

export async function insertReading(db: Db, reading: Reading): Promise<void> {
  await db.insert(readings).values(reading);
}

/** Applies `change`, queues the reading for upload and returns the changed reading. */
export async function queueReadingChange(
  db: Db,
  reading: Reading,
  change: Partial<Reading>,
  now: number,
): Promise<Reading> {
  const columns = { ...change, ...getQueuedFields(reading, now) };
  await db.update(readings).set(columns).where(eq(readings.id, reading.id));
  return { ...reading, ...columns };
}

/** Stores `note` and queues the reading for upload. `updatedAt`, the values' edit time, stays. */
export async function queueNoteChange(
  db: Db,
  reading: Reading,
  note: string | null,
  now: number,
): Promise<Reading> {
  const columns = { note, ...getQueuedNoteFields(reading, now) };
  await db.update(readings).set(columns).where(eq(readings.id, reading.id));
  return { ...reading, ...columns };
}

export async function purgeReading(db: Db, readingId: string): Promise<void> {
  await db.delete(readings).where(eq(readings.id, readingId));
}
