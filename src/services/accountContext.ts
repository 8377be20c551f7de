import type { Database } from '@/db/database';
import type { Platform } from '@/platform/platform';

import { openAccountDatabase } from './account/accountDatabase';
import { hasStoredPasscode } from './lock/passcodeRecord';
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
  /** Removes what must not stay on the phone after a sign-out. It works without `start`. */
  clear?(): Promise<void>;
}

/** Opens the local data of `account`. Nothing here waits for the network. */
export async function openAccountContext(
  platform: Platform,
  account: SignedInAccount,
): Promise<AccountContext> {
  const settings = await loadSettingsStore(platform.keyValueStore, account.id, () =>
    hasStoredPasscode(platform.secureStore, account.id),
  );
  const database = await openAccountDatabase(platform, account.id);
  return { ...platform, account, database, settings };
}
