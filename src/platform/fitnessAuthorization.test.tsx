// The extension selects the Jest project that can load the real expo-auth-session.
import * as AuthSession from 'expo-auth-session';
import { createHash } from 'node:crypto';

import { createFitnessAuthorization } from './fitnessAuthorization';

// Node's implementation of the two native functions that PKCE needs.
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      crypto.createHash('sha256').update(text).digest(encoding),
  };
});

const CLIENT = {
  authorizationEndpoint: 'https://accounts.example.com/auth',
  clientId: 'client-id',
  scope: 'health.writeonly',
  redirectUri: 'https://functions.example.com/forward',
  returnUrl: 'barefoot://fitness-authorization',
};

/** The browser returns with the request's `state` and `returnParameters`. */
function createAdapter(returnParameters = { code: 'the-code' }) {
  const openAuthSessionAsync = jest.fn(async (url) => {
    const state = new URL(url).searchParams.get('state');
    const query = new URLSearchParams({ state, ...returnParameters });
    return { type: 'success', url: `${CLIENT.returnUrl}?${query}` };
  });
  const adapter = createFitnessAuthorization(AuthSession, { openAuthSessionAsync });
  return {
    openAuthSessionAsync,
    requestGrant: () => adapter.requestGrant(CLIENT),
    getRequestParameters: () =>
      Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams),
  };
}

it('asks for offline access to one scope, with PKCE', async () => {
  const { requestGrant, getRequestParameters } = createAdapter();
  await requestGrant();
  expect(getRequestParameters()).toEqual({
    client_id: CLIENT.clientId,
    redirect_uri: CLIENT.redirectUri,
    response_type: 'code',
    scope: CLIENT.scope,
    state: expect.any(String),
    code_challenge: expect.any(String),
    code_challenge_method: 'S256',
    access_type: 'offline',
    prompt: 'consent',
  });
});

it('waits for the return URL of the app', async () => {
  const { requestGrant, openAuthSessionAsync } = createAdapter();
  await requestGrant();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    expect.stringContaining(CLIENT.authorizationEndpoint),
    CLIENT.returnUrl,
  );
});

it('returns the code with the verifier of the challenge', async () => {
  const { requestGrant, getRequestParameters } = createAdapter();
  const { code, codeVerifier } = await requestGrant();
  expect(code).toBe('the-code');
  expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(
    getRequestParameters().code_challenge,
  );
});

it('rejects an answer with another state', async () => {
  const { requestGrant } = createAdapter({ code: 'the-code', state: 'other' });
  await expect(requestGrant()).rejects.toThrow('state_mismatch');
});

it('rejects an answer without a code', async () => {
  await expect(createAdapter({}).requestGrant()).rejects.toThrow('missing_code');
});

it('returns null when the user declines', async () => {
  expect(await createAdapter({ error: 'access_denied' }).requestGrant()).toBeNull();
});

it('returns null when the user closes the browser', async () => {
  const { requestGrant, openAuthSessionAsync } = createAdapter();
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await requestGrant()).toBeNull();
});
