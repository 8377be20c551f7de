/**
 * Creates the test logins that the running emulators lack, through the app's own services.
 * An existing login keeps its data.
 */
import { deleteApp, getApps } from 'firebase/app';
import { randomUUID } from 'node:crypto';
import pTimeout from 'p-timeout';

import { findFriendProfile } from '@/db/friendQueries';
import { getBackupCounts } from '@/db/sync/queueQueries';
import { systemClock } from '@/platform/clock';
import type { Platform } from '@/platform/platform';
import { type Dependencies, openAccountContext } from '@/services/accountContext';
import { type AccountServices, startAccountServices } from '@/services/accountServices';
import { signIn, signUp } from '@/services/auth/authentication';
import { getAuthFailure } from '@/services/auth/authErrors';
import { createTestFirebase, createTestPlatform } from '@testing/testPlatform';
import { waitForData } from '@testing/waitForData';

import { storeHousehold } from './storeHousehold';
import { TEST_LOGINS, type TestLogin } from './testLogins';

const PREVIEW_URL = 'http://localhost:8081';
const SEED_TIMEOUT_MS = 300_000;

function createSeedPlatform(): Platform {
  const platform = createTestPlatform();
  const crypto = { ...platform.crypto, createUuid: randomUUID };
  return { ...platform, clock: systemClock, crypto, logError: console.error };
}

async function openServices(
  login: TestLogin,
): Promise<AccountServices & Dependencies<'clock' | 'crypto'>> {
  const platform = createSeedPlatform();
  const { auth } = platform.firebase;
  await signIn(auth, login);
  if (!auth.currentUser) throw new Error(`No user is signed in with email=${login.email}`);
  const account = { id: auth.currentUser.uid, email: login.email };
  const services = await startAccountServices(await openAccountContext(platform, account));
  return { ...services, clock: platform.clock, crypto: platform.crypto };
}

/** Creates the user and uploads its household. Returns false if the user already exists. */
async function seedLogin(login: TestLogin): Promise<boolean> {
  try {
    await signUp(createTestFirebase().auth, login);
  } catch (error) {
    if (getAuthFailure(error) === 'emailInUse') return false;
    throw error;
  }
  console.log(`Creating ${login.email}…`);
  const services = await openServices(login);
  await storeHousehold(services, login.household);
  await waitForData(
    services.database,
    async (db) => (await getBackupCounts(db)).pendingCount === 0,
  );
  // The shared summaries are written after the last reading.
  await services.sync.synchronize();
  await services.close();
  return true;
}

async function seedRequestToSam(login: TestLogin, status: 'pending' | 'accepted'): Promise<void> {
  const [sam, requester] = await Promise.all([openServices(TEST_LOGINS.sam), openServices(login)]);
  const { friendCode } = await waitForData(sam.database, findFriendProfile);
  await requester.friends.sendRequest(friendCode);
  if (status === 'accepted') await sam.friends.respondToRequest(requester.account.id, status);
  await Promise.all([sam.close(), requester.close()]);
}

async function seedEmulators(): Promise<void> {
  const { sam, jonas, noor } = TEST_LOGINS;
  const [isSamNew, isJonasNew, isNoorNew] = await Promise.all([sam, jonas, noor].map(seedLogin));
  if (isSamNew || isJonasNew) await seedRequestToSam(jonas, 'accepted');
  if (isSamNew || isNoorNew) await seedRequestToSam(noor, 'pending');
  await Promise.all(getApps().map(deleteApp));
}

function printLogins(): void {
  console.log(`\nPreview: ${PREVIEW_URL}\n\nTest logins:`);
  for (const { email, password, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(20)} ${password}  ${description}`);
  }
  console.log();
}

void pTimeout(seedEmulators(), SEED_TIMEOUT_MS).then(printLogins);
