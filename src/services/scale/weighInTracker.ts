import { METRICS } from '@/domain/metrics/metrics';
import type { ScaleFrame } from '@/domain/scale/frameDecoder';
import type { StableFrame } from '@/domain/scale/savingRules';

/** The scale sends no frames while it measures impedance, which takes about 4 s. */
const MEASURING_DELAY_MS = 700;
const RESULT_TIMEOUT_MS = 10_000;
/** Some units send the stable frame twice, tens of milliseconds apart. */
const RETRANSMISSION_INTERVAL_MS = 500;

export interface WeighIn {
  phase: 'weighing' | 'measuring' | 'saved';
  weightKg: number;
}

export interface WeighInTracker {
  handleFrame(frame: ScaleFrame): void;
  /** Interrupts the weigh-in in progress, if there is one. */
  cancelWeighIn(): void;
}

interface WeighInListener {
  onProgress(weighIn: WeighIn): void;
  onStableFrame(frame: StableFrame): void;
  /** The weigh-in ended without a stable frame. */
  onInterrupt(): void;
}

/** Follows the frames of a weigh-in up to its stable frame. */
export function createWeighInTracker({
  onProgress,
  onStableFrame,
  onInterrupt,
}: WeighInListener): WeighInTracker {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let previousFrame: ScaleFrame | undefined;
  let isInProgress = false;

  function cancelWeighIn(): void {
    clearTimeout(timer);
    if (isInProgress) onInterrupt();
    isInProgress = false;
  }

  function handleUnstableFrame({ weightKg }: ScaleFrame): void {
    if (weightKg < METRICS.weightKg.validRange.min) {
      cancelWeighIn();
      return;
    }
    isInProgress = true;
    onProgress({ phase: 'weighing', weightKg });
    timer = setTimeout(() => {
      onProgress({ phase: 'measuring', weightKg });
      timer = setTimeout(cancelWeighIn, RESULT_TIMEOUT_MS);
    }, MEASURING_DELAY_MS);
  }

  return {
    cancelWeighIn,
    handleFrame(frame) {
      clearTimeout(timer);
      if (!frame.stable) {
        handleUnstableFrame(frame);
      } else if (!isRetransmission(frame, previousFrame)) {
        isInProgress = false;
        onStableFrame({ ...frame, isNewWeighIn: previousFrame?.stable === false });
      }
      previousFrame = frame;
    },
  };
}

function isRetransmission(frame: ScaleFrame, previousFrame: ScaleFrame | undefined): boolean {
  return (
    previousFrame?.stable === true &&
    previousFrame.weightKg === frame.weightKg &&
    previousFrame.impedanceOhm === frame.impedanceOhm &&
    Math.abs(frame.receivedAt - previousFrame.receivedAt) < RETRANSMISSION_INTERVAL_MS
  );
}
