import { FirebaseError } from 'firebase/app';
import { TimeoutError } from 'p-timeout';

const CONNECTION_ERROR_CODES = [
  'unavailable',
  'cancelled',
  'auth/network-request-failed',
  // A callable reports a reset connection with this code.
  'functions/internal',
];

/** Returns whether the security rules refused the request. */
export function isPermissionDenied(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}

export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof TimeoutError ||
    (error instanceof FirebaseError && CONNECTION_ERROR_CODES.includes(error.code))
  );
}
