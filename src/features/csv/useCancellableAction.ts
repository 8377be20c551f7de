import { useEffect, useRef, useState } from 'react';

import { type Action, useAction } from '@/hooks/useAction';
import type { ProgressOptions } from '@/services/progress';

export interface CancellableAction<Parameters extends unknown[]> extends Action<Parameters> {
  /** Null unless a running action has reported progress. */
  percent: number | null;
  cancel(): void;
}

/** An action that reports progress. It is aborted by `cancel` and when its component unmounts. */
export function useCancellableAction<Parameters extends unknown[]>(
  performAction: (options: ProgressOptions, ...parameters: Parameters) => Promise<void>,
  failureMessage: string,
): CancellableAction<Parameters> {
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAction(async (...parameters: Parameters) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: number): void => setPercent(Math.round(progress * 100));
    try {
      await performAction({ signal, onProgress }, ...parameters);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setPercent(null);
    }
  }, failureMessage);

  return { ...action, percent, cancel: () => controllerRef.current?.abort() };
}
