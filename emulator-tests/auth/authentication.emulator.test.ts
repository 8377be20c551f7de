import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import {
  requestPasswordReset,
  signIn,
  signUp,
  verifyPassword,
} from '@/services/auth/authentication';
import { getAuthFailure } from '@/services/auth/authErrors';
import { createTestFirebase } from '@testing/testPlatform';

const { auth } = createTestFirebase();
const credentials = { email: `${randomUUID()}@example.com`, password: 'correct-password' };
const unknownEmail = `${randomUUID()}@example.com`;

beforeAll(() => signUp(auth, credentials));
afterEach(() => jest.useRealTimers());
afterAll(() => Promise.all(getApps().map(deleteApp)));

it('signs in with spaces and capitals in the address', async () => {
  await signIn(auth, { ...credentials, email: ` ${credentials.email.toUpperCase()} ` });
  expect(auth.currentUser.email).toBe(credentials.email);
});

it.each([
  ['a wrong password', { password: 'wrong-password' }],
  ['an unknown address', { email: unknownEmail }],
])('reports %s as wrong credentials', async (_case, change) => {
  expect(await signIn(auth, { ...credentials, ...change }).catch(getAuthFailure)).toBe(
    'wrongCredentials',
  );
});

it('reports a second sign-up with the same address', async () => {
  expect(await signUp(auth, credentials).catch(getAuthFailure)).toBe('emailInUse');
});

it('reports a network failure', async () => {
  // The SDK leaves its 30 s timeout pending after a failed request.
  jest.useFakeTimers({ advanceTimers: true });
  const server = createServer(({ socket }) => socket.destroy())
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  const unreachableAuth = getAuth(initializeApp(auth.app.options, randomUUID()));
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  connectAuthEmulator(unreachableAuth, serverUrl, { disableWarnings: true });

  expect(await signIn(unreachableAuth, credentials).catch(getAuthFailure)).toBe('unreachable');
});

it('does not reveal an unknown address on a password reset', async () => {
  await expect(requestPasswordReset(auth, { email: unknownEmail })).resolves.toBeUndefined();
});

it('rejects the verification of a wrong password', async () => {
  expect(await verifyPassword(auth, 'wrong-password').catch(getAuthFailure)).toBe(
    'wrongCredentials',
  );
});
