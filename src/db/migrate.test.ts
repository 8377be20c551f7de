import { getTableColumns, getTableName, isTable } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { InMemorySqlite } from '@testing/InMemorySqlite';

import { migrateDatabase, MIGRATIONS } from './migrate';

const VERSION_1_ROWS = `
  INSERT INTO members VALUES ('m', 1, 1, 0, 'local', 1, 'Sam', 'male', '1987-05-14', 178, 'blue', NULL, 1, NULL, NULL, '[]', '{}');
  INSERT INTO readings (id, created_at, updated_at, deleted, sync_state, revision, member_id, taken_at,
    utc_offset_minutes, source, weight_kg, bmi, height_cm, needs_confirmation)
  VALUES ('r', 1, 1, 0, 'local', 1, 'm', 1, 0, 'manual', 76.4, 24.1, 178, 0);
`;

const schemaDirectory = path.join(__dirname, 'schema');
const tables = readdirSync(schemaDirectory)
  .flatMap((fileName) => Object.values(jest.requireActual(path.join(schemaDirectory, fileName))))
  .filter(isTable);

async function openAtVersion(version = MIGRATIONS.length) {
  const connection = await new InMemorySqlite().openConnection('test.db');
  await migrateDatabase(connection, MIGRATIONS.slice(0, version));
  return {
    connection,
    selectValues: async (sql) => (await connection.executeStatement(sql, [])).flat(),
  };
}

it.each(tables.map((table) => [getTableName(table), table]))(
  'creates %s with the columns of its schema',
  async (name, table) => {
    const { selectValues } = await openAtVersion();
    const columnNames = await selectValues(`SELECT name FROM pragma_table_info('${name}')`);
    expect(columnNames.sort()).toEqual(Object.keys(getTableColumns(table)).map(toSnakeCase).sort());
  },
);

it.each(MIGRATIONS.map((_, index) => index + 1))(
  'keeps the readings of a database at version %i',
  async (version) => {
    const { connection, selectValues } = await openAtVersion(1);
    await connection.executeScript(VERSION_1_ROWS);
    await migrateDatabase(connection, MIGRATIONS.slice(0, version));
    await migrateDatabase(connection);
    expect(await selectValues('SELECT name, weight_kg FROM members, readings')).toEqual([
      'Sam',
      76.4,
    ]);
  },
);

it('counts the readings that a database had before version 8', async () => {
  const { connection, selectValues } = await openAtVersion(7);
  await connection.executeScript(VERSION_1_ROWS);
  await migrateDatabase(connection);
  expect(await selectValues('SELECT * FROM reading_counts')).toEqual(['m', 1]);
});

it('rolls back a migration that fails', async () => {
  const { connection, selectValues } = await openAtVersion();
  const migrations = [...MIGRATIONS, 'DROP TABLE readings; invalid statement;'];
  await expect(migrateDatabase(connection, migrations)).rejects.toThrow('syntax error');
  expect(await selectValues('SELECT count(*) FROM readings')).toEqual([0]);
});

it('refuses a database from a newer release', async () => {
  const { connection } = await openAtVersion();
  await expect(migrateDatabase(connection, MIGRATIONS.slice(0, -1))).rejects.toThrow('is newer');
});
