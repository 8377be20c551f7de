import cors from 'cors';
import express, { Router } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { sendApiError } from './apiErrors';
import type { GoogleUserState } from './controlClient';
import { consentSchema, GoogleUsers } from './GoogleUsers';
import { createHealthRoutes } from './healthRoutes';
import { createOAuthRoutes } from './oauthRoutes';
import { FITNESS_SERVER_PORT } from './testClient';

/** Starts the stand-in for Google's OAuth and Health servers. Resolves to the function that stops it. */
export async function startFitnessServer(host: string): Promise<() => void> {
  const users = new GoogleUsers();
  const app = express()
    .use('/control', cors(), express.json(), createControlRoutes(users))
    .use('/v4/users/me', express.json(), createHealthRoutes(users))
    .use(express.urlencoded(), createOAuthRoutes(users))
    .use(sendApiError);

  const server = createServer(app).listen(FITNESS_SERVER_PORT, host);
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}

function createControlRoutes(users: GoogleUsers): Router {
  return Router()
    .get('/users/:id', ({ params }, response) => {
      const user = users.getUser(params.id);
      const state: GoogleUserState = { ...user, isLinked: users.hasTokens(user) };
      response.json(state);
    })
    .post('/users/:id/consent', ({ params, body }, response) => {
      const grant = { ...consentSchema.parse(body), user: users.getUser(params.id) };
      response.json(users.issueToken('code', grant));
    })
    .post('/users/:id/fault', ({ params, body }, response) => {
      users.getUser(params.id).fault = body.fault;
      response.json({});
    })
    .post('/users/:id/revocation', ({ params }, response) => {
      users.revokeTokens(users.getUser(params.id));
      response.json({});
    });
}
