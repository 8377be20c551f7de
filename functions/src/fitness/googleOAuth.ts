import { z } from 'zod';

import { createFitnessError } from './failures';
import { parseBody, sendRequest } from './googleRequest';
import { getOAuthClient } from './oauthClient';

/** Google Health refuses a token that also holds a scope of another API. */
export const HEALTH_SCOPE =
  'https://www.googleapis.com/auth/googlehealth.health_metrics_and_measurements.writeonly';

const tokenErrorSchema = z.object({ error: z.string() });
const refreshSchema = z.object({ access_token: z.string() });
const exchangeSchema = z.object({ refresh_token: z.string(), scope: z.string() });

function postForm(path: string, fields: Record<string, string>): Promise<Response> {
  const url = getOAuthClient().oauthOrigin + path;
  return sendRequest(url, { method: 'POST', body: new URLSearchParams(fields) });
}

async function requestToken<Body>(
  grant: Record<string, string>,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const { clientId, clientSecret } = getOAuthClient();
  const fields = { ...grant, client_id: clientId, client_secret: clientSecret };
  const response = await postForm('/token', fields);
  if (response.ok) return parseBody(response, schema);

  const { error } = await parseBody(response, tokenErrorSchema);
  const reason = error === 'invalid_grant' ? 'linkInvalid' : 'notConfigured';
  throw createFitnessError(reason, `The token request failed with error=${error}`);
}

/** Resolves to the refresh token. */
export async function exchangeCode(code: string, codeVerifier: string): Promise<string> {
  const grant = {
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: getOAuthClient().redirectUri,
  };
  const tokens = await requestToken(grant, exchangeSchema);
  if (!tokens.scope.split(' ').includes(HEALTH_SCOPE)) {
    throw createFitnessError('linkInvalid', `The user did not grant scope=${HEALTH_SCOPE}`);
  }
  return tokens.refresh_token;
}

export async function fetchAccessToken(refreshToken: string): Promise<string> {
  const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
  return (await requestToken(grant, refreshSchema)).access_token;
}

/** Cancels all of the user's tokens for this project. A token that is already invalid is no error. */
export async function revokeToken(refreshToken: string): Promise<void> {
  await postForm('/revoke', { token: refreshToken });
}
