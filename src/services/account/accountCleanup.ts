/** Removes an account's data from the phone. Its services are closed, and each step can be repeated. */
import { signOut } from 'firebase/auth';

import type { Db } from '@/db/database';
import { eraseHousehold } from '@/db/sync/householdQueries';
import { isHouseholdBackedUp } from '@/db/sync/queueQueries';
import type { Platform } from '@/platform/platform';
import { isCorruptionError } from '@/platform/sqliteCorruption';

import { type AccountContext, openAccountContext, type SignedInAccount } from '../accountContext';
import { clearSessionData } from '../accountServices';
import { deleteAccountDatabases } from './accountDatabase';

/** Clears the session data, and erases the household if the server has all of it. */
export async function cleanUpAfterSignOut(
  platform: Platform,
  account: SignedInAccount,
): Promise<{ hasUnsyncedChanges: boolean }> {
  try {
    return await runWithContext(platform, account, async (context) => {
      const isErased = await context.database.write('local', eraseSyncedHousehold);
      await clearSessionData(context);
      return { hasUnsyncedChanges: !isErased };
    });
  } catch (error) {
    if (!isCorruptionError(error)) throw error;
    await runWithContext(withEmptyDatabase(platform), account, clearSessionData);
    return { hasUnsyncedChanges: false };
  }
}

/** Removes everything of an account that the server has deleted. */
export async function eraseAccount(platform: Platform, account: SignedInAccount): Promise<void> {
  await deleteAccountDatabases(platform, account.id);
  await runWithContext(withEmptyDatabase(platform), account, async (context) => {
    await clearSessionData(context);
    await context.settings.erase();
  });
  await signOut(platform.firebase.auth);
}

async function eraseSyncedHousehold(db: Db): Promise<boolean> {
  const isBackedUp = await isHouseholdBackedUp(db);
  if (isBackedUp) await eraseHousehold(db);
  return isBackedUp;
}

async function runWithContext<Result>(
  platform: Platform,
  account: SignedInAccount,
  runCleanup: (context: AccountContext) => Promise<Result>,
): Promise<Result> {
  const context = await openAccountContext(platform, account);
  try {
    return await runCleanup(context);
  } finally {
    await context.database.close();
  }
}

/** Lets the services clear notifications and secure storage without the account's database file. */
function withEmptyDatabase(platform: Platform): Platform {
  const openConnection: Platform['sqlite']['openConnection'] = () =>
    platform.sqlite.openConnection(':memory:');
  return { ...platform, sqlite: { ...platform.sqlite, openConnection } };
}
