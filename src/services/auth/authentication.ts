import {
  type Auth,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { getAuthFailure } from './authErrors';

export interface Credentials {
  email: string;
  password: string;
}

export async function signIn(auth: Auth, { email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, email.trim(), password);
}

export async function signUp(auth: Auth, { email, password }: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(auth, email.trim(), password);
}

/** Also resolves for an unknown address, so that the result reveals no account. */
export async function requestPasswordReset(
  auth: Auth,
  { email }: Pick<Credentials, 'email'>,
): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email.trim());
  } catch (error) {
    if (getAuthFailure(error) !== 'wrongCredentials') throw error;
  }
}

/** Rejects unless `password` belongs to the signed-in user. It cannot switch to another user. */
export async function verifyPassword(auth: Auth, password: string): Promise<void> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user?.email)
    throw new Error('verifyPassword requires a signed-in user with an e-mail address');
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
}
