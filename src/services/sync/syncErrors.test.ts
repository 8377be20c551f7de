import { httpsCallable } from 'firebase/functions';

import { createTestFirebase } from '@testing/testPlatform';

import { isConnectionError } from './syncErrors';

afterEach(() => jest.restoreAllMocks());

/** Returns the error that the Functions SDK makes of the mocked `fetch` result. */
function getCallableError() {
  return httpsCallable(createTestFirebase().functions, 'createAccount')({}).catch((error) => error);
}

it('treats a callable without a response as a connection error', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  expect(isConnectionError(await getCallableError())).toBe(true);
});

it('does not treat an uncaught function error as a connection error', async () => {
  const body = { error: { status: 'INTERNAL', message: 'INTERNAL' } };
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(body, { status: 500 }));
  expect(isConnectionError(await getCallableError())).toBe(false);
});
