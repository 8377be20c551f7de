import { and, between, desc, eq, getTableColumns, lte, type SQL, sql } from 'drizzle-orm';

import type { Interval } from '@/domain/math/interval';
import type { EpochDay } from '@/domain/time/localTime';
import type { TrendDay } from '@/domain/trend/dailyWeights';
import type { ReadingDays } from '@/domain/trend/weeklyRate';

import type { Db } from './database';
import { prepareOnce } from './prepareOnce';
import { trendStates } from './schema/trendStates';

export type StoredTrendState = typeof trendStates.$inferSelect;

const FIELD_NAMES = Object.keys(getTableColumns(trendStates)) as (keyof StoredTrendState)[];
const VALUE_LIST = sql.raw(FIELD_NAMES.map((_, index) => `value ->> ${index}`).join(', '));

function isOnDays(memberId: string, { min, max }: Interval): SQL | undefined {
  return and(eq(trendStates.memberId, memberId), between(trendStates.day, min, max));
}

/**
 * Inserts all `states` or none, also outside a transaction, because it runs one statement. They are
 * one JSON parameter: a long history exceeds SQLite's limit on parameters.
 */
export async function insertTrendStates(db: Db, states: StoredTrendState[]): Promise<void> {
  const json = JSON.stringify(states.map((state) => FIELD_NAMES.map((name) => state[name])));
  await db.insert(trendStates).select(sql`select ${VALUE_LIST} from json_each(${json})`);
}

const getLastStateQuery = prepareOnce((db) =>
  db
    .select()
    .from(trendStates)
    .where(
      and(
        eq(trendStates.memberId, sql.placeholder('memberId')),
        lte(trendStates.takenAt, sql.placeholder('maxTakenAt')),
      ),
    )
    .orderBy(desc(trendStates.day))
    .limit(1)
    .prepare(),
);

/** Returns the member's last state whose reading is not after `maxTakenAt`. */
export async function findLastTrendState(
  db: Db,
  memberId: string,
  maxTakenAt = Number.MAX_SAFE_INTEGER,
): Promise<StoredTrendState | null> {
  return (await getLastStateQuery(db).get({ memberId, maxTakenAt })) ?? null;
}

/** Returns the `days` that have a reading, in calendar order. */
export async function listTrendDays(db: Db, memberId: string, days: Interval): Promise<TrendDay[]> {
  const { day, takenAt, weightKg, trendKg } = trendStates;
  const rows = await db.values<[number, number, number, number]>(
    db
      .select({ day, takenAt, weightKg, trendKg })
      .from(trendStates)
      .where(isOnDays(memberId, days))
      .orderBy(day),
  );
  return rows.map((row) => ({ day: row[0], takenAt: row[1], weightKg: row[2], trendKg: row[3] }));
}

/** Returns null if none of `days` has a reading. */
export async function countReadingDays(
  db: Db,
  memberId: string,
  days: Interval,
): Promise<ReadingDays | null> {
  const [dayCount, firstDay, lastDay] = await db.get<[number, number, number]>(
    sql`select count(*), min(day), max(day) from ${trendStates} where ${isOnDays(memberId, days)}`,
  );
  return dayCount === 0 ? null : { dayCount, firstDay, lastDay };
}

/** Returns the first day since which the fast mean has stayed within `toleranceKg` of that of `state`. */
export async function findSteadyStartDay(
  db: Db,
  { memberId, day, fastMeanKg }: StoredTrendState,
  toleranceKg: number,
): Promise<EpochDay> {
  const isOfMember = eq(trendStates.memberId, memberId);
  const lastUnsteadyDay = sql`
    select day from ${trendStates}
    where ${isOfMember} and day < ${day} and abs(${trendStates.fastMeanKg} - ${fastMeanKg}) > ${toleranceKg}
    order by day desc limit 1`;
  const [startDay] = await db.get<[EpochDay]>(sql`
    select min(day) from ${trendStates}
    where ${isOfMember} and day > coalesce((${lastUnsteadyDay}), ${Number.MIN_SAFE_INTEGER})`);
  return startDay;
}

/** Returns the first day with a reading, or null. */
export async function findFirstTrendDay(db: Db, memberId: string): Promise<EpochDay | null> {
  const [day] = await db.get<[EpochDay | null]>(
    sql`select min(day) from ${trendStates} where ${eq(trendStates.memberId, memberId)}`,
  );
  return day;
}
