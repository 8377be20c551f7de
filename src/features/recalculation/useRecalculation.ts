import { useRef, useState } from 'react';

import { formatCount } from '@/domain/units/quantity';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import {
  recalculateReadings,
  type RecalculationRequest,
} from '@/services/estimates/recalculateReadings';

export interface Recalculation {
  isRunning: boolean;
  /** From 0 to 1; null until a running recalculation has finished its first batch. */
  progress: number | null;
  start(): void;
  /** Rolls back, unless the last batch has begun. */
  cancel(): void;
}

/** Calls `onFinished` after a commit or a cancellation. After a failure the user can start again. */
export function useRecalculation(
  request: RecalculationRequest,
  onFinished: () => void,
): Recalculation {
  const { clock } = usePlatform();
  const { database } = useServices();
  const showToast = useToast();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);

  const action = useAction(async () => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(null);
    try {
      const options = { signal, onProgress: setProgress };
      const changedCount = await recalculateReadings({ clock, database }, request, options);
      showToast(`${formatCount(changedCount, 'reading')} recalculated`);
    } catch (error) {
      if (!signal.aborted) throw error;
      showToast('Stopped. No reading was changed.');
    }
    onFinished();
  }, 'Couldn’t recalculate. No reading was changed.');

  return {
    isRunning: action.isPending,
    progress: action.isPending ? progress : null,
    start: action.run,
    cancel: () => controllerRef.current?.abort(),
  };
}
