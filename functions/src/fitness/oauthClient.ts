import { defineJsonSecret } from 'firebase-functions/params';
import { z } from 'zod';

import { createFitnessError } from './failures';

/** Holds an `OAuthClient`, or `null` in a deployment without Google Health. */
export const oauthClientSecret = defineJsonSecret('GOOGLE_HEALTH_CLIENT');

const oauthClientSchema = z.object({
  clientId: z.string().min(1),
  clientSecret: z.string().min(1),
  /** The URL of the function `forwardFitnessAuthorization`. */
  redirectUri: z.url(),
  accountsOrigin: z.url().default('https://accounts.google.com'),
  oauthOrigin: z.url().default('https://oauth2.googleapis.com'),
  apiOrigin: z.url().default('https://health.googleapis.com'),
});

export type OAuthClient = z.infer<typeof oauthClientSchema>;

export function findOAuthClient(): OAuthClient | null {
  return oauthClientSchema.nullable().parse(oauthClientSecret.value());
}

/** Throws in a deployment without an OAuth client. */
export function getOAuthClient(): OAuthClient {
  const client = findOAuthClient();
  if (!client) throw createFitnessError('notConfigured', `${oauthClientSecret.name} is null`);
  return client;
}
