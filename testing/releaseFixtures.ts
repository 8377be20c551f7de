/**
 * What release 1.0 stored for one household, as written by its own services. The phone made five
 * more changes offline after the state in firestore.json. Never edit the files in release-1.0/.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getDatabaseFileName } from '@/services/account/accountDatabase';

import storage from './release-1.0/storage.json';
import type { TestPlatform } from './testPlatform';

export const RELEASE_ACCOUNT = storage.account;
export const RELEASE_PASSCODE = '2580';

export function readReleaseFile(fileName: 'database.sql' | 'export.csv'): string {
  return readFileSync(path.join(__dirname, 'release-1.0', fileName), 'utf8');
}

/** Replaces the database of `accountId` with that of release 1.0, and adds its stored values. */
export async function installReleaseData(
  { keyValueStore, secureStore, sqlite }: TestPlatform,
  accountId = RELEASE_ACCOUNT.id,
): Promise<void> {
  const fileName = getDatabaseFileName(accountId);
  await sqlite.deleteDatabase(fileName);
  const connection = await sqlite.openConnection(fileName);
  await connection.executeScript(readReleaseFile('database.sql'));
  await connection.close();
  for (const [key, value] of Object.entries(storage.keyValueStore))
    await keyValueStore.setItem(key, value);
  for (const [key, value] of Object.entries(storage.secureStore))
    await secureStore.setItem(key, value);
}
