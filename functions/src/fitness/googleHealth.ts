import { z } from 'zod';

import { createFitnessError, type FitnessFailure, getFitnessFailure } from './failures';
import { fetchAccessToken } from './googleOAuth';
import { parseBody, sendRequest } from './googleRequest';
import { getOAuthClient } from './oauthClient';

const FAILURES_BY_REASON: Record<string, FitnessFailure> = {
  ACCOUNT_NOT_LINKED: 'profileMissing',
  ACCESS_TOKEN_SCOPE_INSUFFICIENT: 'linkInvalid',
  DISALLOWED_OAUTH_SCOPES: 'linkInvalid',
  MISSING_OAUTH_SCOPE: 'linkInvalid',
};

const identitySchema = z.object({ healthUserId: z.string() });
const errorSchema = z.object({
  error: z.object({ details: z.array(z.object({ reason: z.string().optional() })).default([]) }),
});

/** Sends a GET, or a POST of `body`, to `path` under the user's resources. */
export async function sendHealthRequest(
  refreshToken: string,
  path: string,
  body?: object,
): Promise<Response> {
  async function sendWithNewAccessToken(): Promise<Response> {
    const accessToken = await fetchAccessToken(refreshToken);
    return sendRequest(`${getOAuthClient().apiOrigin}/v4/users/me/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  const response = await sendWithNewAccessToken();
  return response.status === 401 ? sendWithNewAccessToken() : response;
}

/** Returns the body of a successful `response`, and throws the failure that any other reports. */
export async function parseHealthResponse<Body>(
  response: Response,
  schema: z.ZodType<Body>,
): Promise<Body> {
  if (response.ok) return parseBody(response, schema);
  const message = `Google Health responded with status=${response.status}`;
  if (response.status === 401) throw createFitnessError('linkInvalid', message);

  const { details } = (await parseBody(response, errorSchema)).error;
  const reason = details.find((detail) => detail.reason)?.reason ?? 'none';
  throw createFitnessError(FAILURES_BY_REASON[reason] ?? 'rejected', `${message} reason=${reason}`);
}

/** Throws only if Google reports that the account has no Google Health profile. */
export async function assertProfileExists(refreshToken: string): Promise<void> {
  // A write-only token may not be allowed to read the identity, and the link works without it.
  await findUserId(refreshToken).catch((error: unknown) => {
    if (getFitnessFailure(error) === 'profileMissing') throw error;
  });
}

/** Resolves to the id in the names of the user's points; null if the token may not read it. */
export async function findUserId(refreshToken: string): Promise<string | null> {
  const response = await sendHealthRequest(refreshToken, 'identity');
  if (response.status === 403) return null;
  return (await parseHealthResponse(response, identitySchema)).healthUserId;
}
