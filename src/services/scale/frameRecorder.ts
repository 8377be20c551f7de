import { createStore } from 'zustand/vanilla';

import { isWithin } from '@/domain/math/interval';
import type { Reading } from '@/domain/readings/reading';
import type { ScaleFrame } from '@/domain/scale/frameDecoder';
import type { StableFrame } from '@/domain/scale/savingRules';
import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { Dependencies } from '../accountContext';
import {
  type RecordingDependencies,
  type WeighInResult,
  recordStableFrame,
} from './recordStableFrame';
import { createWeighInTracker, type WeighIn } from './weighInTracker';

/** How long the dial shows the `saved` phase while it fades out. */
export const SAVED_PHASE_DURATION_MS = 500;
const MANUAL_SELECTION_AGE_MS = { min: 0, max: 120_000 };

interface ReceivedFrame {
  frame: StableFrame;
  /** The selection when the frame arrived, so that a retry saves it for the same member. */
  selectedMemberId: string | null;
  isSelectedManually: boolean;
}

export interface RecordingState {
  weighIn: WeighIn | null;
  /** The result of the latest weigh-in; null from the start of the next one. */
  lastResult: WeighInResult | null;
  /** A reading whose removal is offered, until the user answers or the next weigh-in starts. */
  supersededReading: Reading | null;
  /** The frames whose database write failed. */
  unsavedFrames: ReceivedFrame[];
}

export interface FrameRecorder extends ReadonlyStore<RecordingState> {
  handleFrame(frame: ScaleFrame): void;
  cancelWeighIn(): void;
  clearResult(): void;
  clearSupersededReading(): void;
  retryUnsavedFrames(): Promise<void>;
  /** Selects the member manually, which the next weigh-in within two minutes trusts. */
  selectMember(memberId: string): Promise<void>;
  /** Selects the member to whom the user assigned `reading`. It says nothing about who is next. */
  selectOwner(reading: Reading): Promise<void>;
}

/** Returns the reading that the latest weigh-in saved or repeated. */
export function getResultReading({ lastResult }: RecordingState): Reading | null {
  return lastResult && 'reading' in lastResult ? lastResult.reading : null;
}

const NO_RESULT = { lastResult: null, supersededReading: null };

/** Turns the scale's frames into the live weigh-in and saved readings. */
export function createFrameRecorder(
  dependencies: RecordingDependencies & Dependencies<'haptics' | 'logError'>,
): FrameRecorder {
  const { clock, haptics, logError, settings } = dependencies;
  const store = createStore<RecordingState>(() => ({
    weighIn: null,
    unsavedFrames: [],
    ...NO_RESULT,
  }));
  /** Null once a weigh-in has used the manual selection. */
  let manuallySelectedAt: number | null = null;

  const tracker = createWeighInTracker({
    onProgress: (weighIn) => store.setState({ weighIn, ...NO_RESULT }),
    onInterrupt: () => store.setState({ weighIn: null, lastResult: { type: 'interrupted' } }),
    onStableFrame: handleStableFrame,
  });

  function handleStableFrame(frame: StableFrame): void {
    const isSelectedManually =
      manuallySelectedAt !== null &&
      isWithin(frame.receivedAt - manuallySelectedAt, MANUAL_SELECTION_AGE_MS);
    manuallySelectedAt = null;
    const { selectedMemberId } = settings.getState();
    void saveFrame({ frame, selectedMemberId, isSelectedManually });
  }

  async function saveFrame(receivedFrame: ReceivedFrame): Promise<void> {
    const { frame, selectedMemberId, ...options } = receivedFrame;
    try {
      const result = await recordStableFrame(dependencies, frame, selectedMemberId, options);
      // The reading is committed, so a failure to store the selection must not offer a retry.
      if (result.type === 'saved') await selectRecognizedMember(result.reading).catch(logError);
      publishResult(result);
    } catch (error) {
      logError(error);
      haptics.playWarning();
      const unsavedFrames = [...store.getState().unsavedFrames, receivedFrame];
      store.setState({ weighIn: null, unsavedFrames, ...NO_RESULT });
    }
  }

  async function selectRecognizedMember({ memberId }: Reading): Promise<void> {
    const { recognizesMembers, selectedMemberId } = settings.getState();
    if (recognizesMembers && memberId !== selectedMemberId) {
      await settings.update({ selectedMemberId: memberId });
    }
  }

  function publishResult(lastResult: WeighInResult): void {
    if (lastResult.type !== 'saved') {
      store.setState({ weighIn: null, lastResult });
      return;
    }
    haptics.playSuccess();
    const weighIn: WeighIn = { phase: 'saved', weightKg: lastResult.reading.weightKg };
    store.setState({
      weighIn,
      lastResult,
      supersededReading: lastResult.supersededReading ?? null,
    });
    setTimeout(() => {
      if (store.getState().weighIn?.phase === 'saved') store.setState({ weighIn: null });
    }, SAVED_PHASE_DURATION_MS);
  }

  return {
    ...store,
    handleFrame: tracker.handleFrame,
    cancelWeighIn: tracker.cancelWeighIn,
    clearResult: () => store.setState(NO_RESULT),
    clearSupersededReading: () => store.setState({ supersededReading: null }),
    async retryUnsavedFrames() {
      const { unsavedFrames } = store.getState();
      store.setState({ unsavedFrames: [] });
      for (const unsavedFrame of unsavedFrames) await saveFrame(unsavedFrame);
    },
    async selectMember(memberId) {
      await settings.update({ selectedMemberId: memberId });
      manuallySelectedAt = clock.getTime();
      store.setState(NO_RESULT);
    },
    async selectOwner(reading) {
      manuallySelectedAt = null;
      if (getResultReading(store.getState())?.takenAt === reading.takenAt) {
        store.setState({ lastResult: { type: 'saved', reading } });
      }
      await settings.update({ selectedMemberId: reading.memberId });
    },
  };
}
