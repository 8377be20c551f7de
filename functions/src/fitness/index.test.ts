import { createFitnessPoint, getFitnessClient, linkFitness, unlinkFitness } from '.';

const CLIENT = {
  clientId: 'client-id',
  clientSecret: 'client-secret',
  redirectUri: 'https://functions.example.com/forward',
};
const GRANT = { code: 'code', codeVerifier: 'verifier' };
const refreshToken = 'secret-token';
const sample = { type: 'weight', value: 71.4, takenAt: 0, utcOffsetMinutes: 0, source: 'scale' };

const callFunction = (callable, data) => callable.run({ auth: { uid: 'caller' }, data });

/** Sets the secret and replaces `fetch`, which answers with `responses` in order and then rejects. */
function configureFunctions(client, ...responses) {
  jest.replaceProperty(process, 'env', { GOOGLE_HEALTH_CLIENT: JSON.stringify(client) });
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('No network'));
  responses.forEach((response) => fetchMock.mockResolvedValueOnce(response));
  return fetchMock;
}

afterEach(() => jest.restoreAllMocks());

describe('without an OAuth client', () => {
  it('reports no client', async () => {
    configureFunctions(null);
    expect(await callFunction(getFitnessClient)).toBeNull();
  });

  it('refuses to link', async () => {
    configureFunctions(null);
    await expect(callFunction(linkFitness, GRANT)).rejects.toMatchObject({
      details: { reason: 'notConfigured' },
    });
  });

  it('lets a phone unlink', async () => {
    configureFunctions(null);
    await expect(callFunction(unlinkFitness, { refreshToken })).resolves.toBeUndefined();
  });
});

describe('with an OAuth client', () => {
  const createTokenResponse = () => Response.json({ access_token: 'access' });

  it('describes the client without its secret', async () => {
    configureFunctions(CLIENT);
    expect(await callFunction(getFitnessClient)).toEqual({
      authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      clientId: CLIENT.clientId,
      redirectUri: CLIENT.redirectUri,
      returnUrl: 'barefoot://fitness-authorization',
      scope: expect.stringMatching(/health_metrics_and_measurements\.writeonly$/),
    });
  });

  it('uses the URLs of Google by default', async () => {
    const operation = { done: true, response: { name: 'users/1/dataTypes/weight/dataPoints/2' } };
    const fetchMock = configureFunctions(CLIENT, createTokenResponse(), Response.json(operation));
    await callFunction(createFitnessPoint, { refreshToken, sample });
    expect(fetchMock.mock.calls.map(([url]) => url)).toEqual([
      'https://oauth2.googleapis.com/token',
      'https://health.googleapis.com/v4/users/me/dataTypes/weight/dataPoints',
    ]);
  });

  it('refuses a grant without the health scope', async () => {
    configureFunctions(CLIENT, Response.json({ refresh_token: refreshToken, scope: 'email' }));
    await expect(callFunction(linkFitness, GRANT)).rejects.toMatchObject({
      details: { reason: 'linkInvalid' },
    });
  });

  it('reports an invalid link when the second access token is refused too', async () => {
    const refusal = new Response(null, { status: 401 });
    configureFunctions(CLIENT, createTokenResponse(), refusal, createTokenResponse(), refusal);
    await expect(callFunction(createFitnessPoint, { refreshToken, sample })).rejects.toMatchObject({
      details: { reason: 'linkInvalid' },
    });
  });

  it('reports an outage when a revocation gets no answer', async () => {
    configureFunctions(CLIENT);
    await expect(callFunction(unlinkFitness, { refreshToken })).rejects.toMatchObject({
      details: { reason: 'outage' },
    });
  });

  it('keeps a malformed token response out of its error', async () => {
    configureFunctions(CLIENT, new Response(refreshToken));
    await expect(callFunction(linkFitness, GRANT)).rejects.toThrow(
      /^Unexpected body with status=200$/,
    );
  });
});
