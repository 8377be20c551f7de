import { useState } from 'react';

import { type Action, useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { FRIEND_FAILURE_MESSAGES, FriendError } from '@/services/friends/friendErrors';

interface FriendAction<Parameters extends unknown[]> extends Action<Parameters> {
  /** Why the last run failed, to be shown beside its control. */
  error: string | undefined;
  clearError(): void;
}

/** Like `useAction`, but a `FriendError` becomes an inline message and not a toast. */
export function useFriendAction<Parameters extends unknown[]>(
  performAction: (...parameters: Parameters) => Promise<unknown>,
): FriendAction<Parameters> {
  const { haptics } = usePlatform();
  const [error, setError] = useState<string>();

  const action = useAction(async (...parameters: Parameters) => {
    setError(undefined);
    try {
      await performAction(...parameters);
    } catch (cause) {
      if (!(cause instanceof FriendError)) throw cause;
      haptics.playWarning();
      setError(FRIEND_FAILURE_MESSAGES[cause.failure]);
    }
  }, 'Something went wrong. Try again.');

  return { ...action, error, clearError: () => setError(undefined) };
}
