import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

const CODES_BY_REASON = {
  accountMissing: 'failed-precondition',
  codeNotFound: 'not-found',
  ownCode: 'invalid-argument',
  alreadyFriends: 'already-exists',
  requestAlreadySent: 'already-exists',
  requestAlreadyReceived: 'already-exists',
  recentlyDeclined: 'failed-precondition',
  tooManyRequests: 'resource-exhausted',
  requestNotFound: 'not-found',
} satisfies Record<string, FunctionsErrorCode>;

export type RefusalReason = keyof typeof CODES_BY_REASON;

/** The app chooses its message by `details.reason`. */
export function createRefusal(reason: RefusalReason): HttpsError {
  return new HttpsError(CODES_BY_REASON[reason], `Refused with reason=${reason}`, { reason });
}
