import * as ExpoSqlite from 'expo-sqlite';

import { createSqlite, type Sqlite } from '@/platform/sqlite';

/** The directory of expo-sqlite in the origin-private file system. */
const DIRECTORY_NAME = 'expo-sqlite';
const POLL_INTERVAL_MS = 100;

/**
 * Only one page can have the database files open, and expo-sqlite does not recover from a failed
 * first attempt. This adapter waits for the page before a reload, or another tab, to close them.
 */
export function createBrowserSqlite(): Sqlite {
  const sqlite = createSqlite(ExpoSqlite);
  const unlocking = waitUntilFilesAreUnlocked();
  return {
    async openConnection(fileName) {
      await unlocking;
      const connection = await sqlite.openConnection(fileName);
      // Without shared memory, SQLite allows the app's write-ahead log only under an exclusive lock.
      await connection.executeScript('PRAGMA locking_mode = EXCLUSIVE');
      return connection;
    },
    async deleteDatabase(fileName) {
      await unlocking;
      await sqlite.deleteDatabase(fileName);
    },
  };
}

async function waitUntilFilesAreUnlocked(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(DIRECTORY_NAME, { create: true });
  for await (const entry of directory.values()) {
    while (entry.kind === 'file' && (await isFileLocked(entry))) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}

async function isFileLocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    // An aborted stream leaves the file unchanged.
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NoModificationAllowedError') return true;
    throw error;
  }
}
