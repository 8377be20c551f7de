import type { SqliteConnection } from '@/domain/storage/sqlite';

import { householdMigration } from './migrations/001_household';
import { scaleMigration } from './migrations/002_scale';
import { goalMigration } from './migrations/003_goal';
import { syncMigration } from './migrations/004_sync';
import { friendsMigration } from './migrations/005_friends';
import { alarmsMigration } from './migrations/006_alarms';
import { exportsMigration } from './migrations/007_exports';
import { readingCountsMigration } from './migrations/008_readingCounts';
import { notesAndFormulasMigration } from './migrations/009_notesAndFormulas';
import { editTimesMigration } from './migrations/010_editTimes';
import { accountStateMigration } from './migrations/011_accountState';
import { trendMigration } from './migrations/012_trend';
import { historyMigration } from './migrations/013_history';
import { importsMigration } from './migrations/014_imports';
import { healthExportsMigration } from './migrations/015_healthExports';

/** Append only: `PRAGMA user_version` holds the number of entries that a database has applied. */
export const MIGRATIONS = [
  householdMigration,
  scaleMigration,
  goalMigration,
  syncMigration,
  friendsMigration,
  alarmsMigration,
  exportsMigration,
  readingCountsMigration,
  notesAndFormulasMigration,
  editTimesMigration,
  accountStateMigration,
  trendMigration,
  historyMigration,
  importsMigration,
  healthExportsMigration,
];

/** Applies the pending `migrations` in one transaction. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA user_version', []);
  const version = Number(rows[0]?.[0]);
  if (version > migrations.length) {
    throw new Error(`user_version=${version} is newer than the supported ${migrations.length}`);
  }
  if (version === migrations.length) return;

  await connection.executeScript('BEGIN');
  try {
    await connection.executeScript(migrations.slice(version).join('\n'));
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}; COMMIT`);
  } catch (error) {
    await connection.executeScript('ROLLBACK');
    throw error;
  }
}
