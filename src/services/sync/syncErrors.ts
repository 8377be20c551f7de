import { FirebaseError } from 'firebase/app';
import { TimeoutError } from 'p-timeout';

const CONNECTION_ERROR_CODES = [
  'unavailable',
  'cancelled',
  'auth/network-request-failed',
  'deadline-exceeded',
  'functions/deadline-exceeded',
];

/** Returns whether the security rules refused the request. */
export function isPermissionDenied(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}

/** Returns whether the request got no response. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof TimeoutError) return true;
  if (!(error instanceof FirebaseError)) return false;
  // A callable has this code for an uncaught server error too. Its message ends with the HTTP status.
  if (error.code === 'functions/internal') return error.message.endsWith('[0]');
  return CONNECTION_ERROR_CODES.includes(error.code);
}

/** Awaits `write` and returns false if the security rules refused it. Other errors propagate. */
export async function isWriteAccepted(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (isPermissionDenied(error)) return false;
    throw error;
  }
}

export class AccountDeletedError extends Error {
  constructor() {
    super('The account document no longer exists');
  }
}
