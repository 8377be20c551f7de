import { deleteApp } from 'firebase/app';
import { randomUUID } from 'node:crypto';

import { type AccountServices, startAccountServices } from '@/services/accountServices';
import { signIn, signUp } from '@/services/auth/authentication';

import { createTestContext, type TestContext } from './testContext';
import { createTestPlatform } from './testPlatform';

export const TEST_PASSWORD = 'barefoot-test';

const openPhones: TestContext[] = [];
const openServices: AccountServices[] = [];

/** Returns a phone with a new user of the Auth emulator. None of its services is running. */
export function createSignedInPhone(phoneName = 'phone'): Promise<TestContext> {
  return openPhone(phoneName, `${randomUUID()}@example.com`, signUp);
}

/** Returns another phone, with empty storage, that is signed in to the account of `phone`. */
export function createSecondPhone(phone: TestContext, phoneName = 'second'): Promise<TestContext> {
  return openPhone(phoneName, phone.account.email, signIn);
}

/** Starts all services of `phone`, as the app does after sign-in. */
export async function startPhoneServices(phone: TestContext): Promise<AccountServices> {
  const services = await startAccountServices(phone);
  openServices.push(services);
  return services;
}

/** Closes everything that this module opened. Pass it to `afterEach` or `afterAll`. */
export async function closePhones(): Promise<void> {
  await Promise.all(openServices.splice(0).map((services) => services.close()));
  await Promise.all(openPhones.splice(0).map(({ firebase }) => deleteApp(firebase.auth.app)));
}

async function openPhone(
  phoneName: string,
  email: string,
  authenticate: typeof signIn,
): Promise<TestContext> {
  const platform = createTestPlatform(phoneName);
  const { auth } = platform.firebase;
  await authenticate(auth, { email, password: TEST_PASSWORD });
  if (!auth.currentUser) throw new Error(`No user is signed in with email=${email}`);
  const phone = await createTestContext(platform, { id: auth.currentUser.uid, email });
  openPhones.push(phone);
  return phone;
}
