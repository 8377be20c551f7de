import { useState } from 'react';

import { type Action, useAction } from '@/hooks/useAction';
import {
  AUTH_FAILURE_MESSAGES,
  type AuthFailure,
  getAuthFailure,
} from '@/services/auth/authErrors';

interface AuthAction<Parameters extends unknown[]> extends Action<Parameters> {
  /** Why Firebase Authentication rejected the last run. */
  failure: AuthFailure | null;
}

/** Like `useAction`, but a known authentication error becomes `failure` and not a toast. */
export function useAuthAction<Parameters extends unknown[]>(
  performAction: (...parameters: Parameters) => Promise<unknown>,
): AuthAction<Parameters> {
  const [failure, setFailure] = useState<AuthFailure | null>(null);

  const action = useAction(async (...parameters: Parameters) => {
    setFailure(null);
    try {
      await performAction(...parameters);
    } catch (error) {
      if (getAuthFailure(error) === 'unknown') throw error;
      setFailure(getAuthFailure(error));
    }
  }, AUTH_FAILURE_MESSAGES.unknown);

  return { ...action, failure };
}
