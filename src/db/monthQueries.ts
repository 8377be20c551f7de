import { and, asc, between, desc, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { Interval } from '@/domain/math/interval';
import type { MonthSummary } from '@/domain/readings/history';
import type { EpochDay } from '@/domain/time/localTime';

import type { Db } from './database';
import { prepareOnce } from './prepareOnce';
import { readingMonths } from './schema/readingMonths';

const { month, readingCount, confirmedCount, confirmedGrams, revision } = readingMonths;

// SQLite gives null for a division by zero.
const averageKg = sql<number | null>`${confirmedGrams} / (1000.0 * ${confirmedCount})`;

/** The values of the placeholders that select every month. A negative limit is no limit. */
const ALL_MONTHS = { min: Number.MIN_SAFE_INTEGER, max: Number.MAX_SAFE_INTEGER, limit: -1 };

interface MonthQuery {
  all(values: typeof ALL_MONTHS & { memberId: string }): Promise<MonthSummary[]>;
}

function prepareMonthQuery(db: Db, order: SQL): MonthQuery {
  const isInRange = between(month, sql.placeholder('min'), sql.placeholder('max'));
  return db
    .select({ month, readingCount, averageKg, revision })
    .from(readingMonths)
    .where(
      and(eq(readingMonths.memberId, sql.placeholder('memberId')), isInRange, gt(readingCount, 0)),
    )
    .orderBy(order)
    .limit(sql.placeholder('limit'))
    .prepare();
}

const getNewestFirstQuery = prepareOnce((db) => prepareMonthQuery(db, desc(month)));
const getOldestFirstQuery = prepareOnce((db) => prepareMonthQuery(db, asc(month)));

/** Returns those `months` in which the member has a reading, newest first. */
export function listMonthsWithin(
  db: Db,
  memberId: string,
  months: Interval,
): Promise<MonthSummary[]> {
  return getNewestFirstQuery(db).all({ ...ALL_MONTHS, memberId, ...months });
}

/** Returns up to `limit` months with a reading that begin before `day`, nearest first. */
export function listMonthsBefore(
  db: Db,
  memberId: string,
  day: EpochDay,
  limit: number,
): Promise<MonthSummary[]> {
  return getNewestFirstQuery(db).all({ ...ALL_MONTHS, memberId, max: day - 1, limit });
}

/** Returns up to `limit` months with a reading that begin after `day`, nearest first. */
export function listMonthsAfter(
  db: Db,
  memberId: string,
  day: EpochDay,
  limit: number,
): Promise<MonthSummary[]> {
  return getOldestFirstQuery(db).all({ ...ALL_MONTHS, memberId, min: day + 1, limit });
}

/** Returns the member's first and last month with a reading, or null without readings. */
export async function findMonthRange(db: Db, memberId: string): Promise<Interval | null> {
  const [first] = await getOldestFirstQuery(db).all({ ...ALL_MONTHS, memberId, limit: 1 });
  const [last] = await getNewestFirstQuery(db).all({ ...ALL_MONTHS, memberId, limit: 1 });
  return first && last ? { min: first.month, max: last.month } : null;
}
