import type { z } from 'zod';

import { createFitnessError } from './failures';

const REQUEST_TIMEOUT_MS = 10_000;

/** Resolves to the response, unless it reports a rate limit or a server error. */
export async function sendRequest(url: string, options: RequestInit): Promise<Response> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(url, { ...options, signal }).catch((error: Error) => {
    throw createFitnessError('outage', `The request to Google failed with ${error.name}`);
  });
  const message = `Google responded with status=${response.status}`;
  if (response.status === 429) throw createFitnessError('rateLimited', message);
  if (response.status >= 500) throw createFitnessError('outage', message);
  return response;
}

export async function parseBody<Body>(response: Response, schema: z.ZodType<Body>): Promise<Body> {
  try {
    // A successful delete can have an empty body.
    return schema.parse(JSON.parse((await response.text()) || '{}'));
  } catch {
    // The cause is dropped, because a syntax error quotes the body, which can hold a token.
    throw createFitnessError('outage', `Unexpected body with status=${response.status}`);
  }
}
