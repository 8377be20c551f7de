/** Phones in a project without Auth users or function triggers, which would dominate a sequence's time. */
import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { updateAccountSync } from '@/db/sync/progressQueries';
import { getDatabaseFileName } from '@/services/account/accountDatabase';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '@dev/emulators';
import { closeWithPhones } from '@testing/signedInPhone';
import { createTestContext } from '@testing/testContext';
import { createTestPlatform } from '@testing/testPlatform';

import { ACCOUNT_DOCUMENT, seedDocuments } from '../../rules/fixtures';
import { addServices, type SyncPhone } from '../syncPhone';

/** Returns two phones of a new account, with equal clocks. */
export async function createModelPhones(environment: RulesTestEnvironment): Promise<SyncPhone[]> {
  const account = { id: randomUUID(), email: ACCOUNT_DOCUMENT.email };
  const startTime = Date.now();
  await seedDocuments(environment, { [`accounts/${account.id}`]: ACCOUNT_DOCUMENT });

  async function createPhone(phoneName: string): Promise<SyncPhone> {
    const platform = createTestPlatform(phoneName);
    platform.clock.time = startTime;
    const app = initializeApp({ projectId: environment.projectId }, randomUUID());
    closeWithPhones(() => Promise.all([app, platform.firebase.auth.app].map(deleteApp)));
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, {
      mockUserToken: { sub: account.id },
    });
    const auth = { app, currentUser: { uid: account.id, getIdToken: async () => '' } } as Auth;
    const firebase = { ...platform.firebase, auth, firestore };
    const phone = await createTestContext({ ...platform, firebase }, account);
    closeWithPhones(() => platform.sqlite.deleteDatabase(getDatabaseFileName(account.id)));
    await phone.database.write('local', (db) => updateAccountSync(db, { isAccountReady: true }));
    return addServices(phone);
  }

  return Promise.all(['phone', 'second'].map(createPhone));
}
