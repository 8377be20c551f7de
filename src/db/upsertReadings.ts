import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Reading } from '@/domain/readings/reading';

import type { Db } from './database';
import { readings } from './schema/readings';

const FIELD_NAMES = Object.keys(getTableColumns(readings)) as (keyof Reading)[];
const COLUMN_LIST = sql.raw(FIELD_NAMES.map(toSnakeCase).join(', '));
const VALUE_LIST = sql.raw(FIELD_NAMES.map((_, index) => `value ->> ${index}`).join(', '));

/**
 * Inserts `rows`, replacing those whose id exists. They are bound as one JSON parameter, because
 * binding each column through the query builder takes longer than the insert itself.
 */
export async function upsertReadings(db: Db, rows: Reading[]): Promise<void> {
  if (rows.length === 0) return;
  const json = JSON.stringify(rows.map((row) => FIELD_NAMES.map((name) => row[name])));
  // `jsonb` parses each row once, instead of once for each column.
  await db.run(sql`
    with batch(value) as materialized (select jsonb(value) from json_each(${json}))
    insert or replace into ${readings} (${COLUMN_LIST}) select ${VALUE_LIST} from batch`);
}
