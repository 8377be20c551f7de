import type { Auth } from 'firebase/auth';
import { z } from 'zod/v3';

import {
  type Credentials,
  requestPasswordReset,
  signIn,
  signUp,
} from '@/services/auth/authentication';

export const MIN_PASSWORD_LENGTH = 8;

export type AuthMode = 'signIn' | 'signUp' | 'resetPassword';

interface AuthModeOptions {
  tagline: string;
  submitLabel: string;
  schema: z.ZodType<Credentials>;
  submit(auth: Auth, credentials: Credentials): Promise<void>;
  /** The link below the form. */
  alternative: { prompt: string; label: string; mode: AuthMode };
}

const email = z
  .string()
  .trim()
  .min(1, 'Enter your e-mail address')
  .email('Enter an address like name@example.com');

export const AUTH_MODES: Record<AuthMode, AuthModeOptions> = {
  signIn: {
    tagline: 'Step on. It’s saved.',
    submitLabel: 'Sign in',
    schema: z.object({ email, password: z.string().min(1, 'Enter your password') }),
    submit: signIn,
    alternative: { prompt: 'New here?', label: 'Create an account', mode: 'signUp' },
  },
  signUp: {
    tagline: 'One account for the whole household.',
    submitLabel: 'Create account',
    schema: z.object({
      email,
      password: z
        .string()
        .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
    }),
    submit: signUp,
    alternative: { prompt: 'Have an account?', label: 'Sign in', mode: 'signIn' },
  },
  resetPassword: {
    tagline: 'We’ll e-mail you a link to set a new password.',
    submitLabel: 'Send reset link',
    schema: z.object({ email, password: z.string() }),
    submit: requestPasswordReset,
    alternative: { prompt: 'Know your password?', label: 'Sign in', mode: 'signIn' },
  },
};
