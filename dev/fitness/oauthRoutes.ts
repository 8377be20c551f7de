import { Router } from 'express';
import { createHash } from 'node:crypto';
import { z } from 'zod';

import { consentSchema, type GoogleUsers, type Grant } from './GoogleUsers';
import { TEST_CLIENT } from './testClient';

/** The consent page has no sign-in: this user agrees at once. */
const CONSENT_PAGE_USER_ID = '1';

const authorizationSchema = consentSchema.extend({
  response_type: z.literal('code'),
  code_challenge_method: z.literal('S256'),
  access_type: z.literal('offline'),
  prompt: z.literal('consent'),
  state: z.string(),
});

export function createOAuthRoutes(users: GoogleUsers): Router {
  const router = Router();

  function issueAccessToken(grant: Grant): object {
    const accessToken = users.issueToken('access', grant);
    return {
      access_token: accessToken,
      expires_in: 3599,
      scope: grant.scope,
      token_type: 'Bearer',
    };
  }

  /** Returns undefined for an invalid grant. */
  function issueTokens(form: Record<string, string>): object | undefined {
    if (form.grant_type === 'refresh_token') {
      const grant = users.findGrant('refresh', form.refresh_token);
      return grant && issueAccessToken(grant);
    }
    const { code = '', code_verifier: codeVerifier = '' } = form;
    const grant = users.redeemCode(code);
    const isValid =
      form.grant_type === 'authorization_code' &&
      grant?.code_challenge === createHash('sha256').update(codeVerifier).digest('base64url') &&
      grant.redirect_uri === form.redirect_uri;
    if (!isValid) return undefined;
    return { ...issueAccessToken(grant), refresh_token: users.issueToken('refresh', grant) };
  }

  router.get('/o/oauth2/v2/auth', (request, response) => {
    const { state, ...consent } = authorizationSchema.parse(request.query);
    const code = users.issueToken('code', {
      ...consent,
      user: users.getUser(CONSENT_PAGE_USER_ID),
    });
    response.redirect(`${consent.redirect_uri}?${new URLSearchParams({ code, state })}`);
  });

  router.post('/token', ({ body }, response) => {
    if (
      body.client_id !== TEST_CLIENT.clientId ||
      body.client_secret !== TEST_CLIENT.clientSecret
    ) {
      response.status(401).json({ error: 'invalid_client' });
      return;
    }
    const tokens = issueTokens(body);
    if (tokens) response.json(tokens);
    else response.status(400).json({ error: 'invalid_grant' });
  });

  router.post('/revoke', ({ body }, response) => {
    const grant = users.findGrant('refresh', body.token);
    if (!grant) {
      response.status(400).json({ error: 'invalid_token' });
      return;
    }
    users.revokeTokens(grant.user);
    response.json({});
  });

  return router;
}
