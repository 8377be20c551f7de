import { and, desc, gte, isNotNull, lte, sql } from 'drizzle-orm';

import type { ComparedReading } from '@/domain/readings/comparison';
import type { Reading } from '@/domain/readings/reading';

import type { Db } from './database';
import { findLatestReading, isConfirmedReadingOf, OLDEST_FIRST } from './readingQueries';
import { readings } from './schema/readings';

/** Returns the member's confirmed readings from the last one at or before `instant`, oldest first. */
export function listComparedReadings(
  db: Db,
  memberId: string,
  instant: number,
): Promise<ComparedReading[]> {
  const { takenAt, utcOffsetMinutes, weightKg, fatPct, bmi } = readings;
  const isConfirmed = isConfirmedReadingOf(memberId);
  const firstTakenAt = db
    .select({ takenAt })
    .from(readings)
    .where(and(isConfirmed, lte(takenAt, instant)))
    .orderBy(desc(takenAt))
    .limit(1);
  return db
    .select({ takenAt, utcOffsetMinutes, weightKg, fatPct, bmi })
    .from(readings)
    .where(and(isConfirmed, gte(takenAt, sql`coalesce(${firstTakenAt}, ${instant})`)))
    .orderBy(...OLDEST_FIRST);
}

/** Returns the member's newest reading at or after `instant` that has a body fat value. */
export function findLatestWithComposition(
  db: Db,
  memberId: string,
  instant: number,
): Promise<Reading | null> {
  return findLatestReading(
    db,
    memberId,
    and(gte(readings.takenAt, instant), isNotNull(readings.fatPct)),
  );
}
