import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { RecordingState } from '@/services/scale/frameRecorder';
import type { WeighIn } from '@/services/scale/weighInTracker';

/** The state changes with every frame, so `selectValue` returns only what the caller renders. */
export function useRecorder<Value>(selectValue: (state: RecordingState) => Value): Value {
  return useStore(useServices().scale.recorder, selectValue);
}

export function useWeighInPhase(): WeighIn['phase'] | null {
  return useRecorder(({ weighIn }) => weighIn?.phase ?? null);
}
