import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import type { z } from 'zod';

/** Defines a callable that requires a signed-in caller and input that matches `inputSchema`. */
export function defineCallable<Input, Output>(
  inputSchema: z.ZodType<Input>,
  handleCall: (callerId: string, input: Input, idToken: DecodedIdToken) => Promise<Output>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Output>> {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'The caller is not signed in');
    return handleCall(auth.uid, parseInput(inputSchema, data), auth.token);
  });
}

/** Throws `invalid-argument` unless `data` matches `inputSchema`. */
export function parseInput<Input>(inputSchema: z.ZodType<Input>, data: unknown): Input {
  const result = inputSchema.safeParse(data);
  if (result.success) return result.data;
  // Only the paths are reported, because a value can be a token.
  const paths = result.error.issues.map(({ path }) => ['data', ...path].join('.'));
  throw new HttpsError('invalid-argument', `Invalid input at ${paths.join(', ')}`);
}
