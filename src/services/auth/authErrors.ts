import { FirebaseError } from 'firebase/app';

export type AuthFailure =
  | 'wrongCredentials'
  | 'emailInUse'
  | 'invalidEmail'
  | 'weakPassword'
  | 'tooManyRequests'
  | 'accountDisabled'
  | 'unreachable'
  | 'unknown';

const FAILURES_BY_CODE: Record<string, AuthFailure> = {
  // Which of these three arrives depends on the project's e-mail enumeration protection.
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'accountDisabled',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
};

export const AUTH_FAILURE_MESSAGES: Record<AuthFailure, string> = {
  wrongCredentials: 'Wrong e-mail or password',
  emailInUse: 'This e-mail already has an account. Sign in instead.',
  invalidEmail: 'Check your e-mail address',
  weakPassword: 'Choose a stronger password',
  tooManyRequests: 'Too many tries. Wait a few minutes.',
  accountDisabled: 'This account has been disabled',
  unreachable: "Can't reach sign-in",
  unknown: 'Something went wrong. Try again.',
};

export function getAuthFailure(error: unknown): AuthFailure {
  return (error instanceof FirebaseError && FAILURES_BY_CODE[error.code]) || 'unknown';
}
