import { z } from 'zod/v3';

import { type Database, openDatabase } from '@/db/database';
import { type KeyValueStore, readStoredJson } from '@/platform/keyValueStore';
import type { Platform } from '@/platform/platform';

type Storage = Pick<Platform, 'keyValueStore' | 'sqlite'>;

/** `generation` counts the damaged files that were set aside before this one. */
export function getDatabaseFileName(accountId: string, generation = 0): string {
  return generation === 0 ? `barefoot-${accountId}.db` : `barefoot-${accountId}-${generation}.db`;
}

export async function openAccountDatabase(
  { keyValueStore, sqlite }: Storage,
  accountId: string,
): Promise<Database> {
  const generation = await loadGeneration(keyValueStore, accountId);
  const connection = await sqlite.openConnection(getDatabaseFileName(accountId, generation));
  try {
    return await openDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Leaves the current file untouched and makes `openAccountDatabase` start an empty one. */
export async function setDatabaseAside(
  keyValueStore: KeyValueStore,
  accountId: string,
): Promise<void> {
  const generation = await loadGeneration(keyValueStore, accountId);
  await keyValueStore.setItem(getGenerationKey(accountId), JSON.stringify(generation + 1));
}

/** Deletes the current file, which must be closed, and those that were set aside. */
export async function deleteAccountDatabases(
  { keyValueStore, sqlite }: Storage,
  accountId: string,
): Promise<void> {
  const lastGeneration = await loadGeneration(keyValueStore, accountId);
  for (let generation = 0; generation <= lastGeneration; generation++) {
    await sqlite.deleteDatabase(getDatabaseFileName(accountId, generation));
  }
  await keyValueStore.removeItem(getGenerationKey(accountId));
}

function getGenerationKey(accountId: string): string {
  return `databaseGeneration.${accountId}`;
}

async function loadGeneration(keyValueStore: KeyValueStore, accountId: string): Promise<number> {
  return (
    (await readStoredJson(keyValueStore, getGenerationKey(accountId), z.number().int().min(0))) ?? 0
  );
}
