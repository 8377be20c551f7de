import { deleteApp } from 'firebase/app';
import { randomUUID } from 'node:crypto';

import { type AccountServices, startAccountServices } from '@/services/accountServices';
import { signIn, signUp } from '@/services/auth/authentication';

import { createTestContext, type TestContext } from './testContext';
import { createTestPlatform } from './testPlatform';

export const TEST_PASSWORD = 'barefoot-test';

const closeCallbacks: (() => Promise<unknown>)[] = [];

/**
 * Returns a phone with a new user of the Auth emulator. None of its services is running. Its clock
 * starts at the real time, because the server's clock decides which times are plausible.
 */
export function createSignedInPhone(phoneName = 'phone'): Promise<TestContext> {
  return openPhone(phoneName, `${randomUUID()}@example.com`, signUp, Date.now());
}

/** Returns another phone, with empty storage, that is signed in to the account of `phone`. */
export function createSecondPhone(phone: TestContext, phoneName = 'second'): Promise<TestContext> {
  return openPhone(phoneName, phone.account.email, signIn, phone.clock.getTime());
}

/** Starts all services of `phone`, as the app does after sign-in. */
export async function startPhoneServices(phone: TestContext): Promise<AccountServices> {
  const services = await startAccountServices(phone);
  closeWithPhones(services.close);
  return services;
}

/** Registers `close` to be called by `closePhones`, before everything that was opened earlier. */
export function closeWithPhones(close: () => Promise<unknown>): void {
  closeCallbacks.push(close);
}

/** Closes everything that was opened since its last call. Pass it to `afterEach` or `afterAll`. */
export async function closePhones(): Promise<void> {
  for (const close of closeCallbacks.splice(0).reverse()) await close();
}

async function openPhone(
  phoneName: string,
  email: string,
  authenticate: typeof signIn,
  startTime: number,
): Promise<TestContext> {
  const platform = createTestPlatform(phoneName);
  const { auth } = platform.firebase;
  platform.clock.time = startTime;
  closeWithPhones(() => deleteApp(auth.app));
  await authenticate(auth, { email, password: TEST_PASSWORD });
  if (!auth.currentUser) throw new Error(`No user is signed in with email=${email}`);
  return createTestContext(platform, { id: auth.currentUser.uid, email });
}
