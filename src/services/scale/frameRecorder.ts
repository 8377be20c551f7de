import { createStore } from 'zustand/vanilla';

import type { ScaleFrame } from '@/domain/scale/frameDecoder';
import type { StableFrame } from '@/domain/scale/savingRules';
import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { AccountContext } from '../accountContext';
import { type RecordingResult, recordStableFrame } from './recordStableFrame';
import { createWeighInTracker, type WeighIn } from './weighInTracker';

/** How long the dial shows the `saved` phase while it fades out. */
export const SAVED_PHASE_DURATION_MS = 500;

interface UnsavedFrame {
  frame: StableFrame;
  /** The selection when the frame arrived, so that a retry saves it for the same member. */
  selectedMemberId: string | null;
}

export interface RecordingState {
  weighIn: WeighIn | null;
  lastResult: RecordingResult | null;
  /** The frames whose database write failed. */
  unsavedFrames: UnsavedFrame[];
}

export interface FrameRecorder extends ReadonlyStore<RecordingState> {
  handleFrame(frame: ScaleFrame): void;
  cancelWeighIn(): void;
  clearResult(): void;
  retryUnsavedFrames(): Promise<void>;
}

/** Turns the scale's frames into the live weigh-in and saved readings. */
export function createFrameRecorder(context: AccountContext): FrameRecorder {
  const { haptics, settings } = context;
  const store = createStore<RecordingState>(() => ({
    weighIn: null,
    lastResult: null,
    unsavedFrames: [],
  }));
  const tracker = createWeighInTracker({
    onProgress: (weighIn) => store.setState({ weighIn }),
    onStableFrame: (frame) =>
      void saveFrame({ frame, selectedMemberId: settings.getState().selectedMemberId }),
  });

  async function saveFrame({ frame, selectedMemberId }: UnsavedFrame): Promise<void> {
    try {
      publishResult(await recordStableFrame(context, frame, selectedMemberId));
    } catch (error) {
      context.logError(error);
      haptics.playWarning();
      const unsavedFrames = [...store.getState().unsavedFrames, { frame, selectedMemberId }];
      store.setState({ weighIn: null, lastResult: null, unsavedFrames });
    }
  }

  function publishResult(lastResult: RecordingResult): void {
    if (lastResult.type !== 'saved') {
      store.setState({ weighIn: null, lastResult });
      return;
    }
    haptics.playSuccess();
    const weighIn: WeighIn = { phase: 'saved', weightKg: lastResult.reading.weightKg };
    store.setState({ weighIn, lastResult });
    setTimeout(() => {
      if (store.getState().weighIn === weighIn) store.setState({ weighIn: null });
    }, SAVED_PHASE_DURATION_MS);
  }

  return {
    ...store,
    handleFrame: tracker.handleFrame,
    cancelWeighIn: tracker.reset,
    clearResult: () => store.setState({ lastResult: null }),
    async retryUnsavedFrames() {
      const { unsavedFrames } = store.getState();
      store.setState({ unsavedFrames: [] });
      for (const unsavedFrame of unsavedFrames) await saveFrame(unsavedFrame);
    },
  };
}
