import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { ImportedReading } from '@/domain/import/importRow';
import type { Reading } from '@/domain/readings/reading';
import { createLocalRecord } from '@/domain/sync/syncState';

import type { Db } from './database';
import type { ImportRecord } from './importQueries';
import { readings } from './schema/readings';

/**
 * Inserts `batch` with ids that count up from `firstIndex`, which keeps the source's order among
 * readings of the same time. A value that all rows share is bound once. The others are bound as one
 * JSON parameter, and `jsonb` keeps SQLite from parsing a row again for each column.
 */
export async function insertImportedReadings(
  db: Db,
  { importedAt, readingIdPrefix }: Pick<ImportRecord, 'importedAt' | 'readingIdPrefix'>,
  firstIndex: number,
  batch: ImportedReading[],
): Promise<void> {
  const [first] = batch;
  if (!first) return;
  const varyingFields = (Object.keys(first) as (keyof ImportedReading)[]).filter((field) =>
    batch.some((reading) => reading[field] !== first[field]),
  );
  const json = JSON.stringify(batch.map((reading) => varyingFields.map((field) => reading[field])));
  const shared: Reading = {
    ...first,
    ...createLocalRecord('', importedAt),
    needsConfirmation: false,
  };
  const fields = Object.keys(shared) as (keyof Reading)[];

  const values = fields.map((field) => {
    if (field === 'id') return sql`printf('%s-%06d', ${readingIdPrefix}, ${firstIndex} + key)`;
    const index = varyingFields.findIndex((varyingField) => varyingField === field);
    return index === -1 ? sql.param(shared[field], readings[field]) : sql.raw(`value ->> ${index}`);
  });
  await db.run(sql`
    insert into ${readings} (${sql.raw(fields.map(toSnakeCase).join(', '))})
    with batch as materialized (select key, jsonb(value) as value from json_each(${json}))
    select ${sql.join(values, sql`, `)} from batch`);
}
