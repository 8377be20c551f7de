import { type Database, openDatabase } from '@/db/database';
import type { Platform } from '@/platform/platform';

import { loadSettingsStore, type SettingsStore } from './settings/settingsStore';

export interface SignedInAccount {
  /** The Firebase uid. */
  id: string;
  email: string;
}

/** What the services of one signed-in account work with. */
export interface AccountContext extends Platform {
  account: SignedInAccount;
  database: Database;
  settings: SettingsStore;
}

/** The named capabilities and stores, which are all that a service receives. */
export type Dependencies<Name extends keyof AccountContext> = Pick<AccountContext, Name>;

/** A service that holds subscriptions or timers while its account is open. */
export interface BackgroundService {
  /** Loads local state and subscribes. The first screen waits for it, so it never awaits the network. */
  start(): Promise<void>;
  /** Unsubscribes and stops using the database. It may be called more than once. */
  stop(): Promise<void>;
  /** Removes what must not stay on the phone after a sign-out. */
  clear?(): Promise<void>;
}

export function getDatabaseFileName(accountId: string): string {
  return `barefoot-${accountId}.db`;
}

/** Opens the local data of `account`. Nothing here waits for the network. */
export async function openAccountContext(
  platform: Platform,
  account: SignedInAccount,
): Promise<AccountContext> {
  const [database, settings] = await Promise.all([
    platform.sqlite.openConnection(getDatabaseFileName(account.id)).then(openDatabase),
    loadSettingsStore(platform.keyValueStore, account.id),
  ]);
  return { ...platform, account, database, settings };
}
