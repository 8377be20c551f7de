import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

const ERROR_CODES = {
  notConfigured: 'failed-precondition',
  linkInvalid: 'permission-denied',
  profileMissing: 'failed-precondition',
  rejected: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  outage: 'unavailable',
} satisfies Record<string, FunctionsErrorCode>;

export type FitnessFailure = keyof typeof ERROR_CODES;

/** The app reads `reason` from the error's details. `message` must hold no token. */
export function createFitnessError(reason: FitnessFailure, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}

/** Returns the `reason` of an error from `createFitnessError`. */
export function getFitnessFailure(error: unknown): FitnessFailure | null {
  return error instanceof HttpsError ? (error.details as { reason: FitnessFailure }).reason : null;
}
