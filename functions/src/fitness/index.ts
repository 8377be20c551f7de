/**
 * The app's access to Google Health. These functions add the client secret and keep no state: the
 * phone sends its refresh token with each call, and no input is stored or logged.
 */
import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { defineCallable } from '../callable';
import { createPoint, deletePoint, listPointNames, sampleSchema } from './dataPoints';
import { assertProfileExists } from './googleHealth';
import { exchangeCode, HEALTH_SCOPE, revokeToken } from './googleOAuth';
import { findOAuthClient, oauthClientSecret } from './oauthClient';

const APP_RETURN_URL = 'barefoot://fitness-authorization';
const FORWARDED_PARAMETERS = ['code', 'state', 'error'];
const OPTIONS = { secrets: [oauthClientSecret] };

const textSchema = z.string().min(1).max(2048);
const linkSchema = z.object({ refreshToken: textSchema });
const { type, takenAt } = sampleSchema.shape;

/** Returns what the app needs to open Google's consent page, or null without an OAuth client. */
export const getFitnessClient = defineCallable(
  z.unknown(),
  async () => {
    const client = findOAuthClient();
    if (!client) return null;
    return {
      authorizationEndpoint: `${client.accountsOrigin}/o/oauth2/v2/auth`,
      clientId: client.clientId,
      redirectUri: client.redirectUri,
      returnUrl: APP_RETURN_URL,
      scope: HEALTH_SCOPE,
    };
  },
  OPTIONS,
);

/** The OAuth redirect URI. A web client cannot redirect to the app's own scheme. */
export const forwardFitnessAuthorization = onRequest((request, response) => {
  const returnUrl = new URL(APP_RETURN_URL);
  for (const name of FORWARDED_PARAMETERS) {
    const value = request.query[name];
    if (typeof value === 'string') returnUrl.searchParams.set(name, value);
  }
  response.set('Cache-Control', 'no-store').redirect(returnUrl.href);
});

/** Returns the refresh token. */
export const linkFitness = defineCallable(
  z.object({ code: textSchema, codeVerifier: textSchema }),
  async (_callerId, { code, codeVerifier }) => {
    const refreshToken = await exchangeCode(code, codeVerifier);
    await assertProfileExists(refreshToken);
    return refreshToken;
  },
  OPTIONS,
);

export const unlinkFitness = defineCallable(
  linkSchema,
  async (_callerId, { refreshToken }) => {
    // Deleting an account must still work after the deployment has given up its OAuth client.
    if (findOAuthClient()) await revokeToken(refreshToken);
  },
  OPTIONS,
);

export const createFitnessPoint = defineCallable(
  linkSchema.extend({ sample: sampleSchema }),
  (_callerId, { refreshToken, sample }) => createPoint(refreshToken, sample),
  OPTIONS,
);

export const listFitnessPoints = defineCallable(
  linkSchema.extend({ type, takenAt }),
  (_callerId, { refreshToken, ...filter }) => listPointNames(refreshToken, filter),
  OPTIONS,
);

export const deleteFitnessPoint = defineCallable(
  linkSchema.extend({ type, name: textSchema }),
  (_callerId, { refreshToken, ...point }) => deletePoint(refreshToken, point),
  OPTIONS,
);
