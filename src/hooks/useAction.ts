import { useRef, useState } from 'react';

import { useToast } from '@/hooks/useToast';

import { usePlatform } from './usePlatform';

export interface Action<Parameters extends unknown[]> {
  /** Ignored while an earlier run is pending, so a double tap acts once. */
  run(...parameters: Parameters): void;
  isPending: boolean;
}

/** Wraps an asynchronous user action. A rejection is logged and shown as `failureMessage`. */
export function useAction<Parameters extends unknown[]>(
  performAction: (...parameters: Parameters) => Promise<unknown>,
  failureMessage: string,
): Action<Parameters> {
  const { logError } = usePlatform();
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  // An async wrapper turns a synchronous exception into a rejection.
  const startAction = async (...parameters: Parameters): Promise<unknown> =>
    performAction(...parameters);

  function run(...parameters: Parameters): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    startAction(...parameters)
      .catch((error: unknown) => {
        logError(error);
        showToast(failureMessage, 'danger');
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending };
}
