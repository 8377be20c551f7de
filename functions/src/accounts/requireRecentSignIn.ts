import { HttpsError } from 'firebase-functions/https';

const MAX_SIGN_IN_AGE_SECONDS = 300;

/** Throws unless the caller entered their password in the last five minutes. */
export function requireRecentSignIn(authTimeSeconds: number): void {
  if (Date.now() / 1000 - authTimeSeconds > MAX_SIGN_IN_AGE_SECONDS) {
    throw new HttpsError(
      'failed-precondition',
      `auth_time=${authTimeSeconds} is more than ${MAX_SIGN_IN_AGE_SECONDS} s old`,
      { reason: 'recentSignInRequired' },
    );
  }
}
