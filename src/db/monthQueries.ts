import { and, asc, between, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';

import type { Interval } from '@/domain/math/interval';
import type { MonthSummary } from '@/domain/readings/history';
import type { EpochDay } from '@/domain/time/localTime';

import type { Db } from './database';
import { readingMonths } from './schema/readingMonths';

const { month, readingCount, confirmedCount, confirmedGrams, revision } = readingMonths;

// SQLite gives null for a division by zero.
const averageKg = sql<number | null>`${confirmedGrams} / (1000.0 * ${confirmedCount})`;

function selectMonths(
  db: Db,
  memberId: string,
  filter: SQL | undefined,
  order: SQL,
  limit = -1,
): Promise<MonthSummary[]> {
  return db
    .select({ month, readingCount, averageKg, revision })
    .from(readingMonths)
    .where(and(eq(readingMonths.memberId, memberId), gt(readingCount, 0), filter))
    .orderBy(order)
    .limit(limit);
}

/** Returns those `months` in which the member has a reading, newest first. */
export function listMonthsWithin(
  db: Db,
  memberId: string,
  months: Interval,
): Promise<MonthSummary[]> {
  return selectMonths(db, memberId, between(month, months.min, months.max), desc(month));
}

/** Returns up to `limit` months with a reading that begin before `day`, nearest first. */
export function listMonthsBefore(
  db: Db,
  memberId: string,
  day: EpochDay,
  limit: number,
): Promise<MonthSummary[]> {
  return selectMonths(db, memberId, lt(month, day), desc(month), limit);
}

/** Returns up to `limit` months with a reading that begin after `day`, nearest first. */
export function listMonthsAfter(
  db: Db,
  memberId: string,
  day: EpochDay,
  limit: number,
): Promise<MonthSummary[]> {
  return selectMonths(db, memberId, gt(month, day), asc(month), limit);
}

/** Returns the member's first and last month with a reading, or null without readings. */
export async function findMonthRange(db: Db, memberId: string): Promise<Interval | null> {
  const [first] = await selectMonths(db, memberId, undefined, asc(month), 1);
  const [last] = await selectMonths(db, memberId, undefined, desc(month), 1);
  return first && last ? { min: first.month, max: last.month } : null;
}
